import type { AccelerationReading } from '@/types/sensors';

import { GRAVITY_MPS2 } from './flight';

// A held phone reads up to 3 g in mid-air, so only part of the flight has to look weightless.
const MAX_WEIGHTLESS_G = 0.4;
const MIN_WEIGHTLESS_MS = 50;
/** Above a resting sensor's bias and noise. */
const MIN_LOAD_G = 1.05;
/** Reaches the push-off and the landing from any moment of a flight. */
const IMPULSE_WINDOW_MS = 1000;
const MIN_IMPULSE_MPS = 0.4;

/** True if the load in the IMPULSE_WINDOW_MS from `startMs` amounts to a push-off or a landing. */
function hasImpulse(readings: readonly AccelerationReading[], startMs: number): boolean {
  let impulseMps = 0;
  for (let index = 1; index < readings.length; index++) {
    const { tMs, magnitudeG } = readings[index];
    if (tMs < startMs || tMs > startMs + IMPULSE_WINDOW_MS) continue;
    const stepS = (tMs - readings[index - 1].tMs) / 1000;
    impulseMps += Math.max(0, magnitudeG - MIN_LOAD_G) * GRAVITY_MPS2 * stepS;
  }
  return impulseMps >= MIN_IMPULSE_MPS;
}

/** True if `readings` contain a push-off, then weightlessness, then a landing. */
export function hasJumpSignature(readings: readonly AccelerationReading[]): boolean {
  let weightlessSinceMs: number | null = null;
  for (const { tMs, magnitudeG } of readings) {
    if (magnitudeG <= MAX_WEIGHTLESS_G) {
      weightlessSinceMs ??= tMs;
      continue;
    }
    if (
      weightlessSinceMs !== null &&
      tMs - weightlessSinceMs >= MIN_WEIGHTLESS_MS &&
      hasImpulse(readings, weightlessSinceMs - IMPULSE_WINDOW_MS) &&
      hasImpulse(readings, tMs)
    ) {
      return true;
    }
    weightlessSinceMs = null;
  }
  return false;
}
