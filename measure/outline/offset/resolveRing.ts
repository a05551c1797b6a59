import { FillRule, union } from 'clipper2-ts';

import { convertToClipperPath } from '@/measure/geometry/clipperPath';
import { getMeanWidth, getPolylineLength, getSignedArea } from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';

export const UNITS_PER_M = 10_000;
/** A region whose mean width is less than this is within the sway of the walk. */
const MIN_WIDTH_M = 0.03;

function isSliver(ring: readonly PlanPoint[]): boolean {
  const perimeterM = getPolylineLength(ring.concat(ring[0]));
  return getMeanWidth(Math.abs(getSignedArea(ring)), perimeterM) < MIN_WIDTH_M;
}

/**
 * Removes the inverted parts of a raw offset ring, and keeps its direction. Null unless exactly one
 * region remains, without holes.
 */
export function resolveRing(
  rawRing: readonly PlanPoint[],
  isClockwise: boolean,
): PlanPoint[] | null {
  const path = convertToClipperPath(rawRing, UNITS_PER_M);
  const rings = union([path], isClockwise ? FillRule.Positive : FillRule.Negative)
    .map((ring) => ring.map(({ x, y }) => ({ x: x / UNITS_PER_M, z: y / UNITS_PER_M })))
    .filter((ring) => !isSliver(ring));
  if (rings.length !== 1) return null;
  return isClockwise ? rings[0] : rings[0].reverse();
}
