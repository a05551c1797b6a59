import { CONFIDENCE_LABELS } from '@/constants/wording';
import type { Confidence, Measurement, MeasurementKind } from '@/types/measurement';
import type { Side } from '@/types/outline';
import { LENGTH_UNITS } from '@/utils/units/conversions';
import type { Formatter } from '@/utils/units/formatter';

import { formatCount } from './count';

export interface FigureText {
  label: string;
  value: string;
}

export interface MainFigureText extends FigureText {
  /** The same value in feet and inches, or for a jump in centimetres or inches. */
  alternative: string | null;
}

const MAIN_LABELS: Record<MeasurementKind, string> = {
  line: 'Length',
  loop: 'Perimeter',
  structureHeight: 'Height',
  heightAboveGround: 'Height',
  jumpHeight: 'Peak rise',
  climbGain: 'Total up',
};

export function getMainValue(measurement: Measurement): number {
  const { lengthM, perimeterM, heightM, gainUpM } = measurement;
  return lengthM ?? perimeterM ?? heightM ?? gainUpM ?? 0;
}

function countGaps({ walk }: Measurement): number {
  return walk?.adjustments.gapAnchorSeqs.length ?? 0;
}

export function describeMainFigure(measurement: Measurement, formatter: Formatter): MainFigureText {
  const valueM = getMainValue(measurement);
  const hasGaps = countGaps(measurement) > 0;
  let alternative = null;
  if (measurement.kind === 'jumpHeight') alternative = formatter.formatShortLength(valueM);
  else if (formatter.unitSystem === 'imperial') alternative = formatter.formatFeetAndInches(valueM);
  return {
    label: MAIN_LABELS[measurement.kind] + (hasGaps ? ' without gaps' : ''),
    value: formatter.formatLength(valueM),
    alternative,
  };
}

/** For a list card: the main value, then whatever qualifies it. */
export function summariseFigures(measurement: Measurement, formatter: Formatter): string[] {
  const { kind, areaM2 } = measurement;
  const valueM = getMainValue(measurement);
  const gapCount = countGaps(measurement);
  const summary = [formatter.formatLength(valueM)];
  if (kind === 'jumpHeight') summary.push(formatter.formatShortLength(valueM));
  if (gapCount > 0) summary.push(`${formatCount(gapCount, 'gap')} left out`);
  if (areaM2 !== null) summary.push(formatter.formatArea(areaM2));
  return summary;
}

export function describeOtherFigures(measurement: Measurement, formatter: Formatter): FigureText[] {
  const { areaM2, walk, sighting } = measurement;
  const lengths: [label: string, lengthM?: number | null][] = [
    ['Diameter', measurement.diameterM],
    ['Radius', measurement.radiusM],
    ['Total down', measurement.gainDownM],
    ['Along the ground', walk?.slope?.groundLengthM],
    ['Rise', walk?.slope?.riseM],
    ['Distance to the base', sighting?.distanceM],
  ];
  const figures = lengths.flatMap(([label, lengthM]) =>
    typeof lengthM === 'number' ? { label, value: formatter.formatLength(lengthM) } : [],
  );
  if (areaM2 !== null) figures.unshift({ label: 'Area', value: formatter.formatArea(areaM2) });
  return figures;
}

export function describeConfidence({
  confidence,
  confidenceLevel,
}: Omit<Confidence, 'confidenceReasons'>): string {
  return `${CONFIDENCE_LABELS[confidenceLevel]} (${confidence}/100)`;
}

export function describeSide(side: Side, formatLength: (lengthM: number) => string): string {
  return `${side.isGap ? 'gap ' : ''}${formatLength(side.lengthM)}`;
}

export function describeEdgeOffset(offsetM: number, formatter: Formatter): string {
  if (offsetM === 0) return 'Phone over the edge';
  const distance = formatter.formatPlainQuantity(
    Math.abs(offsetM),
    LENGTH_UNITS[formatter.unitSystem],
  );
  return `Phone ${distance} ${offsetM > 0 ? 'outside' : 'inside'}`;
}
