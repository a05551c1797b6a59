/** The index of the first smallest value, or 0 if `values` is empty. */
export function findMinIndex(values: readonly number[]): number {
  let minIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] < values[minIndex]) minIndex = index;
  }
  return minIndex;
}
