import type { PathPoint } from '@/types/measurement';

import type { TimedPosition } from './motionLimits';
import type { TrackedSession } from './trackedSession';

/** A session that records a path. */
export interface PathSession extends TrackedSession {
  measurementId: string;
  /** Only ever changed at the end, and a changed point is a new object. Drafts rely on both. */
  points: PathPoint[];
}

function roundToMillimetre(valueM: number): number {
  // Adding 0 turns -0 into 0, which is what storage reads back.
  return Math.round(valueM * 1000) / 1000 + 0;
}

/** The session's next point, rounded as in storage so that figures are equal after a reload. */
export function createPathPoint(session: PathSession, position: TimedPosition): PathPoint {
  return {
    measurementId: session.measurementId,
    seq: session.points.length,
    tMs: Math.round(position.tMs - session.startMs),
    x: roundToMillimetre(position.x),
    y: roundToMillimetre(position.y),
    z: roundToMillimetre(position.z),
    trackingState: session.pose?.trackingState ?? 'normal',
  };
}

/** The number of points recorded up to the pose time `tMs`; at least 1, the start point. */
export function countPointsUntil(session: PathSession, tMs: number): number {
  const limitMs = Math.round(tMs - session.startMs);
  return Math.max(1, session.points.findLastIndex((point) => point.tMs <= limitMs) + 1);
}
