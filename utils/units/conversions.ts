import type { AreaUnit, UnitSystem } from '@/types/settings';

export interface Unit {
  symbol: string;
  /** The unit's size in metres, square metres or cubic metres. */
  size: number;
}

export const METRE: Unit = { symbol: 'm', size: 1 };
export const CENTIMETRE: Unit = { symbol: 'cm', size: 0.01 };
export const MILLIMETRE: Unit = { symbol: 'mm', size: 0.001 };
export const YARD: Unit = { symbol: 'yd', size: 0.9144 };
export const FOOT: Unit = { symbol: 'ft', size: 0.3048 };
export const INCH: Unit = { symbol: 'in', size: 0.0254 };

export const CUBIC_METRE: Unit = { symbol: 'm³', size: 1 };
export const LITRE: Unit = { symbol: 'L', size: 0.001 };
export const CUBIC_YARD: Unit = { symbol: 'yd³', size: YARD.size ** 3 };
export const CUBIC_FOOT: Unit = { symbol: 'ft³', size: FOOT.size ** 3 };

export const PERCENT: Unit = { symbol: '%', size: 1 };

export const AREA_UNITS: Record<AreaUnit, Unit> = {
  m2: { symbol: 'm²', size: 1 },
  ft2: { symbol: 'ft²', size: FOOT.size ** 2 },
  ha: { symbol: 'ha', size: 10_000 },
  acre: { symbol: 'acre', size: 43_560 * FOOT.size ** 2 },
};

export const LENGTH_UNITS: Record<UnitSystem, Unit> = { metric: METRE, imperial: FOOT };
export const VOLUME_UNITS: Record<UnitSystem, Unit> = { metric: CUBIC_METRE, imperial: CUBIC_YARD };
