import { getMedian, getSum } from '@/measure/statistics';

interface Timed {
  tMs: number;
}

export interface TimedHeight extends Timed {
  y: number;
}

/**
 * Appends `item` and drops the oldest items that are not needed to span `windowMs`. A gap longer
 * than the window, or a clock that went backwards, empties the window first.
 */
export function appendToWindow<Item extends Timed>(
  items: Item[],
  item: Item,
  windowMs: number,
): void {
  const stepMs = item.tMs - (items.at(-1)?.tMs ?? -Infinity);
  if (stepMs === 0) return;
  if (stepMs < 0 || stepMs > windowMs) items.length = 0;
  items.push(item);
  while (items.length > 1 && item.tMs - items[1].tMs >= windowMs) items.shift();
}

export function getSpanMs(items: readonly Timed[]): number {
  return items.length === 0 ? 0 : items[items.length - 1].tMs - items[0].tMs;
}

export function getLongestStepMs(items: readonly Timed[]): number {
  return items
    .slice(1)
    .reduce((longestMs, item, index) => Math.max(longestMs, item.tMs - items[index].tMs), 0);
}

export function getHeightBounds(samples: readonly TimedHeight[]): { minY: number; maxY: number } {
  const bounds = { minY: Infinity, maxY: -Infinity };
  for (const { y } of samples) {
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

export function getHeightRange(samples: readonly TimedHeight[]): number {
  const { minY, maxY } = getHeightBounds(samples);
  return maxY - minY;
}

export function getMedianHeight(samples: readonly TimedHeight[]): number {
  return getMedian(samples.map(({ y }) => y));
}

/** Weighted least squares. Returns the line's height at `tMs` and its slope in m/s. */
export function fitLine(
  samples: readonly TimedHeight[],
  tMs: number,
  getWeight: (sample: TimedHeight) => number = () => 1,
): { y: number; slope: number } {
  const totalWeight = getSum(samples.map(getWeight));
  const getWeightedMean = (getValue: (sample: TimedHeight) => number): number =>
    getSum(samples.map((sample) => getWeight(sample) * getValue(sample))) / totalWeight;
  const getTimeS = (sample: TimedHeight): number => (sample.tMs - tMs) / 1000;

  const meanS = getWeightedMean(getTimeS);
  const meanY = getWeightedMean(({ y }) => y);
  const variance = getWeightedMean((sample) => (getTimeS(sample) - meanS) ** 2);
  const covariance = getWeightedMean((sample) => (getTimeS(sample) - meanS) * (sample.y - meanY));
  const slope = variance > 0 ? covariance / variance : 0;
  return { y: meanY - slope * meanS, slope };
}
