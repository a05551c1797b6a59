import type { Quaternion, Vector3 } from '@/types/geometry';

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };
export const IDENTITY_ROTATION: Quaternion = { ...ZERO_VECTOR, w: 1 };

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function getMagnitude(vector: Vector3): number {
  return Math.hypot(vector.x, vector.y, vector.z);
}

export function getHorizontalMagnitude(vector: Vector3): number {
  return Math.hypot(vector.x, vector.z);
}

function crossVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function rotateVector(vector: Vector3, rotation: Quaternion): Vector3 {
  const doubledCross = scaleVector(crossVectors(rotation, vector), 2);
  const change = addVectors(
    scaleVector(doubledCross, rotation.w),
    crossVectors(rotation, doubledCross),
  );
  return addVectors(vector, change);
}

/** The unit vector along which the camera looks. */
export function getViewDirection(orientation: Quaternion): Vector3 {
  return rotateVector({ x: 0, y: 0, z: -1 }, orientation);
}

/** Derived from the screen's x axis, which stays horizontal when the camera points down. */
export function getCameraHeading(orientation: Quaternion): number {
  const right = rotateVector({ x: 1, y: 0, z: 0 }, orientation);
  return Math.atan2(right.z, right.x) - Math.PI / 2;
}
