import { getDistanceToSegment, getDotProduct, rotatePoint } from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';

import type { HeadingSample } from './follower';
import type { Line } from './lines';
import { fitLine, getDistanceAlongLine, intersectLines } from './lines';
import type { Section } from './sections';
import { fitSectionLine, getSectionLength, isSharpTurn, MIN_SHARP_TURN_RAD } from './sections';
import { getStraightTolerance } from './straightness';

/** The samples at the end of a section that give a curve's tangent and may hold the corner. */
const MAX_END_SAMPLES = { straight: 50, curved: 6 };
/** In rad/m. A tighter curve turns too far within those samples to give a tangent. */
const MAX_TANGENT_CURVATURE = 1;
/** The phone swings this far wide of a corner, in addition to the wander. */
const SWING_TOLERANCE_M = 0.2;
// A wider turn belongs to the shape, not to the way of walking.
const MAX_TURNING_RADIUS_M = 1.2;
const MAX_TURNING_RADIUS_AT_CURVE_M = 0.5;
// The tangent length is how far before a corner the turn begins. Limiting it to a fraction of the
// side keeps a wavy edge from becoming a zigzag.
const MAX_TANGENT_FRACTION = 0.2;
const MIN_TANGENT_LIMIT_M = 1.2;
// The cut is the distance from a corner to the path.
const MIN_CUT_LIMIT_M = 0.1;
const MAX_CUT_M = 1.5;

/** The path around the meeting of two sections, and the lines on which it arrives and leaves. */
export interface Turn {
  incoming: Line;
  outgoing: Line;
  samples: HeadingSample[];
  /** The lines' intersection, or null if the path does not support it. */
  corner: PlanPoint | null;
}

function countEndSamples({ shape, samples }: Section): number {
  return Math.min(Math.ceil(samples.length / 2), MAX_END_SAMPLES[shape]);
}

function passesWithin(samples: readonly PlanPoint[], point: PlanPoint, radiusM: number): boolean {
  return samples.some(
    (sample, index) =>
      index > 0 && getDistanceToSegment(point, samples[index - 1], sample) <= radiusM,
  );
}

/** Turns the tangent of an arc into its chord to the point abreast of `target`. */
function convertToChord(tangent: Line, curvature: number, target: PlanPoint | null): Line {
  if (!target) return tangent;
  const turnRad = (curvature * getDistanceAlongLine(tangent, target)) / 2;
  return { ...tangent, direction: rotatePoint(tangent.direction, turnRad) };
}

/** How far inside the corner a walker may pass who rounds it. */
function getMaxCut(turnRad: number, before: Section, after: Section): number {
  const isAtCurve = before.shape === 'curved' || after.shape === 'curved';
  const radiusM = isAtCurve ? MAX_TURNING_RADIUS_AT_CURVE_M : MAX_TURNING_RADIUS_M;
  const shorterM = Math.min(getSectionLength(before), getSectionLength(after));
  const tangentM = Math.min(
    radiusM * Math.tan(turnRad / 2),
    Math.max(MIN_TANGENT_LIMIT_M, MAX_TANGENT_FRACTION * shorterM),
  );
  const wanderM = isAtCurve ? MIN_CUT_LIMIT_M : getStraightTolerance(shorterM);
  return Math.max(wanderM, Math.min(tangentM * Math.tan(turnRad / 4), MAX_CUT_M));
}

function isCornerSupported(turn: Turn, before: Section, after: Section): boolean {
  const { incoming, outgoing, samples, corner } = turn;
  if (!corner) return false;
  const turnRad = Math.acos(getDotProduct(incoming.direction, outgoing.direction));
  // A tight bend within a curve, such as the tip of an oval, is no corner.
  const isDistinct =
    (before.shape === 'straight' && after.shape === 'straight') ||
    (turnRad > MIN_SHARP_TURN_RAD &&
      isSharpTurn(before, after) &&
      [before.exit, after.entry].every((end) => Math.abs(end.curvature) < MAX_TANGENT_CURVATURE));
  const longerM = Math.max(getSectionLength(before), getSectionLength(after));
  const toleranceM = getStraightTolerance(longerM) + SWING_TOLERANCE_M;
  return (
    isDistinct &&
    getDistanceAlongLine(incoming, corner) > 0 &&
    getDistanceAlongLine(outgoing, corner) < 0 &&
    passesWithin(samples, corner, getMaxCut(turnRad, before, after)) &&
    [before.samples[before.samples.length - 1], ...after.transition, after.samples[0]].every(
      (sample) => passesWithin([incoming.origin, corner, outgoing.origin], sample, toleranceM),
    )
  );
}

export function fitTurn(before: Section, after: Section): Turn {
  const tail = before.samples.slice(-countEndSamples(before));
  const head = after.samples.slice(0, countEndSamples(after));
  const exitTangent = before.shape === 'straight' ? fitSectionLine(before) : fitLine(tail);
  const entryTangent = after.shape === 'straight' ? fitSectionLine(after) : fitLine(head);
  const estimate = intersectLines(exitTangent, entryTangent);
  const incoming = convertToChord(exitTangent, before.exit.curvature, estimate);
  const outgoing = convertToChord(entryTangent, after.entry.curvature, estimate);
  const samples = tail.concat(after.transition, head);
  const turn = { incoming, outgoing, samples, corner: intersectLines(incoming, outgoing) };
  return isCornerSupported(turn, before, after) ? turn : { ...turn, corner: null };
}
