import { rotatePoint, wrapAngle } from '@/measure/geometry/planVectors';
import { getRingItem } from '@/measure/geometry/ring';

import { fitTurn } from './corners';
import { MAX_CLOSURE_DRIFT_M } from './follower';
import { getDistanceToLine } from './lines';
import type { Section } from './sections';
import {
  concatSections,
  getSectionLength,
  isSharpTurn,
  listSamplesBetween,
  mergeSections,
} from './sections';
import { refitShortSides } from './shortSides';
import { isStraight } from './straightness';

/** Wander alone changes the heading by less than this. */
const MAX_WANDER_TURN_RAD = 0.6;
const MAX_ROUNDED_CORNER_M = { curved: 4, straight: 1 };
/** A straight that runs into a curve must depart this far from that curve's continuation. */
const MIN_SAGITTA_M = 0.5;
const MAX_SIDESTEP_M = 0.6;

function getSection(
  sections: readonly Section[],
  index: number,
  isClosed: boolean,
): Section | undefined {
  return isClosed ? getRingItem(sections, index) : sections[index];
}

function straightenFlatArc(section: Section): Section {
  const isFlatArc =
    section.shape === 'curved' &&
    Math.abs(section.exit.headingRad - section.entry.headingRad) < MAX_WANDER_TURN_RAD &&
    isStraight(section.samples);
  if (!isFlatArc) return section;
  const end = {
    headingRad: (section.entry.headingRad + section.exit.headingRad) / 2,
    curvature: 0,
  };
  return { ...section, shape: 'straight', entry: end, exit: end };
}

function areCollinear(before: Section, after: Section, closureGapM: number): boolean {
  if (before.shape === 'curved' || after.shape === 'curved') return false;
  const turnRad = wrapAngle(after.entry.headingRad - before.exit.headingRad);
  if (Math.abs(turnRad) > MAX_WANDER_TURN_RAD) return false;
  const { samples } = concatSections(before, after);
  // The closure gap displaces the two halves of the side on which a loop began.
  const spansClosure = samples[0].index > samples[samples.length - 1].index;
  const driftM = spansClosure && closureGapM <= MAX_CLOSURE_DRIFT_M ? closureGapM : 0;
  const exitLine = {
    origin: before.samples[before.samples.length - 1],
    direction: rotatePoint({ x: 1, z: 0 }, before.exit.headingRad),
  };
  const sidestepM = getDistanceToLine(exitLine, after.samples[0]);
  return sidestepM <= MAX_SIDESTEP_M + driftM && isStraight(samples, driftM / 2);
}

function isShortEnoughForCorner(section: Section): boolean {
  return getSectionLength(section) <= MAX_ROUNDED_CORNER_M[section.shape];
}

/** Turns each short section that only rounds the corner of two straights into their transition. */
function removeRoundedCorners(sections: readonly Section[], isClosed: boolean): Section[] {
  const refined: (Section | null)[] = [...sections];
  sections.forEach((section, index) => {
    if (!isShortEnoughForCorner(section)) return;
    const before = getSection(sections, index - 1, isClosed);
    const after = getSection(sections, index + 1, isClosed);
    if (before?.shape !== 'straight' || after?.shape !== 'straight') return;
    if (section.shape === 'straight' && [before, after].some(isShortEnoughForCorner)) return;
    const transition = listSamplesBetween([section], after);
    if (!fitTurn(before, { ...after, transition }).corner) return;
    refined[index] = null;
    refined[(index + 1) % sections.length] = { ...after, transition };
  });
  return refined.filter((section) => section !== null);
}

/** True for a straight that is only a flatter part of the curve next to it. */
function isPartOfCurve(section: Section, before?: Section, after?: Section): boolean {
  const curvature = Math.max(
    before && !isSharpTurn(before, section) ? Math.abs(before.exit.curvature) : 0,
    after && !isSharpTurn(section, after) ? Math.abs(after.entry.curvature) : 0,
  );
  return curvature > 0 && (curvature * getSectionLength(section) ** 2) / 8 < MIN_SAGITTA_M;
}

function areOneCurve(before: Section, after: Section): boolean {
  return before.shape === 'curved' && after.shape === 'curved' && !fitTurn(before, after).corner;
}

/** Reduces `sections` to one for each side. `closureGapM` is null for an open path. */
export function refineSections(
  sections: readonly Section[],
  closureGapM: number | null,
): Section[] {
  const isClosed = closureGapM !== null;
  const merged = mergeSections(sections.map(straightenFlatArc), isClosed, (before, after) =>
    areCollinear(before, after, closureGapM ?? 0),
  );
  const refitted = refitShortSides(merged, isClosed);
  const classified = removeRoundedCorners(refitted, isClosed).map(
    (section, index, all): Section => {
      const before = getSection(all, index - 1, isClosed);
      const after = getSection(all, index + 1, isClosed);
      const isCurved = section.shape === 'curved' || isPartOfCurve(section, before, after);
      return isCurved ? { ...section, shape: 'curved' } : section;
    },
  );
  return mergeSections(classified, isClosed, areOneCurve);
}
