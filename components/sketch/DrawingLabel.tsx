import type { ReactNode } from 'react';
import type { TextAnchor } from 'react-native-svg';
import { Text } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { palette, paperTheme } from '@/constants/theme';
import type { ScreenPoint } from '@/types/geometry';
import { LABEL_FONT_SIZE } from '@/utils/drawing/sideLabels';

const BASELINE_OFFSET_EM = 0.35;

interface DrawingLabelProps extends ScreenPoint {
  text: string;
  color: ColorName;
  anchor?: TextAnchor;
  fontSize?: number;
}

/** Text in a drawing, centred vertically on `y`. */
export function DrawingLabel({
  x,
  y,
  text,
  color,
  anchor = 'middle',
  fontSize = LABEL_FONT_SIZE,
}: DrawingLabelProps): ReactNode {
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET_EM * fontSize}
      fill={palette[color]}
      fontFamily={paperTheme.fonts.default.fontFamily}
      fontSize={fontSize}
      fontWeight="600"
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
