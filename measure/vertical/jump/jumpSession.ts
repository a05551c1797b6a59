import type { PathSession } from '@/measure/track/pathPoint';
import { createPathPoint } from '@/measure/track/pathPoint';
import {
  advanceSession,
  createTrackedSession,
  getNormalPosition,
  startSession,
} from '@/measure/track/trackedSession';
import type { Pose } from '@/types/arSession';
import type { ToolResult } from '@/types/measurement';
import type { AccelerationReading } from '@/types/sensors';

import type { Refusal } from '../refusal';
import { isRefusal } from '../refusal';
import { resetSession } from '../resetSession';
import { appendToWindow } from '../timeSeries';
import type { CompletedJump, JumpAttempt, JumpSample } from './jumpAttempt';
import { advanceAttempt, startAttempt } from './jumpAttempt';
import type { ReceivedAcceleration } from './jumpConfirmation';
import { JUMP_REFUSALS } from './jumpRefusals';
import { createJumpResult } from './jumpResult';

const HISTORY_MS = 4000;
const BASELINE_TIMEOUT_MS = 20_000;

export type JumpPhase = 'unarmed' | 'baseline' | 'cued' | 'airborne' | 'done';

/** `points` is empty until `result` is set. It then holds the jump, with y = 0 standing. */
export interface JumpSession extends PathSession {
  isArmed: boolean;
  /** The time spent waiting for the baseline, restarts included. */
  baselineWaitMs: number;
  samples: JumpSample[];
  accelerations: ReceivedAcceleration[];
  /** Null until the baseline is taken. */
  attempt: JumpAttempt | null;
  refusal: Refusal | null;
  result: ToolResult | null;
}

export interface JumpStatus {
  phase: JumpPhase;
  /** Why the last attempt gave no result. Arming clears it. */
  refusal: Refusal | null;
}

function createUnarmedState(): Omit<JumpSession, keyof PathSession> {
  return {
    isArmed: false,
    baselineWaitMs: 0,
    samples: [],
    accelerations: [],
    attempt: null,
    refusal: null,
    result: null,
  };
}

export function createJumpSession(measurementId: string): JumpSession {
  return { ...createTrackedSession(), ...createUnarmedState(), measurementId, points: [] };
}

export function disarmJump(session: JumpSession): void {
  resetSession(session);
  Object.assign(session, createUnarmedState());
  session.points = [];
}

function startBaseline(session: JumpSession): void {
  resetSession(session);
  const point = startSession(session);
  session.samples = point ? [{ ...point, trackingState: 'normal' }] : [];
}

/** Valid in every phase. The baseline begins once tracking is normal. */
export function armJump(session: JumpSession): void {
  disarmJump(session);
  session.isArmed = true;
  startBaseline(session);
}

function refuseJump(session: JumpSession, refusal: Refusal): void {
  disarmJump(session);
  session.refusal = refusal;
}

function finishJump(session: JumpSession, { flight, isConfirmed, profile }: CompletedJump): void {
  for (const sample of profile) {
    session.points.push({
      ...createPathPoint(session, sample),
      trackingState: sample.trackingState,
    });
  }
  session.result = createJumpResult(session, flight, isConfirmed);
  session.isArmed = false;
  session.state = 'done';
}

function updateBaseline(session: JumpSession, isTracked: boolean): void {
  // A hand often covers the camera on the way to the chest, so that only restarts the baseline.
  if (!isTracked || !getNormalPosition(session)) startBaseline(session);
  session.attempt = startAttempt(session.samples);
  if (session.baselineWaitMs > BASELINE_TIMEOUT_MS) refuseJump(session, JUMP_REFUSALS.notStill);
}

function updateAttempt(session: JumpSession, attempt: JumpAttempt, isTracked: boolean): void {
  const outcome = isTracked
    ? advanceAttempt(attempt, session.samples, session.accelerations)
    : JUMP_REFUSALS.trackingLost;
  if (!outcome) return;
  if (isRefusal(outcome)) refuseJump(session, outcome);
  else finishJump(session, outcome);
}

export function addJumpPose(session: JumpSession, pose: Pose): void {
  const previousPose = session.pose;
  const step = advanceSession(session, pose);
  const isDropped = session.pose === previousPose;
  if (!session.isArmed || isDropped) return;

  const isTracked = step.type === 'record' && !step.isBridged;
  if (isTracked) {
    appendToWindow(
      session.samples,
      { ...step.point, trackingState: pose.trackingState },
      HISTORY_MS,
    );
  }
  if (session.state === 'paused' && !session.needsRealignment) {
    refuseJump(session, JUMP_REFUSALS.interrupted);
  } else if (session.attempt) {
    updateAttempt(session, session.attempt, isTracked);
  } else {
    session.baselineWaitMs += pose.tMs - (previousPose ?? pose).tMs;
    updateBaseline(session, isTracked);
  }
}

export function addJumpAcceleration(session: JumpSession, reading: AccelerationReading): void {
  if (!session.isArmed || !session.pose || !Number.isFinite(reading.tMs + reading.magnitudeG))
    return;
  appendToWindow(session.accelerations, { ...reading, receivedMs: session.pose.tMs }, HISTORY_MS);
}

function getPhase({ result, isArmed, attempt }: JumpSession): JumpPhase {
  if (result) return 'done';
  if (!isArmed) return 'unarmed';
  if (!attempt) return 'baseline';
  return attempt.top ? 'airborne' : 'cued';
}

export function getJumpStatus(session: JumpSession): JumpStatus {
  return { phase: getPhase(session), refusal: session.refusal };
}
