import { useMemo } from 'react';

import { useFormatter } from '@/hooks/app/useFormatter';
import type { Size } from '@/types/geometry';
import type { Outline } from '@/types/outline';
import { describeSide } from '@/utils/describe/figures';
import { getScaleBarBox } from '@/utils/drawing/scaleBar';
import type { SideLabel } from '@/utils/drawing/sideLabels';
import { layOutSideLabels } from '@/utils/drawing/sideLabels';
import type { SketchModel } from '@/utils/drawing/sketchModel';
import { createSketchModel } from '@/utils/drawing/sketchModel';
import type { Viewport } from '@/utils/drawing/viewport';
import { fitViewport } from '@/utils/drawing/viewport';
import type { Zoom } from '@/utils/drawing/zoom';
import { applyZoom, NO_ZOOM } from '@/utils/drawing/zoom';

/** Room for a side's label at the left and right, and for a label and the scale bar below. */
const MARGIN: Size = { width: 63, height: 51 };

export interface SketchLayout {
  model: SketchModel;
  viewport: Viewport;
  labels: SideLabel[];
}

export function useSketchLayout(outline: Outline, size: Size, zoom: Zoom = NO_ZOOM): SketchLayout {
  const { formatLength } = useFormatter();
  const model = useMemo(() => createSketchModel(outline), [outline]);
  const viewport = applyZoom(fitViewport(model.bounds, size, MARGIN), zoom);
  const labels = layOutSideLabels(model.sides, viewport, [getScaleBarBox(viewport)], (side) =>
    describeSide(side, formatLength),
  );
  return { model, viewport, labels };
}
