import { getSum } from '@/measure/statistics';
import { GRAVITY_MPS2 } from '@/measure/vertical/jump/flight';
import type { Vector3 } from '@/types/geometry';
import type { AccelerationReading } from '@/types/sensors';

import type { Sample } from '../poses';
import { createPose, POSE_INTERVAL_MS } from '../poses';
import type { Random } from '../random';
import { createRandom } from '../random';
import { CHEST_HEIGHT_M } from '../walker';

const READING_INTERVAL_MS = 10;
const READING_NOISE_G = 0.02;
/** The accelerometer's clock has its own origin. */
const READING_CLOCK_OFFSET_MS = 7_654_321;

export interface NoiseOptions {
  seed: number;
  /** Standard deviation of the tracker's position noise. */
  noiseM: number;
}

export const DEFAULT_NOISE: NoiseOptions = { seed: 1, noiseM: 0.003 };

/** A part of a motion along one axis. `fraction` runs from 0 to 1. */
export interface Segment {
  durationS: number;
  getValue(fraction: number): number;
}

export function createHold(value: number, durationS: number): Segment {
  return { durationS, getValue: () => value };
}

/** Starts and ends at rest. */
export function createEase(from: number, to: number, durationS: number): Segment {
  return {
    durationS,
    getValue: (fraction) => from + ((to - from) * (1 - Math.cos(Math.PI * fraction))) / 2,
  };
}

/** Holds the first value before the motion and the last value after it. */
export function getValueAt(segments: Segment[], tMs: number): number {
  let remainingS = Math.max(0, tMs / 1000);
  for (const segment of segments) {
    if (remainingS < segment.durationS) return segment.getValue(remainingS / segment.durationS);
    remainingS -= segment.durationS;
  }
  return segments[segments.length - 1].getValue(1);
}

export function listPoseTimes(segments: Segment[]): number[] {
  const durationMs = 1000 * getSum(segments.map(({ durationS }) => durationS));
  const length = Math.floor(durationMs / POSE_INTERVAL_MS) + 1;
  return Array.from({ length }, (_, index) => index * POSE_INTERVAL_MS);
}

export function addNoise({ x, y, z }: Vector3, random: Random, noiseM: number): Vector3 {
  return {
    x: x + random.getNormal(noiseM),
    y: y + random.getNormal(noiseM),
    z: z + random.getNormal(noiseM),
  };
}

function createReading(segments: Segment[], tMs: number, random: Random): AccelerationReading {
  const [before, at, after] = [-1, 0, 1].map((step) =>
    getValueAt(segments, tMs + step * READING_INTERVAL_MS),
  );
  const accelerationMps2 = (before - 2 * at + after) / (READING_INTERVAL_MS / 1000) ** 2;
  return {
    tMs: tMs + READING_CLOCK_OFFSET_MS,
    magnitudeG: Math.abs(1 + accelerationMps2 / GRAVITY_MPS2 + random.getNormal(READING_NOISE_G)),
  };
}

/** The phone moves on the spot. `segments` give its height above chest height. */
export function simulateVerticalMotion(
  segments: Segment[],
  overrides?: Partial<NoiseOptions>,
): Sample[] {
  const { seed, noiseM } = { ...DEFAULT_NOISE, ...overrides };
  const random = createRandom(seed);
  // The delay varies where the poses fall on the motion.
  const delay = createHold(getValueAt(segments, 0), random.getUniform(0, POSE_INTERVAL_MS / 1000));
  const motion = [delay, ...segments];

  return listPoseTimes(motion).map((tMs) => {
    const position = { x: 0, y: CHEST_HEIGHT_M + getValueAt(motion, tMs), z: 0 };
    // Poses lag the accelerometer, so the readings that precede a pose cover the interval after it.
    const accelerations = Array.from(
      { length: POSE_INTERVAL_MS / READING_INTERVAL_MS },
      (_, index) => createReading(motion, tMs + index * READING_INTERVAL_MS, random),
    );
    return { ...createPose(tMs, addNoise(position, random, noiseM)), accelerations };
  });
}
