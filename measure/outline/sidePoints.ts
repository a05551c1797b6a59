import { getDistance } from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';

import type { AnalysedSide } from './pathAnalysis';
import { listWalkingIndices } from './sides/follower';
import { smoothCurve } from './smoothCurve';

/** The path within this distance of a fitted corner is the walker's turn, not the edge. */
const CORNER_RADIUS_M = { straight: 1, curved: 0.6 };
/** A corner close to the path replaces only this many times that distance. */
const BLEND_RATIO = 6;

type SidePath = Pick<AnalysedSide, 'shape' | 'walkedPoints' | 'start' | 'end'>;

/** The walked side without standing motion, and with its ends moved to the fitted corners. */
function traceSide({ shape, walkedPoints, start, end }: SidePath): PlanPoint[] {
  const points = listWalkingIndices(walkedPoints).map((index) => walkedPoints[index]);
  const getRadius = (corner: PlanPoint, walkedEnd: PlanPoint): number =>
    Math.min(CORNER_RADIUS_M[shape], BLEND_RATIO * getDistance(corner, walkedEnd));
  const startRadiusM = getRadius(start, points[0]);
  const endRadiusM = getRadius(end, points[points.length - 1]);
  const firstIndex = points.findIndex((point) => getDistance(point, start) > startRadiusM);
  const lastIndex = points.findLastIndex((point) => getDistance(point, end) > endRadiusM);
  return [start].concat(firstIndex < 0 ? [] : points.slice(firstIndex, lastIndex + 1), end);
}

export function fitSide(side: SidePath): PlanPoint[] {
  return side.shape === 'straight' ? [side.start, side.end] : smoothCurve(traceSide(side));
}

/** What an offset starts from "as walked". It would enlarge sway, swings and looks into bulges. */
export function cleanWalkedSide(side: AnalysedSide): PlanPoint[] {
  return side.shape === 'curved' ? side.fittedPoints : smoothCurve(traceSide(side));
}
