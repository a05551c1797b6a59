import type { Bounds } from '@/measure/geometry/polyline';
import type { PlanPoint, ScreenPoint, Size } from '@/types/geometry';

/** A top-down view. World +z runs down the screen, so the drawing is not mirrored. */
export interface Viewport extends Size {
  centre: PlanPoint;
  pointsPerMetre: number;
}

/** `margin` is kept free at each edge. A path smaller than `minExtentM` is not magnified further. */
export function fitViewport(bounds: Bounds, size: Size, margin: Size, minExtentM = 0.5): Viewport {
  const widthM = Math.max(minExtentM, bounds.maxX - bounds.minX);
  const heightM = Math.max(minExtentM, bounds.maxZ - bounds.minZ);
  return {
    width: size.width,
    height: size.height,
    centre: { x: (bounds.minX + bounds.maxX) / 2, z: (bounds.minZ + bounds.maxZ) / 2 },
    pointsPerMetre: Math.min(
      (size.width - 2 * margin.width) / widthM,
      (size.height - 2 * margin.height) / heightM,
    ),
  };
}

export function convertToScreen(viewport: Viewport, { x, z }: PlanPoint): ScreenPoint {
  return {
    x: viewport.width / 2 + (x - viewport.centre.x) * viewport.pointsPerMetre,
    y: viewport.height / 2 + (z - viewport.centre.z) * viewport.pointsPerMetre,
  };
}

export function convertToPlan(viewport: Viewport, { x, y }: ScreenPoint): PlanPoint {
  return {
    x: viewport.centre.x + (x - viewport.width / 2) / viewport.pointsPerMetre,
    z: viewport.centre.z + (y - viewport.height / 2) / viewport.pointsPerMetre,
  };
}

export function convertPolylines(
  viewport: Viewport,
  polylines: readonly (readonly PlanPoint[])[],
): ScreenPoint[][] {
  return polylines.map((points) => points.map((point) => convertToScreen(viewport, point)));
}
