import { clampValue } from '@/measure/statistics';
import type { ScreenPoint, Size } from '@/types/geometry';

import type { Viewport } from './viewport';
import { convertToPlan } from './viewport';

export const MAX_ZOOM_SCALE = 32;

/** `x` and `y` are the centre of the view, as fractions of the unzoomed drawing. */
export interface Zoom extends ScreenPoint {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0.5, y: 0.5 };

/** Moves the drawing by `change` on screen, without leaving the unzoomed drawing's edges. */
export function panZoom({ scale, x, y }: Zoom, size: Size, change: ScreenPoint): Zoom {
  const halfView = 0.5 / scale;
  return {
    scale,
    x: clampValue(x - change.x / size.width / scale, halfView, 1 - halfView),
    y: clampValue(y - change.y / size.height / scale, halfView, 1 - halfView),
  };
}

/** Scales by `factor`, keeping the screen point `focus` still. */
export function scaleZoom(zoom: Zoom, size: Size, factor: number, focus: ScreenPoint): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (size.width / 2 - focus.x) * growth,
    y: (size.height / 2 - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, size, change);
}

export function applyZoom(viewport: Viewport, { scale, x, y }: Zoom): Viewport {
  return {
    ...viewport,
    centre: convertToPlan(viewport, { x: x * viewport.width, y: y * viewport.height }),
    pointsPerMetre: viewport.pointsPerMetre * scale,
  };
}
