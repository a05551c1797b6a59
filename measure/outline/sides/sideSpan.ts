import type { PlanPoint } from '@/types/geometry';
import type { Side } from '@/types/outline';

/** Where one side ends and the next begins. */
export interface Joint {
  /** The path point at which the walked path is divided. In a loop it wraps. */
  index: number;
  /** The fitted or marked position, which need not be on the path. */
  position: PlanPoint;
}

export interface SideSpan {
  shape: Side['shape'];
  start: Joint;
  /** `end.index` is greater than `start.index`. */
  end: Joint;
}
