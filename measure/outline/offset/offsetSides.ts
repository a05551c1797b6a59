import { measureEnclosedArea } from '@/measure/geometry/enclosedArea';
import { getPolylineLength, getSignedArea, simplifyPolyline } from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';

import { divideRing } from './divideRing';
import { resolveRing } from './resolveRing';
import { shiftEdges } from './shiftEdges';

const SIMPLIFY_FRACTION_OF_PERIMETER = 0.0001;
const MAX_SIMPLIFY_TOLERANCE_M = 0.05;

/**
 * Moves each side of a loop inwards by its entry in `offsetsM`, or outwards if that is negative.
 * Null when no single shape remains. Clipper's own offset takes one distance for a whole ring and
 * does not preserve sides, so only its union is used.
 */
export function offsetSides(
  sides: readonly PlanPoint[][],
  offsetsM: readonly number[],
): PlanPoint[][] | null {
  const toleranceM = Math.min(
    getPolylineLength(sides.flat()) * SIMPLIFY_FRACTION_OF_PERIMETER,
    MAX_SIMPLIFY_TOLERANCE_M,
  );
  const simplifiedSides = sides.map((points) => simplifyPolyline(points, toleranceM));
  const sourceRing = simplifiedSides.flat();
  // A loop that crosses itself has no consistent inside to move towards.
  if (measureEnclosedArea(sourceRing).crossesItself) return null;

  const isClockwise = getSignedArea(sourceRing) > 0;
  const shiftsM = offsetsM.map((offsetM) => (isClockwise ? offsetM : -offsetM));
  const rawRing = shiftEdges(simplifiedSides, shiftsM);
  if (!rawRing) return null;
  const ring = resolveRing(rawRing, isClockwise);
  return ring && divideRing(ring, rawRing, sides.length);
}
