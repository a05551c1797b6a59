import { getDistance } from '@/measure/geometry/planVectors';
import type { TimedPosition } from '@/measure/track/motionLimits';
import type { Vector3 } from '@/types/geometry';

import type { TimedHeight } from '../timeSeries';
import { getHeightRange, getMedianHeight } from '../timeSeries';

const STILL_DURATION_MS = 1000;
/** Breathing and postural sway stay within these. */
const MAX_STILL_RANGE_M = 0.035;
const MAX_STILL_SWAY_M = 0.1;
const MIN_DISCONTINUITY_M = 0.05;
const MAX_RESTING_RANGE_M = 0.02;
const RESTING_COUNT = 3;

/** The position over the last second of `samples`, or null if the phone moved in it. */
export function findStillPosition(samples: readonly TimedPosition[]): Vector3 | null {
  const latest = samples[samples.length - 1];
  const startIndex = samples.findLastIndex(({ tMs }) => latest.tMs - tMs >= STILL_DURATION_MS);
  if (startIndex < 0) return null;
  const recent = samples.slice(startIndex);
  const isStill =
    getHeightRange(recent) <= MAX_STILL_RANGE_M &&
    recent.every((sample) => getDistance(sample, latest) <= MAX_STILL_SWAY_M);
  return isStill ? { x: latest.x, y: getMedianHeight(recent), z: latest.z } : null;
}

/**
 * True if `samples` end with a one-step change between two resting heights. That is a pose jump
 * too small for the track to reject, and it would shift the baseline.
 */
export function endsWithDiscontinuity(samples: readonly TimedHeight[]): boolean {
  const before = samples.slice(-2 * RESTING_COUNT, -RESTING_COUNT);
  const after = samples.slice(-RESTING_COUNT);
  return (
    before.length === RESTING_COUNT &&
    Math.max(getHeightRange(before), getHeightRange(after)) <= MAX_RESTING_RANGE_M &&
    Math.abs(getMedianHeight(after) - getMedianHeight(before)) >= MIN_DISCONTINUITY_M
  );
}
