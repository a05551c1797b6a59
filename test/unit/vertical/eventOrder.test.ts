import * as fc from 'fast-check';

import { addClimbSample } from '@/dev/replay/replayClimb';
import { addJumpSample } from '@/dev/replay/replayJump';
import type { Sample } from '@/dev/simulation/poses';
import { addPressures, simulateLadder } from '@/dev/simulation/vertical/climbs';
import { simulateJump, simulateRaiseAndHold } from '@/dev/simulation/vertical/jumps';
import { simulateSighting } from '@/dev/simulation/vertical/sighting';
import type { TrackedSession } from '@/measure/track/trackedSession';
import { noteRelocalisation, pauseSession } from '@/measure/track/trackedSession';
import { getClimbResult, getClimbStatus } from '@/measure/vertical/climb/climbResult';
import * as climb from '@/measure/vertical/climb/climbSession';
import * as elevation from '@/measure/vertical/elevation/elevationSession';
import * as jump from '@/measure/vertical/jump/jumpSession';
import * as structure from '@/measure/vertical/structure/structureSession';

import { LIMITED, LOST, overrideSamples } from './support';

const JUMP = simulateJump(0.4);
const LADDER = simulateLadder(3);
const RAISE = simulateRaiseAndHold(0.5);
const TREE = simulateSighting(5);
const SIGNED_KEYS = ['x', 'y', 'z', 'cameraHeightM'];

const SCENES = [
  JUMP,
  addPressures(LADDER),
  addPressures(RAISE, { getErrorM: (tMs) => -tMs / 200 }),
  TREE.topSamples,
  RAISE.map((sample, index) => ({ ...sample, y: index ** 2 / 20 })),
];
const FAULTS: Partial<Sample>[] = [
  LOST,
  LIMITED,
  { ...LIMITED, hasPosition: false, y: NaN },
  { ...LOST, reason: 'interrupted' },
  { worldId: 1 },
  { y: Infinity },
  { tMs: NaN },
  { orientation: { x: NaN, y: 0, z: 0, w: 1 } },
  { pressure: { tMs: NaN, hPa: 0 }, accelerations: [{ tMs: 0, magnitudeG: NaN }] },
];

const clipArbitrary = fc.record({
  sceneIndex: fc.nat(SCENES.length - 1),
  sampleCount: fc.integer({ min: 1, max: 80 }),
  fault: fc.oneof(fc.constant({}), fc.constantFrom(...FAULTS)),
  gapMs: fc.constantFrom(100, 100, 100, 1, -300, 2000, 9000),
});

interface Tool<Session> {
  createSession(): Session;
  addSample(session: Session, sample: Sample): void;
  commands: ((session: Session) => unknown)[];
  listOutputs(session: Session): unknown[];
  expectUsable(session: Session, playSamples: (samples: Sample[]) => void): void;
}

function listInvalidKeys(value: unknown, key = ''): string[] {
  if (typeof value === 'number') {
    return Number.isFinite(value) && (value >= 0 || SIGNED_KEYS.includes(key)) ? [] : [key];
  }
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([childKey, child]) => listInvalidKeys(child, childKey));
}

function assertAnyEventOrder<Session extends TrackedSession>(tool: Tool<Session>): void {
  const commandArbitrary = fc.constantFrom(pauseSession, noteRelocalisation, ...tool.commands);
  const eventsArbitrary = fc.array(fc.oneof(clipArbitrary, commandArbitrary), {
    maxLength: 25,
    size: 'max',
  });
  const property = fc.property(eventsArbitrary, (events) => {
    const session = tool.createSession();
    function playSamples(samples: Sample[], gapMs = 100): void {
      const shiftMs = (session.pose?.tMs ?? 0) + gapMs - samples[0].tMs;
      for (const sample of samples)
        tool.addSample(session, { ...sample, tMs: sample.tMs + shiftMs });
    }
    for (const event of events) {
      if (typeof event === 'function') {
        event(session);
      } else {
        const samples = SCENES[event.sceneIndex].slice(0, event.sampleCount);
        playSamples(overrideSamples(samples, event.fault), event.gapMs);
      }
      expect(listInvalidKeys(tool.listOutputs(session))).toEqual([]);
    }
    playSamples(RAISE.slice(0, 20));
    tool.expectUsable(session, playSamples);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
}

describe('any order of events leaves valid figures and a usable tool', () => {
  it('for structure height', () => {
    assertAnyEventOrder({
      createSession: structure.createStructureSession,
      addSample: structure.addStructurePose,
      commands: [structure.clearBase, (session) => structure.markBase(session, TREE.hit)],
      listOutputs: (session) => [structure.getStructureStatus(session), structure.markTop(session)],
      expectUsable(session, playSamples) {
        structure.markBase(session, TREE.hit);
        playSamples(TREE.topSamples);
        expect(structure.markTop(session)).toMatchObject({ heightM: expect.closeTo(5, 1) });
      },
    });
  });

  it('for height above ground', () => {
    assertAnyEventOrder<elevation.ElevationSession>({
      createSession: elevation.createElevationSession,
      addSample: elevation.addElevationPose,
      commands: [0, 2, NaN, null].map(
        (floorY) => (session) => elevation.setFloorY(session, floorY),
      ),
      listOutputs: (session) => [
        elevation.getElevationStatus(session),
        elevation.captureElevation(session),
      ],
      expectUsable(session, playSamples) {
        elevation.setFloorY(session, 0);
        playSamples(RAISE);
        expect(elevation.captureElevation(session)).toMatchObject({
          heightM: expect.closeTo(1.8, 1),
        });
      },
    });
  });

  it('for jump height', () => {
    assertAnyEventOrder({
      createSession: () => jump.createJumpSession('jump'),
      addSample: addJumpSample,
      commands: [jump.armJump, jump.disarmJump],
      listOutputs: (session) => [jump.getJumpStatus(session), session.result, session.points],
      expectUsable(session, playSamples) {
        jump.armJump(session);
        playSamples(JUMP);
        expect(session.result?.heightM).toBeCloseTo(0.4, 1);
      },
    });
  });

  it('for climb gain', () => {
    assertAnyEventOrder({
      createSession: () => climb.createClimbSession('climb'),
      addSample(session, sample) {
        if (sample.pressure) climb.addClimbPressure(session, sample.pressure);
        climb.addClimbPose(session, sample);
      },
      commands: [climb.startClimb, climb.resumeClimb],
      listOutputs: (session) => [getClimbStatus(session), getClimbResult(session)],
      expectUsable(session, playSamples) {
        addClimbSample(session, session.pose!);
        playSamples(LADDER);
        const { gainUpM, confidenceLevel } = getClimbStatus(session);
        // After a long loss the totals are frozen by design, and the user finishes or cancels.
        if (session.hasRecoveryTimedOut) expect(confidenceLevel).toBe('low');
        else expect(gainUpM).toBeGreaterThan(2.9);
      },
    });
  });
});
