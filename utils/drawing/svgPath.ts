import type { ScreenPoint } from '@/types/geometry';

function formatPoint({ x, y }: ScreenPoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** SVG path data with one subpath for each polyline. */
export function createPathData(polylines: readonly (readonly ScreenPoint[])[]): string {
  return polylines.map((points) => `M${points.map(formatPoint).join('L')}`).join('');
}

/** Very short subpaths, which a round line cap draws as dots. */
export function createDotsData(points: readonly ScreenPoint[]): string {
  return createPathData(points.map((point) => [point, { x: point.x + 0.1, y: point.y }]));
}
