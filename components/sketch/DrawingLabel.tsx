import type { ReactNode } from 'react';
import type { TextAnchor } from 'react-native-svg';
import { Text } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { palette, paperTheme } from '@/constants/theme';
import type { ScreenPoint } from '@/types/geometry';
import { LABEL_FONT_SIZE } from '@/utils/drawing/sideLabels';

const BASELINE_OFFSET = 0.35 * LABEL_FONT_SIZE;

interface DrawingLabelProps extends ScreenPoint {
  text: string;
  color: ColorName;
  anchor?: TextAnchor;
}

/** Text in a drawing, centred vertically on `y`. */
export function DrawingLabel({
  x,
  y,
  text,
  color,
  anchor = 'middle',
}: DrawingLabelProps): ReactNode {
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      fill={palette[color]}
      fontFamily={paperTheme.fonts.default.fontFamily}
      fontSize={LABEL_FONT_SIZE}
      fontWeight="600"
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
