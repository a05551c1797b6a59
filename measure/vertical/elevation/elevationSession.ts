import { listTrackingDeductions, rateConfidence } from '@/measure/confidence';
import type { TrackedSession } from '@/measure/track/trackedSession';
import {
  advanceSession,
  createTrackedSession,
  getNormalPosition,
  hasReachedTimeLimit,
  startSession,
} from '@/measure/track/trackedSession';
import type { Pose } from '@/types/arSession';
import type { Confidence, ToolResult } from '@/types/measurement';

import { MIN_FLOOR_DROP_M } from '../floor';
import type { Refusal } from '../refusal';
import { PHONE_NOT_STEADY, TRACKING_NOT_READY } from '../refusal';
import { resetSession } from '../resetSession';
import type { TimedHeight } from '../timeSeries';
import { appendToWindow, getHeightRange, getMedianHeight, getSpanMs } from '../timeSeries';

const STEADY_WINDOW_MS = 700;
const MAX_STEADY_RANGE_M = 0.03;
/** Above this the user is not standing on the detected floor, which may be another storey's. */
const MAX_REACH_M = 2.6;

export const NO_FLOOR: Refusal = {
  error: "Can't find the floor. Point the camera down and sweep it slowly from side to side.",
};

/** Recording starts when the floor is found, so earlier tracking faults cost nothing. */
export interface ElevationSession extends TrackedSession {
  /** In the path frame, so that a pose jump between two polls does not change the height. */
  floorY: number | null;
  samples: TimedHeight[];
}

export interface ElevationStatus extends Confidence {
  /** Null while there is no floor or no tracking. */
  heightM: number | null;
  /** True when `captureElevation` would give a result. */
  isSteady: boolean;
}

export function createElevationSession(): ElevationSession {
  return { ...createTrackedSession(), floorY: null, samples: [] };
}

function clearFloor(session: ElevationSession): void {
  session.floorY = null;
  session.samples = [];
}

export function addElevationPose(session: ElevationSession, pose: Pose): void {
  const step = advanceSession(session, pose);
  // No path has to be continued, so the session restarts where another tool would stop.
  if (session.state === 'paused' || session.hasRecoveryTimedOut || hasReachedTimeLimit(session)) {
    resetSession(session);
  }
  if (session.state !== 'walking') clearFloor(session);
  if (step.type !== 'record') return;
  if (step.isBridged) clearFloor(session);
  appendToWindow(session.samples, step.point, STEADY_WINDOW_MS);
}

function isSteady(session: ElevationSession): boolean {
  return (
    getNormalPosition(session) !== null &&
    getSpanMs(session.samples) >= STEADY_WINDOW_MS &&
    getHeightRange(session.samples) <= MAX_STEADY_RANGE_M
  );
}

function getHeight(session: ElevationSession): number | null {
  const latest = session.samples.at(-1);
  if (session.state !== 'walking' || session.floorY === null || !latest) return null;
  const phoneY = isSteady(session) ? getMedianHeight(session.samples) : latest.y;
  return phoneY >= session.floorY ? phoneY - session.floorY : null;
}

/** `floorY` is the result of `ArSession.floorY`, in the tracker's world. */
export function setFloorY(session: ElevationSession, floorY: number | null): void {
  if (floorY !== null && Number.isFinite(floorY)) {
    startSession(session);
    if (session.state === 'walking') session.floorY = floorY + session.track.offset.y;
    return;
  }
  // From close above, `findFloorY` cannot tell the floor from a table, so a known floor is kept.
  const heightM = getHeight(session);
  if (heightM === null || heightM >= MIN_FLOOR_DROP_M) session.floorY = null;
}

function rateElevation(session: ElevationSession, heightM: number | null): Confidence {
  const deductions = listTrackingDeductions(session);
  if (heightM !== null && heightM > MAX_REACH_M) {
    deductions.push({ reason: 'the floor is far below, so it may be a lower level', points: 25 });
  }
  return rateConfidence(deductions);
}

export function getElevationStatus(session: ElevationSession): ElevationStatus {
  const heightM = getHeight(session);
  return {
    heightM,
    isSteady: heightM !== null && isSteady(session),
    ...rateElevation(session, heightM),
  };
}

/** Leaves the session unchanged, so the readout continues. */
export function captureElevation(session: ElevationSession): ToolResult | Refusal {
  if (!getNormalPosition(session)) return TRACKING_NOT_READY;
  const heightM = getHeight(session);
  if (heightM === null) return NO_FLOOR;
  if (!isSteady(session)) return PHONE_NOT_STEADY;
  return {
    kind: 'heightAboveGround',
    method: 'AR floor plane — height above ground',
    durationS: session.elapsedMs / 1000,
    heightM,
    ...rateElevation(session, heightM),
  };
}
