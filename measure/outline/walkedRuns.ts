import type { PlanPoint } from '@/types/geometry';
import type { PathPoint } from '@/types/measurement';
import type { PathRun } from '@/types/outline';

/**
 * Groups the segments of `path`, the smoothed `points`, into tracked and bridged runs. The segment
 * that closes a loop, where `seq` falls, is bridged.
 */
export function listWalkedRuns(
  points: readonly PathPoint[],
  path: readonly PlanPoint[],
): PathRun[] {
  const runs: PathRun[] = [];
  let run: PathRun | null = null;
  for (let index = 1; index < points.length; index++) {
    const { link, seq } = points[index];
    if (link === 'skipped') {
      run = null;
      continue;
    }
    const isBridged = link === 'bridged' || seq < points[index - 1].seq;
    if (run === null || run.isBridged !== isBridged) {
      run = { points: [path[index - 1]], isBridged };
      runs.push(run);
    }
    run.points.push(path[index]);
  }
  return runs;
}
