import { getCumulativeLengths } from '@/measure/geometry/polyline';
import type { LoopClosure, PathPoint } from '@/types/measurement';

/** The points of the lap that `closure` names, with its drift spread along them. */
export function selectLap(points: readonly PathPoint[], closure: LoopClosure): PathPoint[] {
  const lap = points.slice(closure.firstSeq, closure.lastSeq + 1);
  const { drift } = closure;
  if (lap.length < 2 || (drift.x === 0 && drift.z === 0)) return lap;

  const lengthsM = getCumulativeLengths(lap);
  const totalM = lengthsM[lengthsM.length - 1];
  return lap.map((point, index) => ({
    ...point,
    x: point.x + (drift.x * lengthsM[index]) / totalM,
    z: point.z + (drift.z * lengthsM[index]) / totalM,
  }));
}
