import { addClimbSample, replayClimb } from '@/dev/replay/replayClimb';
import type { Sample } from '@/dev/simulation/poses';
import type { Random } from '@/dev/simulation/random';
import { simulateLadder, simulateRamp, simulateStairs } from '@/dev/simulation/vertical/climbs';
import { createEase, createHold, simulateVerticalMotion } from '@/dev/simulation/vertical/motion';
import { addPoseJump } from '@/dev/simulation/walker';
import { pauseSession } from '@/measure/track/trackedSession';
import { getClimbResult, getClimbStatus } from '@/measure/vertical/climb/climbResult';
import type { ClimbSession } from '@/measure/vertical/climb/climbSession';
import { createClimbSession } from '@/measure/vertical/climb/climbSession';
import { TRACKING_NOT_READY } from '@/measure/vertical/refusal';

import { listErrors, LOST, overrideSamples } from './support';

const STAIRS = simulateStairs(6, { bobM: 0 });

function addSamples(samples: Sample[], session = createClimbSession('climb')): ClimbSession {
  for (const sample of samples) addClimbSample(session, sample);
  return session;
}

function measureGainUp(samples: Sample[]): number {
  return getClimbStatus(addSamples(samples)).gainUpM;
}

describe('climb gain', () => {
  it.each<[string, (riseM: number, seed: number, random: Random) => Sample[]]>([
    ['stairs', (riseM, seed) => simulateStairs(riseM, { seed })],
    [
      'ramps',
      (riseM, seed, random) => simulateRamp(riseM, riseM * random.getUniform(5, 20), { seed }),
    ],
    ['ladders', (riseM, seed) => simulateLadder(riseM, { seed })],
  ])('reads %s of 3 to 10 m within 2%%', (_, simulateClimb) => {
    const errors = listErrors(40, (seed, random) => {
      const riseM = random.getUniform(3, 10);
      return measureGainUp(simulateClimb(riseM, seed, random)) / riseM - 1;
    });
    expect(Math.max(...errors)).toBeLessThan(0.02);
  });

  it('gains under 0.2 m in 200 m of level walking', () => {
    const gainsM = listErrors(20, (seed, random) => {
      const gait = { speedMps: random.getUniform(0.7, 1.8), bobM: random.getUniform(0.02, 0.06) };
      return measureGainUp(simulateRamp(0, 200, { ...gait, seed }));
    });
    expect(Math.max(...gainsM)).toBeLessThan(0.2);
  });

  it('counts a climb that starts and stops on the move in full', () => {
    const samples = simulateRamp(9, 20, { bobM: 0 }).slice(50, 120);
    expect(measureGainUp(samples)).toBeCloseTo(samples[69].y - samples[0].y, 1);
  });

  it.each([
    [0.08, 0],
    [0.15, 0.15],
    [4, 4],
  ])('counts a rise and fall of %f m as %f m each way', (riseM, expectedM) => {
    const motion = [createEase(0, riseM, 12), createEase(riseM, 0, 12), createHold(0, 1)];
    expect(replayClimb(simulateVerticalMotion(motion))).toMatchObject({
      gainUpM: expect.closeTo(expectedM, 1),
      gainDownM: expect.closeTo(expectedM, 1),
    });
  });

  it('gives the live totals as the result', () => {
    const session = addSamples(STAIRS.slice(0, 120));
    const { gainUpM, gainDownM, confidence } = getClimbStatus(session);
    expect(getClimbResult(session)).toMatchObject({ gainUpM, gainDownM, confidence });
  });

  it('is not changed by taking a result on the way', () => {
    const session = addSamples(STAIRS.slice(0, 120));
    getClimbResult(session);
    expect(getClimbResult(addSamples(STAIRS.slice(120), session))).toEqual(replayClimb(STAIRS));
  });

  it('refuses a recording without a normal pose', () => {
    expect(replayClimb(overrideSamples(STAIRS, LOST))).toBe(TRACKING_NOT_READY);
  });
});

describe('the climb profile', () => {
  it('runs from 0 to the net gain', () => {
    const { points } = addSamples(STAIRS);
    expect(points[0].y).toBe(0);
    expect(points.at(-1)!.y).toBeCloseTo(measureGainUp(STAIRS), 1);
  });

  it('only grows at its end', () => {
    const earlyPoints = addSamples(STAIRS.slice(0, 120)).points;
    expect(addSamples(STAIRS).points.slice(0, earlyPoints.length)).toEqual(earlyPoints);
  });

  it('is thinned to 200 points for the live chart', () => {
    const session = addSamples(simulateStairs(40));
    const { profile } = getClimbStatus(session);
    expect(profile).toHaveLength(200);
    expect(profile.at(-1)).toBe(session.points.at(-1));
  });
});

describe('a climb under tracking faults', () => {
  it.each([0.25, -0.25, 3, -3])('adds nothing for a pose jump of %f m', (y) => {
    const samples = addPoseJump(simulateRamp(0, 20), 100, { x: 0, y, z: 0 });
    expect(replayClimb(samples)).toMatchObject({ gainUpM: 0, gainDownM: 0, confidence: 85 });
  });

  it('counts the rise during a brief loss', () => {
    expect(replayClimb(overrideSamples(STAIRS, LOST, 80, 110))).toMatchObject({
      gainUpM: expect.closeTo(6, 1),
      confidence: 75,
    });
  });

  it('counts the rise during a pause', () => {
    const session = addSamples(STAIRS.slice(0, 80));
    pauseSession(session);
    expect(getClimbResult(addSamples(STAIRS.slice(180), session))).toMatchObject({
      gainUpM: expect.closeTo(6, 1),
      confidence: 90,
    });
  });

  it('continues from its last height after a world restart', () => {
    const samples = overrideSamples(
      addPoseJump(STAIRS, 10, { x: 0, y: -9, z: 0 }),
      { worldId: 1 },
      10,
    );
    expect(replayClimb(samples)).toMatchObject({
      gainUpM: expect.closeTo(6, 1),
      gainDownM: 0,
      confidence: 70,
    });
  });

  it('keeps the gain before a long loss, rated Low', () => {
    expect(replayClimb(overrideSamples(STAIRS, LOST, 120, 190))).toMatchObject({
      gainUpM: measureGainUp(STAIRS.slice(0, 120)),
      confidence: 49,
    });
  });

  it('discards a runaway', () => {
    const samples = STAIRS.map((sample, index) => {
      const driftM = 0.02 * Math.max(0, index - 120) ** 2;
      return { ...sample, x: sample.x + driftM, y: sample.y + driftM / 2 };
    });
    expect(measureGainUp(samples) - measureGainUp(STAIRS.slice(0, 120))).toBeLessThan(0.6);
  });
});
