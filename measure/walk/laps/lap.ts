import { measureEnclosedArea } from '@/measure/geometry/enclosedArea';
import { sampleEvenly } from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';

const MAX_RING_POINTS = 150;

export interface Lap {
  firstIndex: number;
  lastIndex: number;
  gapM: number;
  /** True when the walk went round more than once. */
  hasExtraLaps: boolean;
}

/** A coarse copy of a part of the path, for comparing shapes. */
export interface Circuit {
  ring: PlanPoint[];
  areaM2: number;
}

export function createCircuit(
  points: readonly PlanPoint[],
  firstIndex: number,
  lastIndex: number,
): Circuit {
  const ring = sampleEvenly(points.slice(firstIndex, lastIndex + 1), MAX_RING_POINTS);
  return { ring, areaM2: measureEnclosedArea(ring).areaM2 };
}
