import { getDistance, getDistanceToSegment } from '@/measure/geometry/planVectors';
import { getPolylineLength } from '@/measure/geometry/polyline';
import { sliceRing } from '@/measure/geometry/ring';
import type { PlanPoint } from '@/types/geometry';

import { detectClosedSides, detectOpenSides } from './detectSides';
import type { Joint, SideSpan } from './sideSpan';
import { snapMarks } from './snapMarks';

/** More than the phone moves in a quarter turn on the spot, and less than a narrow gate. */
const SAME_CORNER_RADIUS_M = 0.6;
const ON_LINE_TOLERANCE_M = 0.5;

function isSameCorner(path: readonly PlanPoint[], from: Joint, to: Joint): boolean {
  return (
    getDistance(from.position, to.position) < SAME_CORNER_RADIUS_M &&
    sliceRing(path, from.index, to.index).every(
      (point) => getDistance(point, from.position) < 2 * SAME_CORNER_RADIUS_M,
    )
  );
}

function removeRepeatedMarks(path: readonly PlanPoint[], marks: readonly Joint[]): Joint[] {
  const corners: Joint[] = [];
  for (const mark of marks) {
    const previous = corners.at(-1);
    if (!previous || !isSameCorner(path, previous, mark)) corners.push(mark);
  }
  return corners;
}

function joinStraight(corners: readonly Joint[]): SideSpan[] {
  return corners.slice(1).map((end, index) => ({ shape: 'straight', start: corners[index], end }));
}

function detectSidesBetween(path: readonly PlanPoint[], from: Joint, to: Joint): SideSpan[] {
  if (from.index === to.index) return [];
  const shiftJoint = (joint: Joint): Joint => ({ ...joint, index: joint.index + from.index });
  return detectOpenSides(sliceRing(path, from.index, to.index)).map((span, index, spans) => ({
    shape: span.shape,
    start: index === 0 ? from : shiftJoint(span.start),
    end: index === spans.length - 1 ? to : shiftJoint(span.end),
  }));
}

/** Sides that leave a straight line and return to it become one. Any others are unchanged. */
function removeDetour(spans: SideSpan[]): SideSpan[] {
  if (spans.length < 3) return spans;
  const first = spans[0];
  const last = spans[spans.length - 1];
  const isOnLine = ({ position }: Joint): boolean =>
    getDistanceToSegment(position, first.start.position, last.end.position) < ON_LINE_TOLERANCE_M;
  const isDetour =
    first.shape === 'straight' &&
    last.shape === 'straight' &&
    isOnLine(first.end) &&
    isOnLine(last.start);
  return isDetour ? joinStraight([first.start, last.end]) : spans;
}

/** Joins `marks` straight, and detects the sides before the first and after the last. */
export function findLineSides(path: readonly PlanPoint[], marks: readonly Joint[]): SideSpan[] {
  const detectedSpans = detectOpenSides(path);
  if (marks.length === 0) return detectedSpans;

  const corners = removeRepeatedMarks(path, snapMarks(marks, detectedSpans, false));
  const start = { index: 0, position: path[0] };
  const end = { index: path.length - 1, position: path[path.length - 1] };
  const lastIndex = corners.length - 1;
  const isStartMarked = isSameCorner(path, start, corners[0]);
  const isEndMarked = isSameCorner(path, corners[lastIndex], end);
  if (isStartMarked && isEndMarked && corners.length === 1) return joinStraight([start, end]);
  if (isStartMarked) corners[0] = start;
  if (isEndMarked) corners[lastIndex] = end;
  return removeDetour(detectSidesBetween(path, start, corners[0])).concat(
    joinStraight(corners),
    removeDetour(detectSidesBetween(path, corners[lastIndex], end)),
  );
}

/** The sides from the last mark of a loop round to the first. */
function detectClosingSides(ring: readonly PlanPoint[], from: Joint, to: Joint): SideSpan[] {
  const spans = removeDetour(detectSidesBetween(ring, from, to));
  // A corner at which the walk began counts as marked.
  const startIndex = spans.findIndex(
    ({ start }) => getDistance(start.position, ring[0]) < SAME_CORNER_RADIUS_M,
  );
  if (startIndex < 0) return spans;
  return [spans.slice(0, startIndex), spans.slice(startIndex)].flatMap(removeDetour);
}

/** Joins `marks` straight, and detects the sides of the rest of the loop. */
export function findLoopSides(ring: readonly PlanPoint[], marks: readonly Joint[]): SideSpan[] {
  const detectedSpans = detectClosedSides(ring);
  if (marks.length === 0) return detectedSpans;

  let corners = removeRepeatedMarks(ring, snapMarks(marks, detectedSpans, true));
  const addLap = (joint: Joint): Joint => ({ ...joint, index: joint.index + ring.length });
  const getWalkedLength = (from: Joint, to: Joint): number =>
    getPolylineLength(sliceRing(ring, from.index, to.index));
  if (corners.length > 1 && isSameCorner(ring, corners[corners.length - 1], addLap(corners[0]))) {
    corners.pop();
  }
  if (corners.length === 2) {
    // Two marks are joined the shorter way round, even if the walk began between them.
    const [first, second] = corners;
    if (getWalkedLength(first, second) > getWalkedLength(second, addLap(first))) {
      corners = [second, addLap(first)];
    }
  }
  return joinStraight(corners).concat(
    detectClosingSides(ring, corners[corners.length - 1], addLap(corners[0])),
  );
}
