import type { CameraProjection } from '@/types/arSession';
import type { Quaternion, ScreenPoint, Size, Vector3 } from '@/types/geometry';

import { rotatePoint } from './planVectors';
import { addVectors, rotateVector, scaleVector, subtractVectors } from './spaceVectors';

const NEAR_PLANE_Z = -0.1;

/** A position and the camera's three axes, in the frame of the points to be projected. */
export interface Camera {
  position: Vector3;
  right: Vector3;
  up: Vector3;
  back: Vector3;
}

export type Lens = CameraProjection & Size;

/** `yawRad` turns the tracker's world, in which `orientation` is given, into that frame. */
export function createCamera(position: Vector3, orientation: Quaternion, yawRad = 0): Camera {
  function transformAxis(axis: Vector3): Vector3 {
    const worldAxis = rotateVector(axis, orientation);
    return { ...worldAxis, ...rotatePoint(worldAxis, yawRad) };
  }
  return {
    position,
    right: transformAxis({ x: 1, y: 0, z: 0 }),
    up: transformAxis({ x: 0, y: 1, z: 0 }),
    back: transformAxis({ x: 0, y: 0, z: 1 }),
  };
}

function convertToCameraSpace({ position, right, up, back }: Camera, point: Vector3): Vector3 {
  const { x, y, z } = subtractVectors(point, position);
  return {
    x: x * right.x + y * right.y + z * right.z,
    y: x * up.x + y * up.y + z * up.z,
    z: x * back.x + y * back.y + z * back.z,
  };
}

function applyLens(lens: Lens, { x, y, z }: Vector3): ScreenPoint {
  const ndcX = (lens.scaleX * x) / -z - lens.offsetX;
  const ndcY = (lens.scaleY * y) / -z - lens.offsetY;
  return { x: ((1 + ndcX) * lens.width) / 2, y: ((1 - ndcY) * lens.height) / 2 };
}

function isInFront(cameraPoint: Vector3): boolean {
  return cameraPoint.z <= NEAR_PLANE_Z;
}

function intersectNearPlane(from: Vector3, to: Vector3): Vector3 {
  const fraction = (NEAR_PLANE_Z - from.z) / (to.z - from.z);
  return addVectors(from, scaleVector(subtractVectors(to, from), fraction));
}

/** Null when `point` is behind the camera. */
export function projectPoint(camera: Camera, lens: Lens, point: Vector3): ScreenPoint | null {
  const cameraPoint = convertToCameraSpace(camera, point);
  return isInFront(cameraPoint) ? applyLens(lens, cameraPoint) : null;
}

function isOutsideView(points: ScreenPoint[], { width, height }: Size): boolean {
  return (
    points.every(({ y }) => y > height) ||
    points.every(({ y }) => y < 0) ||
    points.every(({ x }) => x > width) ||
    points.every(({ x }) => x < 0)
  );
}

/** Returns the parts of the polyline that are in front of the camera and may be in view. */
export function projectPolyline(
  camera: Camera,
  lens: Lens,
  points: readonly Vector3[],
): ScreenPoint[][] {
  const parts: Vector3[][] = [[]];
  let previous: Vector3 | undefined;
  for (const point of points) {
    const current = convertToCameraSpace(camera, point);
    if (previous && isInFront(previous) !== isInFront(current)) {
      if (isInFront(current)) parts.push([]);
      parts[parts.length - 1].push(intersectNearPlane(previous, current));
    }
    if (isInFront(current)) parts[parts.length - 1].push(current);
    previous = current;
  }
  return parts
    .map((part) => part.map((point) => applyLens(lens, point)))
    .filter((part) => part.length > 1 && !isOutsideView(part, lens));
}
