import { useState } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';

import { metrics } from '@/constants/theme';
import type { ScreenPoint, Size } from '@/types/geometry';
import type { Outline, Side } from '@/types/outline';
import { doBoxesOverlap } from '@/utils/drawing/sideLabels';
import { findNearestSide } from '@/utils/drawing/sketchModel';
import { convertToPlan } from '@/utils/drawing/viewport';
import { NO_ZOOM, panZoom, scaleZoom } from '@/utils/drawing/zoom';

import type { SketchLayout } from './useSketchLayout';
import { useSketchLayout } from './useSketchLayout';

/** A longer drag is a scroll or a pan. */
const MAX_TAP_DISTANCE = 10;

interface SketchGestures {
  layout: SketchLayout;
  gesture: ComposedGesture;
  zoomScale: number;
  changeZoom(factor: number): void;
}

export function useSketchGestures(
  outline: Outline,
  size: Size,
  onPressSide: (side: Side) => void,
): SketchGestures {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const layout = useSketchLayout(outline, size, zoom);

  function changeZoom(factor: number, focus?: ScreenPoint): void {
    const centre = { x: size.width / 2, y: size.height / 2 };
    setZoom((current) => scaleZoom(current, size, factor, focus ?? centre));
  }

  function pressSideAt({ x, y }: ScreenPoint): void {
    const { model, viewport, labels } = layout;
    const reachM = metrics.touchTarget / 2 / viewport.pointsPerMetre;
    const side =
      labels.find((label) => doBoxesOverlap(label, { x, y, width: 0, height: 0 }))?.side ??
      findNearestSide(model, convertToPlan(viewport, { x, y }), reachM);
    if (side) onPressSide(side);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => changeZoom(event.scaleChange, { x: event.focalX, y: event.focalY }));
  // Until the user zooms in, a drag scrolls the screen.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(zoom.scale > 1)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) =>
      setZoom((current) => panZoom(current, size, { x, y })),
    );
  const tap = Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onStart(pressSideAt);

  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
  return { layout, gesture, zoomScale: zoom.scale, changeZoom };
}
