import { addPoints, getDistance, scalePoint, subtractPoints } from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';

import { getRingItem } from '../ring';
import type { Line } from '../sides/lines';
import { getDistanceAlongLine, intersectLines, projectOntoLine } from '../sides/lines';

/** In multiples of the offset. Corners down to about 20° stay sharp. */
const MITRE_LIMIT = 6;

export interface ShiftedVertex extends PlanPoint {
  /** The side of the edge that starts at this vertex. */
  sideIndex: number;
}

interface Edge {
  start: PlanPoint;
  lengthM: number;
  shiftM: number;
  /** Its origin is the shifted `start`. */
  shiftedLine: Line;
  sideIndex: number;
}

function listEdges(points: readonly PlanPoint[], shiftM: number, sideIndex: number): Edge[] {
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const lengthM = getDistance(start, end);
    if (lengthM === 0) return [];
    const direction = scalePoint(subtractPoints(end, start), 1 / lengthM);
    const origin = addPoints(start, { x: -direction.z * shiftM, z: direction.x * shiftM });
    return { start, lengthM, shiftM, shiftedLine: { origin, direction }, sideIndex };
  });
}

function joinEdges(before: Edge, after: Edge): ShiftedVertex[] {
  const createVertex = ({ x, z }: PlanPoint, edge: Edge): ShiftedVertex => ({
    x,
    z,
    sideIndex: edge.sideIndex,
  });
  const corner = after.start;
  const exit = projectOntoLine(before.shiftedLine, corner);
  const entry = createVertex(after.shiftedLine.origin, after);
  const furtherEdge = Math.abs(before.shiftM) > Math.abs(after.shiftM) ? before : after;
  const step = [createVertex(exit, furtherEdge), entry];
  const mitre = intersectLines(before.shiftedLine, after.shiftedLine);
  if (!mitre) return step;

  // The fraction of each edge that the mitre cuts off; negative where it extends the edge.
  const beforeCut = 1 - getDistanceAlongLine(before.shiftedLine, mitre) / before.lengthM;
  const afterCut = getDistanceAlongLine(after.shiftedLine, mitre) / after.lengthM;
  const largerCut = Math.max(beforeCut, afterCut);
  if (beforeCut > 0 && afterCut > 0 && largerCut > 0.5) {
    // An edge may vanish here. Passing through the corner gives the overlap a negative winding.
    return [createVertex(exit, before), createVertex(corner, after), entry];
  }
  const isWithinLimit = getDistance(mitre, corner) <= MITRE_LIMIT * Math.abs(furtherEdge.shiftM);
  return isWithinLimit && largerCut <= 1 ? [createVertex(mitre, after)] : step;
}

/**
 * The raw offset ring, which may cross itself. A positive shift is to the right of the walking
 * direction.
 */
export function shiftEdges(
  sides: readonly (readonly PlanPoint[])[],
  shiftsM: readonly number[],
): ShiftedVertex[] {
  const edges = sides.flatMap((points, index) => listEdges(points, shiftsM[index], index));
  return edges.flatMap((edge, index) => joinEdges(getRingItem(edges, index - 1), edge));
}
