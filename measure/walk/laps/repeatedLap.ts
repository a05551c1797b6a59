import { measureOverlapArea } from '@/measure/geometry/enclosedArea';
import { getDistance } from '@/measure/geometry/planVectors';
import { getSignedArea } from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';

import type { Circuit, Lap } from './lap';
import { createCircuit } from './lap';
import { findReturns } from './returns';

/** Of the larger circuit's area. */
const MIN_OVERLAP_FRACTION = 0.45;
/** A narrow or lobed shape passes near the anchor more than once in each lap. */
const MAX_CIRCUITS_PER_LAP = 4;

function isSameCircuit(a: Circuit, b: Circuit): boolean {
  const areaM2 = Math.max(a.areaM2, b.areaM2);
  // The inner and outer edges of a horseshoe enclose the same ground, in opposite directions.
  const isReversed = Math.abs(getSignedArea(a.ring) - getSignedArea(b.ring)) > areaM2;
  return !isReversed && measureOverlapArea(a.ring, b.ring) > MIN_OVERLAP_FRACTION * areaM2;
}

/** Splits the path at its returns to `anchor`, and finds the last part that repeats an earlier. */
export function findRepeatedLap(points: readonly PlanPoint[], anchor: PlanPoint): Lap | null {
  const returns = findReturns(points, anchor).map(({ passIndices }) => ({
    arrivalIndex: passIndices[0],
    departureIndex: passIndices[passIndices.length - 1],
  }));
  // Circuit `i` runs from return `i` to return `i + 1`.
  const getCircuit = (index: number): Circuit =>
    createCircuit(points, returns[index].departureIndex, returns[index + 1].arrivalIndex);

  for (let later = returns.length - 2; later > 0; later--) {
    const circuit = getCircuit(later);
    for (let earlier = later - 1; earlier >= Math.max(0, later - MAX_CIRCUITS_PER_LAP); earlier--) {
      if (!isSameCircuit(getCircuit(earlier), circuit)) continue;
      const firstIndex = returns[earlier + 1].departureIndex;
      const lastIndex = returns[later + 1].arrivalIndex;
      const gapM = getDistance(points[firstIndex], points[lastIndex]);
      return { firstIndex, lastIndex, gapM, hasExtraLaps: true };
    }
  }
  return null;
}
