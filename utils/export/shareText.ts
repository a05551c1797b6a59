import type { Measurement } from '@/types/measurement';
import type { Outline } from '@/types/outline';
import { describeSide } from '@/utils/describe/figures';
import { createReport } from '@/utils/describe/report';
import type { Formatter } from '@/utils/units/formatter';

/** More sides than this would bury the figures. The CSV lists them all. */
const MAX_LISTED_SIDES = 20;

export function createShareText(
  measurement: Measurement,
  outline: Outline | null,
  formatter: Formatter,
): string {
  const report = createReport(measurement, outline, formatter);
  const { label, value, alternative } = report.mainFigure;
  const figures = [
    `${label}: ${value}${alternative ? ` (${alternative})` : ''}`,
    ...report.otherFigures.map((figure) => `${figure.label}: ${figure.value}`),
  ];
  const sides = outline?.sides ?? [];
  if (sides.length > 1 && sides.length <= MAX_LISTED_SIDES) {
    const lengths = sides.map((side) => describeSide(side, formatter.formatLength));
    figures.push(`Sides: ${lengths.join('; ')}`);
  }
  return [
    [report.title, report.subtitle],
    figures,
    report.quantities,
    report.details,
    [report.notice],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
