import type { ReactNode } from 'react';
import { Circle, Rect } from 'react-native-svg';

import type { DrawingColors } from '@/constants/theme';
import { palette } from '@/constants/theme';
import type { SideLabel } from '@/utils/drawing/sideLabels';
import { SIDE_NUMBER_RADIUS } from '@/utils/drawing/sideLabels';

import { DrawingLabel } from './DrawingLabel';

interface SideCalloutProps {
  label: SideLabel;
  isNumbered: boolean;
  colors: DrawingColors;
}

/** A side's length, and on the side itself the number that the lists and files give it. */
export function SideCallout({ label, isNumbered, colors }: SideCalloutProps): ReactNode {
  const { side, anchor, text, x, y, width, height } = label;
  const fill = palette[colors.background];
  const lineColor = side.isGap ? colors.gap : colors.line;
  return (
    <>
      <Rect x={x - width / 2} y={y - height / 2} width={width} height={height} rx={6} fill={fill} />
      <DrawingLabel x={x} y={y} text={text} color={side.isGap ? colors.gap : colors.label} />
      {isNumbered && label.hasRoomForNumber && (
        <>
          <Circle
            cx={anchor.x}
            cy={anchor.y}
            r={SIDE_NUMBER_RADIUS}
            fill={fill}
            stroke={palette[lineColor]}
          />
          <DrawingLabel {...anchor} text={String(side.number)} color={lineColor} fontSize={10} />
        </>
      )}
    </>
  );
}
