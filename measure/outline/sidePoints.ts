import { getDistance } from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';

import type { AnalysedSide } from './pathAnalysis';
import { removeStandingMotion } from './sides/follower';

/** The path within this distance of a fitted corner is the walker's turn, not the edge. */
const CORNER_RADIUS_M = { straight: 1, curved: 0.6 };
const ON_PATH_TOLERANCE_M = 1e-6;

/** The walked side without standing motion, and with its ends moved to the fitted corners. */
export function traceSide({ shape, walkedPoints, start, end }: AnalysedSide): PlanPoint[] {
  const points = removeStandingMotion(walkedPoints);
  const getRadius = (corner: PlanPoint, walkedEnd: PlanPoint): number =>
    getDistance(corner, walkedEnd) < ON_PATH_TOLERANCE_M ? 0 : CORNER_RADIUS_M[shape];
  const startRadiusM = getRadius(start, points[0]);
  const endRadiusM = getRadius(end, points[points.length - 1]);
  const firstIndex = points.findIndex((point) => getDistance(point, start) > startRadiusM);
  const lastIndex = points.findLastIndex((point) => getDistance(point, end) > endRadiusM);
  return [start].concat(firstIndex < 0 ? [] : points.slice(firstIndex, lastIndex + 1), end);
}

export function fitSide(side: AnalysedSide): PlanPoint[] {
  return side.shape === 'straight' ? [side.start, side.end] : traceSide(side);
}
