import { getDistance, interpolatePoints } from '@/measure/geometry/planVectors';
import { getPolylineLength } from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';

// The window of 7 samples spans one stride, the period of the sway. On a small curve it shrinks.
const MAX_SPACING_M = 0.2;
const WINDOW_RADIUS = 3;
const MIN_SAMPLE_COUNT = 80;
/** A longer segment was not walked, so it has no sway and stays straight. */
const MAX_WALKED_SEGMENT_M = 1.2;

function resampleEvenly(points: readonly PlanPoint[]): PlanPoint[] {
  const lengthM = getPolylineLength(points);
  const count = Math.max(
    Math.round(lengthM / MAX_SPACING_M),
    Math.min(MIN_SAMPLE_COUNT, 2 * points.length),
  );
  const spacingM = lengthM / count;
  const samples = [points[0]];
  let startM = 0;
  for (let index = 1; index < points.length; index++) {
    const segmentM = getDistance(points[index - 1], points[index]);
    while (samples.length < count && samples.length * spacingM < startM + segmentM) {
      const fraction = (samples.length * spacingM - startM) / segmentM;
      samples.push(interpolatePoints(points[index - 1], points[index], fraction));
    }
    startM += segmentM;
  }
  return samples.concat(points[points.length - 1]);
}

function applyMovingAverage(values: readonly number[]): number[] {
  const prefixSums = [0];
  for (let index = 0; index < values.length; index++)
    prefixSums.push(prefixSums[index] + values[index]);
  return values.map((_, index) => {
    const radius = Math.min(WINDOW_RADIUS, index, values.length - 1 - index);
    return (prefixSums[index + radius + 1] - prefixSums[index - radius]) / (2 * radius + 1);
  });
}

/** Tukey's twicing: adding back the smoothed residual undoes the shrinking of a bend. */
function smoothValues(values: readonly number[]): number[] {
  const once = applyMovingAverage(values);
  return applyMovingAverage(once).map((twice, index) => 2 * once[index] - twice);
}

function smoothStretch(points: PlanPoint[]): PlanPoint[] {
  if (points.length < 3) return points;
  const samples = resampleEvenly(points);
  const zValues = smoothValues(samples.map(({ z }) => z));
  const smoothed = smoothValues(samples.map(({ x }) => x)).map((x, index) => ({
    x,
    z: zValues[index],
  }));
  // The prefix sums round, and neighbouring sides must share their ends exactly.
  return [points[0]].concat(smoothed.slice(1, -1), points[points.length - 1]);
}

/** Removes the sway of each stride. The ends do not move. */
export function smoothCurve(points: readonly PlanPoint[]): PlanPoint[] {
  const stretches: PlanPoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || getDistance(points[index - 1], point) > MAX_WALKED_SEGMENT_M)
      stretches.push([]);
    stretches[stretches.length - 1].push(point);
  });
  return stretches.flatMap(smoothStretch);
}
