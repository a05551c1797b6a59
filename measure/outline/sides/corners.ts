import { getDistance, getDistanceToSegment, getDotProduct } from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';

import type { HeadingSample } from './follower';
import type { Line } from './lines';
import { fitLine, getDistanceAlongLine, intersectLines } from './lines';
import type { Section } from './sections';
import { getSectionLength } from './sections';
import { getStraightTolerance } from './straightness';

/** The number of samples at the end of a curve that give its tangent. */
const TANGENT_SAMPLES = 4;
/** The phone swings this far wide of a corner, in addition to the wander. */
const SWING_TOLERANCE_M = 0.2;
const MAX_CORNER_CUT_M = 1.5;
/** A wider turn between two straights belongs to the shape, not to the way of walking. */
const MAX_TURNING_RADIUS_M = 1.2;
const MIN_ROUNDING_CUT_M = 0.3;

/** The path around the meeting of two sections, and the lines on which it arrives and leaves. */
export interface Turn {
  incoming: Line;
  outgoing: Line;
  samples: HeadingSample[];
  /** The lines' intersection, or null if the path does not support it. */
  corner: PlanPoint | null;
}

function countEndSamples({ shape, samples }: Section): number {
  const halfCount = Math.ceil(samples.length / 2);
  return shape === 'straight' ? halfCount : Math.min(halfCount, TANGENT_SAMPLES);
}

function passesWithin(samples: readonly PlanPoint[], point: PlanPoint, radiusM: number): boolean {
  return samples.some((sample) => getDistance(sample, point) <= radiusM);
}

export function fitTurn(before: Section, after: Section): Turn {
  const tail = before.samples.slice(-countEndSamples(before));
  const head = after.samples.slice(0, countEndSamples(after));
  const incoming = fitLine(before.shape === 'straight' ? before.samples : tail);
  const outgoing = fitLine(after.shape === 'straight' ? after.samples : head);
  const samples = tail.concat(after.transition, head);

  const corner = intersectLines(incoming, outgoing);
  const longerM = Math.max(getSectionLength(before), getSectionLength(after));
  const toleranceM = getStraightTolerance(longerM) + SWING_TOLERANCE_M;
  const isSupported =
    corner !== null &&
    getDistanceAlongLine(incoming, corner) > 0 &&
    getDistanceAlongLine(outgoing, corner) < 0 &&
    passesWithin(samples, corner, MAX_CORNER_CUT_M) &&
    [tail[tail.length - 1], ...after.transition, head[0]].every(
      (sample) =>
        getDistanceToSegment(sample, incoming.origin, corner) <= toleranceM ||
        getDistanceToSegment(sample, corner, outgoing.origin) <= toleranceM,
    );
  return { incoming, outgoing, samples, corner: isSupported ? corner : null };
}

/** True when the path cuts the corner by no more than a walker does who rounds it. */
export function isRoundedCorner({ incoming, outgoing, samples, corner }: Turn): boolean {
  if (!corner) return false;
  const halfTurnCosine = Math.sqrt((1 + getDotProduct(incoming.direction, outgoing.direction)) / 2);
  const cutM = MAX_TURNING_RADIUS_M * (1 / halfTurnCosine - 1);
  return passesWithin(samples, corner, Math.max(cutM, MIN_ROUNDING_CUT_M));
}
