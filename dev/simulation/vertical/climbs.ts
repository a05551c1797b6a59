import { clampValue } from '@/measure/statistics';
import {
  ALTITUDE_SCALE_M,
  PRESSURE_EXPONENT,
  SEA_LEVEL_HPA,
} from '@/measure/vertical/climb/atmosphere';

import type { Sample } from '../poses';
import { POSE_INTERVAL_MS } from '../poses';
import { createRandom } from '../random';
import { createRoute } from '../routes';
import type { WalkerOptions } from '../walker';
import { simulateWalk } from '../walker';
import type { NoiseOptions } from './motion';
import { createEase, createHold, simulateVerticalMotion } from './motion';

/** The level stretch before and after stairs or a ramp. */
const LANDING_M = 1.5;
const RISER_M = 0.175;
const TREAD_M = 0.28;
const RUNG_SPACING_M = 0.3;

export interface BarometerOptions {
  seed: number;
  /** A multiple of the pose interval. */
  intervalMs: number;
  lagMs: number;
  /** Standard deviation, as a height. */
  noiseM: number;
  /** What weather or ventilation adds to the altitude. */
  getErrorM(tMs: number): number;
}

const DEFAULT_BAROMETER: BarometerOptions = {
  seed: 1,
  intervalMs: 1000,
  lagMs: 2000,
  noiseM: 0.2,
  getErrorM: () => 0,
};

/** `getHeight` takes the fraction of `runM` that has been covered. */
function simulateIncline(
  runM: number,
  getHeight: (fraction: number) => number,
  options: Partial<WalkerOptions>,
): Sample[] {
  return simulateWalk(createRoute([0, 0], [runM + 2 * LANDING_M, 0]), {
    ...options,
    getGroundHeight: (distanceM) => getHeight(clampValue((distanceM - LANDING_M) / runM, 0, 1)),
  });
}

/** A negative `riseM` descends, here and for ramps and ladders. */
export function simulateStairs(riseM: number, options: Partial<WalkerOptions> = {}): Sample[] {
  const stepCount = Math.ceil(Math.abs(riseM) / RISER_M);
  const stepsRad = 2 * Math.PI * stepCount;
  // The body almost stops rising once on each step.
  const getHeight = (fraction: number): number =>
    riseM * (fraction - Math.sin(stepsRad * fraction) / stepsRad);
  return simulateIncline(stepCount * TREAD_M, getHeight, { speedMps: 0.5, ...options });
}

export function simulateRamp(
  riseM: number,
  runM: number,
  options: Partial<WalkerOptions> = {},
): Sample[] {
  return simulateIncline(runM, (fraction) => riseM * fraction, options);
}

export function simulateLadder(riseM: number, options?: Partial<NoiseOptions>): Sample[] {
  const rungCount = Math.ceil(Math.abs(riseM) / RUNG_SPACING_M);
  const rungs = Array.from({ length: rungCount }, (_, index) =>
    createEase((riseM * index) / rungCount, (riseM * (index + 1)) / rungCount, 1.1),
  );
  return simulateVerticalMotion([createHold(0, 1), ...rungs, createHold(riseM, 1.5)], options);
}

/** Adds barometer readings that follow the heights of `samples`. Add tracking faults afterwards. */
export function addPressures(samples: Sample[], overrides?: Partial<BarometerOptions>): Sample[] {
  const { seed, intervalMs, lagMs, noiseM, getErrorM } = { ...DEFAULT_BAROMETER, ...overrides };
  const random = createRandom(seed);
  return samples.map((sample, index) => {
    if ((index * POSE_INTERVAL_MS) % intervalMs !== 0) return sample;
    const { y } = samples[Math.max(0, index - Math.round(lagMs / POSE_INTERVAL_MS))];
    const altitudeM = y + getErrorM(sample.tMs) + random.getNormal(noiseM);
    const hPa = SEA_LEVEL_HPA * (1 - altitudeM / ALTITUDE_SCALE_M) ** PRESSURE_EXPONENT;
    return { ...sample, pressure: { tMs: sample.tMs, hPa } };
  });
}
