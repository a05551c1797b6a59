import { getDistance, getDistanceToSegment } from '@/measure/geometry/planVectors';
import { getCumulativeLengths, getSignedArea, sampleEvenly } from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';

import { meetsMinimums } from './minimums';

// A path returns to a point when it comes within RETURN_FRACTION of its greatest distance from it,
// and has left again beyond DEPARTURE_FRACTION. Fractions hold for a tree trunk as for a field.
export const RETURN_FRACTION = 0.4;
const DEPARTURE_FRACTION = 0.7;

const MIN_EARLIER_LAP_FRACTION = 0.75;
const MIN_REPORTED_EXCESS_FRACTION = 0.25;
/** Of the square root of the lap's area. */
const LAP_TOLERANCE_FRACTION = 0.3;
const MIN_LAP_TOLERANCE_M = 0.3;
const MAX_OFF_LAP_FRACTION = 0.1;
/** Of the lap's length. */
const OVERSHOOT_TOLERANCE_FRACTION = 0.005;
const LAP_SAMPLE_COUNT = 300;
const EXCESS_SAMPLE_COUNT = 50;

export interface Lap {
  firstIndex: number;
  lastIndex: number;
  gapM: number;
  /** True when the walk went round more than once. */
  hasExtraLaps: boolean;
}

/** The index of the closest point of each return to `points[0]`, in path order. */
function findReturns(points: readonly PlanPoint[]): number[] {
  const returnIndices: number[] = [];
  let maxDistanceM = 0;
  let closestM = Infinity;
  points.forEach((point, index) => {
    const distanceM = getDistance(points[0], point);
    maxDistanceM = Math.max(maxDistanceM, distanceM);
    if (distanceM >= DEPARTURE_FRACTION * maxDistanceM) {
      closestM = Infinity;
    } else if (distanceM <= RETURN_FRACTION * maxDistanceM && distanceM < closestM) {
      if (closestM !== Infinity) returnIndices.pop();
      returnIndices.push(index);
      closestM = distanceM;
    }
  });
  return returnIndices;
}

/** The fraction of `excess` that lies further than `toleranceM` from the closed `ring`. */
function getOffRingFraction(
  excess: readonly PlanPoint[],
  ring: readonly PlanPoint[],
  toleranceM: number,
): number {
  const samples = sampleEvenly(excess, EXCESS_SAMPLE_COUNT);
  const offRingSamples = samples.filter((sample) =>
    ring.every(
      (start, index) =>
        getDistanceToSegment(sample, start, ring[(index + 1) % ring.length]) > toleranceM,
    ),
  );
  return offRingSamples.length / samples.length;
}

/** Finds a lap that ends at the last point and repeats the path before it. */
function findRepeatedLap(points: readonly PlanPoint[], lengthsM: number[]): Lap | undefined {
  const lastIndex = points.length - 1;
  for (const stepsBack of findReturns([...points].reverse())) {
    const firstIndex = lastIndex - stepsBack;
    const lapM = lengthsM[lastIndex] - lengthsM[firstIndex];
    if (lengthsM[firstIndex] < MIN_EARLIER_LAP_FRACTION * lapM) break;
    if (!meetsMinimums('loop', lapM, stepsBack + 1)) continue;

    const ring = sampleEvenly(points.slice(firstIndex), LAP_SAMPLE_COUNT);
    const sizeM = Math.sqrt(Math.abs(getSignedArea(ring)));
    const toleranceM = Math.max(MIN_LAP_TOLERANCE_M, LAP_TOLERANCE_FRACTION * sizeM);
    const gapM = getDistance(points[firstIndex], points[lastIndex]);
    if (gapM > toleranceM) continue;
    if (getOffRingFraction(points.slice(0, firstIndex), ring, toleranceM) <= MAX_OFF_LAP_FRACTION) {
      return { firstIndex, lastIndex, gapM, hasExtraLaps: true };
    }
  }
  return undefined;
}

/** Ends the lap where it passed the start, if the rest of the walk stayed on the lap. */
function trimOvershoot(points: readonly PlanPoint[], lengthsM: number[], thresholdM: number): Lap {
  const endIndex = points.length - 1;
  const passIndex = findReturns(points).find((index) => {
    const gapM = getDistance(points[0], points[index]);
    const toleranceM = Math.max(thresholdM, OVERSHOOT_TOLERANCE_FRACTION * lengthsM[index]);
    if (gapM > toleranceM || !meetsMinimums('loop', lengthsM[index], index + 1)) return false;
    const ring = sampleEvenly(points.slice(0, index + 1), LAP_SAMPLE_COUNT);
    return getOffRingFraction(points.slice(index), ring, toleranceM) === 0;
  });
  const lastIndex = passIndex ?? endIndex;
  const excessM = lengthsM[endIndex] - lengthsM[lastIndex];
  return {
    firstIndex: 0,
    lastIndex,
    gapM: getDistance(points[0], points[lastIndex]),
    hasExtraLaps: excessM > MIN_REPORTED_EXCESS_FRACTION * lengthsM[lastIndex],
  };
}

/** The part of the path that goes round exactly once. */
export function findLap(points: readonly PlanPoint[], thresholdM: number): Lap {
  const lengthsM = getCumulativeLengths(points);
  return findRepeatedLap(points, lengthsM) ?? trimOvershoot(points, lengthsM, thresholdM);
}
