import { KIND_LABELS } from '@/constants/wording';
import type { Measurement } from '@/types/measurement';
import type { Outline, Side } from '@/types/outline';
import type { Formatter } from '@/utils/units/formatter';

import type { FigureText, MainFigureText } from './figures';
import {
  describeConfidence,
  describeMainFigure,
  describeOtherFigures,
  describeSide,
} from './figures';
import { describeQuantities, summariseQuantity } from './quantities';

/** More sides than this would bury the figures. The CSV lists them all. */
const MAX_LISTED_SIDES = 30;

/** The content of the shared text and the shared image. */
export interface Report {
  title: string;
  subtitle: string;
  mainFigure: MainFigureText;
  otherFigures: FigureText[];
  sides: string | null;
  quantities: string[];
  /** Notes, method and confidence. */
  details: string[];
  notice: string;
}

function describeSides(sides: Side[], formatter: Formatter): string | null {
  if (sides.length <= 1 || sides.length > MAX_LISTED_SIDES) return null;
  return `Sides: ${sides.map((side) => describeSide(side, formatter.formatLength)).join('; ')}`;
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
  if (notes) details.unshift(`Notes: ${notes}`);
  return {
    title: measurement.name,
    subtitle: `${KIND_LABELS[kind]} · ${formatter.formatDate(measurement.createdAt)}`,
    mainFigure: describeMainFigure(measurement, formatter),
    otherFigures: describeOtherFigures(measurement, formatter),
    sides: describeSides(outline?.sides ?? [], formatter),
    quantities: quantities.map(summariseQuantity),
    details,
    notice: measurement.notice,
  };
}
