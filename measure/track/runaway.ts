import { getMagnitude } from '@/measure/geometry/spaceVectors';
import { clampValue } from '@/measure/statistics';
import type { Vector3 } from '@/types/geometry';

import type { TimedPosition } from './motionLimits';
import { getVelocity, isUnsustainableVelocity, PEAK_WALKING_SPEED } from './motionLimits';

/** Longer than a pose jump that the tracker spreads over several frames. */
const RUNAWAY_THRESHOLD_MS = 600;
const ACCELERATION_SPAN_STEPS = 5;
const MIN_SPEED_INCREASE = 0.1;

export interface RunawayDetector {
  /** Rises with time at an unsustainable speed, and falls otherwise. */
  excessMs: number;
  isActive: boolean;
}

export function updateRunawayDetector(
  detector: RunawayDetector,
  velocity: Vector3,
  stepMs: number,
): void {
  // Hysteresis: a runaway ends only when the speed is back to a walk.
  const isExcessive = detector.isActive
    ? getMagnitude(velocity) > PEAK_WALKING_SPEED
    : isUnsustainableVelocity(velocity);
  const changeMs = isExcessive ? stepMs : -stepMs;
  detector.excessMs = clampValue(detector.excessMs + changeMs, 0, RUNAWAY_THRESHOLD_MS);
  if (detector.excessMs === RUNAWAY_THRESHOLD_MS) detector.isActive = true;
  if (detector.excessMs === 0) detector.isActive = false;
}

/**
 * A runaway accelerates through plausible speeds before it is detected. Returns the index in
 * `history` at which that acceleration passed walking speed, searching back from `lastIndex`.
 */
export function findRunawayOnset(history: readonly TimedPosition[], lastIndex: number): number {
  const getSpeedAt = (index: number): number =>
    index < 1 ? 0 : getMagnitude(getVelocity(history[index - 1], history[index]));

  let index = lastIndex;
  while (
    getSpeedAt(index) > PEAK_WALKING_SPEED &&
    getSpeedAt(index) > getSpeedAt(index - ACCELERATION_SPAN_STEPS) + MIN_SPEED_INCREASE
  ) {
    index--;
  }
  return index;
}
