import { getDistance } from '@/measure/geometry/planVectors';
import type { Pose } from '@/types/arSession';

import type { TimedPosition } from './motionLimits';
import type { Track, TrackPoint, TrackStep } from './track';
import { advanceTrack, createTrack, getTrackPosition, realignTrack } from './track';

export const RECOVERY_TIMEOUT_MS = 5000;
/** Faster streams are thinned, because the motion limits assume about ten poses a second. */
const MIN_POSE_INTERVAL_MS = 45;
/** A user who moves less than this before resuming has not gone back to the path's end. */
const MIN_WALK_BACK_M = 0.5;
const MAX_DURATION_MS = 3 * 60 * 60 * 1000;

export type SessionState =
  'idle' | 'ready' | 'walking' | 'paused' | 'lost' | 'finishing' | 'done' | 'cancelled';

/** The states, timing and loss handling that every tool shares. Mutated in place. */
export interface TrackedSession {
  state: SessionState;
  track: Track;
  /** The latest accepted pose. Its `tMs` is the session's clock. */
  pose: Pose | null;
  startMs: number;
  /** When recording last started or resumed. */
  resumeMs: number;
  /** Excludes pauses. */
  elapsedMs: number;
  limitedMs: number;
  hasRelocalised: boolean;
  /** The displacement of each pose jump since the start. */
  jumps: TimedPosition[];
  /** When the image became unusable. This can precede the `lost` state by up to a second. */
  lossStartMs: number | null;
  /** True from a loss until recording continues. */
  hasUnrecoveredLoss: boolean;
  /** True once a loss has outlasted RECOVERY_TIMEOUT_MS. Only finish and cancel remain. */
  hasRecoveryTimedOut: boolean;
  /** True when the phone's position has no known relation to the recorded points. */
  needsRealignment: boolean;
  /** Where tracking came back, if a loss in mid-walk ended without a known position. */
  recoveryPoint: TrackPoint | null;
  /** True if recording resumed at `recoveryPoint`, so what was walked while lost is missing. */
  hasMissingStretch: boolean;
  /** True once recording has resumed after `needsRealignment`. */
  wasRealigned: boolean;
}

/** What a tool must do with its recorded points after a pose. */
export type SessionStep =
  | { type: 'none' }
  | { type: 'record'; point: TrackPoint; isBridged: boolean }
  | { type: 'discardAfter'; tMs: number };

const NO_STEP: SessionStep = { type: 'none' };

export function createTrackedSession(): TrackedSession {
  return {
    state: 'idle',
    track: createTrack(),
    pose: null,
    startMs: 0,
    resumeMs: 0,
    elapsedMs: 0,
    limitedMs: 0,
    hasRelocalised: false,
    jumps: [],
    lossStartMs: null,
    hasUnrecoveredLoss: false,
    hasRecoveryTimedOut: false,
    needsRealignment: false,
    recoveryPoint: null,
    hasMissingStretch: false,
    wasRealigned: false,
  };
}

export function isSessionActive({ state }: Pick<TrackedSession, 'state'>): boolean {
  return state === 'walking' || state === 'paused' || state === 'lost' || state === 'finishing';
}

function isRecording({ state }: TrackedSession): boolean {
  return state === 'walking' || state === 'lost';
}

/** The phone's position in the path frame, or null unless tracking is normal. */
export function getNormalPosition({ pose, track }: TrackedSession): TrackPoint | null {
  if (pose?.trackingState !== 'normal' || track.isLost) return null;
  return getTrackPosition(track) ?? null;
}

export function hasReachedTimeLimit(session: TrackedSession): boolean {
  return session.elapsedMs >= MAX_DURATION_MS;
}

function isUsablePose(session: TrackedSession, pose: Pose): boolean {
  if (!Number.isFinite(pose.tMs) || pose.tMs <= (session.pose?.tMs ?? -Infinity)) return false;
  if (!pose.hasPosition || pose.trackingState === 'notAvailable') return true;
  const intervalMs = pose.tMs - (session.track.lastPose?.tMs ?? -Infinity);
  return intervalMs >= MIN_POSE_INTERVAL_MS && Number.isFinite(pose.x + pose.y + pose.z);
}

function isImageUnusable({ hasPosition, reason }: Pose): boolean {
  return !hasPosition || reason === 'insufficientLight' || reason === 'insufficientFeatures';
}

/** Returns true if the loss has now outlasted RECOVERY_TIMEOUT_MS. */
function enterLostState(session: TrackedSession, lossStartMs: number, nowMs: number): boolean {
  session.state = 'lost';
  session.hasUnrecoveredLoss = true;
  session.lossStartMs ??= lossStartMs;
  session.hasRecoveryTimedOut = nowMs - session.lossStartMs > RECOVERY_TIMEOUT_MS;
  return session.hasRecoveryTimedOut;
}

function recordStep(
  session: TrackedSession,
  step: TrackStep,
  pose: Pose,
  previousMs: number,
): SessionStep {
  const stepMs = Math.min(pose.tMs - previousMs, RECOVERY_TIMEOUT_MS);
  session.elapsedMs += stepMs;

  if (step.type === 'lost') {
    enterLostState(session, pose.tMs, pose.tMs);
    return { type: 'discardAfter', tMs: step.lastValidMs };
  }
  if (step.type === 'recovered') {
    // A gap in the pose stream is a loss that only shows when it ends.
    if (enterLostState(session, previousMs, pose.tMs)) return NO_STEP;
    session.hasRelocalised = true;
    session.state = 'paused';
    if (session.needsRealignment) {
      session.recoveryPoint = step.point;
      return NO_STEP;
    }
    continueRecording(session, step.point);
    return { type: 'record', point: step.point, isBridged: true };
  }

  const isLimited = pose.trackingState === 'limited';
  if (isLimited) session.limitedMs += stepMs;
  session.lossStartMs =
    isLimited && isImageUnusable(pose) ? (session.lossStartMs ?? pose.tMs) : null;
  if (step.type === 'noPosition') return NO_STEP;
  return { type: 'record', point: step.point, isBridged: false };
}

export function advanceSession(session: TrackedSession, pose: Pose): SessionStep {
  if (!isUsablePose(session, pose)) return NO_STEP;
  const previousMs = session.pose?.tMs ?? pose.tMs;
  session.pose = pose;
  const step = advanceTrack(session.track, pose);

  if (session.state === 'idle' || session.state === 'ready') {
    session.state = getNormalPosition(session) ? 'ready' : 'idle';
  }
  if (!isSessionActive(session) || session.hasRecoveryTimedOut) return NO_STEP;
  if (hasReachedTimeLimit(session)) return NO_STEP;

  if (step.type === 'jumped') {
    session.hasRelocalised = true;
    session.jumps.push({ ...step.jump, tMs: pose.tMs });
  }
  if (step.type === 'recovered' && !step.isContinuous) session.needsRealignment = true;
  if (pose.reason === 'interrupted') pauseSession(session);

  return isRecording(session) ? recordStep(session, step, pose, previousMs) : NO_STEP;
}

function continueRecording(session: TrackedSession, point: TrackPoint): void {
  session.state = 'walking';
  session.resumeMs = point.tMs;
  session.lossStartMs = null;
  session.hasUnrecoveredLoss = false;
}

/** Returns the first point, or null if the session is not ready. */
export function startSession(session: TrackedSession): TrackPoint | null {
  const point = getNormalPosition(session);
  if (session.state !== 'ready' || !point) return null;
  realignTrack(session.track, point);
  session.startMs = point.tMs;
  continueRecording(session, point);
  return point;
}

export function pauseSession(session: TrackedSession): void {
  if (isRecording(session) && !session.hasRecoveryTimedOut) session.state = 'paused';
}

export function canResumeSession(session: TrackedSession): boolean {
  return session.state === 'paused' && getNormalPosition(session) !== null;
}

/**
 * Returns the point at which recording resumes, or null if it cannot resume. After a world restart
 * the user stands at `pathEnd` facing `headingRad`, and the track is realigned to that.
 */
export function resumeSession(
  session: TrackedSession,
  pathEnd: TimedPosition,
  headingRad?: number,
): TrackPoint | null {
  const position = getNormalPosition(session);
  if (session.state !== 'paused' || !position) return null;
  if (session.needsRealignment) {
    const walkedBackM = session.recoveryPoint
      ? getDistance(session.recoveryPoint, position)
      : Infinity;
    if (walkedBackM < MIN_WALK_BACK_M) session.hasMissingStretch = true;
    session.recoveryPoint = null;
    realignTrack(session.track, pathEnd, headingRad);
    session.needsRealignment = false;
    session.wasRealigned = true;
    session.hasRelocalised = true;
  }
  continueRecording(session, position);
  return getNormalPosition(session);
}

export function noteRelocalisation(session: TrackedSession): void {
  if (isSessionActive(session) && !session.hasRecoveryTimedOut) session.hasRelocalised = true;
}

/** Returns false if the session was not in progress, as on a second tap. */
export function endSession(session: TrackedSession, finalState: 'done' | 'cancelled'): boolean {
  if (!isSessionActive(session)) return false;
  session.state = finalState;
  return true;
}
