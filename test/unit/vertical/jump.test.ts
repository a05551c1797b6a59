import { addJumpSample, replayJump } from '@/dev/replay/replayJump';
import type { Sample } from '@/dev/simulation/poses';
import { createRoute } from '@/dev/simulation/routes';
import {
  simulateHandLift,
  simulateJump,
  simulateRaiseAndHold,
  simulateSquat,
} from '@/dev/simulation/vertical/jumps';
import { createEase, createHold, simulateVerticalMotion } from '@/dev/simulation/vertical/motion';
import { addPoseJump, simulateWalk } from '@/dev/simulation/walker';
import { getQuantile } from '@/measure/statistics';
import { pauseSession } from '@/measure/track/trackedSession';
import { hasJumpSignature } from '@/measure/vertical/jump/jumpAcceleration';
import { JUMP_REFUSALS } from '@/measure/vertical/jump/jumpRefusals';
import type { JumpSession } from '@/measure/vertical/jump/jumpSession';
import {
  armJump,
  createJumpSession,
  disarmJump,
  getJumpStatus,
} from '@/measure/vertical/jump/jumpSession';
import type { AccelerationReading } from '@/types/sensors';

import { joinSamples, LIMITED, listErrors, LOST, overrideSamples, requireResult } from './support';

const JUMP = simulateJump(0.4);
const TOP_INDEX = JUMP.findIndex(({ y }) => JUMP.every((other) => other.y <= y));
const STANDING = simulateVerticalMotion([createHold(0, 25)]);
const WALK = simulateWalk(createRoute([0, 0], [30, 0]), { reachM: 0 });
const EXPECTED_HEIGHT = { heightM: expect.closeTo(0.4, 2) };

function removeAccelerations(samples: Sample[]): Sample[] {
  return overrideSamples(samples, { accelerations: [] });
}

function shiftHeights(samples: Sample[], fromIndex: number, y: number): Sample[] {
  return addPoseJump(samples, fromIndex, { x: 0, y, z: 0 });
}

function createArmedSession(): JumpSession {
  const session = createJumpSession('jump');
  armJump(session);
  return session;
}

function addSamples(samples: Sample[], session = createArmedSession()): JumpSession {
  for (const sample of samples) addJumpSample(session, sample);
  return session;
}

describe('jump height', () => {
  it.each([
    ['a countermovement', {}],
    ['no countermovement', { crouchDepthM: 0 }],
    ['a held crouch', { crouchHoldS: 2 }],
  ])('reads 0.15 to 0.8 m within 1 cm, 19 times in 20, with %s', (_, options) => {
    const errorsM = listErrors(200, (seed, random) => {
      const riseM = random.getUniform(0.15, 0.8);
      return requireResult(replayJump(simulateJump(riseM, { ...options, seed }))).heightM! - riseM;
    });
    expect(getQuantile(errorsM, 0.95)).toBeLessThan(0.01);
  });

  it('states the method and the heel rise', () => {
    expect(replayJump(JUMP)).toMatchObject({
      method: 'AR vertical displacement — peak',
      confidence: 100,
      confidenceReasons: [expect.stringContaining('heel rise')],
    });
  });

  it('passes through each phase and ends by itself', () => {
    const session = createArmedSession();
    const phases = JUMP.map((sample) => getJumpStatus(addSamples([sample], session)).phase);
    expect([...new Set(phases)]).toEqual(['baseline', 'cued', 'airborne', 'done']);
  });

  it('records the profile relative to standing', () => {
    const heights = addSamples(JUMP).points.map(({ y }) => y);
    expect(heights[0]).toBeCloseTo(0, 1);
    expect(Math.min(...heights)).toBeCloseTo(-0.3, 1);
    expect(Math.max(...heights)).toBeCloseTo(0.4, 1);
  });

  it.each([
    ['is brought to the chest', simulateVerticalMotion([createEase(-0.35, 0, 1.2)])],
    [
      'is adjusted after the cue',
      simulateVerticalMotion([createHold(0.08, 1.5), createEase(0.08, 0, 0.6)]),
    ],
    ['is covered at first', overrideSamples(STANDING.slice(0, 80), LOST, 5)],
  ])('takes the right baseline when the phone %s', (_, samples) => {
    expect(replayJump(joinSamples(samples, JUMP))).toMatchObject({
      ...EXPECTED_HEIGHT,
      confidence: 100,
    });
  });

  it('removes a pose jump that comes well before take-off', () => {
    const samples = shiftHeights(simulateJump(0.4, { stillS: 5 }), 15, 2);
    expect(replayJump(samples)).toMatchObject({ ...EXPECTED_HEIGHT, confidence: 85 });
  });

  it('lowers the confidence for limited tracking in mid-air', () => {
    const samples = overrideSamples(JUMP, LIMITED, TOP_INDEX - 1, TOP_INDEX + 2);
    expect(replayJump(samples)).toMatchObject({ ...EXPECTED_HEIGHT, confidenceLevel: 'medium' });
  });

  it('rates a jump Low when the phone stays above its baseline', () => {
    const samples = simulateJump(0.6).map((sample) =>
      sample.tMs > 3100 ? { ...sample, y: Math.max(sample.y, 1.5) } : sample,
    );
    expect(replayJump(samples)).toMatchObject({ confidenceLevel: 'low' });
  });

  it('ignores a jump after disarming', () => {
    const session = addSamples(JUMP.slice(0, 15));
    disarmJump(session);
    expect(getJumpStatus(addSamples(JUMP.slice(15), session))).toMatchObject({
      phase: 'unarmed',
      refusal: null,
    });
  });

  it('refuses an attempt during which the app was paused', () => {
    const session = addSamples(JUMP.slice(0, 15));
    pauseSession(session);
    expect(addSamples(JUMP.slice(15), session).refusal).toBe(JUMP_REFUSALS.interrupted);
  });
});

describe.each([
  ['standing', STANDING, JUMP_REFUSALS.noJump],
  ['a squat', simulateSquat(), JUMP_REFUSALS.noJump],
  ['a walk before the cue', WALK, JUMP_REFUSALS.notStill],
  ['a walk after the cue', joinSamples(STANDING.slice(0, 15), WALK), JUMP_REFUSALS.walked],
  ['a camera that stays covered', overrideSamples(STANDING, LOST, 5), JUMP_REFUSALS.notStill],
  ['a hand lift', simulateHandLift(), JUMP_REFUSALS.notFreeFall],
  ['a brisk hand lift', simulateHandLift(0.5, 1), JUMP_REFUSALS.notFreeFall],
  ['a phone raised and held', simulateRaiseAndHold(0.5), JUMP_REFUSALS.notFreeFall],
  ['a small pose jump', shiftHeights(STANDING, 20, 0.3), JUMP_REFUSALS.trackingLost],
  ['a large pose jump', shiftHeights(STANDING, 20, 0.7), JUMP_REFUSALS.noJump],
  ['a one-pose spike', overrideSamples(STANDING, { y: 1.55 }, 20, 21), JUMP_REFUSALS.notFreeFall],
  ['a shifted baseline', shiftHeights(JUMP, 15, -0.15), JUMP_REFUSALS.trackingLost],
  ['a pose jump in mid-air', shiftHeights(JUMP, TOP_INDEX, 1), JUMP_REFUSALS.trackingLost],
  [
    'a loss in mid-air',
    overrideSamples(JUMP, LOST, TOP_INDEX, TOP_INDEX + 1),
    JUMP_REFUSALS.trackingLost,
  ],
  [
    'missing poses in mid-air',
    JUMP.filter((_, index) => Math.abs(index - TOP_INDEX) > 1),
    JUMP_REFUSALS.trackingLost,
  ],
  ['a world restart', overrideSamples(JUMP, { worldId: 1 }, TOP_INDEX), JUMP_REFUSALS.trackingLost],
])('%s', (_, samples, refusal) => {
  it('is refused with an accelerometer', () => {
    expect(addSamples(samples).refusal).toBe(refusal);
  });

  it('is refused without an accelerometer', () => {
    expect(addSamples(removeAccelerations(samples)).refusal).toBe(refusal);
  });

  it('does not affect the next attempt', () => {
    const session = addSamples(samples);
    armJump(session);
    const startMs = session.pose!.tMs + 2000;
    addSamples(
      JUMP.map((sample) => ({ ...sample, tMs: startMs + sample.tMs })),
      session,
    );
    expect(session.result).toMatchObject({ ...EXPECTED_HEIGHT, confidence: 100 });
  });
});

describe('the accelerometer', () => {
  const listReadings = (samples: Sample[]): AccelerationReading[] =>
    samples.flatMap(({ accelerations = [] }) => accelerations);

  it.each([
    ['absent', removeAccelerations(JUMP)],
    [
      'too slow',
      JUMP.map((sample) => ({ ...sample, accelerations: [{ tMs: sample.tMs, magnitudeG: 1 }] })),
    ],
    ['silent from take-off', overrideSamples(JUMP, { accelerations: [] }, TOP_INDEX - 3)],
  ])('costs 10 points when it is %s', (_, samples) => {
    expect(replayJump(samples)).toMatchObject({ ...EXPECTED_HEIGHT, confidence: 90 });
  });

  it('rejects a jump that only the tracker saw', () => {
    const samples = JUMP.map((sample, index) => ({
      ...sample,
      accelerations: STANDING[index].accelerations,
    }));
    expect(replayJump(samples)).toBe(JUMP_REFUSALS.notFreeFall);
  });

  it('recognises a jump in which the phone shakes until the peak', () => {
    const topMs = JUMP[TOP_INDEX].accelerations![0].tMs;
    const readings = listReadings(JUMP).map(({ tMs, magnitudeG }) => ({
      tMs,
      magnitudeG: tMs > topMs - 300 && tMs < topMs ? 2 + Math.sin(tMs / 10) : magnitudeG,
    }));
    expect(hasJumpSignature(readings)).toBe(true);
  });

  it.each([
    ['standing', STANDING],
    ['a squat', simulateSquat()],
    ['a hand lift', simulateHandLift()],
    ['a take-off without a landing', JUMP.slice(0, TOP_INDEX)],
  ])('finds no jump in %s', (_, samples) => {
    expect(hasJumpSignature(listReadings(samples))).toBe(false);
  });
});
