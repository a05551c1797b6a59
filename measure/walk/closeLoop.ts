import type { Deduction } from '@/measure/confidence';
import {
  addPoints,
  getDistance,
  PLAN_ORIGIN,
  subtractPoints,
} from '@/measure/geometry/planVectors';
import type { TimedPosition } from '@/measure/track/motionLimits';
import type { PlanPoint } from '@/types/geometry';
import type { LoopClosure, PathPoint } from '@/types/measurement';

import { findLap } from './laps/findLap';
import type { Lap } from './laps/lap';
import { selectLap } from './selectLap';
import { getSmoothedLength } from './smoothing';

const MAX_DRIFT_FRACTION = 0.02;

export const CLOSED_ANYWAY_DEDUCTION: Deduction = {
  reason: 'closed anyway, away from the start',
  points: 20,
};

export interface LoopEnding {
  closure: LoopClosure;
  gapM: number;
  perimeterM: number;
  isClosed: boolean;
  /** True when the gap is small enough, for this perimeter, to be tracker drift. */
  isGapWithinDrift: boolean;
  deductions: Deduction[];
}

/** The path as the tracker reported it, with the pose jumps put back. */
function restoreJumps(points: readonly PathPoint[], jumps: readonly TimedPosition[]): PlanPoint[] {
  let total = PLAN_ORIGIN;
  let jumpIndex = 0;
  return points.map((point) => {
    const isLastPoint = point.seq === points.length - 1;
    while (jumpIndex < jumps.length && (isLastPoint || jumps[jumpIndex].tMs <= point.tMs)) {
      total = addPoints(total, jumps[jumpIndex++]);
    }
    return addPoints(point, total);
  });
}

function chooseLap(
  points: readonly PathPoint[],
  jumps: readonly TimedPosition[],
  thresholdM: number,
): Lap & { drift: PlanPoint } {
  const pathLap = { ...findLap(points, thresholdM), drift: PLAN_ORIGIN };
  if (jumps.length === 0) return pathLap;

  const trackerPoints = restoreJumps(points, jumps);
  const trackerLap = findLap(trackerPoints, thresholdM);
  // A reading that misses a second lap would double the perimeter, however small its gap.
  const isTrackerBetter =
    trackerLap.hasExtraLaps === pathLap.hasExtraLaps
      ? trackerLap.gapM < pathLap.gapM
      : trackerLap.hasExtraLaps;
  if (!isTrackerBetter) return pathLap;

  const getShift = (index: number): PlanPoint =>
    subtractPoints(trackerPoints[index], points[index]);
  const drift = subtractPoints(getShift(trackerLap.lastIndex), getShift(trackerLap.firstIndex));
  return { ...trackerLap, drift };
}

/** The `tMs` of `jumps` counts from the start of the walk, as that of `points` does. */
export function closeLoop(
  points: readonly PathPoint[],
  jumps: readonly TimedPosition[],
  thresholdM: number,
): LoopEnding {
  const { firstIndex, lastIndex, drift, gapM, hasExtraLaps } = chooseLap(points, jumps, thresholdM);
  const closure = { firstSeq: firstIndex, lastSeq: lastIndex, drift };
  const lap = selectLap(points, closure);
  const perimeterM = getSmoothedLength(lap) + getDistance(lap[lap.length - 1], lap[0]);
  const isGapWithinDrift = gapM <= MAX_DRIFT_FRACTION * perimeterM;
  const endToStartM = getDistance(points[points.length - 1], points[0]);

  const deductions: Deduction[] = [];
  if (!isGapWithinDrift) {
    deductions.push({ reason: 'closure gap is over 2% of the perimeter', points: 10 });
  }
  if (hasExtraLaps) {
    deductions.push({ reason: 'went round more than once, so the last full lap is used' });
  }
  const isClosed = Math.min(gapM, endToStartM) <= thresholdM;
  return { closure, gapM, perimeterM, isClosed, isGapWithinDrift, deductions };
}

/** Treats the whole gap as drift, so that the lap ends exactly where it began. */
export function spreadGap(points: readonly PathPoint[], closure: LoopClosure): LoopClosure {
  return { ...closure, drift: subtractPoints(points[closure.firstSeq], points[closure.lastSeq]) };
}
