import simplify from 'simplify-js';

import type { PlanPoint } from '@/types/geometry';

import { getCrossProduct, getDistance, interpolatePoints, subtractPoints } from './planVectors';

export interface Bounds {
  minX: number;
  maxX: number;
  minZ: number;
  maxZ: number;
}

/** Element `i` is the length from `points[0]` to `points[i]`. */
export function getCumulativeLengths(points: readonly PlanPoint[]): number[] {
  let lengthM = 0;
  return points.map((point, index) => {
    if (index > 0) lengthM += getDistance(points[index - 1], point);
    return lengthM;
  });
}

export function getPolylineLength(points: readonly PlanPoint[]): number {
  return getCumulativeLengths(points).at(-1) ?? 0;
}

/** The point `targetM` along `points`, clamped to the ends. Requires at least two points. */
export function getPointAtLength(
  points: readonly PlanPoint[],
  cumulativeLengths: readonly number[],
  targetM: number,
): PlanPoint {
  let low = 0;
  let high = points.length - 1;
  if (targetM <= 0) return points[low];
  if (targetM >= cumulativeLengths[high]) return points[high];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (cumulativeLengths[middle] <= targetM) low = middle;
    else high = middle;
  }
  const segmentM = cumulativeLengths[high] - cumulativeLengths[low];
  return interpolatePoints(
    points[low],
    points[high],
    (targetM - cumulativeLengths[low]) / segmentM,
  );
}

export function getMidpoint(points: readonly PlanPoint[]): PlanPoint {
  const lengthsM = getCumulativeLengths(points);
  return getPointAtLength(points, lengthsM, lengthsM[lengthsM.length - 1] / 2);
}

/** Positive when `a`, `b`, `c` run clockwise seen from above. */
export function getTriangleArea(a: PlanPoint, b: PlanPoint, c: PlanPoint): number {
  return getCrossProduct(subtractPoints(b, a), subtractPoints(c, a)) / 2;
}

/** The shoelace sum of the closed `ring`, halved. Positive when clockwise seen from above. */
export function getSignedArea(ring: readonly PlanPoint[]): number {
  let areaM2 = 0;
  for (let index = 2; index < ring.length; index++) {
    areaM2 += getTriangleArea(ring[0], ring[index - 1], ring[index]);
  }
  return areaM2;
}

/** The width of a long, thin strip with this area and perimeter. */
export function getMeanWidth(areaM2: number, perimeterM: number): number {
  return perimeterM > 0 ? (2 * areaM2) / perimeterM : 0;
}

export function getBounds(points: readonly PlanPoint[]): Bounds {
  const bounds = { minX: Infinity, maxX: -Infinity, minZ: Infinity, maxZ: -Infinity };
  for (const { x, z } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (z < bounds.minZ) bounds.minZ = z;
    if (z > bounds.maxZ) bounds.maxZ = z;
  }
  return bounds;
}

export function getLongestExtent(bounds: Bounds): number {
  return Math.max(bounds.maxX - bounds.minX, bounds.maxZ - bounds.minZ);
}

// Douglas-Peucker is quadratic on paths that double back often, so long inputs go in blocks.
const SIMPLIFY_BLOCK_SIZE = 200;

/** Returns the subset of `points` that stays within `toleranceM` of the polyline. */
export function simplifyPolyline<Point extends PlanPoint>(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  const simplified = points.slice(0, 1);
  for (let start = 0; start < points.length - 1; start += SIMPLIFY_BLOCK_SIZE) {
    const block = points
      .slice(start, start + SIMPLIFY_BLOCK_SIZE + 1)
      .map((point) => ({ x: point.x, y: point.z, point }));
    const keptEntries = simplify(block, toleranceM, true) as typeof block;
    for (const { point } of keptEntries.slice(1)) simplified.push(point);
  }
  return simplified;
}

/** At most `maxCount` evenly spaced elements of `items`, the first and the last included. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return [...items];
  const stride = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * stride)]);
}
