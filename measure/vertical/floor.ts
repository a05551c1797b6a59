import { getDistance } from '@/measure/geometry/planVectors';
import type { PlaneReport } from '@/types/arTracker';
import type { Vector3 } from '@/types/geometry';

/** A phone at chest height is more than this above the floor, and less above a table. */
export const MIN_FLOOR_DROP_M = 1;
/** The camera looks ahead, so the detected floor often begins some way in front of the feet. */
const MAX_EDGE_DISTANCE_M = 2.5;
const MIN_FURNITURE_HEIGHT_M = 0.35;
const MAX_FURNITURE_HEIGHT_M = 1.3;
/** Smaller planes are often reflections, so they say nothing about the planes above them. */
const MIN_RELIABLE_AREA_M2 = 0.25;
const MAX_TABLE_AREA_M2 = 2.2;
/** Beds and boardroom tables. */
const MAX_FURNITURE_AREA_M2 = 6;

function getArea(plane: PlaneReport): number {
  return plane.widthM * plane.depthM;
}

/** A report has no yaw, so the plane is taken as its circumscribed circle. */
function getEdgeDistance(plane: PlaneReport, camera: Vector3): number {
  return Math.max(0, getDistance(plane, camera) - Math.hypot(plane.widthM, plane.depthM) / 2);
}

function isAtFurnitureHeight(upper: PlaneReport, lower: PlaneReport): boolean {
  const heightM = upper.y - lower.y;
  return (
    getArea(lower) >= MIN_RELIABLE_AREA_M2 &&
    heightM >= MIN_FURNITURE_HEIGHT_M &&
    heightM <= MAX_FURNITURE_HEIGHT_M
  );
}

function isFloor(plane: PlaneReport, planes: PlaneReport[], camera: Vector3): boolean {
  if (plane.classification !== 'none') return plane.classification === 'floor';
  if (getArea(plane) > MAX_FURNITURE_AREA_M2) return true;
  if (camera.y - plane.y < MIN_FLOOR_DROP_M) return false;
  if (planes.some((other) => isAtFurnitureHeight(plane, other))) return false;
  // The drop alone proves nothing, because the phone may be raised above a table.
  return (
    getArea(plane) > MAX_TABLE_AREA_M2 || planes.some((other) => isAtFurnitureHeight(other, plane))
  );
}

/** The world y of the floor under `camera`, or null if no plane is known to be that floor. */
export function findFloorY(planes: PlaneReport[], camera: Vector3): number | null {
  const nearbyPlanes = planes.filter(
    (plane) => plane.y < camera.y && getEdgeDistance(plane, camera) <= MAX_EDGE_DISTANCE_M,
  );
  const highestY = Math.max(...nearbyPlanes.map(({ y }) => y));
  const storeyPlanes = nearbyPlanes.filter(({ y }) => highestY - y <= MAX_FURNITURE_HEIGHT_M);
  const floors = storeyPlanes
    .filter((plane) => isFloor(plane, storeyPlanes, camera))
    .sort((a, b) => getEdgeDistance(a, camera) - getEdgeDistance(b, camera) || b.y - a.y);
  return floors[0]?.y ?? null;
}
