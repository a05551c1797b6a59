import { KIND_LABELS } from '@/constants/wording';
import type { Measurement, MeasurementKind } from '@/types/measurement';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

/** The kind's label and the number after the highest one in use, such as "Line 3". */
export function createDefaultName(
  kind: MeasurementKind,
  measurements: readonly Pick<Measurement, 'name' | 'defaultName'>[],
): string {
  const prefix = `${KIND_LABELS[kind]} `;
  const usedNames = new Set(measurements.map(({ name }) => name));
  let number = 1;
  for (const { defaultName } of measurements) {
    if (!defaultName.startsWith(prefix)) continue;
    number = Math.max(number, Number(defaultName.slice(prefix.length)) + 1);
  }
  while (usedNames.has(prefix + number)) number++;
  return prefix + number;
}

/** Counts code points, so that an emoji is never cut in half. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

export function normaliseName(typedName: string, defaultName: string): string {
  return truncateText(typedName.trim(), MAX_NAME_LENGTH) || defaultName;
}
