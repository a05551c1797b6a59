import {
  addPoints,
  getCrossProduct,
  getDotProduct,
  scalePoint,
  subtractPoints,
} from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';

const MIN_INTERSECTION_SINE = 1e-6;

export interface Line {
  origin: PlanPoint;
  /** A unit vector. */
  direction: PlanPoint;
}

/** Total least squares. The origin is the centroid, and the direction follows the points' order. */
export function fitLine(points: readonly PlanPoint[]): Line {
  const origin = scalePoint(points.reduce(addPoints), 1 / points.length);
  let covariance = 0;
  let varianceDifference = 0;
  for (const point of points) {
    const dx = point.x - origin.x;
    const dz = point.z - origin.z;
    covariance += dx * dz;
    varianceDifference += dx * dx - dz * dz;
  }
  const angleRad = Math.atan2(2 * covariance, varianceDifference) / 2;
  const axis = { x: Math.cos(angleRad), z: Math.sin(angleRad) };
  const chord = subtractPoints(points[points.length - 1], points[0]);
  return { origin, direction: getDotProduct(axis, chord) < 0 ? scalePoint(axis, -1) : axis };
}

function getPointOnLine(line: Line, distanceM: number): PlanPoint {
  return addPoints(line.origin, scalePoint(line.direction, distanceM));
}

/** Signed distance from the line's origin to the projection of `point`. */
export function getDistanceAlongLine(line: Line, point: PlanPoint): number {
  return getDotProduct(line.direction, subtractPoints(point, line.origin));
}

export function getDistanceToLine(line: Line, point: PlanPoint): number {
  return Math.abs(getCrossProduct(line.direction, subtractPoints(point, line.origin)));
}

export function projectOntoLine(line: Line, point: PlanPoint): PlanPoint {
  return getPointOnLine(line, getDistanceAlongLine(line, point));
}

/** Null for parallel lines. */
export function intersectLines(a: Line, b: Line): PlanPoint | null {
  const sine = getCrossProduct(a.direction, b.direction);
  if (Math.abs(sine) < MIN_INTERSECTION_SINE) return null;
  return getPointOnLine(a, getCrossProduct(subtractPoints(b.origin, a.origin), b.direction) / sine);
}
