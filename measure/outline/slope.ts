import { getCumulativeLengths } from '@/measure/geometry/polyline';
import { getSum } from '@/measure/statistics';
import type { PlanPoint } from '@/types/geometry';
import type { PathPoint, Slope } from '@/types/measurement';

import type { SideRelief } from './pathAnalysis';

/** Two steps or more, so that the bob of walking averages out. */
const BIN_LENGTH_M = 1.5;
const MIN_GROUND_RATIO = 1.01;

interface HeightBin {
  distanceM: number;
  heightM: number;
}

function averageInBins(points: readonly PathPoint[], distancesM: readonly number[]): HeightBin[] {
  const totalM = distancesM[distancesM.length - 1];
  const binLengthM = Math.min(BIN_LENGTH_M, totalM / 2);
  const bins: HeightBin[] = [];
  let start = 0;
  let distanceSumM = 0;
  let heightSumM = 0;
  for (let end = 1; end <= points.length; end++) {
    distanceSumM += distancesM[end - 1];
    heightSumM += points[end - 1].y;
    const isComplete =
      end === points.length ||
      (distancesM[end] - distancesM[start] >= binLengthM &&
        totalM - distancesM[end - 1] >= BIN_LENGTH_M / 2);
    if (!isComplete) continue;
    bins.push({ distanceM: distanceSumM / (end - start), heightM: heightSumM / (end - start) });
    start = end;
    distanceSumM = 0;
    heightSumM = 0;
  }
  return bins;
}

/** Interpolates between bin averages, and extrapolates at the ends to keep a ramp's full rise. */
export function smoothHeights(points: readonly PathPoint[], path: readonly PlanPoint[]): number[] {
  const distancesM = getCumulativeLengths(path);
  const bins = averageInBins(points, distancesM);
  if (bins.length === 1) return points.map(() => bins[0].heightM);

  let binIndex = 1;
  return distancesM.map((distanceM) => {
    while (binIndex < bins.length - 1 && bins[binIndex].distanceM < distanceM) binIndex++;
    const from = bins[binIndex - 1];
    const to = bins[binIndex];
    const grade = (to.heightM - from.heightM) / (to.distanceM - from.distanceM);
    return from.heightM + grade * (distanceM - from.distanceM);
  });
}

/**
 * The segment that ends at `closingIndex` counts as level: the height difference between the ends
 * of a loop is the tracker's drift.
 */
export function measureRelief(
  distancesM: readonly number[],
  heightsM: readonly number[],
  closingIndex: number,
): SideRelief {
  const levelM = distancesM[distancesM.length - 1];
  let groundM = 0;
  let minHeightM = heightsM[0];
  let maxHeightM = heightsM[0];
  for (let index = 1; index < distancesM.length; index++) {
    const heightM = heightsM[index];
    const runM = distancesM[index] - distancesM[index - 1];
    const riseM = index === closingIndex ? 0 : heightM - heightsM[index - 1];
    groundM += Math.sqrt(runM * runM + riseM * riseM);
    if (heightM < minHeightM) minHeightM = heightM;
    if (heightM > maxHeightM) maxHeightM = heightM;
  }
  return { groundRatio: levelM > 0 ? groundM / levelM : 1, minHeightM, maxHeightM };
}

/** `sides` are those that count towards the length. Their `lengthM` is already scaled. */
export function measureSlope(
  sides: readonly (SideRelief & { lengthM: number })[],
  scale: number,
): Slope | null {
  const levelM = getSum(sides.map((side) => side.lengthM));
  const groundLengthM = getSum(sides.map((side) => side.lengthM * side.groundRatio));
  if (groundLengthM <= levelM * MIN_GROUND_RATIO) return null;
  const lowestM = sides.reduce((minM, side) => Math.min(minM, side.minHeightM), Infinity);
  const highestM = sides.reduce((maxM, side) => Math.max(maxM, side.maxHeightM), -Infinity);
  return { groundLengthM, riseM: (highestM - lowestM) * scale };
}
