import type { Measurement } from '@/types/measurement';
import type { Outline } from '@/types/outline';
import { createReport } from '@/utils/describe/report';
import type { Formatter } from '@/utils/units/formatter';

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
  if (report.sides !== null) figures.push(report.sides);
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
