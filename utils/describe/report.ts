import { HEEL_RISE_NOTES, KIND_LABELS } from '@/constants/wording';
import type { Measurement } from '@/types/measurement';
import type { Outline } from '@/types/outline';
import type { Formatter } from '@/utils/units/formatter';

import type { FigureText, MainFigureText } from './figures';
import { describeConfidence, describeMainFigure, describeOtherFigures } from './figures';
import { describeQuantities, summariseQuantity } from './quantities';

/** The content of the shared text and the shared image. */
export interface Report {
  title: string;
  subtitle: string;
  mainFigure: MainFigureText;
  otherFigures: FigureText[];
  quantities: string[];
  /** Notes, method and confidence. */
  details: string[];
  notice: string;
}

export function createReport(
  measurement: Measurement,
  outline: Outline | null,
  formatter: Formatter,
): Report {
  const { kind, notes, confidenceReasons, walk } = measurement;
  const reasons = confidenceReasons.length > 0 ? `: ${confidenceReasons.join('; ')}` : '';
  const quantities = outline && walk ? describeQuantities(outline, walk.materials, formatter) : [];
  const details = [
    `Method: ${measurement.method}`,
    `Confidence: ${describeConfidence(measurement)}${reasons}`,
  ];
  if (kind === 'jumpHeight') details.push(HEEL_RISE_NOTES[formatter.unitSystem]);
  if (notes) details.unshift(`Notes: ${notes}`);
  return {
    title: measurement.name,
    subtitle: `${KIND_LABELS[kind]} · ${formatter.formatDate(measurement.createdAt)}`,
    mainFigure: describeMainFigure(measurement, formatter),
    otherFigures: describeOtherFigures(measurement, formatter),
    quantities: quantities.map(summariseQuantity),
    details,
    notice: measurement.notice,
  };
}
