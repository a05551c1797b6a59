export function wrapIndex(index: number, count: number): number {
  return ((index % count) + count) % count;
}

/** The items from `firstIndex` to `lastIndex` inclusive, at most one lap on. Indices wrap. */
export function sliceRing<Item>(
  items: readonly Item[],
  firstIndex: number,
  lastIndex: number,
): Item[] {
  const start = wrapIndex(firstIndex, items.length);
  const end = start + lastIndex - firstIndex + 1;
  return items.slice(start, end).concat(items.slice(0, Math.max(0, end - items.length)));
}

export function rotateRing<Item>(items: readonly Item[], firstIndex: number): Item[] {
  return items.slice(firstIndex).concat(items.slice(0, firstIndex));
}

export function getRingItem<Item>(items: readonly Item[], index: number): Item {
  return items[wrapIndex(index, items.length)];
}
