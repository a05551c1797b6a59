import {
  getMagnitude,
  IDENTITY_ROTATION,
  subtractVectors,
  ZERO_VECTOR,
} from '@/measure/geometry/spaceVectors';
import type { Pose, TrackingReason, TrackingState } from '@/types/arSession';
import type { FrameReport } from '@/types/arTracker';

/** Limited tracking without a usable image becomes notAvailable after this long. */
const UNUSABLE_IMAGE_TIMEOUT_MS = 1000;
/** ARKit has no reason for darkness. Its neutral light estimate is 1000 lumens. */
const DARKNESS_LUMENS = 250;
const MIN_ANCHOR_SHIFT_M = 0.3;
const NOMINAL_INTERVAL_MS = 100;

const REASONS: Record<FrameReport['reason'], TrackingReason> = {
  none: 'initializing',
  initializing: 'initializing',
  excessiveMotion: 'excessiveMotion',
  insufficientFeatures: 'insufficientFeatures',
  relocalizing: 'relocalizing',
  NONE: 'initializing',
  BAD_STATE: 'initializing',
  INSUFFICIENT_LIGHT: 'insufficientLight',
  EXCESSIVE_MOTION: 'excessiveMotion',
  INSUFFICIENT_FEATURES: 'insufficientFeatures',
  CAMERA_UNAVAILABLE: 'interrupted',
};

/** Maps the frame reports of either platform to poses. Mutated in place. */
export interface FrameMapper {
  lastFrame: FrameReport | null;
  lastTrackedFrame: FrameReport | null;
  lastPoseMs: number;
  /** Added to frame timestamps, to keep pose times increasing. */
  clockOffsetMs: number;
  unusableSinceMs: number | null;
  worldId: number;
  /** What the next normal frame will mean. */
  pendingRecovery: 'relocalised' | 'restarted' | null;
}

export interface MappedFrame {
  pose: Pose;
  hasRelocalised: boolean;
}

export function createFrameMapper(): FrameMapper {
  return {
    lastFrame: null,
    lastTrackedFrame: null,
    lastPoseMs: 0,
    clockOffsetMs: 0,
    unusableSinceMs: null,
    worldId: 0,
    pendingRecovery: null,
  };
}

function getReason(frame: FrameReport): TrackingReason | null {
  if (frame.state === 'normal' || frame.state === 'TRACKING') return null;
  const reason = REASONS[frame.reason];
  const isDark = (frame.ambientLumens ?? Infinity) < DARKNESS_LUMENS;
  return reason === 'insufficientFeatures' && isDark ? 'insufficientLight' : reason;
}

function updateTrackingState(
  mapper: FrameMapper,
  frame: FrameReport,
  reason: TrackingReason | null,
): TrackingState {
  const isImagePoor = reason === 'insufficientLight' || reason === 'insufficientFeatures';
  const isLimited =
    (frame.state === 'limited' || frame.state === 'PAUSED') &&
    (isImagePoor || reason === 'excessiveMotion');
  const isImageUnusable = isLimited && (isImagePoor || frame.state === 'PAUSED');
  if (!isImageUnusable) {
    mapper.unusableSinceMs = null;
    if (reason === null) return 'normal';
    return isLimited ? 'limited' : 'notAvailable';
  }
  mapper.unusableSinceMs ??= mapper.lastPoseMs;
  return mapper.lastPoseMs - mapper.unusableSinceMs > UNUSABLE_IMAGE_TIMEOUT_MS
    ? 'notAvailable'
    : 'limited';
}

function hasAnchorShifted({ anchor }: FrameReport, earlierFrame: FrameReport): boolean {
  if (!anchor || anchor.id !== earlierFrame.anchor?.id) return false;
  return getMagnitude(subtractVectors(anchor, earlierFrame.anchor)) >= MIN_ANCHOR_SHIFT_M;
}

/** Returns true if `frame` completes a relocalisation. */
function updateWorld(mapper: FrameMapper, frame: FrameReport, hasPosition: boolean): boolean {
  const { state, reason } = frame;
  if (reason === 'initializing' || reason === 'CAMERA_UNAVAILABLE' || state === 'STOPPED') {
    mapper.pendingRecovery = 'restarted';
  }
  if (reason === 'relocalizing') mapper.pendingRecovery = 'relocalised';
  if (!hasPosition) return false;

  const { lastTrackedFrame, pendingRecovery } = mapper;
  mapper.lastTrackedFrame = frame;
  mapper.pendingRecovery = null;
  if (!lastTrackedFrame) return false;
  if (pendingRecovery === 'restarted' || frame.runId !== lastTrackedFrame.runId) {
    mapper.worldId++;
    return false;
  }
  return pendingRecovery === 'relocalised' || hasAnchorShifted(frame, lastTrackedFrame);
}

/** Returns null for a frame whose timestamp repeats or runs backwards within a run. */
export function mapFrame(mapper: FrameMapper, frame: FrameReport): MappedFrame | null {
  const { lastFrame } = mapper;
  if (frame.runId === lastFrame?.runId && frame.timestampMs <= lastFrame.timestampMs) return null;
  mapper.lastFrame = frame;
  if (frame.timestampMs + mapper.clockOffsetMs <= mapper.lastPoseMs) {
    mapper.clockOffsetMs = mapper.lastPoseMs + NOMINAL_INTERVAL_MS - frame.timestampMs;
  }
  mapper.lastPoseMs = frame.timestampMs + mapper.clockOffsetMs;

  const reason = getReason(frame);
  const trackingState = updateTrackingState(mapper, frame, reason);
  const hasPosition = trackingState !== 'notAvailable' && frame.state !== 'PAUSED';
  const hasRelocalised = updateWorld(mapper, frame, hasPosition);
  const pose = {
    tMs: mapper.lastPoseMs,
    ...frame.position,
    trackingState,
    reason,
    hasPosition,
    orientation: frame.orientation,
    worldId: mapper.worldId,
  };
  return { pose, hasRelocalised };
}

/** A notAvailable pose, `elapsedMs` after the last pose, for a period in which no frames arrive. */
export function mapMissingFrame(
  mapper: FrameMapper,
  elapsedMs: number,
  reason: TrackingReason | null,
): Pose {
  mapper.lastPoseMs += elapsedMs;
  return {
    tMs: mapper.lastPoseMs,
    ...ZERO_VECTOR,
    trackingState: 'notAvailable',
    reason,
    hasPosition: false,
    orientation: IDENTITY_ROTATION,
    worldId: mapper.worldId,
  };
}

/**
 * After an interruption the world counts as restarted unless the tracker reports relocalising.
 * ARCore never does, and can resume from its last position however far the phone has moved.
 */
export function mapInterruption(mapper: FrameMapper): Pose {
  mapper.pendingRecovery = 'restarted';
  return mapMissingFrame(mapper, 1, 'interrupted');
}
