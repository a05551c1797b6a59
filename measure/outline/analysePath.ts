import { measureEnclosedArea } from '@/measure/geometry/enclosedArea';
import { getDistance } from '@/measure/geometry/planVectors';
import { getCumulativeLengths } from '@/measure/geometry/polyline';
import { rotateRing, sliceRing, wrapIndex } from '@/measure/geometry/ring';
import { selectLap } from '@/measure/walk/selectLap';
import { smoothPath } from '@/measure/walk/smoothing';
import type { PlanPoint } from '@/types/geometry';
import type { LoopClosure, PathPoint } from '@/types/measurement';

import type { AnalysedSide, PathAnalysis } from './pathAnalysis';
import { fitSide } from './sidePoints';
import { findLineSides, findLoopSides } from './sides/markedSides';
import type { Joint, SideSpan } from './sides/sideSpan';
import { measureRelief, smoothHeights } from './slope';
import { getBridgedLength, listWalkedRuns } from './walkedRuns';

/** Further than the phone moves in a turn on the spot. */
const DEPARTURE_M = 0.75;

/** Marks keep their recorded position, because smoothing pulls a corner inwards. */
function listMarks(points: readonly PathPoint[]): Joint[] {
  return points
    .filter((point) => point.isCorner)
    .map(({ seq, x, z }) => ({ index: seq - points[0].seq, position: { x, z } }));
}

function describeSides(
  points: readonly PathPoint[],
  path: readonly PlanPoint[],
  spans: readonly SideSpan[],
): AnalysedSide[] {
  const heightsM = smoothHeights(points, path);
  return spans.map(({ shape, start, end }) => {
    const sidePoints = sliceRing(points, start.index, end.index);
    const walkedPoints = sliceRing(path, start.index, end.index);
    const sideHeightsM = sliceRing(heightsM, start.index, end.index);
    const lengthsM = getCumulativeLengths(walkedPoints);
    const halfLengthM = lengthsM[lengthsM.length - 1] / 2;
    const middleIndex = lengthsM.findIndex((lengthM) => lengthM > halfLengthM);
    const sidePath = { shape, walkedPoints, start: start.position, end: end.position };
    return {
      ...sidePath,
      anchorSeq: sidePoints[Math.max(1, middleIndex)].seq,
      startSeq: sidePoints[0].seq,
      endSeq: sidePoints[sidePoints.length - 1].seq,
      isBridged: getBridgedLength(sidePoints, lengthsM) > halfLengthM,
      fittedPoints: fitSide(sidePath),
      relief: measureRelief(lengthsM, sideHeightsM, points.length - start.index),
    };
  });
}

function splitAtSkippedLinks(points: readonly PathPoint[]): PathPoint[][] {
  const stretches: PathPoint[][] = [[]];
  for (const point of points) {
    if (point.link === 'skipped') stretches.push([]);
    stretches[stretches.length - 1].push(point);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

function analyseLine(linePoints: readonly PathPoint[]): PathAnalysis {
  const stretches = splitAtSkippedLinks(linePoints).map((points) => ({
    points,
    path: smoothPath(points),
  }));
  return {
    walkedRuns: stretches.flatMap(({ points, path }) => listWalkedRuns(points, path)),
    walkedArea: null,
    sides: stretches.flatMap(({ points, path }) =>
      describeSides(points, path, findLineSides(path, listMarks(points))),
    ),
  };
}

/** Puts first the side on which the user walked away from the start. */
function orderFromStart(ring: readonly PlanPoint[], spans: readonly SideSpan[]): SideSpan[] {
  const departureIndex = ring.findIndex((point) => getDistance(point, ring[0]) > DEPARTURE_M);
  const firstIndex = spans.findIndex(
    ({ start, end }) =>
      wrapIndex(departureIndex - 1 - start.index, ring.length) < end.index - start.index,
  );
  return rotateRing(spans, firstIndex);
}

/** A loop has no skipped link, because it bridges every pause. */
function analyseLoop(lap: readonly PathPoint[]): PathAnalysis {
  const ring = smoothPath(lap);
  const spans = findLoopSides(ring, listMarks(lap));
  return {
    walkedRuns: listWalkedRuns(lap.concat(lap[0]), ring.concat(ring[0])),
    walkedArea: measureEnclosedArea(ring),
    sides: describeSides(lap, ring, orderFromStart(ring, spans)),
  };
}

/** `closure` is null for a line. Requires at least two points. */
export function analysePath(
  points: readonly PathPoint[],
  closure: LoopClosure | null,
): PathAnalysis {
  return closure ? analyseLoop(selectLap(points, closure)) : analyseLine(points);
}
