import type { Pose } from '@/types/arSession';
import type { Quaternion, Vector3 } from '@/types/geometry';
import type { AccelerationReading, PressureReading } from '@/types/sensors';

export const POSE_INTERVAL_MS = 100;
/** The camera's tilt while walking: down at the ground ahead. */
export const WALKING_PITCH_RAD = -0.55;

/** A pose, with the sensor readings that arrived since the previous one. */
export interface Sample extends Pose {
  pressure?: PressureReading;
  accelerations?: AccelerationReading[];
}

/** `headingRad` is as in `getHeading`. A positive `pitchRad` looks up. */
export function createOrientation(headingRad: number, pitchRad: number): Quaternion {
  const halfYaw = (-headingRad - Math.PI / 2) / 2;
  const halfPitch = pitchRad / 2;
  return {
    x: Math.cos(halfYaw) * Math.sin(halfPitch),
    y: Math.sin(halfYaw) * Math.cos(halfPitch),
    z: -Math.sin(halfYaw) * Math.sin(halfPitch),
    w: Math.cos(halfYaw) * Math.cos(halfPitch),
  };
}

const DEFAULT_ORIENTATION = createOrientation(0, WALKING_PITCH_RAD);

export function createPose(tMs: number, { x, y, z }: Vector3, overrides?: Partial<Pose>): Pose {
  return {
    tMs,
    x,
    y,
    z,
    trackingState: 'normal',
    reason: null,
    hasPosition: true,
    orientation: DEFAULT_ORIENTATION,
    worldId: 0,
    ...overrides,
  };
}
