import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { DrawingColors } from '@/constants/theme';
import { useFormatter } from '@/hooks/app/useFormatter';
import { getBounds } from '@/measure/geometry/polyline';
import type { Size } from '@/types/geometry';
import type { SightingDetails } from '@/types/measurement';
import { createDotsData, createPathData } from '@/utils/drawing/svgPath';
import { convertToScreen, fitViewport } from '@/utils/drawing/viewport';

import { DrawingLabel } from './DrawingLabel';
import { Stroke } from './Stroke';

const MARGIN: Size = { width: 72, height: 36 };

interface SightingDrawingProps {
  heightM: number;
  sighting: SightingDetails;
  size: Size;
  colors: DrawingColors;
}

/** A side view, to scale, of the phone and its sight lines to the base and the top. */
export function SightingDrawing({
  heightM,
  sighting,
  size,
  colors,
}: SightingDrawingProps): ReactNode {
  const { formatLength } = useFormatter();
  const { distanceM, cameraHeightM } = sighting;
  const corners = [
    { x: 0, z: -cameraHeightM },
    { x: distanceM, z: 0 },
    { x: distanceM, z: -heightM },
  ];
  const viewport = fitViewport(getBounds(corners), size, MARGIN);
  const [phone, base, top] = corners.map((corner) => convertToScreen(viewport, corner));
  const distanceY = Math.max(phone.y, base.y) + 8;

  return (
    <Svg width={size.width} height={size.height}>
      <Stroke
        data={createPathData([[base, phone, top]])}
        color={colors.guide}
        width={1.5}
        isDashed
      />
      <Stroke data={`M${phone.x} ${distanceY}v4H${base.x}v-4`} color={colors.guide} width={1} />
      <Stroke data={createPathData([[base, top]])} color={colors.line} width={4} />
      <Stroke data={createDotsData([phone, base, top])} color={colors.label} width={8} />
      <DrawingLabel x={phone.x - 10} y={phone.y} text="Phone" color={colors.label} anchor="end" />
      <DrawingLabel
        x={base.x + 10}
        y={(base.y + top.y) / 2}
        text={formatLength(heightM)}
        color={colors.label}
        anchor="start"
      />
      <DrawingLabel
        x={(phone.x + base.x) / 2}
        y={distanceY + 15}
        text={formatLength(distanceM)}
        color={colors.label}
      />
    </Svg>
  );
}
