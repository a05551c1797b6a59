import type { Locale } from 'expo-localization';

import type { UnitSystem } from '@/types/settings';

export function getRegionUnitSystem({
  measurementSystem,
  regionCode,
}: Pick<Locale, 'measurementSystem' | 'regionCode'>): UnitSystem {
  const usesUsSystem = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return usesUsSystem ? 'imperial' : 'metric';
}
