import {
  addPoints,
  getDistance,
  getDotProduct,
  interpolatePoints,
  scalePoint,
  subtractPoints,
} from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';

import type { Line } from '../sides/lines';
import { getDistanceAlongLine, intersectLines, projectOntoLine } from '../sides/lines';

/** In multiples of the offset. Corners down to about 20° stay sharp. */
const MITRE_LIMIT = 6;
/** At a gentler turn, edges with different shifts would meet far from their corner. */
const MIN_UNEQUAL_TURN_RAD = Math.PI / 8;

export interface Edge {
  start: PlanPoint;
  end: PlanPoint;
  lengthM: number;
  /** Positive to the right of the walking direction. */
  shiftM: number;
  /** Its origin is the shifted `start`. */
  shiftedLine: Line;
  sideIndex: number;
}

export interface Mitre {
  position: PlanPoint;
  // The fraction of each edge that the mitre cuts off; negative where it extends the edge.
  beforeCut: number;
  afterCut: number;
  isWithinLimit: boolean;
}

export function listEdges(points: readonly PlanPoint[], shiftM: number, sideIndex: number): Edge[] {
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const lengthM = getDistance(start, end);
    if (lengthM === 0) return [];
    const direction = scalePoint(subtractPoints(end, start), 1 / lengthM);
    const origin = addPoints(start, { x: -direction.z * shiftM, z: direction.x * shiftM });
    return { start, end, lengthM, shiftM, shiftedLine: { origin, direction }, sideIndex };
  });
}

/** The part of `edge` between two fractions of its length. */
export function sliceEdge(edge: Edge, from: number, to: number): Edge {
  const start = interpolatePoints(edge.start, edge.end, from);
  return {
    ...edge,
    start,
    end: interpolatePoints(edge.start, edge.end, to),
    lengthM: edge.lengthM * (to - from),
    shiftedLine: { ...edge.shiftedLine, origin: projectOntoLine(edge.shiftedLine, start) },
  };
}

export function selectFurtherShifted(before: Edge, after: Edge): Edge {
  return Math.abs(before.shiftM) > Math.abs(after.shiftM) ? before : after;
}

/** Null for parallel edges. */
export function findMitre(before: Edge, after: Edge): Mitre | null {
  const position = intersectLines(before.shiftedLine, after.shiftedLine);
  if (!position) return null;
  const distanceM = Math.max(getDistance(position, before.end), getDistance(position, after.start));
  const turnCosine = getDotProduct(before.shiftedLine.direction, after.shiftedLine.direction);
  const canMeet = before.shiftM === after.shiftM || turnCosine < Math.cos(MIN_UNEQUAL_TURN_RAD);
  return {
    position,
    beforeCut: 1 - getDistanceAlongLine(before.shiftedLine, position) / before.lengthM,
    afterCut: getDistanceAlongLine(after.shiftedLine, position) / after.lengthM,
    isWithinLimit:
      canMeet && distanceM <= MITRE_LIMIT * Math.abs(selectFurtherShifted(before, after).shiftM),
  };
}
