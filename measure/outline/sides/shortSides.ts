import { rotateRing } from '@/measure/geometry/ring';

import { fitTurn } from './corners';
import type { Section } from './sections';
import { getSectionLength, listSamplesBetween } from './sections';
import { fitSquareSides } from './squareSides';

/** A straight section up to this length has no reliable direction of its own. */
const MAX_SHORT_SECTION_M = 1.3;

function isLongStraight(section: Section): boolean {
  return section.shape === 'straight' && getSectionLength(section) > MAX_SHORT_SECTION_M;
}

function areJoinedByCorners(sections: readonly Section[]): boolean {
  return sections.slice(1).every((section, index) => fitTurn(sections[index], section).corner);
}

/** The sections that replace `between` and `after`. */
function refitBetween(before: Section, between: readonly Section[], after: Section): Section[] {
  const direct = { ...after, transition: listSamplesBetween(between, after) };
  const squared = fitSquareSides(before, direct);
  if (squared && areJoinedByCorners([before, ...squared])) return squared;

  // A lone short straight that lacks a corner is part of a tight bend.
  const isPartOfBend =
    between.length === 1 &&
    between[0].shape === 'straight' &&
    !areJoinedByCorners([before, ...between, after]);
  return isPartOfBend ? [direct] : [...between, after];
}

/** Decides whether the path between each two long straights is short sides or a bend. */
export function refitShortSides(sections: readonly Section[], isClosed: boolean): Section[] {
  const firstIndex = sections.findIndex(isLongStraight);
  if (firstIndex < 0) return [...sections];

  const refitted: Section[] = [];
  let before = isClosed ? sections[firstIndex] : undefined;
  let between: Section[] = [];
  for (const section of isClosed ? rotateRing(sections, firstIndex + 1) : sections) {
    if (isLongStraight(section)) {
      refitted.push(...(before ? refitBetween(before, between, section) : [...between, section]));
      before = section;
      between = [];
    } else {
      between.push(section);
    }
  }
  return refitted.concat(between);
}
