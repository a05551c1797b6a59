import type { PlanPoint } from './geometry';
import type { Slope } from './measurement';

export interface Side {
  /** Identifies the side in `Adjustments`. The same for every choice of adjustments. */
  anchorSeq: number;
  shape: 'straight' | 'curved';
  /** From corner to corner, with the adjustments applied. */
  points: PlanPoint[];
  lengthM: number;
  /** True when the user left the side out of the length. */
  isGap: boolean;
  /** True when most of the side was bridged instead of tracked. */
  isBridged: boolean;
  offsetM: number;
}

/** A stretch of the smoothed path. */
export interface PathRun {
  points: PlanPoint[];
  isBridged: boolean;
}

export interface Outline {
  isClosed: boolean;
  /** The phone's path, without skipped segments. */
  walkedRuns: PathRun[];
  /** In walking order. */
  sides: Side[];
  /** The sum of `lengthM` over the sides that are not gaps. */
  lengthM: number;
  /** Null for a line. */
  areaM2: number | null;
  slope: Slope | null;
}
