import type { Paths64 } from 'clipper2-ts';
import { areaPaths, FillRule, intersect, union } from 'clipper2-ts';

import type { PlanPoint } from '@/types/geometry';

import { convertToClipperPath } from './clipperPath';
import { getDistance } from './planVectors';
import { getSignedArea, simplifyPolyline } from './polyline';

const MM_PER_M = 1000;
const SLIVER_FRACTION = 0.01;
const SIMPLIFY_FRACTION_OF_EXTENT = 0.0005;

export interface EnclosedArea {
  areaM2: number;
  crossesItself: boolean;
}

function convertToPaths(ring: readonly PlanPoint[]): Paths64 {
  return [convertToClipperPath(ring, MM_PER_M)];
}

export function measureOverlapArea(a: readonly PlanPoint[], b: readonly PlanPoint[]): number {
  const overlap = intersect(convertToPaths(a), convertToPaths(b), FillRule.NonZero);
  return Math.abs(areaPaths(overlap)) / MM_PER_M ** 2;
}

/** The area that the closed `ring` encloses under the non-zero winding rule. */
export function measureEnclosedArea(ring: readonly PlanPoint[]): EnclosedArea {
  const extentM = ring.reduce((maxM, point) => Math.max(maxM, getDistance(ring[0], point)), 0);
  const toleranceM = extentM * SIMPLIFY_FRACTION_OF_EXTENT;
  const paths = convertToPaths(simplifyPolyline(ring, toleranceM));
  // Only the correction for crossings comes from the simplified ring. It is 0 for a simple loop,
  // whose area therefore stays the exact shoelace sum.
  const unionMm2 = Math.abs(areaPaths(union(paths, FillRule.NonZero)));
  const correctionM2 = (unionMm2 - Math.abs(areaPaths(paths))) / MM_PER_M ** 2;
  const areaM2 = Math.max(0, Math.abs(getSignedArea(ring)) + correctionM2);
  return { areaM2, crossesItself: Math.abs(correctionM2) > SLIVER_FRACTION * areaM2 };
}
