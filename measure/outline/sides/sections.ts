import { getDistance, wrapAngle } from '@/measure/geometry/planVectors';
import { rotateRing } from '@/measure/geometry/ring';
import { findMinIndex } from '@/measure/statistics';
import type { Side } from '@/types/outline';

import type { HeadingSample } from './follower';
import { SAMPLE_SPACING_M } from './follower';
import type { Line } from './lines';
import { fitLine } from './lines';
import { partitionHeadings } from './partitionHeadings';

const TURN_WINDOW_SAMPLES = 4;
// The ends of a straight section still hold some of the phone's swing.
const MAX_TRIM_SAMPLES = 2;
const MAX_TRIM_FRACTION = 0.15;
export const MIN_SHARP_TURN_RAD = 0.6;

export interface SectionEnd {
  headingRad: number;
  /** In rad/m. */
  curvature: number;
}

/** The middle of a side, without the turns at its corners. */
export interface Section {
  shape: Side['shape'];
  samples: HeadingSample[];
  /** The samples between the previous section and this one. */
  transition: HeadingSample[];
  entry: SectionEnd;
  exit: SectionEnd;
}

function findSharpestTurn(samples: readonly HeadingSample[]): number {
  const alignments = samples.map((sample, index) =>
    Math.cos(
      samples[(index + TURN_WINDOW_SAMPLES) % samples.length].headingRad - sample.headingRad,
    ),
  );
  return (findMinIndex(alignments) + TURN_WINDOW_SAMPLES / 2) % samples.length;
}

function unwrapHeadings(samples: readonly HeadingSample[]): number[] {
  let unwrappedRad = 0;
  return samples.map(({ headingRad }) => (unwrappedRad += wrapAngle(headingRad - unwrappedRad)));
}

export function findSections(pathSamples: readonly HeadingSample[], isClosed: boolean): Section[] {
  if (pathSamples.length === 0) return [];
  // A loop is opened at a corner, so that the point where the walk began divides no side.
  const samples = isClosed ? rotateRing(pathSamples, findSharpestTurn(pathSamples)) : pathSamples;
  const intervals = partitionHeadings(unwrapHeadings(samples));
  const wrappedSamples = isClosed ? samples.slice(intervals.at(-1)?.end) : [];

  return intervals.map(({ start, end, meanHeadingRad, curvature }, index) => {
    const halfTurnRad = (curvature * (end - start) * SAMPLE_SPACING_M) / 2;
    return {
      shape: curvature === 0 ? 'straight' : 'curved',
      samples: samples.slice(start, end),
      transition:
        index === 0
          ? wrappedSamples.concat(samples.slice(0, start))
          : samples.slice(intervals[index - 1].end, start),
      entry: { headingRad: meanHeadingRad - halfTurnRad, curvature },
      exit: { headingRad: meanHeadingRad + halfTurnRad, curvature },
    };
  });
}

export function getSectionLength(section: Section): number {
  return section.samples.length * SAMPLE_SPACING_M;
}

export function fitSectionLine({ samples }: Section): Line {
  const trimCount = Math.min(MAX_TRIM_SAMPLES, Math.floor(samples.length * MAX_TRIM_FRACTION));
  return fitLine(samples.slice(trimCount, samples.length - trimCount));
}

/** True when the path turns more between two sections than the curvature of either explains. */
export function isSharpTurn(before: Section, after: Section): boolean {
  const turnRad = after.entry.headingRad - before.exit.headingRad;
  const transitionM = getDistance(before.samples[before.samples.length - 1], after.samples[0]);
  return [before.exit, after.entry].every(
    ({ curvature }) => Math.abs(wrapAngle(turnRad - curvature * transitionM)) > MIN_SHARP_TURN_RAD,
  );
}

/** The transition that leads into `after` if the sections in `between` are left out. */
export function listSamplesBetween(between: readonly Section[], after: Section): HeadingSample[] {
  return between
    .flatMap((section) => section.transition.concat(section.samples))
    .concat(after.transition);
}

export function concatSections(before: Section, after: Section): Section {
  const samples = before.samples.concat(after.transition, after.samples);
  return { ...before, samples, exit: after.exit };
}

/** Concatenates the neighbours for which `canMerge` holds, also across the seam of a loop. */
export function mergeSections(
  sections: readonly Section[],
  isClosed: boolean,
  canMerge: (before: Section, after: Section) => boolean,
): Section[] {
  const merged: Section[] = [];
  function extendLast(section: Section): boolean {
    const last = merged.at(-1);
    if (!last || !canMerge(last, section)) return false;
    merged[merged.length - 1] = concatSections(last, section);
    return true;
  }

  for (const section of sections) {
    if (!extendLast(section)) merged.push(section);
  }
  if (isClosed && merged.length > 1 && extendLast(merged[0])) merged.shift();
  return merged;
}
