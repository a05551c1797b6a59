import { getDistance } from '@/measure/geometry/planVectors';
import { subtractVectors } from '@/measure/geometry/spaceVectors';
import type { TrackPoint } from '@/measure/track/track';
import type { TrackingState } from '@/types/arSession';
import type { Vector3 } from '@/types/geometry';

import type { Refusal } from '../refusal';
import { isRefusal } from '../refusal';
import type { TimedHeight } from '../timeSeries';
import type { Flight } from './flight';
import { fitFlight, getFallDurationMs, MIN_AIRBORNE_HEIGHT_M } from './flight';
import type { ReceivedAcceleration } from './jumpConfirmation';
import { confirmJump } from './jumpConfirmation';
import { JUMP_REFUSALS } from './jumpRefusals';
import { endsWithDiscontinuity, findStillPosition } from './stance';

const TAKE_OFF_TIMEOUT_MS = 15_000;
const MAX_TRAVEL_M = 1;
/** A smaller settled change of height is the phone being repositioned. */
const MIN_CROUCH_DEPTH_M = 0.12;
/** Covers the countermovement. */
const PROFILE_LEAD_MS = 1600;
/** A 1.3 m jump reaches its peak in 500 ms. */
const MAX_ASCENT_MS = 1000;
const LANDING_DURATION_MS = 200;
const CONFIRMATION_TIMEOUT_MS = 600;

export interface JumpSample extends TrackPoint {
  trackingState: TrackingState;
}

/** The state from the cue to the landing. Mutated in place. */
export interface JumpAttempt {
  cueMs: number;
  /** The standing position, in the path frame. */
  baseline: Vector3;
  hasCrouched: boolean;
  /** The highest sample so far, relative to the baseline. Null until take-off. */
  top: TimedHeight | null;
}

export interface CompletedJump {
  flight: Flight;
  isConfirmed: boolean;
  /** Relative to the baseline. */
  profile: JumpSample[];
}

/** Returns null until `samples` end with a still baseline. */
export function startAttempt(samples: readonly JumpSample[]): JumpAttempt | null {
  const baseline = findStillPosition(samples);
  if (!baseline) return null;
  return { cueMs: samples[samples.length - 1].tMs, baseline, hasCrouched: false, top: null };
}

function updateStance(attempt: JumpAttempt, samples: readonly JumpSample[]): Refusal | null {
  const isCrouched = ({ y }: Vector3): boolean => attempt.baseline.y - y > MIN_CROUCH_DEPTH_M;
  attempt.hasCrouched ||= isCrouched(samples[samples.length - 1]);
  const stillPosition = findStillPosition(samples);
  // A held crouch precedes a squat jump, whose height still counts from standing.
  if (!stillPosition || isCrouched(stillPosition)) return null;
  if (attempt.hasCrouched) return JUMP_REFUSALS.noJump;
  attempt.baseline = stillPosition;
  return null;
}

function completeJump(
  baseline: Vector3,
  top: TimedHeight,
  samples: readonly JumpSample[],
  accelerations: readonly ReceivedAcceleration[],
): CompletedJump | Refusal | null {
  const nowMs = samples[samples.length - 1].tMs;
  const lastGrounded = samples.findLast(({ y }) => y - baseline.y <= MIN_AIRBORNE_HEIGHT_M);
  if (!lastGrounded || top.tMs - lastGrounded.tMs > MAX_ASCENT_MS) return JUMP_REFUSALS.notFreeFall;
  const sinceLandingMs = nowMs - top.tMs - getFallDurationMs(top.y);
  if (sinceLandingMs < LANDING_DURATION_MS) return null;

  const profile = samples
    .filter(({ tMs }) => tMs >= top.tMs - PROFILE_LEAD_MS)
    .map((sample) => ({ ...sample, ...subtractVectors(sample, baseline) }));
  // Removing a pose jump also removes the body's own rise or fall in that step.
  if (profile.some(({ isExtrapolated }) => isExtrapolated)) return JUMP_REFUSALS.trackingLost;
  const flight = fitFlight(profile, top.tMs);
  if (isRefusal(flight)) return flight;

  const confirmation = confirmJump(accelerations, top.tMs, nowMs);
  if (confirmation === 'contradicted') {
    return sinceLandingMs < CONFIRMATION_TIMEOUT_MS ? null : JUMP_REFUSALS.notFreeFall;
  }
  return { flight, isConfirmed: confirmation === 'confirmed', profile };
}

/** Processes the last of `samples`. Returns null while the attempt continues. */
export function advanceAttempt(
  attempt: JumpAttempt,
  samples: readonly JumpSample[],
  accelerations: readonly ReceivedAcceleration[],
): CompletedJump | Refusal | null {
  const latest = samples[samples.length - 1];
  if (endsWithDiscontinuity(samples)) return JUMP_REFUSALS.trackingLost;
  if (getDistance(latest, attempt.baseline) > MAX_TRAVEL_M) return JUMP_REFUSALS.walked;

  const y = latest.y - attempt.baseline.y;
  if (y > (attempt.top?.y ?? MIN_AIRBORNE_HEIGHT_M)) attempt.top = { tMs: latest.tMs, y };
  if (attempt.top) return completeJump(attempt.baseline, attempt.top, samples, accelerations);
  if (latest.tMs - attempt.cueMs > TAKE_OFF_TIMEOUT_MS) return JUMP_REFUSALS.noJump;
  return updateStance(attempt, samples);
}
