import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';
import { useFormatter } from '@/hooks/app/useFormatter';
import { getScaleBar } from '@/utils/drawing/scaleBar';
import type { Viewport } from '@/utils/drawing/viewport';

import { DrawingLabel } from './DrawingLabel';
import { Stroke } from './Stroke';

export function ScaleBar({ viewport, color }: { viewport: Viewport; color: ColorName }): ReactNode {
  const { x, y, length, text } = getScaleBar(viewport, useFormatter());
  return (
    <>
      <Stroke data={`M${x} ${y - 3}v6h${length}v-6`} color={color} width={1.5} />
      <DrawingLabel x={x + length + 6} y={y} text={text} color={color} anchor="start" />
    </>
  );
}
