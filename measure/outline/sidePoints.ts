import { getDistance, interpolatePoints } from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';

import type { AnalysedSide } from './pathAnalysis';
import { isWithinReach, listWalkingIndices } from './sides/follower';
import { isStraight } from './sides/straightness';
import { smoothCurve } from './smoothCurve';

/** The path within this distance of a fitted corner is the phone's swing, not the edge. */
const SWING_RADIUS_M = 0.45;
/** A walker who rounds a corner is back on a straight side after this distance. */
const ROUNDING_RADIUS_M = 1.5;
const ON_PATH_TOLERANCE_M = 1e-6;

type SidePath = Pick<AnalysedSide, 'shape' | 'walkedPoints' | 'start' | 'end'>;

/** The walked side without standing motion, and without the points near a fitted corner. */
function listInnerPoints({ walkedPoints, start, end }: SidePath, radiusM: number): PlanPoint[] {
  const points = listWalkingIndices(walkedPoints).map((index) => walkedPoints[index]);
  const getRadius = (corner: PlanPoint, walkedEnd: PlanPoint): number =>
    getDistance(corner, walkedEnd) > ON_PATH_TOLERANCE_M ? radiusM : ON_PATH_TOLERANCE_M;
  const startRadiusM = getRadius(start, points[0]);
  const endRadiusM = getRadius(end, points[points.length - 1]);
  const firstIndex = points.findIndex((point) => getDistance(point, start) > startRadiusM);
  const lastIndex = points.findLastIndex((point) => getDistance(point, end) > endRadiusM);
  return firstIndex < 0 ? [] : points.slice(firstIndex, lastIndex + 1);
}

function traceCurve(side: SidePath): PlanPoint[] {
  const points = [side.start].concat(listInnerPoints(side, SWING_RADIUS_M), side.end);
  return isWithinReach(points) ? points : smoothCurve(points);
}

export function fitSide(side: SidePath): PlanPoint[] {
  return side.shape === 'straight' ? [side.start, side.end] : traceCurve(side);
}

/** The side that an offset moves "as walked". It would enlarge any swing or look into a bulge. */
export function cleanWalkedSide(side: AnalysedSide): PlanPoint[] {
  if (side.shape === 'curved') return side.fittedPoints;
  const { start, end } = side;
  const innerPoints = listInnerPoints(side, ROUNDING_RADIUS_M);
  const isDetour = !isStraight([start].concat(innerPoints, end));
  if (isDetour) return traceCurve(side);

  // The ends follow the fitted line, because their direction sets the angle of the moved corner.
  const fraction = Math.min(ROUNDING_RADIUS_M / getDistance(start, end), 1) / 3;
  const middlePoints = [interpolatePoints(start, end, fraction)].concat(
    innerPoints,
    interpolatePoints(end, start, fraction),
  );
  return [start].concat(smoothCurve(middlePoints), end);
}
