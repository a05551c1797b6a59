import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { DrawingColors } from '@/constants/theme';
import { palette } from '@/constants/theme';
import type { SketchLayout } from '@/hooks/result/useSketchLayout';
import type { PlanPoint } from '@/types/geometry';
import { createDotsData, createPathData } from '@/utils/drawing/svgPath';
import { convertPolylines, convertToScreen } from '@/utils/drawing/viewport';

import { ScaleBar } from './ScaleBar';
import { SideCallout } from './SideCallout';
import { Stroke } from './Stroke';

interface OutlineDrawingProps {
  layout: SketchLayout;
  colors: DrawingColors;
}

export function OutlineDrawing({ layout, colors }: OutlineDrawingProps): ReactNode {
  const { model, viewport, labels } = layout;
  const tracePolylines = (polylines: { points: PlanPoint[] }[]): string =>
    createPathData(
      convertPolylines(
        viewport,
        polylines.map(({ points }) => points),
      ),
    );

  const countedSides = model.sides.filter((side) => !side.isGap);
  const trackedData = tracePolylines(countedSides.filter((side) => !side.isBridged));
  const bridgedData = tracePolylines(countedSides.filter((side) => side.isBridged));
  const gapData = tracePolylines(model.sides.filter((side) => side.isGap));
  const walkedData = tracePolylines(model.walkedRuns.filter((run) => !run.isBridged));
  const walkedBridgesData = tracePolylines(model.walkedRuns.filter((run) => run.isBridged));
  const corners = model.sides
    .flatMap(({ points }) => [points[0], points[points.length - 1]])
    .map((point) => convertToScreen(viewport, point));

  return (
    <Svg width={viewport.width} height={viewport.height}>
      {model.isClosed && (
        <Path
          d={tracePolylines([{ points: model.sides.flatMap((side) => side.points) }])}
          fill={palette[colors.line]}
          fillOpacity={0.08}
        />
      )}
      <Stroke data={walkedData} color={colors.guide} width={1} />
      <Stroke data={trackedData} color={colors.line} width={3} />
      {/* Cuts a bridged stretch out of a side that is mostly tracked, and redraws it dashed. */}
      <Stroke data={walkedBridgesData} color={colors.background} width={4} />
      <Stroke data={walkedBridgesData} color={colors.guide} width={3} isDashed />
      <Stroke data={bridgedData} color={colors.line} width={3} isDashed />
      <Stroke data={gapData} color={colors.gap} width={2} isDashed />
      <Stroke data={createDotsData(corners)} color={colors.label} width={7} />
      {labels.map((label) => (
        <SideCallout
          key={label.side.anchorSeq}
          label={label}
          isNumbered={model.sides.length > 1}
          colors={colors}
        />
      ))}
      <ScaleBar viewport={viewport} color={colors.label} />
    </Svg>
  );
}
