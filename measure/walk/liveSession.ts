import { getDistance } from '@/measure/geometry/planVectors';
import type { TimedPosition } from '@/measure/track/motionLimits';
import type { PathSession } from '@/measure/track/pathPoint';
import { countPointsUntil, createPathPoint } from '@/measure/track/pathPoint';
import { getTrackSpeed } from '@/measure/track/track';
import { advanceSession, createTrackedSession, startSession } from '@/measure/track/trackedSession';
import type { Pose } from '@/types/arSession';
import type { PlanPoint } from '@/types/geometry';
import type { PathLink, WalkMode } from '@/types/measurement';

import type { LoopProgress } from './loopProgress';
import { createLoopProgress, updateJumpTotal, updateLoopProgress } from './loopProgress';
import { updateSmoothedLengths } from './smoothing';

/** 0.05 m, less floating-point error. */
const MIN_POINT_SPACING_M = 0.05 - 1e-9;
const MAX_WALKING_SPEED = 2;

export interface WalkOptions {
  mode: WalkMode;
  closureThresholdM: number;
  edgeOffsetM: number;
  scaleFactor: number;
}

export const DEFAULT_WALK_OPTIONS: WalkOptions = {
  mode: 'line',
  closureThresholdM: 1,
  edgeOffsetM: 0,
  scaleFactor: 1,
};

/** A segment that the user walked during a pause. It ends at the point `seq`. */
export interface PausedStretch {
  seq: number;
  link: PathLink;
}

/** A line or loop in progress. Mutated in place, so that the cost of a pose stays constant. */
export interface LiveSession extends PathSession, WalkOptions {
  /** The smoothed length up to each point. */
  lengthsM: number[];
  /** The last point before rounding, which the next sample is spaced from. */
  lastKeptPosition: PlanPoint | null;
  loopProgress: LoopProgress;
  pausedStretches: PausedStretch[];
  cornerSeqs: number[];
  lastTooFastMs: number | null;
}

export function createLiveSession(measurementId: string): LiveSession {
  return {
    ...createTrackedSession(),
    ...DEFAULT_WALK_OPTIONS,
    measurementId,
    points: [],
    lengthsM: [],
    lastKeptPosition: null,
    loopProgress: createLoopProgress(),
    pausedStretches: [],
    cornerSeqs: [],
    lastTooFastMs: null,
  };
}

export function getRunningLength(session: LiveSession): number {
  return (session.lengthsM.at(-1) ?? 0) * session.scaleFactor;
}

function updateRunningTotals(session: LiveSession): void {
  updateSmoothedLengths(session.points, session.lengthsM);
  updateLoopProgress(session.loopProgress, session.points);
}

export function samplePosition(
  session: LiveSession,
  position: TimedPosition,
  link?: PathLink,
): void {
  const { lastKeptPosition } = session;
  if (lastKeptPosition && getDistance(lastKeptPosition, position) < MIN_POINT_SPACING_M) return;
  const point = createPathPoint(session, position);
  session.points.push(link ? { ...point, link } : point);
  session.lastKeptPosition = position;
  updateRunningTotals(session);
}

export function truncatePath(session: LiveSession, pointCount: number): void {
  if (pointCount >= session.points.length) return;
  session.points.length = pointCount;
  session.lastKeptPosition = session.points[pointCount - 1];
  session.pausedStretches = session.pausedStretches.filter(({ seq }) => seq < pointCount);
  session.cornerSeqs = session.cornerSeqs.filter((seq) => seq < pointCount);
  updateRunningTotals(session);
}

export function startWalk(session: LiveSession, options: WalkOptions): void {
  const point = startSession(session);
  if (!point) return;
  Object.assign(session, options);
  samplePosition(session, point);
}

export function addWalkPose(session: LiveSession, pose: Pose): void {
  const step = advanceSession(session, pose);
  updateJumpTotal(session.loopProgress, session.jumps);
  if (step.type === 'discardAfter') truncatePath(session, countPointsUntil(session, step.tMs));
  if (step.type !== 'record') return;

  samplePosition(session, step.point, step.isBridged ? 'bridged' : undefined);
  if (getTrackSpeed(session.track, session.resumeMs) > MAX_WALKING_SPEED) {
    session.lastTooFastMs = pose.tMs;
  }
}
