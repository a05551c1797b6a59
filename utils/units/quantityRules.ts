import type { UnitSystem } from '@/types/settings';

import type { Unit } from './conversions';
import {
  CENTIMETRE,
  CUBIC_FOOT,
  CUBIC_METRE,
  CUBIC_YARD,
  FOOT,
  INCH,
  LENGTH_UNITS,
  LITRE,
  METRE,
  MILLIMETRE,
  PERCENT,
  YARD,
} from './conversions';

export type UnitSpelling = [pattern: RegExp, unit: Unit];

/** What a numeric field accepts. `min`, `max` are in SI units. */
export interface QuantityRule {
  /** Applies when the user types no unit. */
  defaultUnits: Record<UnitSystem, Unit>;
  spellings: UnitSpelling[];
  min: number;
  max: number;
}

const LENGTH_SPELLINGS: UnitSpelling[] = [
  [/^(m|metres?|meters?)$/, METRE],
  [/^cm$/, CENTIMETRE],
  [/^mm$/, MILLIMETRE],
  [/^(yds?|yards?)$/, YARD],
  [/^(ft|foot|feet|['‘’′])$/, FOOT],
  [/^(in|inch|inches|["“”″]|['’]{2})$/, INCH],
];

const VOLUME_SPELLINGS: UnitSpelling[] = [
  [/^(l|litres?|liters?)$/, LITRE],
  [/^m³$/, CUBIC_METRE],
  [/^(ft³|cu ?ft)$/, CUBIC_FOOT],
  [/^(yd³|cu ?yd)$/, CUBIC_YARD],
];

function createLengthRule(min: number, max: number, defaultUnits = LENGTH_UNITS): QuantityRule {
  return { defaultUnits, spellings: LENGTH_SPELLINGS, min, max };
}

export const EDGE_OFFSET_RULE = createLengthRule(0, 20);
export const TAPED_LENGTH_RULE = createLengthRule(5, 500);
export const PANEL_WIDTH_RULE = createLengthRule(0.05, 50);
export const FILL_DEPTH_RULE = createLengthRule(0.001, 50, { metric: MILLIMETRE, imperial: INCH });

export const BAG_VOLUME_RULE: QuantityRule = {
  defaultUnits: { metric: LITRE, imperial: CUBIC_FOOT },
  spellings: VOLUME_SPELLINGS,
  min: 0.001,
  max: 30,
};

export const WASTE_PERCENT_RULE: QuantityRule = {
  defaultUnits: { metric: PERCENT, imperial: PERCENT },
  spellings: [[/^%$/, PERCENT]],
  min: 0,
  max: 100,
};
