import {
  addPoints,
  getDistance,
  getHeading,
  PLAN_ORIGIN,
  subtractPoints,
} from '@/measure/geometry/planVectors';
import { getMeanWidth, getTriangleArea } from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';

import { RETURN_FRACTION } from './laps/returns';

/** A walk out and back along one line encloses a strip narrower than this. */
const MIN_MEAN_WIDTH_M = 0.2;
const HEADING_SPAN_POINTS = 10;
const OPPOSITE_HEADING_COSINE = -0.9;
const AT_START_M = 0.3;

/** Running totals for the "Close loop" hint. The arrays have one entry for each path point. */
export interface LoopProgress {
  maxDistancesM: number[];
  signedAreasM2: number[];
  maxAreasM2: number[];
  jumpTotal: PlanPoint;
  jumpCount: number;
}

export function createLoopProgress(): LoopProgress {
  return {
    maxDistancesM: [0],
    signedAreasM2: [0],
    maxAreasM2: [0],
    jumpTotal: PLAN_ORIGIN,
    jumpCount: 0,
  };
}

export function updateLoopProgress(progress: LoopProgress, points: readonly PlanPoint[]): void {
  const { maxDistancesM, signedAreasM2, maxAreasM2 } = progress;
  for (const totals of [maxDistancesM, signedAreasM2, maxAreasM2]) totals.splice(points.length);
  for (let index = maxDistancesM.length; index < points.length; index++) {
    const areaM2 =
      signedAreasM2[index - 1] + getTriangleArea(points[0], points[index - 1], points[index]);
    signedAreasM2.push(areaM2);
    maxAreasM2.push(Math.max(maxAreasM2[index - 1], Math.abs(areaM2)));
    maxDistancesM.push(Math.max(maxDistancesM[index - 1], getDistance(points[0], points[index])));
  }
}

export function updateJumpTotal(progress: LoopProgress, jumps: readonly PlanPoint[]): void {
  progress.jumpTotal = jumps.slice(progress.jumpCount).reduce(addPoints, progress.jumpTotal);
  progress.jumpCount = jumps.length;
}

/** After pose jumps the tracker and the path disagree about the start. Returns the nearer one. */
export function getNearerStart(
  progress: LoopProgress,
  pathStart: PlanPoint,
  position: PlanPoint,
): PlanPoint {
  const trackerStart = subtractPoints(pathStart, progress.jumpTotal);
  const isTrackerNearer = getDistance(trackerStart, position) < getDistance(pathStart, position);
  return isTrackerNearer ? trackerStart : pathStart;
}

/** Requires more than HEADING_SPAN_POINTS points. */
export function hasCompletedLap(
  progress: LoopProgress,
  points: readonly PlanPoint[],
  lengthM: number,
  distanceToStartM: number,
): boolean {
  const lastIndex = points.length - 1;
  if (distanceToStartM > RETURN_FRACTION * progress.maxDistancesM[lastIndex]) return false;
  if (getMeanWidth(progress.maxAreasM2[lastIndex], lengthM) < MIN_MEAN_WIDTH_M) return false;

  // The far side of a narrow bed passes the start in the opposite direction.
  const turnRad =
    getHeading(points[lastIndex - HEADING_SPAN_POINTS], points[lastIndex]) -
    getHeading(points[0], points[HEADING_SPAN_POINTS]);
  return distanceToStartM <= AT_START_M || Math.cos(turnRad) > OPPOSITE_HEADING_COSINE;
}
