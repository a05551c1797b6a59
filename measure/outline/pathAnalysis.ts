import type { EnclosedArea } from '@/measure/geometry/enclosedArea';
import type { PlanPoint } from '@/types/geometry';
import type { PathRun, Side } from '@/types/outline';

export interface SideRelief {
  /** Length along the ground divided by level length. */
  groundRatio: number;
  minHeightM: number;
  maxHeightM: number;
}

export interface AnalysedSide extends Pick<Side, 'anchorSeq' | 'shape' | 'isBridged'> {
  /** The side covers the seqs after `startSeq` up to `endSeq`. In a loop the range can wrap. */
  startSeq: number;
  endSeq: number;
  /** The smoothed path from corner to corner. */
  walkedPoints: PlanPoint[];
  /** The fitted or marked corners. */
  start: PlanPoint;
  end: PlanPoint;
  /** The side under "Straight sides". */
  fittedPoints: PlanPoint[];
  relief: SideRelief;
}

/** Everything about a path that does not depend on `Adjustments`. */
export interface PathAnalysis {
  walkedRuns: PathRun[];
  /** Null for a line. */
  walkedArea: EnclosedArea | null;
  sides: AnalysedSide[];
}
