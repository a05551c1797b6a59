import { clampValue } from '@/measure/statistics';
import type { PlanPoint } from '@/types/geometry';

export const PLAN_ORIGIN: PlanPoint = { x: 0, z: 0 };

export function addPoints(a: PlanPoint, b: PlanPoint): PlanPoint {
  return { x: a.x + b.x, z: a.z + b.z };
}

export function subtractPoints(a: PlanPoint, b: PlanPoint): PlanPoint {
  return { x: a.x - b.x, z: a.z - b.z };
}

export function scalePoint(point: PlanPoint, factor: number): PlanPoint {
  return { x: point.x * factor, z: point.z * factor };
}

export function interpolatePoints(from: PlanPoint, to: PlanPoint, fraction: number): PlanPoint {
  return { x: from.x + (to.x - from.x) * fraction, z: from.z + (to.z - from.z) * fraction };
}

/** A positive `angleRad` turns +x towards +z: clockwise seen from above. */
export function rotatePoint(point: PlanPoint, angleRad: number): PlanPoint {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return { x: point.x * cos - point.z * sin, z: point.x * sin + point.z * cos };
}

export function getDotProduct(a: PlanPoint, b: PlanPoint): number {
  return a.x * b.x + a.z * b.z;
}

export function getCrossProduct(a: PlanPoint, b: PlanPoint): number {
  return a.x * b.z - a.z * b.x;
}

/** Horizontal distance; y is ignored. */
export function getDistance(a: PlanPoint, b: PlanPoint): number {
  const dx = a.x - b.x;
  const dz = a.z - b.z;
  return Math.sqrt(dx * dx + dz * dz);
}

/** The angle from +x to the direction `from` → `to`, with the sign convention of `rotatePoint`. */
export function getHeading(from: PlanPoint, to: PlanPoint): number {
  return Math.atan2(to.z - from.z, to.x - from.x);
}

/** Wraps `angleRad` to the range -π to π. */
export function wrapAngle(angleRad: number): number {
  return Math.atan2(Math.sin(angleRad), Math.cos(angleRad));
}

export function getDistanceToSegment(point: PlanPoint, start: PlanPoint, end: PlanPoint): number {
  const segment = subtractPoints(end, start);
  const squaredLength = getDotProduct(segment, segment);
  if (squaredLength === 0) return getDistance(point, start);
  const fraction = getDotProduct(subtractPoints(point, start), segment) / squaredLength;
  return getDistance(point, interpolatePoints(start, end, clampValue(fraction, 0, 1)));
}
