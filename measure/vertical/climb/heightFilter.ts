import { clampValue } from '@/measure/statistics';
import type { TimedPosition } from '@/measure/track/motionLimits';
import { getVelocity } from '@/measure/track/motionLimits';

import type { TimedHeight } from '../timeSeries';
import { fitLine, getHeightBounds } from '../timeSeries';

/** About two steps, which removes over 90% of the bob of walking. */
export const SMOOTHING_WINDOW_MS = 1200;
const MAX_STAIR_SPEED_MPS = 1.5;
/** Above gravity, so that a drop from a wall still counts. */
const MAX_ACCELERATION_MPS2 = 13;

/** A track point whose `y` also excludes vertical pose jumps too small for the track to reject. */
export interface ClimbSample extends TimedPosition {
  trackPoint: TimedPosition;
  /** The vertical velocity in m/s of the step to this sample, or null if that was a pose jump. */
  velocity: number | null;
}

export function createFirstSample(point: TimedPosition): ClimbSample {
  return { ...point, trackPoint: point, velocity: 0 };
}

/** The track's limits allow for a standing jump, so a climb applies tighter ones. */
export function createNextSample(
  samples: readonly ClimbSample[],
  point: TimedPosition,
): ClimbSample {
  const previous = samples[samples.length - 1];
  const reference = samples.findLast((sample) => sample.velocity !== null) ?? previous;
  const velocity = getVelocity(previous.trackPoint, point).y;
  const acceleration =
    (1000 * (velocity - (reference.velocity ?? 0))) / (point.tMs - reference.tMs);
  const isPoseJump =
    Math.abs(velocity) > MAX_STAIR_SPEED_MPS &&
    Math.sign(velocity) * acceleration > MAX_ACCELERATION_MPS2;
  return isPoseJump
    ? { ...point, y: previous.y, trackPoint: point, velocity: null }
    : { ...point, y: previous.y + point.y - previous.trackPoint.y, trackPoint: point, velocity };
}

/**
 * Local linear regression with triangular weights, at the time `tMs` of one of `samples`. Unlike a
 * moving average, it does not cut the ends off a climb that starts or stops on the move.
 */
export function getSmoothedHeight(samples: readonly TimedHeight[], tMs: number): number {
  const marginMs = Math.min(tMs - samples[0].tMs, samples[samples.length - 1].tMs - tMs);
  const radiusMs = Math.max(SMOOTHING_WINDOW_MS / 2, SMOOTHING_WINDOW_MS - marginMs);
  const getWeight = (sample: TimedHeight): number => radiusMs - Math.abs(sample.tMs - tMs);
  const startIndex = samples.findLastIndex((sample) => sample.tMs <= tMs - radiusMs) + 1;
  const neighbours = samples.slice(startIndex).filter((sample) => getWeight(sample) > 0);
  const { minY, maxY } = getHeightBounds(neighbours);
  return clampValue(fitLine(neighbours, tMs, getWeight).y, minY, maxY);
}
