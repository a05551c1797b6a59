import { analyseWalk, requireOutline } from '@/dev/bench/accuracy/methods';
import type { WalkerOptions } from '@/dev/simulation/walker';
import { simulateWalk } from '@/dev/simulation/walker';
import { getDistance, interpolatePoints, PLAN_ORIGIN } from '@/measure/geometry/planVectors';
import { analysePath } from '@/measure/outline/analysePath';
import type { PathAnalysis } from '@/measure/outline/pathAnalysis';
import type { PlanPoint } from '@/types/geometry';
import type { Adjustments, PathLink, PathPoint, WalkMode } from '@/types/measurement';
import type { Outline } from '@/types/outline';

const POINT_SPACING_M = 0.09;

export function convertToPath(positions: readonly PlanPoint[]): PathPoint[] {
  return positions.map(({ x, z }, seq) => ({
    measurementId: 'walk',
    seq,
    tMs: seq * 100,
    x,
    y: 0,
    z,
    trackingState: 'normal',
  }));
}

/** A path that follows `route` exactly and has a point at each of its vertices. */
export function tracePath(route: readonly PlanPoint[]): PathPoint[] {
  const positions = route.slice(1).flatMap((end, index) => {
    const count = Math.ceil(getDistance(route[index], end) / POINT_SPACING_M);
    return Array.from({ length: count }, (_, step) =>
      interpolatePoints(route[index], end, (step + 1) / count),
    );
  });
  return convertToPath([route[0], ...positions]);
}

export function linkRoutes(first: PlanPoint[], link: PathLink, second: PlanPoint[]): PathPoint[] {
  const firstPath = tracePath(first);
  return convertToPath([...firstPath, ...tracePath(second)]).map((point) =>
    point.seq === firstPath.length ? { ...point, link } : point,
  );
}

export function analyseLine(points: PathPoint[]): PathAnalysis {
  return analysePath(points, null);
}

export function analyseLoop(points: PathPoint[]): PathAnalysis {
  return analysePath(points, { firstSeq: 0, lastSeq: points.length - 1, drift: PLAN_ORIGIN });
}

export function fitOutline(analysis: PathAnalysis, overrides?: Partial<Adjustments>): Outline {
  return requireOutline(analysis, { ...overrides, hasStraightSides: true });
}

export function fitWalk(
  route: PlanPoint[],
  mode: WalkMode,
  options?: Partial<WalkerOptions>,
): Outline {
  return fitOutline(analyseWalk(simulateWalk(route, options), mode));
}

/** Rounded to 0.1 m. */
export function listSideLengths(outline: Outline): number[] {
  return outline.sides.map((side) => Number(side.lengthM.toFixed(1)));
}

export function listSideShapes(outline: Outline): string[] {
  return outline.sides.map((side) => side.shape);
}
