import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { DrawingColors } from '@/constants/theme';
import { useFormatter } from '@/hooks/app/useFormatter';
import type { Size } from '@/types/geometry';

import { DrawingLabel } from './DrawingLabel';
import { Stroke } from './Stroke';

const MARGIN = 40;

interface ElevationDrawingProps {
  heightM: number;
  size: Size;
  colors: DrawingColors;
}

/** The height from the floor to the phone's camera. */
export function ElevationDrawing({ heightM, size, colors }: ElevationDrawingProps): ReactNode {
  const { formatLength } = useFormatter();
  const x = size.width / 2;
  const floorY = size.height - MARGIN;
  return (
    <Svg width={size.width} height={size.height}>
      <Stroke data={`M${MARGIN} ${floorY}H${size.width - MARGIN}`} color={colors.guide} width={2} />
      <Stroke data={`M${x - 56} ${MARGIN - 8}h30v56h-30zm21 8h1`} color={colors.label} width={3} />
      <Stroke
        data={`M${x - 8} ${MARGIN}h16m-8 0V${floorY}m-8 0h16`}
        color={colors.line}
        width={3}
      />
      <DrawingLabel
        x={x + 12}
        y={size.height / 2}
        text={formatLength(heightM)}
        color={colors.label}
        anchor="start"
      />
      <DrawingLabel x={x} y={floorY + 18} text="Floor" color={colors.label} />
    </Svg>
  );
}
