import { getDistance } from '@/measure/geometry/planVectors';
import { sampleEvenly } from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';

import { fitLine, getDistanceToLine } from './lines';

const WANDER_TOLERANCE_M = 0.25;
/** The tracker's heading drift bends a long side in proportion to its length. */
const DRIFT_TOLERANCE_FRACTION = 0.01;
const MAX_TESTED_POINTS = 100;

/** How far a walk along a straight side of `lengthM` may stray from the fitted line. */
export function getStraightTolerance(lengthM: number): number {
  return WANDER_TOLERANCE_M + DRIFT_TOLERANCE_FRACTION * lengthM;
}

export function isStraight(points: readonly PlanPoint[], extraToleranceM = 0): boolean {
  const testedPoints = sampleEvenly(points, MAX_TESTED_POINTS);
  const line = fitLine(testedPoints);
  const chordM = getDistance(points[0], points[points.length - 1]);
  const toleranceM = getStraightTolerance(chordM) + extraToleranceM;
  return testedPoints.every((point) => getDistanceToLine(line, point) <= toleranceM);
}
