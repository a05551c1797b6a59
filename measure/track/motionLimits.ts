import {
  getHorizontalMagnitude,
  getMagnitude,
  scaleVector,
  subtractVectors,
} from '@/measure/geometry/spaceVectors';
import type { Vector3 } from '@/types/geometry';

export interface TimedPosition extends Vector3 {
  tMs: number;
}

// All speeds are in m/s.

/** Single samples of an ordinary walk reach this speed. */
export const PEAK_WALKING_SPEED = 2.6;
const MAX_HORIZONTAL_SPEED = 6.5;
/** The take-off speed of a 1.3 m jump. */
const MAX_VERTICAL_SPEED = 5;
const MAX_SUSTAINED_VERTICAL_SPEED = 2.7;
/** About 4 g at ten poses a second. */
const MAX_VELOCITY_CHANGE = 4;
const MAX_CLIMBING_SPEED = 1;
const ARM_REACH_M = 0.5;

export function getVelocity(from: TimedPosition, to: TimedPosition): Vector3 {
  return scaleVector(subtractVectors(to, from), 1000 / (to.tMs - from.tMs));
}

/** `recentVelocities` are the references for a sudden change; matching any one of them passes. */
export function isImpossibleStep(velocity: Vector3, recentVelocities: readonly Vector3[]): boolean {
  if (getHorizontalMagnitude(velocity) > MAX_HORIZONTAL_SPEED) return true;
  if (Math.abs(velocity.y) > MAX_VERTICAL_SPEED) return true;
  if (recentVelocities.length === 0 || getMagnitude(velocity) <= PEAK_WALKING_SPEED) return false;
  return recentVelocities.every(
    (recent) => getMagnitude(subtractVectors(velocity, recent)) > MAX_VELOCITY_CHANGE,
  );
}

export function isUnsustainableVelocity(velocity: Vector3): boolean {
  return (
    getHorizontalMagnitude(velocity) > MAX_HORIZONTAL_SPEED ||
    Math.abs(velocity.y) > MAX_SUSTAINED_VERTICAL_SPEED
  );
}

export function isWalkableGap(from: TimedPosition, to: TimedPosition): boolean {
  const durationS = (to.tMs - from.tMs) / 1000;
  const gap = subtractVectors(to, from);
  return (
    getHorizontalMagnitude(gap) <= PEAK_WALKING_SPEED * durationS + ARM_REACH_M &&
    Math.abs(gap.y) <= MAX_CLIMBING_SPEED * durationS + ARM_REACH_M
  );
}
