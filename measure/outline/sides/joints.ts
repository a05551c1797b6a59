import {
  addPoints,
  getDistance,
  getDotProduct,
  scalePoint,
  subtractPoints,
} from '@/measure/geometry/planVectors';
import { sliceRing, wrapIndex } from '@/measure/geometry/ring';
import { findMinIndex } from '@/measure/statistics';
import type { PlanPoint } from '@/types/geometry';

import type { Turn } from './corners';
import { fitTurn } from './corners';
import type { HeadingSample } from './follower';
import type { Line } from './lines';
import { getDistanceAlongLine, getDistanceToLine, projectOntoLine } from './lines';
import type { Section } from './sections';
import { fitSectionLine, getSectionLength } from './sections';
import type { Joint } from './sideSpan';
import { getStraightTolerance } from './straightness';

/** A typical distance from the body to the phone. */
const REACH_M = 0.3;

function projectSample(line: Line, sample: HeadingSample): Joint {
  return { index: sample.index, position: projectOntoLine(line, sample) };
}

/** The index of the path point in `turn` with the lowest score. */
function findTurnIndex(
  path: readonly PlanPoint[],
  { samples }: Turn,
  getScore: (point: PlanPoint) => number,
): number {
  const firstIndex = samples[0].index;
  const stepCount = wrapIndex(samples[samples.length - 1].index - firstIndex, path.length);
  const scores = sliceRing(path, firstIndex, firstIndex + stepCount).map(getScore);
  return (firstIndex + findMinIndex(scores)) % path.length;
}

/** One joint, or two if the path between the sections has to be kept as a curved side. */
export function joinSections(path: readonly PlanPoint[], before: Section, after: Section): Joint[] {
  const turn = fitTurn(before, after);
  const { incoming, outgoing, corner } = turn;
  if (corner) {
    // Dividing the path outside the corner gives each side half of the phone's swing.
    const outward = scalePoint(subtractPoints(incoming.direction, outgoing.direction), REACH_M);
    const target = addPoints(corner, outward);
    const index = findTurnIndex(path, turn, (point) => getDistance(point, target));
    return [{ index, position: corner }];
  }

  const exit = projectSample(incoming, before.samples[before.samples.length - 1]);
  const entry = projectSample(outgoing, after.samples[0]);
  if (before.shape === 'curved') return [entry];
  if (after.shape === 'curved') return [exit];

  const isReversal =
    getDotProduct(incoming.direction, outgoing.direction) < 0 &&
    getDistanceToLine(incoming, entry.position) < REACH_M;
  if (!isReversal) return [exit, entry];
  const index = findTurnIndex(path, turn, (point) => -getDistanceAlongLine(incoming, point));
  return [{ index, position: projectOntoLine(incoming, path[index]) }];
}

/** The joints from `section` out to the first or last point of an open path, as `joinSections`. */
export function joinPathEnd(path: readonly PlanPoint[], section: Section, index: number): Joint[] {
  const end = { index, position: path[index] };
  if (section.shape === 'curved') return [end];

  const line = fitSectionLine(section);
  const sample = section.samples[index === 0 ? 0 : section.samples.length - 1];
  const getExtent = (point: PlanPoint): number => Math.abs(getDistanceAlongLine(line, point));
  const toleranceM = getStraightTolerance(getSectionLength(section)) + REACH_M;
  const continuesLine =
    getDistanceToLine(line, end.position) <= toleranceM &&
    getExtent(end.position) >= getExtent(sample) - 2 * REACH_M;
  return continuesLine
    ? [{ index, position: projectOntoLine(line, end.position) }]
    : [projectSample(line, sample), end];
}
