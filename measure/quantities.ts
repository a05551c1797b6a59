import type { Side } from '@/types/outline';

import { getDistance } from './geometry/planVectors';
import { getSum } from './statistics';

/** Paths are recorded to the millimetre, so less than that is rounding error. */
const LENGTH_TOLERANCE_M = 0.001;
const COUNT_TOLERANCE = 1e-6;

export interface FenceRun {
  sideIndex: number;
  lengthM: number;
  panelCount: number;
  postCount: number;
}

export interface FenceQuantities {
  runs: FenceRun[];
  panelCount: number;
  postCount: number;
}

/** True if side `index` begins where the previous side ends, and that side is not a gap. */
export function continuesPreviousSide(sides: readonly Side[], index: number): boolean {
  const { isGap, points } = sides[(index + sides.length - 1) % sides.length];
  const distanceM = getDistance(points[points.length - 1], sides[index].points[0]);
  return !isGap && distanceM <= LENGTH_TOLERANCE_M;
}

/** Each run has a post after every panel, and a first post unless it shares a corner post. */
export function countFence(
  sides: readonly Side[],
  panelWidthM: number,
  lengthScale = 1,
): FenceQuantities {
  const runs = sides.flatMap((side, sideIndex) => {
    if (side.isGap) return [];
    const lengthM = side.lengthM * lengthScale;
    const panelCount = Math.max(0, Math.ceil((lengthM - LENGTH_TOLERANCE_M) / panelWidthM));
    const postCount = panelCount + (continuesPreviousSide(sides, sideIndex) ? 0 : 1);
    return { sideIndex, lengthM, panelCount, postCount };
  });
  return {
    runs,
    panelCount: getSum(runs.map((run) => run.panelCount)),
    postCount: getSum(runs.map((run) => run.postCount)),
  };
}

export function countBags(volumeM3: number, bagVolumeM3: number): number {
  return Math.max(0, Math.ceil(volumeM3 / bagVolumeM3 - COUNT_TOLERANCE));
}

export function addWaste(amount: number, wastePercent: number): number {
  return amount * (1 + wastePercent / 100);
}
