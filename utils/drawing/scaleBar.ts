import type { ScreenPoint } from '@/types/geometry';
import { LENGTH_UNITS } from '@/utils/units/conversions';
import type { Formatter } from '@/utils/units/formatter';

import type { Box } from './sideLabels';
import type { Viewport } from './viewport';

const MAX_LENGTH = 80;
const TEXT_WIDTH = 60;
const INSET = 14;

/** `x` and `y` are the bar's left end. */
interface ScaleBarLayout extends ScreenPoint {
  length: number;
  text: string;
}

/** The longest bar that fits and stands for 1, 2 or 5 times a power of ten of the user's unit. */
export function getScaleBar(viewport: Viewport, formatter: Formatter): ScaleBarLayout {
  const unit = LENGTH_UNITS[formatter.unitSystem];
  const maxUnits = MAX_LENGTH / viewport.pointsPerMetre / unit.size;
  const power = 10 ** Math.floor(Math.log10(maxUnits));
  const step = [5, 2].find((candidate) => candidate * power <= maxUnits) ?? 1;
  const lengthM = step * power * unit.size;
  return {
    x: INSET,
    y: viewport.height - INSET,
    length: lengthM * viewport.pointsPerMetre,
    text: formatter.formatPlainQuantity(lengthM, unit),
  };
}

export function getScaleBarBox(viewport: Viewport): Box {
  const width = MAX_LENGTH + TEXT_WIDTH;
  return { x: INSET + width / 2, y: viewport.height - INSET, width, height: INSET };
}
