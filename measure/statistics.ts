export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** Linear interpolation between order statistics. `fraction` runs from 0 to 1. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  const position = (sorted.length - 1) * fraction;
  const lower = sorted[Math.floor(position)];
  return lower + (sorted[Math.ceil(position)] - lower) * (position % 1);
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The index of the first smallest value, or 0 if `values` is empty. */
export function findMinIndex(values: readonly number[]): number {
  let minIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] < values[minIndex]) minIndex = index;
  }
  return minIndex;
}
