import {
  getDistance,
  getDistanceToSegment,
  getHeading,
  rotatePoint,
} from '@/measure/geometry/planVectors';
import type { Bounds } from '@/measure/geometry/polyline';
import {
  getBounds,
  getCumulativeLengths,
  getLongestExtent,
  getPointAtLength,
  getSignedArea,
  simplifyPolyline,
} from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';
import type { Outline, PathRun, Side } from '@/types/outline';

const DETAIL_FRACTION_OF_EXTENT = 0.0003;
/** Keeps the first of two nearly equal sides as the baseline, so adjustments do not flip the view. */
const BASELINE_LENGTH_FRACTION = 0.8;

export interface SketchSide extends Side {
  /** From 1, in walking order. */
  number: number;
  midpoint: PlanPoint;
  /** The unit normal at `midpoint`. For a loop it points outwards. */
  normal: PlanPoint;
}

/** An outline simplified for drawing, and turned so that a long side is horizontal. */
export interface SketchModel {
  isClosed: boolean;
  sides: SketchSide[];
  walkedRuns: PathRun[];
  bounds: Bounds;
}

function getBaselineHeading(sides: Side[]): number {
  const chords = sides
    .filter((side) => side.shape === 'straight')
    .map(({ points }) => ({
      lengthM: getDistance(points[0], points[points.length - 1]),
      headingRad: getHeading(points[0], points[points.length - 1]),
    }));
  const longestM = Math.max(...chords.map((chord) => chord.lengthM));
  const baseline = chords.find((chord) => chord.lengthM >= BASELINE_LENGTH_FRACTION * longestM);
  return baseline?.headingRad ?? 0;
}

export function createSketchModel({ isClosed, sides, walkedRuns }: Outline): SketchModel {
  const ring = sides.flatMap((side) => side.points);
  const toleranceM = getLongestExtent(getBounds(ring)) * DETAIL_FRACTION_OF_EXTENT;
  const turnRad = -getBaselineHeading(sides);
  const outward = { x: 0, z: getSignedArea(ring) >= 0 ? -1 : 1 };
  const preparePoints = (points: PlanPoint[]): PlanPoint[] =>
    simplifyPolyline(points, toleranceM).map((point) => rotatePoint(point, turnRad));

  const sketchSides = sides.map((side, index) => {
    const points = preparePoints(side.points);
    const lengthsM = getCumulativeLengths(points);
    const getPointAt = (fraction: number): PlanPoint =>
      getPointAtLength(points, lengthsM, fraction * lengthsM[lengthsM.length - 1]);
    const normal = rotatePoint(outward, getHeading(getPointAt(0.4), getPointAt(0.6)));
    return { ...side, number: index + 1, points, midpoint: getPointAt(0.5), normal };
  });
  const sketchRuns = walkedRuns.map((run) => ({ ...run, points: preparePoints(run.points) }));
  const bounds = getBounds([...sketchSides, ...sketchRuns].flatMap(({ points }) => points));
  return { isClosed, sides: sketchSides, walkedRuns: sketchRuns, bounds };
}

export function findNearestSide(
  model: SketchModel,
  point: PlanPoint,
  maxDistanceM: number,
): SketchSide | undefined {
  let nearestSide: SketchSide | undefined;
  let nearestM = maxDistanceM;
  for (const side of model.sides) {
    for (let index = 1; index < side.points.length; index++) {
      const distanceM = getDistanceToSegment(point, side.points[index - 1], side.points[index]);
      if (distanceM < nearestM) [nearestSide, nearestM] = [side, distanceM];
    }
  }
  return nearestSide;
}
