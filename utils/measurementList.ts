import type { Measurement, MeasurementKind } from '@/types/measurement';

import { getMainValue } from './describe/figures';

export type SortOrder = 'newest' | 'oldest' | 'name' | 'largest';

type Comparator = (a: Measurement, b: Measurement) => number;

/** ISO timestamps sort as plain strings, which is much faster than parsing or collating them. */
const compareCreation: Comparator = (a, b) =>
  Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt);

function createComparator(order: SortOrder, locale: string): Comparator {
  switch (order) {
    case 'newest':
      return (a, b) => compareCreation(b, a);
    case 'oldest':
      return compareCreation;
    case 'largest':
      return (a, b) => getMainValue(b) - getMainValue(a);
    case 'name': {
      const collator = new Intl.Collator(locale, { numeric: true });
      return (a, b) => collator.compare(a.name, b.name);
    }
  }
}

export function sortMeasurements(
  measurements: readonly Measurement[],
  order: SortOrder,
  locale: string,
): Measurement[] {
  return [...measurements].sort(createComparator(order, locale));
}

/** Ignores case and accents. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function filterMeasurements(
  measurements: readonly Measurement[],
  searchText: string,
  kind: MeasurementKind | null,
): Measurement[] {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  return measurements.filter((measurement) => {
    if (kind !== null && measurement.kind !== kind) return false;
    if (words.length === 0) return true;
    const text = foldText(`${measurement.name} ${measurement.notes}`);
    return words.every((word) => text.includes(word));
  });
}
