import type { Measurement, PathPoint, ToolResult } from '@/types/measurement';

import { closeLoop } from './closeLoop';
import type { LiveSession } from './liveSession';
import { DEFAULT_WALK_OPTIONS, getRunningLength } from './liveSession';
import { meetsMinimums } from './minimums';
import type { WalkResult } from './walkResult';
import { applyFigures, applyLoopEnding, createBaseResult } from './walkResult';

/** What a draft stores in mid-walk, in constant time. Null while the walk is below the minimums. */
export function getWalkCheckpoint(session: LiveSession): ToolResult | null {
  const isLongEnough = meetsMinimums(
    session.mode,
    getRunningLength(session),
    session.points.length,
  );
  return isLongEnough ? createBaseResult(session) : null;
}

/** Adds the closure and figures that `getWalkCheckpoint` left out. */
export function completeWalkCheckpoint(
  draft: Measurement,
  points: readonly PathPoint[],
): Measurement {
  if (!draft.walk) return draft;
  let result: WalkResult = { ...draft, walk: draft.walk };
  if (draft.kind === 'loop') {
    const ending = closeLoop(points, [], DEFAULT_WALK_OPTIONS.closureThresholdM);
    result = applyLoopEnding(result, points, ending, false);
  }
  return { ...draft, ...applyFigures(result, points) };
}
