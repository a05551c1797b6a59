import { getRingItem } from '@/measure/geometry/ring';
import type { PlanPoint } from '@/types/geometry';

import type { Edge } from './edges';
import { findMitre, listEdges, selectFurtherShifted, sliceEdge } from './edges';
import { projectOntoLine } from '../sides/lines';

export interface ShiftedVertex extends PlanPoint {
  /** The side of the edge that starts at this vertex. */
  sideIndex: number;
}

function createVertex({ x, z }: PlanPoint, { sideIndex }: Edge): ShiftedVertex {
  return { x, z, sideIndex };
}

/**
 * Removes, in place, the edges beyond the point where two sides with different shifts meet. A side
 * that moves further than its neighbour would otherwise leave a spike of that neighbour behind.
 * Returns false if it moves past the whole neighbour.
 */
function trimToMitre(before: Edge[], after: Edge[]): boolean {
  if (before[0].shiftM === after[0].shiftM) return true;
  let lastIndex = before.length - 1;
  let firstIndex = 0;
  while (lastIndex >= 0 && firstIndex < after.length) {
    const mitre = findMitre(before[lastIndex], after[firstIndex]);
    if (!mitre?.isWithinLimit) return true;
    if (mitre.afterCut < 1 && mitre.beforeCut < 1) {
      before.splice(lastIndex, before.length, sliceEdge(before[lastIndex], 0, 1 - mitre.beforeCut));
      after.splice(0, firstIndex + 1, sliceEdge(after[firstIndex], mitre.afterCut, 1));
      return true;
    }
    if (mitre.afterCut >= 1) firstIndex++;
    else lastIndex--;
  }
  return false;
}

function joinEdges(before: Edge, after: Edge): ShiftedVertex[] {
  const exit = projectOntoLine(before.shiftedLine, before.end);
  const entry = createVertex(after.shiftedLine.origin, after);
  const step = [createVertex(exit, selectFurtherShifted(before, after)), entry];
  const mitre = findMitre(before, after);
  if (!mitre) return step;

  const largerCut = Math.max(mitre.beforeCut, mitre.afterCut);
  if (mitre.beforeCut > 0 && mitre.afterCut > 0 && largerCut > 0.5) {
    // An edge may vanish here. Passing through the corner gives the overlap a negative winding.
    return [
      createVertex(exit, before),
      createVertex(before.end, before),
      createVertex(after.start, after),
      entry,
    ];
  }
  return mitre.isWithinLimit && largerCut <= 1 ? [createVertex(mitre.position, after)] : step;
}

/** The raw offset ring, which may cross itself. Null if two sides no longer meet. */
export function shiftEdges(
  sides: readonly (readonly PlanPoint[])[],
  shiftsM: readonly number[],
): ShiftedVertex[] | null {
  const sideEdges = sides
    .map((points, index) => listEdges(points, shiftsM[index], index))
    .filter((edges) => edges.length > 0);
  for (const [index, edges] of sideEdges.entries()) {
    if (!trimToMitre(getRingItem(sideEdges, index - 1), edges)) return null;
  }
  return sideEdges
    .flat()
    .flatMap((edge, index, edges) => joinEdges(getRingItem(edges, index - 1), edge));
}
