import { getDistance } from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';

// A path is back at a point within RETURN_FRACTION of its greatest distance from it, and has left
// beyond DEPARTURE_FRACTION. Fractions hold for a tree trunk as for a field.
export const RETURN_FRACTION = 0.4;
const DEPARTURE_FRACTION = 0.7;
/** A smaller change of distance is sway. */
const HYSTERESIS_M = 0.15;
/** Passes whose distances differ by less than the phone's reach count as equally close. */
const REACH_M = 0.35;

/** A period between two departures. It holds several passes if the user overshot and came back. */
export interface Return {
  passIndices: number[];
  closestM: number;
}

/** The indices of the local minima of `distancesM` within `indices`, which must not be empty. */
function findLocalMinima(distancesM: readonly number[], indices: readonly number[]): number[] {
  const minima = [indices[0]];
  let peakM = distancesM[indices[0]];
  for (const index of indices) {
    const distanceM = distancesM[index];
    const minimumM = distancesM[minima[minima.length - 1]];
    if (peakM - Math.max(minimumM, distanceM) > HYSTERESIS_M) minima.push(index);
    else if (distanceM < minimumM) minima[minima.length - 1] = index;
    peakM = minima[minima.length - 1] === index ? distanceM : Math.max(peakM, distanceM);
  }
  return minima;
}

/** The indices that are near the anchor, grouped between departures. */
function groupNearIndices(distancesM: readonly number[]): number[][] {
  const maxDistanceM = distancesM.reduce((maxM, distanceM) => Math.max(maxM, distanceM));
  const groups: number[][] = [];
  let hasDeparted = true;
  distancesM.forEach((distanceM, index) => {
    if (distanceM > DEPARTURE_FRACTION * maxDistanceM) hasDeparted = true;
    if (distanceM > RETURN_FRACTION * maxDistanceM) return;
    if (hasDeparted) groups.push([]);
    groups[groups.length - 1].push(index);
    hasDeparted = false;
  });
  return groups;
}

export function findReturns(points: readonly PlanPoint[], anchor: PlanPoint): Return[] {
  const distancesM = points.map((point) => getDistance(anchor, point));
  return groupNearIndices(distancesM).map((indices) => {
    const minima = findLocalMinima(distancesM, indices);
    const closestM = Math.min(...minima.map((index) => distancesM[index]));
    const passIndices = minima.filter((index) => distancesM[index] <= closestM + REACH_M);
    return { passIndices, closestM };
  });
}
