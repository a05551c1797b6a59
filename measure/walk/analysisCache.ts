import { analysePath } from '@/measure/outline/analysePath';
import type { PathAnalysis } from '@/measure/outline/pathAnalysis';
import type { LoopClosure, PathPoint } from '@/types/measurement';

const analyses = new WeakMap<readonly PathPoint[], PathAnalysis>();

/** `analysePath`, computed once for each finished path. Its points and closure never change. */
export function getPathAnalysis(
  points: readonly PathPoint[],
  closure: LoopClosure | null,
): PathAnalysis {
  const analysis = analyses.get(points) ?? analysePath(points, closure);
  analyses.set(points, analysis);
  return analysis;
}
