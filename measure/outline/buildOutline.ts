import { measureEnclosedArea } from '@/measure/geometry/enclosedArea';
import { scalePoint } from '@/measure/geometry/planVectors';
import { getPolylineLength, getSignedArea } from '@/measure/geometry/polyline';
import { getSum } from '@/measure/statistics';
import type { PlanPoint } from '@/types/geometry';
import type { Adjustments } from '@/types/measurement';
import type { Outline, Side } from '@/types/outline';

import { offsetSides } from './offset/offsetSides';
import type { PathAnalysis } from './pathAnalysis';
import { getSideOffset, isSideGap } from './sideAdjustments';
import { cleanWalkedSide } from './sidePoints';
import { measureSlope } from './slope';

interface Shape {
  sidePoints: PlanPoint[][];
  areaM2: number | null;
}

/** The shape before scaling. */
function buildShape(
  { sides, walkedArea }: PathAnalysis,
  hasStraightSides: boolean,
  offsetsM: readonly number[],
): Shape | null {
  if (offsetsM.some((offsetM) => offsetM !== 0)) {
    const edges = sides.map((side) =>
      hasStraightSides ? side.fittedPoints : cleanWalkedSide(side),
    );
    const sidePoints = offsetSides(edges, offsetsM);
    return sidePoints && { sidePoints, areaM2: Math.abs(getSignedArea(sidePoints.flat())) };
  }
  if (hasStraightSides) {
    const sidePoints = sides.map((side) => side.fittedPoints);
    return { sidePoints, areaM2: walkedArea && measureEnclosedArea(sidePoints.flat()).areaM2 };
  }
  return { sidePoints: sides.map((side) => side.walkedPoints), areaM2: walkedArea?.areaM2 ?? null };
}

/** Null when an offset collapses or splits the shape, or is set on a loop that crosses itself. */
export function buildOutline(
  analysis: PathAnalysis,
  adjustments: Adjustments,
  scaleFactor: number,
): Outline | null {
  const isClosed = analysis.walkedArea !== null;
  const scale = adjustments.isScaleApplied ? scaleFactor : 1;
  const offsetsM = analysis.sides.map((side) => (isClosed ? getSideOffset(side, adjustments) : 0));
  // An offset is a true distance, so the scaling below must leave it unchanged.
  const unscaledOffsetsM = offsetsM.map((offsetM) => offsetM / scale);
  const shape = buildShape(analysis, adjustments.hasStraightSides, unscaledOffsetsM);
  if (!shape) return null;

  const scalePoints = (points: PlanPoint[]): PlanPoint[] =>
    scale === 1 ? points : points.map((point) => scalePoint(point, scale));
  const sides = analysis.sides.map((side, index): Side => {
    const points = scalePoints(shape.sidePoints[index]);
    return {
      anchorSeq: side.anchorSeq,
      shape: side.shape,
      points,
      lengthM: getPolylineLength(points),
      isGap: isSideGap(side, adjustments),
      isBridged: side.isBridged,
      offsetM: offsetsM[index],
    };
  });
  const countedSides = sides.flatMap(({ isGap, lengthM }, index) =>
    isGap ? [] : { ...analysis.sides[index].relief, lengthM },
  );
  return {
    isClosed,
    walkedRuns: analysis.walkedRuns.map((run) => ({ ...run, points: scalePoints(run.points) })),
    sides,
    lengthM: getSum(countedSides.map((side) => side.lengthM)),
    areaM2: shape.areaM2 === null ? null : shape.areaM2 * scale ** 2,
    slope: measureSlope(countedSides, scale),
  };
}
