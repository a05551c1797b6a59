import { getDistance } from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';
import type { PathPoint } from '@/types/measurement';

/** The 5-point moving average reaches this many points to each side. */
const SMOOTHING_RADIUS = 2;

/** The window shrinks evenly at the ends and at untracked segments, so those points do not move. */
function getSmoothedPoint(points: readonly PathPoint[], index: number): PlanPoint {
  let { x, z } = points[index];
  let count = 1;
  for (let radius = 1; radius <= SMOOTHING_RADIUS; radius++) {
    if (index - radius < 0 || index + radius >= points.length) break;
    if (points[index - radius + 1].link || points[index + radius].link) break;
    x += points[index - radius].x + points[index + radius].x;
    z += points[index - radius].z + points[index + radius].z;
    count += 2;
  }
  return { x: x / count, z: z / count };
}

export function smoothPath(points: readonly PathPoint[]): PlanPoint[] {
  return points.map((_, index) => getSmoothedPoint(points, index));
}

/**
 * Brings `lengthsM` up to date after `points` grew or shrank at its end. Element `i` is the smoothed
 * length up to `points[i]`. Only the entries whose smoothing window changed are recomputed.
 */
export function updateSmoothedLengths(points: readonly PathPoint[], lengthsM: number[]): void {
  lengthsM.length = Math.max(0, Math.min(lengthsM.length, points.length) - SMOOTHING_RADIUS);
  if (lengthsM.length === 0) lengthsM.push(0);
  let previous = getSmoothedPoint(points, lengthsM.length - 1);
  for (let index = lengthsM.length; index < points.length; index++) {
    const current = getSmoothedPoint(points, index);
    const segmentM = points[index].link === 'skipped' ? 0 : getDistance(previous, current);
    lengthsM.push(lengthsM[index - 1] + segmentM);
    previous = current;
  }
}

/** Requires at least one point. */
export function getSmoothedLength(points: readonly PathPoint[]): number {
  const lengthsM: number[] = [];
  updateSmoothedLengths(points, lengthsM);
  return lengthsM[lengthsM.length - 1];
}
