import { replayClimb } from '@/dev/replay/replayClimb';
import { addPressures, simulateRamp, simulateStairs } from '@/dev/simulation/vertical/climbs';
import { createEase, createHold, simulateVerticalMotion } from '@/dev/simulation/vertical/motion';

import { requireResult } from './support';

const LEVEL_WALK = simulateRamp(0, 300);
const LIFT_RIDE = simulateVerticalMotion([
  createHold(0, 8),
  createEase(0, 20, 20),
  createHold(20, 10),
  createEase(20, 0, 20),
  createHold(0, 10),
]);

describe('barometer correction', () => {
  it('removes upward drift from a level walk', () => {
    const samples = addPressures(LEVEL_WALK).map((sample) => ({
      ...sample,
      y: sample.y + sample.x / 75,
    }));
    const result = requireResult(replayClimb(samples));
    expect(result.gainUpM).toBeLessThan(0.6);
    expect(result.method).toBe('AR vertical displacement — cumulative, corrected by barometer');
  });

  it.each([0, 0.6])('restores a lift ride of which AR sees the fraction %f', (fraction) => {
    const samples = addPressures(LIFT_RIDE).map((sample) => ({
      ...sample,
      y: sample.y * fraction,
    }));
    expect(replayClimb(samples)).toMatchObject({
      gainUpM: expect.closeTo(20, 0),
      gainDownM: expect.closeTo(20, 0),
      confidenceLevel: 'medium',
    });
  });

  it.each([
    ['noise at 1 Hz', simulateStairs(12), { noiseM: 0.4 }],
    ['noise at 10 Hz', simulateStairs(12), { noiseM: 0.8, intervalMs: 100 }],
    ['lag', LIFT_RIDE, { lagMs: 3500 }],
    ['15 minutes of weather', simulateRamp(0, 1000), { getErrorM: (tMs: number) => tMs / 450_000 }],
    ['a pressurised room', LEVEL_WALK, { getErrorM: (tMs: number) => (tMs > 60_000 ? -4 : 0) }],
    ['one wild reading', LIFT_RIDE, { getErrorM: (tMs: number) => (tMs === 33_000 ? 500 : 0) }],
    ['invalid readings', LIFT_RIDE, { getErrorM: (tMs: number) => (tMs < 9000 ? 44_330 : NaN) }],
  ])('leaves the AR result unchanged under %s', (_, samples, options) => {
    expect(replayClimb(addPressures(samples, options))).toEqual(replayClimb(samples));
  });

  it('leaves the AR result unchanged when the barometer falls silent', () => {
    const samples = [...addPressures(LIFT_RIDE.slice(0, 100)), ...LIFT_RIDE.slice(100)];
    expect(replayClimb(samples)).toEqual(replayClimb(LIFT_RIDE));
  });
});
