import { getDistanceToSegment, interpolatePoints } from '@/measure/geometry/planVectors';
import { getRingItem, rotateRing, sliceRing } from '@/measure/geometry/ring';
import { findMinIndex } from '@/measure/statistics';
import type { PlanPoint } from '@/types/geometry';

import { UNITS_PER_M } from './resolveRing';
import type { ShiftedVertex } from './shiftEdges';

const ROUNDING_TOLERANCE_M = 3 / UNITS_PER_M;

/** The side of each edge of `ring`. Both rings run in the same order, so the scan is linear. */
function listEdgeSides(ring: readonly PlanPoint[], rawRing: readonly ShiftedVertex[]): number[] {
  let rawIndex = 0;
  return ring.map((start, index) => {
    const middle = interpolatePoints(start, getRingItem(ring, index + 1), 0.5);
    for (let count = 0; count < rawRing.length; count++) {
      const nextIndex = (rawIndex + 1) % rawRing.length;
      const distanceM = getDistanceToSegment(middle, rawRing[rawIndex], rawRing[nextIndex]);
      if (distanceM <= ROUNDING_TOLERANCE_M) break;
      rawIndex = nextIndex;
    }
    return rawRing[rawIndex].sideIndex;
  });
}

/** Divides the resolved `ring` into the sides of `rawRing`. A side that vanished has length 0. */
export function divideRing(
  ring: readonly PlanPoint[],
  rawRing: readonly ShiftedVertex[],
  sideCount: number,
): PlanPoint[][] {
  const edgeSides = listEdgeSides(ring, rawRing);
  const firstIndex = findMinIndex(
    edgeSides.map((sideIndex, index) => sideIndex - getRingItem(edgeSides, index - 1)),
  );
  const orderedEdgeSides = rotateRing(edgeSides, firstIndex);

  let end = 0;
  return Array.from({ length: sideCount }, (_, sideIndex) => {
    const start = end;
    while (end < ring.length && orderedEdgeSides[end] <= sideIndex) end++;
    const points = sliceRing(ring, firstIndex + start, firstIndex + end);
    return points.length > 1 ? points : [points[0], points[0]];
  });
}
