import { getDistance, getHeading } from '@/measure/geometry/planVectors';
import { getNormalPosition, pauseSession, resumeSession } from '@/measure/track/trackedSession';
import type { PathLink } from '@/types/measurement';

import type { LiveSession } from './liveSession';
import { samplePosition, truncatePath } from './liveSession';

const UNDO_LENGTH_M = 2;
/** Resuming further than this from the path's end leaves an untracked stretch. */
const RESUME_RADIUS_M = 0.5;
const HEADING_BASELINE_M = 1;

/** Null while the phone's position relative to the path is unknown. */
export function getDistanceToPathEnd(session: LiveSession): number | null {
  const position = getNormalPosition(session);
  const pathEnd = session.points.at(-1);
  return position && pathEnd && !session.needsRealignment ? getDistance(pathEnd, position) : null;
}

function getEndHeading({ points }: LiveSession): number | undefined {
  const end = points[points.length - 1];
  const earlier = points.findLast((point) => getDistance(point, end) >= HEADING_BASELINE_M);
  return earlier && getHeading(earlier, end);
}

export function needsStretchChoice(session: LiveSession): boolean {
  if (session.mode !== 'line' || session.state !== 'paused') return false;
  return (getDistanceToPathEnd(session) ?? 0) > RESUME_RADIUS_M;
}

/** A line stays paused until `stretchChoice` is given, if `needsStretchChoice` is true. */
export function resumeWalk(session: LiveSession, stretchChoice?: PathLink): void {
  if (session.state === 'finishing') session.state = 'paused';
  if (session.state !== 'paused' || (needsStretchChoice(session) && !stretchChoice)) return;

  const { points } = session;
  const pathEnd = points[points.length - 1];
  const point = resumeSession(session, pathEnd, getEndHeading(session));
  if (!point) return;

  if (getDistance(pathEnd, point) <= RESUME_RADIUS_M) return;
  const link = session.mode === 'line' && stretchChoice ? stretchChoice : 'bridged';
  session.pausedStretches.push({ seq: points.length, link });
  samplePosition(session, point, link);
}

export function canUndoStretch(session: LiveSession): boolean {
  return (session.state === 'walking' || session.state === 'paused') && session.points.length > 1;
}

export function undoLastStretch(session: LiveSession): void {
  if (!canUndoStretch(session)) return;
  const { lengthsM } = session;
  const targetM = Math.max(0, lengthsM[lengthsM.length - 1] - UNDO_LENGTH_M);
  truncatePath(
    session,
    targetM === 0 ? 1 : lengthsM.findLastIndex((lengthM) => lengthM <= targetM) + 1,
  );
  pauseSession(session);
}

export function markCorner({ state, points, cornerSeqs }: LiveSession): void {
  const pathEnd = points.at(-1);
  if (state !== 'walking' || !pathEnd || pathEnd.isCorner) return;
  points[pathEnd.seq] = { ...pathEnd, isCorner: true };
  cornerSeqs.push(pathEnd.seq);
}
