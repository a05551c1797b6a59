import { getDistance } from '@/measure/geometry/planVectors';
import { getPolylineLength } from '@/measure/geometry/polyline';
import { getRingItem, rotateRing } from '@/measure/geometry/ring';
import { findMinIndex } from '@/measure/statistics';
import type { PlanPoint } from '@/types/geometry';

import { fitTurn } from './corners';
import { isWithinReach, sampleHeadings } from './follower';
import { joinPathEnd, joinSections } from './joints';
import { refineSections } from './refineSections';
import type { Section } from './sections';
import { findSections } from './sections';
import type { Joint, SideSpan } from './sideSpan';

const MIN_STRAIGHT_CHORD_FRACTION = 0.95;

type SideStart = Omit<SideSpan, 'end'>;

/** The last of `joints` starts `section`. Any joint before it starts a connecting curve. */
function listSideStarts(joints: readonly Joint[], section?: Section): SideStart[] {
  return joints.map((start, index) => ({
    start,
    shape: section && index === joints.length - 1 ? section.shape : 'curved',
  }));
}

/** Omits any side that would have no path segment of its own. */
function connectSides(sideStarts: readonly SideStart[], end: Joint): SideSpan[] {
  const spans: SideSpan[] = [];
  for (const { shape, start } of sideStarts) {
    const last = spans.at(-1);
    if (last && (start.index <= last.start.index || start.index >= end.index)) continue;
    if (last) last.end = start;
    spans.push({ shape, start, end });
  }
  return spans;
}

function createSingleSide(path: readonly PlanPoint[], endIndex: number): SideSpan {
  const start = { index: 0, position: path[0] };
  const end = { index: endIndex, position: getRingItem(path, endIndex) };
  const chordM = getDistance(start.position, end.position);
  const isDirect = chordM > 0 && chordM >= MIN_STRAIGHT_CHORD_FRACTION * getPolylineLength(path);
  return { shape: isDirect ? 'straight' : 'curved', start, end };
}

function detectSections(path: readonly PlanPoint[], closureGapM: number | null): Section[] {
  const samples = sampleHeadings(path, closureGapM);
  return refineSections(findSections(samples, closureGapM !== null), closureGapM);
}

/** Requires at least two points. */
export function detectOpenSides(path: readonly PlanPoint[]): SideSpan[] {
  const sections = detectSections(path, null);
  if (sections.length === 0) return [createSingleSide(path, path.length - 1)];

  const sideStarts = sections.flatMap((section, index) => {
    const joints =
      index === 0
        ? joinPathEnd(path, section, 0).reverse()
        : joinSections(path, sections[index - 1], section);
    return listSideStarts(joints, section);
  });
  const endJoints = joinPathEnd(path, sections[sections.length - 1], path.length - 1);
  return connectSides(
    sideStarts.concat(listSideStarts(endJoints.slice(0, -1))),
    endJoints[endJoints.length - 1],
  );
}

export function detectClosedSides(ring: readonly PlanPoint[]): SideSpan[] {
  const sections = detectSections(ring, getDistance(ring[0], ring[ring.length - 1]));
  const hasJoint =
    sections.length > 1 ||
    sections.some((section) => section.shape === 'curved' && fitTurn(section, section).corner);
  if (!hasJoint || isWithinReach(ring)) return [createSingleSide(ring, ring.length)];

  const sideStarts = sections.flatMap((section, index) =>
    listSideStarts(joinSections(ring, getRingItem(sections, index - 1), section), section),
  );
  const ordered = rotateRing(sideStarts, findMinIndex(sideStarts.map(({ start }) => start.index)));
  const { index, position } = ordered[0].start;
  return connectSides(ordered, { index: index + ring.length, position });
}
