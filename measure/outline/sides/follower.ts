import { getDistance, getHeading, interpolatePoints } from '@/measure/geometry/planVectors';
import { getPolylineLength } from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';

// The follower is a dead-zone filter: a point that moves towards the phone only when the phone is
// over DEAD_ZONE_M away. The phone is held closer to the body than that, so turning on the spot
// never moves the follower.
const DEAD_ZONE_M = 0.4;
/** Inside the dead zone, a path this many times longer than its chord is not a walked curve. */
const MAX_LENGTH_TO_CHORD_RATIO = 1.15;

export const SAMPLE_SPACING_M = 0.2;

/** A position of the phone, taken each time that the follower has moved SAMPLE_SPACING_M. */
export interface HeadingSample extends PlanPoint {
  /** The nearest path point. */
  index: number;
  headingRad: number;
}

/** Mutates `follower`, and returns the distance that it moved. */
function advanceFollower(follower: PlanPoint, phone: PlanPoint): number {
  const distanceM = getDistance(follower, phone);
  if (distanceM <= DEAD_ZONE_M) return 0;
  const fraction = 1 - DEAD_ZONE_M / distanceM;
  follower.x += (phone.x - follower.x) * fraction;
  follower.z += (phone.z - follower.z) * fraction;
  return distanceM - DEAD_ZONE_M;
}

function createFollower(path: readonly PlanPoint[], isClosed: boolean): PlanPoint {
  const previous = isClosed && path.findLast((point) => getDistance(point, path[0]) > DEAD_ZONE_M);
  const { x, z } = previous || path[0];
  const follower = { x, z };
  advanceFollower(follower, path[0]);
  return follower;
}

/** The direction of travel along `path`, at even distances. */
export function sampleHeadings(path: readonly PlanPoint[], isClosed: boolean): HeadingSample[] {
  const follower = createFollower(path, isClosed);
  const segmentCount = isClosed ? path.length : path.length - 1;
  const samples: HeadingSample[] = [];
  let pendingM = 0;
  for (let fromIndex = 0; fromIndex < segmentCount; fromIndex++) {
    const toIndex = (fromIndex + 1) % path.length;
    const from = path[fromIndex];
    const to = path[toIndex];
    const stepCount = Math.ceil(getDistance(from, to) / SAMPLE_SPACING_M);
    for (let step = 1; step <= stepCount; step++) {
      const phone = step === stepCount ? to : interpolatePoints(from, to, step / stepCount);
      pendingM += advanceFollower(follower, phone);
      if (pendingM < SAMPLE_SPACING_M) continue;
      pendingM -= SAMPLE_SPACING_M;
      const index = 2 * step > stepCount ? toIndex : fromIndex;
      samples.push({ x: phone.x, z: phone.z, index, headingRad: getHeading(follower, phone) });
    }
  }
  return samples;
}

/** Drops the points that the phone traced while the user stood and turned. Keeps both ends. */
export function removeStandingMotion(path: readonly PlanPoint[]): PlanPoint[] {
  const follower = createFollower(path, false);
  const keptPoints = [path[0]];
  let keptIndex = 0;
  for (let index = 1; index < path.length; index++) {
    if (advanceFollower(follower, path[index]) === 0 && index < path.length - 1) continue;
    if (index > keptIndex + 1) {
      const stretch = path.slice(keptIndex, index + 1);
      const maxLengthM = MAX_LENGTH_TO_CHORD_RATIO * getDistance(path[keptIndex], path[index]);
      if (getPolylineLength(stretch) <= maxLengthM) {
        for (const point of stretch.slice(1, -1)) keptPoints.push(point);
      }
    }
    keptPoints.push(path[index]);
    keptIndex = index;
  }
  return keptPoints;
}
