import type { Sample } from '@/dev/simulation/poses';
import { createOrientation } from '@/dev/simulation/poses';
import type { SimulatedSighting } from '@/dev/simulation/vertical/sighting';
import { simulateSighting } from '@/dev/simulation/vertical/sighting';
import { addPoseJump } from '@/dev/simulation/walker';
import { addVectors } from '@/measure/geometry/spaceVectors';
import { pauseSession } from '@/measure/track/trackedSession';
import { PHONE_NOT_STEADY, TRACKING_NOT_READY } from '@/measure/vertical/refusal';
import { STRUCTURE_REFUSALS } from '@/measure/vertical/structure/structureRules';
import type { StructureSession } from '@/measure/vertical/structure/structureSession';
import {
  addStructurePose,
  clearBase,
  createStructureSession,
  getStructureStatus,
  markBase,
  markTop,
} from '@/measure/vertical/structure/structureSession';

import { LIMITED, listErrors, LOST, overrideSamples, requireResult } from './support';

const TREE = simulateSighting(10);
const POSE_JUMP = { x: 3, y: -1, z: 2 };

function addPoses(samples: Sample[], session = createStructureSession()): StructureSession {
  for (const sample of samples) addStructurePose(session, sample);
  return session;
}

function runSighting(overrides: Partial<SimulatedSighting> = {}): StructureSession {
  const { baseSamples, hit, topSamples } = { ...TREE, ...overrides };
  const session = addPoses(baseSamples);
  markBase(session, hit);
  return addPoses(topSamples, session);
}

function measureHeight(session: StructureSession): number {
  return requireResult(markTop(session)).heightM!;
}

function runWithFinalAim(headingRad: number, pitchRad: number, poseCount = 10): StructureSession {
  const orientation = createOrientation(headingRad, pitchRad);
  const startIndex = TREE.topSamples.length - poseCount;
  return runSighting({ topSamples: overrideSamples(TREE.topSamples, { orientation }, startIndex) });
}

describe('structure height', () => {
  it('reads 2 to 30 m within 1.5% on slopes of up to 10°', () => {
    const errors = listErrors(200, (seed, random) => {
      const heightM = random.getUniform(2, 30);
      const sighting = simulateSighting(heightM, {
        seed,
        slopeDeg: random.getUniform(-10, 10),
        markDistanceM: random.getUniform(1, 2.5),
        sightDistanceM: Math.max(3, heightM * random.getUniform(0.8, 1.5)),
      });
      return measureHeight(runSighting(sighting)) / heightM - 1;
    });
    expect(Math.max(...errors)).toBeLessThan(0.015);
  });

  it('describes the sighting from the position of the second tap', () => {
    expect(markTop(runSighting())).toMatchObject({
      method: 'AR plane hit-test — height',
      confidence: 100,
      sighting: { distanceM: expect.closeTo(10, 1), cameraHeightM: expect.closeTo(1.3, 1) },
    });
  });

  it('shows the same height live as in the result', () => {
    const session = runSighting();
    expect(getStructureStatus(session).heightM).toBe(measureHeight(session));
  });

  it('ignores the jolt of the tap', () => {
    expect(Math.abs(measureHeight(runWithFinalAim(0, 0.8, 1)) - 10)).toBeLessThan(0.15);
  });

  it('advises stepping back only from a steep sighting', () => {
    const steepSession = runSighting(simulateSighting(10, { sightDistanceM: 3 }));
    expect(getStructureStatus(steepSession).shouldStepBack).toBe(true);
    expect(getStructureStatus(runSighting()).shouldStepBack).toBe(false);
  });

  it('returns to the first step when the base is cleared', () => {
    const session = runSighting();
    clearBase(session);
    expect(getStructureStatus(session)).toMatchObject({
      step: 'base',
      heightM: null,
      message: null,
    });
  });

  it.each([
    ['steep angle', simulateSighting(10, { sightDistanceM: 2.5 })],
    ['far away for its height', simulateSighting(2, { sightDistanceM: 20 })],
    ['assumed level', { hit: { x: 2.5, y: 0, z: 0, isExtended: true } }],
  ])('lowers the confidence to Medium for the reason "%s"', (reason, sighting) => {
    expect(markTop(runSighting(sighting))).toMatchObject({
      confidenceLevel: 'medium',
      confidenceReasons: [expect.stringContaining(reason)],
    });
  });
});

describe('structure refusals', () => {
  it('refuses a base without a plane', () => {
    expect(markBase(addPoses(TREE.baseSamples), null)).toEqual({
      error: "Can't find the base surface",
    });
  });

  it('refuses a distant hit on an extended plane', () => {
    const hit = { x: 8, y: 0, z: 0, isExtended: true };
    expect(markBase(addPoses(TREE.baseSamples), hit)).toBe(STRUCTURE_REFUSALS.baseTooFar);
  });

  it('refuses a base while tracking is limited', () => {
    const session = addPoses(overrideSamples(TREE.baseSamples, LIMITED));
    expect(markBase(session, TREE.hit)).toBe(TRACKING_NOT_READY);
  });

  it('refuses a top without a base', () => {
    expect(markTop(addPoses(TREE.baseSamples))).toBe(STRUCTURE_REFUSALS.noBase);
  });

  it.each([
    ['below the base', 0, -0.5, STRUCTURE_REFUSALS.belowBase],
    ['near the vertical', 0, 1.45, STRUCTURE_REFUSALS.tooClose],
    ['to the side of the base', 1, 0.7, STRUCTURE_REFUSALS.offAxis],
  ])('refuses a top %s and keeps the base', (_, headingRad, pitchRad, refusal) => {
    const session = runWithFinalAim(headingRad, pitchRad);
    expect(markTop(session)).toBe(refusal);
    expect(getStructureStatus(session).step).toBe('top');
  });

  it('refuses a top while the phone is tilting', () => {
    expect(markTop(runSighting({ topSamples: TREE.topSamples.slice(0, -18) }))).toBe(
      PHONE_NOT_STEADY,
    );
  });
});

describe('the base under tracking faults', () => {
  const expectedM = measureHeight(runSighting());

  it.each([
    ['a pose jump', addPoseJump(TREE.topSamples, 40, POSE_JUMP)],
    ['a brief loss', overrideSamples(TREE.topSamples, LOST, 30, 55)],
  ])('survives %s', (_, topSamples) => {
    expect(markTop(runSighting({ topSamples }))).toMatchObject({
      heightM: expect.closeTo(expectedM, 1),
      confidence: 85,
    });
  });

  it('is placed correctly after an earlier pose jump', () => {
    const session = runSighting({
      baseSamples: addPoseJump(TREE.baseSamples, 5, POSE_JUMP),
      hit: { ...TREE.hit, ...addVectors(TREE.hit, POSE_JUMP) },
      topSamples: addPoseJump(TREE.topSamples, 0, POSE_JUMP),
    });
    expect(measureHeight(session)).toBeCloseTo(expectedM);
  });

  it.each([
    ['a long loss', overrideSamples(TREE.topSamples, LOST, 10, 70)],
    ['a world restart', overrideSamples(TREE.topSamples, { worldId: 1 }, 40)],
  ])('is cleared by %s, and can be marked again', (_, topSamples) => {
    const session = runSighting({ topSamples: topSamples.slice(0, 80) });
    expect(getStructureStatus(session)).toMatchObject({
      step: 'base',
      message: STRUCTURE_REFUSALS.baseLost.error,
    });
    markBase(session, TREE.hit);
    expect(measureHeight(addPoses(topSamples.slice(80), session))).toBeCloseTo(expectedM);
  });

  it.each([
    [2, 'top'],
    [8, 'base'],
  ])('after a pause of %i s, leaves the tool at the %s step', (pauseS, step) => {
    const session = runSighting({ topSamples: [] });
    pauseSession(session);
    addPoses(TREE.topSamples.slice(10 * pauseS), session);
    expect(getStructureStatus(session).step).toBe(step);
  });
});
