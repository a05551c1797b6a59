import { getDistance, getDistanceToSegment, getHeading } from '@/measure/geometry/planVectors';
import { getMeanWidth, getPolylineLength } from '@/measure/geometry/polyline';
import { getRingItem } from '@/measure/geometry/ring';
import { findMinIndex } from '@/measure/statistics';
import type { PlanPoint } from '@/types/geometry';

import type { Circuit, Lap } from './lap';
import { createCircuit } from './lap';
import type { Return } from './returns';
import { findReturns } from './returns';

/** Of the square root of the lap's area. */
const TOLERANCE_FRACTION = 0.2;
const MIN_TOLERANCE_M = 0.35;
/** Net distance in the lap's direction, as a fraction of the tail's length. */
const MIN_PROGRESS_FRACTION = 0.3;
const MAX_SPUR_AREA_FRACTION = 0.1;
const MAX_SPUR_WIDTH_M = 0.4;
const MIN_LEAD_IN_M = 5;
/** Of the lap's point count. A shorter tail is trimmed without a reason. */
const MIN_EXTRA_LAP_FRACTION = 0.25;

/** True if `tail` stays within `toleranceM` of `lap`, and mostly runs in its direction. */
function isRetracing(tail: Circuit, { ring }: Circuit, toleranceM: number): boolean {
  let progressM = 0;
  for (let tailIndex = 1; tailIndex < tail.ring.length; tailIndex++) {
    const [from, to] = [tail.ring[tailIndex - 1], tail.ring[tailIndex]];
    const distancesM = ring.map((start, index) =>
      getDistanceToSegment(to, start, getRingItem(ring, index + 1)),
    );
    const nearestIndex = findMinIndex(distancesM);
    if (distancesM[nearestIndex] > toleranceM) return false;
    const lapHeadingRad = getHeading(ring[nearestIndex], getRingItem(ring, nearestIndex + 1));
    progressM += getDistance(from, to) * Math.cos(getHeading(from, to) - lapHeadingRad);
  }
  return progressM >= MIN_PROGRESS_FRACTION * getPolylineLength(tail.ring);
}

/** True if `tail` encloses almost nothing, as when the user steps past the start and back. */
function isSpur(tail: Circuit, lap: Circuit): boolean {
  return (
    tail.areaM2 <= MAX_SPUR_AREA_FRACTION * lap.areaM2 &&
    getMeanWidth(tail.areaM2, getPolylineLength(tail.ring)) <= MAX_SPUR_WIDTH_M
  );
}

/** Skips a long spur at the beginning, as when the user moves about before setting off. */
function findDeparture(points: readonly PlanPoint[], { passIndices }: Return): number {
  const index = passIndices[passIndices.length - 1];
  if (index === 0) return 0;
  const leadIn = createCircuit(points, 0, index);
  const rest = createCircuit(points, index, points.length - 1);
  return getPolylineLength(leadIn.ring) > MIN_LEAD_IN_M && isSpur(leadIn, rest) ? index : 0;
}

/** Ends the lap where it passed the start, if the rest of the walk adds nothing to the shape. */
export function trimOvershoot(points: readonly PlanPoint[], thresholdM: number): Lap {
  const endIndex = points.length - 1;
  const endGapM = getDistance(points[0], points[endIndex]);
  const [beginning, ...returns] = findReturns(points, points[0]);
  const firstIndex = findDeparture(points, beginning);

  for (const { passIndices, closestM: gapM } of returns) {
    for (const lastIndex of passIndices) {
      const lap = createCircuit(points, firstIndex, lastIndex);
      const toleranceM = Math.max(MIN_TOLERANCE_M, TOLERANCE_FRACTION * Math.sqrt(lap.areaM2));
      if (gapM > Math.max(thresholdM, toleranceM)) continue;

      const tail = createCircuit(points, lastIndex, endIndex);
      if (isRetracing(tail, lap, gapM + toleranceM)) {
        const hasExtraLaps =
          endIndex - lastIndex > MIN_EXTRA_LAP_FRACTION * (lastIndex - firstIndex);
        return { firstIndex, lastIndex, gapM, hasExtraLaps };
      }
      if (endGapM <= thresholdM && isSpur(tail, lap)) {
        return { firstIndex, lastIndex, gapM, hasExtraLaps: false };
      }
    }
  }
  return { firstIndex, lastIndex: endIndex, gapM: endGapM, hasExtraLaps: false };
}
