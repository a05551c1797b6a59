import { getDistance, getHeading, PLAN_ORIGIN, wrapAngle } from '@/measure/geometry/planVectors';
import { getHorizontalMagnitude, getViewDirection } from '@/measure/geometry/spaceVectors';
import { getMedian } from '@/measure/statistics';
import type { TimedPosition } from '@/measure/track/motionLimits';
import type { Quaternion, Vector3 } from '@/types/geometry';
import type { SightingDetails } from '@/types/measurement';

export const AIM_WINDOW_MS = 700;
const DEGREES_PER_RADIAN = 180 / Math.PI;
const AIM_TOLERANCE_DEG = 1;
const MIN_STEADY_COUNT = 4;
/** The median of this many sightings ignores the jolt of the tap. */
const REFERENCE_COUNT = 3;

/** One pose's line of sight, relative to the base. */
export interface Sighting extends SightingDetails {
  tMs: number;
  /** Positive above the horizon. */
  pitchDeg: number;
  /** The horizontal angle between the line of sight and the direction of the base. */
  offAxisDeg: number;
  /** Where the line of sight passes over the base. Negative when it passes under it. */
  heightM: number;
}

export function createSighting(
  camera: TimedPosition,
  orientation: Quaternion,
  base: Vector3,
): Sighting {
  const direction = getViewDirection(orientation);
  const pitchRad = Math.atan2(direction.y, getHorizontalMagnitude(direction));
  const offAxisRad = wrapAngle(getHeading(PLAN_ORIGIN, direction) - getHeading(camera, base));
  const distanceM = getDistance(camera, base);
  const cameraHeightM = camera.y - base.y;
  return {
    tMs: camera.tMs,
    distanceM,
    cameraHeightM,
    pitchDeg: pitchRad * DEGREES_PER_RADIAN,
    offAxisDeg: Math.abs(offAxisRad) * DEGREES_PER_RADIAN,
    // This is d·(tan θtop − tan θbase), because tan θbase = −cameraHeightM / d.
    heightM: distanceM * Math.tan(pitchRad) + cameraHeightM,
  };
}

/**
 * The latest sighting with the median aim of those that point at the same target, or null while the
 * aim is still moving.
 */
export function getSteadySighting(sightings: readonly Sighting[]): Sighting | null {
  if (sightings.length < MIN_STEADY_COUNT) return null;
  const referenceDeg = getMedian(sightings.slice(-REFERENCE_COUNT).map(({ pitchDeg }) => pitchDeg));
  const inliers = sightings.filter(
    ({ pitchDeg }) => Math.abs(pitchDeg - referenceDeg) <= AIM_TOLERANCE_DEG,
  );
  if (inliers.length < MIN_STEADY_COUNT) return null;
  return {
    ...sightings[sightings.length - 1],
    pitchDeg: getMedian(inliers.map(({ pitchDeg }) => pitchDeg)),
    heightM: getMedian(inliers.map(({ heightM }) => heightM)),
  };
}
