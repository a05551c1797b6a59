import type { PathPoint, ToolResult } from '@/types/measurement';

import { getDistance } from './geometry/planVectors';
import { clampValue, getMean } from './statistics';

export const CALIBRATION_WALK_COUNT = 3;
/** Below this, the error is no larger than that of starting and stopping on the marks. */
const MIN_CORRECTABLE_ERROR = 0.01;
/** Above this, a wrong taped length or unit is more likely than a phone's scale. */
const MAX_PLAUSIBLE_ERROR = 0.2;
const MIN_SPREAD_LIMIT = 0.02;
const MAX_SPREAD_LIMIT = 0.05;
/** Excludes walks with a relocalisation or too much speed, each of which costs 15. */
const MIN_TAPE_WALK_CONFIDENCE = 90;

export interface Calibration {
  /** A fraction of the taped length; negative when the phone reads short. */
  meanError: number;
  /** The longest reading less the shortest, as a fraction of the taped length. */
  spread: number;
  verdict: 'accurate' | 'correctable' | 'inconsistent' | 'implausible';
  scaleFactor: number;
}

function getVerdict(errors: number[], meanError: number, spread: number): Calibration['verdict'] {
  const errorSize = Math.abs(meanError);
  if (errorSize > MAX_PLAUSIBLE_ERROR) return 'implausible';
  if (spread > clampValue(errorSize, MIN_SPREAD_LIMIT, MAX_SPREAD_LIMIT)) {
    return 'inconsistent';
  }
  const hasOneSign = errors.every((error) => Math.sign(error) === Math.sign(meanError));
  return hasOneSign && errorSize >= MIN_CORRECTABLE_ERROR ? 'correctable' : 'accurate';
}

export function assessCalibration(tapedLengthM: number, walkedLengthsM: number[]): Calibration {
  const errors = walkedLengthsM.map((lengthM) => lengthM / tapedLengthM - 1);
  const meanError = getMean(errors);
  const spread = Math.max(...errors) - Math.min(...errors);
  const verdict = getVerdict(errors, meanError, spread);
  return { meanError, spread, verdict, scaleFactor: 1 / (1 + meanError) };
}

/**
 * The straight distance from end to end, so that sway and wander do not count as scale error.
 * Null if tracking was too poor for the walk to say anything about the phone.
 */
export function getTapeReading(result: ToolResult, points: readonly PathPoint[]): number | null {
  if (result.confidence < MIN_TAPE_WALK_CONFIDENCE) return null;
  return getDistance(points[0], points[points.length - 1]);
}
