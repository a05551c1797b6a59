import { rateConfidence } from '@/measure/confidence';
import { getDistance } from '@/measure/geometry/planVectors';
import { getNormalPosition } from '@/measure/track/trackedSession';
import type { PlanPoint } from '@/types/geometry';
import type { Confidence } from '@/types/measurement';

import type { LiveSession } from './liveSession';
import { getRunningLength } from './liveSession';
import { getNearerStart, hasCompletedLap } from './loopProgress';
import { meetsMinimums } from './minimums';
import { canUndoStretch, getDistanceToPathEnd } from './walkCommands';
import { listWalkDeductions } from './walkDeductions';

/** Keeps the warning readable when the speed hovers around the limit. */
const TOO_FAST_WARNING_MS = 1500;

/** An immutable snapshot of a LiveSession, computed in constant time. */
export interface WalkStatus extends Confidence {
  runningLengthM: number;
  pointCount: number;
  cornerCount: number;
  elapsedS: number;
  distanceToStartM: number;
  /** Null unless the walk is paused. */
  distanceToPathEndM: number | null;
  canCloseLoop: boolean;
  canUndo: boolean;
  isTooFast: boolean;
}

/** The phone's position, or the path's end while that is unknown. Requires a started walk. */
export function getWalkerPosition(session: LiveSession): PlanPoint {
  const position = session.needsRealignment ? null : getNormalPosition(session);
  return position ?? session.points[session.points.length - 1];
}

/** Requires a started walk. */
export function getStartPosition(session: LiveSession): PlanPoint {
  return getNearerStart(session.loopProgress, session.points[0], getWalkerPosition(session));
}

export function getWalkStatus(session: LiveSession): WalkStatus {
  const { points, pose, lastTooFastMs } = session;
  const runningLengthM = getRunningLength(session);
  const distanceToStartM =
    points.length > 0 ? getDistance(getWalkerPosition(session), getStartPosition(session)) : 0;
  return {
    ...rateConfidence(listWalkDeductions(session)),
    runningLengthM,
    pointCount: points.length,
    cornerCount: session.cornerSeqs.length,
    elapsedS: Math.floor(session.elapsedMs / 1000),
    distanceToStartM,
    distanceToPathEndM: session.state === 'paused' ? getDistanceToPathEnd(session) : null,
    canCloseLoop:
      session.mode === 'loop' &&
      session.state === 'walking' &&
      distanceToStartM <= session.closureThresholdM &&
      meetsMinimums('loop', runningLengthM + distanceToStartM, points.length) &&
      hasCompletedLap(session.loopProgress, points, runningLengthM, distanceToStartM),
    canUndo: canUndoStretch(session),
    isTooFast:
      pose !== null && lastTooFastMs !== null && pose.tMs - lastTooFastMs < TOO_FAST_WARNING_MS,
  };
}
