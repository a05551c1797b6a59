import { getDistance, rotatePoint } from '@/measure/geometry/planVectors';
import {
  addVectors,
  getCameraHeading,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '@/measure/geometry/spaceVectors';
import type { Pose } from '@/types/arSession';
import type { Vector3 } from '@/types/geometry';

import type { TimedPosition } from './motionLimits';
import { getVelocity, isImpossibleStep, isWalkableGap } from './motionLimits';
import type { RunawayDetector } from './runaway';
import { findRunawayOnset, updateRunawayDetector } from './runaway';

/** A longer interval between two positions is lost tracking. */
const MAX_POSE_INTERVAL_MS = 1250;
const HISTORY_SIZE = 150;
const SPEED_WINDOW_MS = 950;
const STRIDE_WINDOW_MS = 250;

/** A position in the path frame: the tracker's world with its pose jumps removed. */
export interface TrackPoint extends TimedPosition {
  /** True when the pose was a jump, so the position is extrapolated. */
  isExtrapolated: boolean;
}

/** Converts raw poses to a continuous sequence of positions. Mutated in place. */
export interface Track {
  /** The latest pose that had a position, in the tracker's world. */
  lastPose: Pose | null;
  lastVelocity: Vector3 | null;
  /** Consecutive recent points since the last loss. The last one is the current position. */
  history: TrackPoint[];
  /** Path position = world position rotated by `yawRad`, plus `offset`. */
  yawRad: number;
  offset: Vector3;
  /** The world for which `yawRad` is valid. */
  alignedWorldId: number | null;
  isLost: boolean;
  runaway: RunawayDetector;
}

export type TrackStep =
  | { type: 'moved'; point: TrackPoint }
  | { type: 'jumped'; point: TrackPoint; jump: Vector3 }
  | { type: 'noPosition' }
  /** Points after `lastValidMs` belong to a runaway and must be discarded. */
  | { type: 'lost'; lastValidMs: number }
  /** When `isContinuous` is false, `point` has no known relation to earlier points. */
  | { type: 'recovered'; point: TrackPoint; isContinuous: boolean };

export function createTrack(): Track {
  return {
    lastPose: null,
    lastVelocity: null,
    history: [],
    yawRad: 0,
    offset: ZERO_VECTOR,
    alignedWorldId: null,
    isLost: true,
    runaway: { excessMs: 0, isActive: false },
  };
}

export function convertToPathFrame(track: Track, worldPoint: Vector3): Vector3 {
  const { x, z } = rotatePoint(worldPoint, track.yawRad);
  return addVectors({ x, y: worldPoint.y, z }, track.offset);
}

export function getTrackPosition(track: Track): TrackPoint | undefined {
  return track.history.at(-1);
}

function findPointBefore(track: Track, tMs: number): TrackPoint | undefined {
  return track.history.findLast((point) => point.tMs <= tMs);
}

/** Horizontal speed in m/s over the last second, or 0 if that second began before `sinceMs`. */
export function getTrackSpeed(track: Track, sinceMs: number): number {
  const end = getTrackPosition(track);
  const start = end && findPointBefore(track, end.tMs - SPEED_WINDOW_MS);
  if (!end || !start || start.tMs < sinceMs) return 0;
  return (getDistance(start, end) * 1000) / (end.tMs - start.tMs);
}

function appendPoint(track: Track, pose: Pose, isExtrapolated: boolean): TrackPoint {
  const { x, y, z } = convertToPathFrame(track, pose);
  const point = { x, y, z, tMs: pose.tMs, isExtrapolated };
  track.history.push(point);
  if (track.history.length > HISTORY_SIZE) track.history.shift();
  return point;
}

function markLost(track: Track): TrackStep {
  track.isLost = true;
  return { type: 'lost', lastValidMs: getTrackPosition(track)?.tMs ?? -Infinity };
}

function discardRunawayPoints(track: Track): void {
  const lastMeasuredIndex = track.history.findLastIndex((point) => !point.isExtrapolated);
  track.history.length = findRunawayOnset(track.history, Math.max(0, lastMeasuredIndex)) + 1;
}

function recoverTrack(track: Track, pose: Pose, isSameWorld: boolean): TrackStep {
  const lastPoint = getTrackPosition(track);
  track.history = [];
  track.lastVelocity = null;
  track.isLost = false;
  track.alignedWorldId ??= pose.worldId;
  const point = appendPoint(track, pose, false);
  const isContinuous = !lastPoint || (isSameWorld && isWalkableGap(lastPoint, point));
  return { type: 'recovered', point, isContinuous };
}

function getStrideVelocity(track: Track, lastPoint: TrackPoint): Vector3 {
  const earlierPoint = findPointBefore(track, lastPoint.tMs - STRIDE_WINDOW_MS);
  return earlierPoint ? getVelocity(earlierPoint, lastPoint) : ZERO_VECTOR;
}

function applyStep(track: Track, pose: Pose, velocity: Vector3): TrackStep {
  const lastPoint = track.history[track.history.length - 1];
  const strideVelocity = getStrideVelocity(track, lastPoint);
  const recentVelocities = track.lastVelocity ? [track.lastVelocity, strideVelocity] : [];
  track.lastVelocity = velocity;
  if (!isImpossibleStep(velocity, recentVelocities)) {
    return { type: 'moved', point: appendPoint(track, pose, false) };
  }
  // The user keeps walking through a jump, so only the excess over their stride is removed.
  const stride = scaleVector({ ...strideVelocity, y: 0 }, (pose.tMs - lastPoint.tMs) / 1000);
  const jump = subtractVectors(convertToPathFrame(track, pose), addVectors(lastPoint, stride));
  track.offset = subtractVectors(track.offset, jump);
  return { type: 'jumped', point: appendPoint(track, pose, true), jump };
}

/** `pose` must be finite and later than the previous pose. */
export function advanceTrack(track: Track, pose: Pose): TrackStep {
  const { lastPose } = track;
  const isConsecutive = lastPose !== null && pose.tMs - lastPose.tMs <= MAX_POSE_INTERVAL_MS;
  if (pose.trackingState === 'notAvailable') return markLost(track);
  if (!pose.hasPosition) {
    return isConsecutive && !track.isLost ? { type: 'noPosition' } : markLost(track);
  }

  track.lastPose = pose;
  const isSameWorld = pose.worldId === lastPose?.worldId;
  if (!isConsecutive || !isSameWorld) {
    track.runaway = { excessMs: 0, isActive: false };
    return recoverTrack(track, pose, isSameWorld);
  }

  const velocity = getVelocity(lastPose, pose);
  updateRunawayDetector(track.runaway, velocity, pose.tMs - lastPose.tMs);
  if (track.runaway.isActive) {
    if (!track.isLost) discardRunawayPoints(track);
    return markLost(track);
  }
  return track.isLost ? recoverTrack(track, pose, true) : applyStep(track, pose, velocity);
}

/**
 * Moves the path frame so that the phone is at `position`. If the world has restarted and
 * `headingRad` is given, also turns the frame so that the camera faces that heading.
 */
export function realignTrack(track: Track, position: Vector3, headingRad?: number): void {
  const pose = track.lastPose;
  if (!pose) return;
  if (headingRad !== undefined && pose.worldId !== track.alignedWorldId) {
    track.yawRad = headingRad - getCameraHeading(pose.orientation);
  }
  track.alignedWorldId = pose.worldId;
  const correction = subtractVectors(position, convertToPathFrame(track, pose));
  track.offset = addVectors(track.offset, correction);
  track.history = [];
  appendPoint(track, pose, false);
}
