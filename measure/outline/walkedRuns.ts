import type { PlanPoint } from '@/types/geometry';
import type { PathPoint } from '@/types/measurement';
import type { PathRun } from '@/types/outline';

/** The segment that closes a loop, where `seq` falls, was not tracked either. */
function isBridgedSegment(from: PathPoint, to: PathPoint): boolean {
  return to.link === 'bridged' || to.seq < from.seq;
}

/** `lengthsM` holds the cumulative length up to each of `points`. */
export function getBridgedLength(
  points: readonly PathPoint[],
  lengthsM: readonly number[],
): number {
  let bridgedM = 0;
  for (let index = 1; index < points.length; index++) {
    if (isBridgedSegment(points[index - 1], points[index])) {
      bridgedM += lengthsM[index] - lengthsM[index - 1];
    }
  }
  return bridgedM;
}

/** Groups the segments of `path`, the smoothed `points`, into tracked and bridged runs. */
export function listWalkedRuns(
  points: readonly PathPoint[],
  path: readonly PlanPoint[],
): PathRun[] {
  const runs: PathRun[] = [];
  let run: PathRun | null = null;
  for (let index = 1; index < points.length; index++) {
    const isBridged = isBridgedSegment(points[index - 1], points[index]);
    if (run === null || run.isBridged !== isBridged) {
      run = { points: [path[index - 1]], isBridged };
      runs.push(run);
    }
    run.points.push(path[index]);
  }
  return runs;
}
