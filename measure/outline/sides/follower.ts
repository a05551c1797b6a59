import {
  getDistance,
  getHeading,
  interpolatePoints,
  rotatePoint,
  subtractPoints,
} from '@/measure/geometry/planVectors';
import { getPolylineLength } from '@/measure/geometry/polyline';
import type { PlanPoint } from '@/types/geometry';

// A follower is a dead-zone filter: a point that moves towards the phone only when the phone is
// over a given radius away. With the phone's reach as the radius, it retraces the walker's body.
const TYPICAL_REACH_M = 0.25;
/** A follower at this radius stays still while the user turns on the spot. */
const MAX_REACH_M = 0.4;
/** Inside the dead zone, a path this many times longer than its chord is not a walked curve. */
const MAX_LENGTH_TO_CHORD_RATIO = 1.15;
/** In a turn on the spot, the follower moves less than this fraction of the phone's step. */
const MIN_WALKING_ADVANCE_FRACTION = 0.5;
const MIN_WALKED_EXTENT_M = 1.4;

export const SAMPLE_SPACING_M = 0.2;
/** A shorter closure gap is drift or an inexact stop, and never becomes a side. */
export const MAX_CLOSURE_DRIFT_M = 1.2;

/** A position of the phone, taken each time that the follower has moved SAMPLE_SPACING_M. */
export interface HeadingSample extends PlanPoint {
  /** The nearest path point. */
  index: number;
  headingRad: number;
}

/** Mutates `follower`, and returns the distance that it moved. */
function advanceFollower(follower: PlanPoint, phone: PlanPoint, radiusM: number): number {
  const dx = phone.x - follower.x;
  const dz = phone.z - follower.z;
  const distanceM = Math.sqrt(dx * dx + dz * dz);
  if (distanceM <= radiusM) return 0;
  const fraction = 1 - radiusM / distanceM;
  follower.x += dx * fraction;
  follower.z += dz * fraction;
  return distanceM - radiusM;
}

/** Such a path, for example the girth of a trunk, looks the same as a turn on the spot. */
export function isWithinReach(path: readonly PlanPoint[]): boolean {
  return path.every((point) => getDistance(point, path[0]) < MIN_WALKED_EXTENT_M);
}

/** Omits the points that the phone traced while the user stood and turned. Keeps both ends. */
export function listWalkingIndices(path: readonly PlanPoint[]): number[] {
  if (isWithinReach(path)) {
    return path.map((_, index) => index);
  }
  const follower = { ...path[0] };
  const indices = [0];
  let keptIndex = 0;
  for (let index = 1; index < path.length; index++) {
    const minAdvanceM = MIN_WALKING_ADVANCE_FRACTION * getDistance(path[index - 1], path[index]);
    const isWalking = advanceFollower(follower, path[index], MAX_REACH_M) > minAdvanceM;
    if (!isWalking && index < path.length - 1) continue;
    const isExcursion =
      index > keptIndex + 1 &&
      getPolylineLength(path.slice(keptIndex, index + 1)) >
        MAX_LENGTH_TO_CHORD_RATIO * getDistance(path[keptIndex], path[index]);
    if (isExcursion) keptIndex = index - 1;
    while (keptIndex < index) indices.push(++keptIndex);
  }
  return indices;
}

/** The direction of travel along `path`, at even distances. `closureGapM` is null if it is open. */
export function sampleHeadings(
  path: readonly PlanPoint[],
  closureGapM: number | null,
): HeadingSample[] {
  const indices = listWalkingIndices(path);
  if (closureGapM !== null && closureGapM > MAX_CLOSURE_DRIFT_M) indices.push(0);

  const follower = { ...path[0] };
  const samples: HeadingSample[] = [];
  let pendingM = 0;
  let fromIndex = 0;
  for (const toIndex of indices) {
    const from = path[fromIndex];
    const to = path[toIndex];
    const stepCount = Math.ceil(getDistance(from, to) / SAMPLE_SPACING_M);
    for (let step = 1; step <= stepCount; step++) {
      const phone = step === stepCount ? to : interpolatePoints(from, to, step / stepCount);
      pendingM += advanceFollower(follower, phone, TYPICAL_REACH_M);
      if (pendingM < SAMPLE_SPACING_M) continue;
      pendingM -= SAMPLE_SPACING_M;
      const index = 2 * step > stepCount ? toIndex : fromIndex;
      samples.push({ x: phone.x, z: phone.z, index, headingRad: getHeading(follower, phone) });
    }
    fromIndex = toIndex;
  }
  return samples;
}

/** Unlike the phone, the follower does not swing wide of a corner. */
export function getFollowerPosition(sample: HeadingSample): PlanPoint {
  return subtractPoints(sample, rotatePoint({ x: TYPICAL_REACH_M, z: 0 }, sample.headingRad));
}
