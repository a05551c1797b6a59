import type { ReactNode } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { DrawingLabel } from '@/components/sketch/DrawingLabel';
import { Stroke } from '@/components/sketch/Stroke';
import type { ColorName } from '@/constants/theme';
import { palette } from '@/constants/theme';
import type { ScreenPoint, Size } from '@/types/geometry';

interface MarkerProps {
  point: ScreenPoint | null;
  label: string;
  color: ColorName;
}

function Marker({ point, label, color }: MarkerProps): ReactNode {
  if (!point) return null;
  return (
    <G transform={`translate(${Math.round(point.x)} ${Math.round(point.y)})`}>
      <Stroke data="M0 0v-36" color={color} width={3} />
      <Rect x={-36} y={-58} width={72} height={24} rx={12} fill={palette[color]} />
      <DrawingLabel x={0} y={-46} text={label} color="ink" />
    </G>
  );
}

interface GroundPathProps {
  size: Size;
  pathData: string;
  cornersData: string;
  start: ScreenPoint | null;
  pathEnd: ScreenPoint | null;
}

export function GroundPath({
  size,
  pathData,
  cornersData,
  start,
  pathEnd,
}: GroundPathProps): ReactNode {
  return (
    <Svg width={size.width} height={size.height} aria-hidden>
      <Stroke data={pathData} color="well" width={13} />
      <Stroke data={pathData} color="mint" width={8} />
      <Stroke data={cornersData} color="text" width={18} />
      <Marker point={start} label="Start" color="text" />
      <Marker point={pathEnd} label="Path end" color="caution" />
    </Svg>
  );
}
