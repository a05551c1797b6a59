import { getHeading, PLAN_ORIGIN, rotatePoint, wrapAngle } from '@/measure/geometry/planVectors';
import { getMean, getMedian } from '@/measure/statistics';

import type { HeadingSample } from './follower';
import { getFollowerPosition } from './follower';
import type { Line } from './lines';
import { getDistanceToLine, projectOntoLine } from './lines';
import type { Section } from './sections';
import { fitSectionLine } from './sections';

// A side of about 1 m lies wholly within the phone's swings, so a free line fits it badly. If it is
// square to its neighbours, they give its direction, and only its position has to be fitted.

const QUARTER_TURN_RAD = Math.PI / 2;
/** How far the two neighbours may be from parallel or perpendicular. */
const MAX_SKEW_RAD = 0.25;
// The mean heading error of any arc is π/8, or 0.39 rad, so the limit is well below that. A path
// that turns both ways, as at a notch, cannot be one arc and needs no such margin.
const MAX_HEADING_ERROR_RAD = { oneWay: 0.3, bothWays: 0.4 };
/** A 1.5 m side exceeds this if it is over 10° out of square. */
const MAX_RMS_RESIDUAL_M = 0.07;
const MIN_SIDE_SAMPLES = 2;
/** A path that takes longer to turn 45° from a neighbour follows a bend. */
const MAX_APPROACH_SAMPLES = 3;
/** Enough for the three sides of a chimney breast. */
const MAX_TOTAL_SAMPLES = 25;

interface HeadingRun {
  headingRad: number;
  samples: HeadingSample[];
}

function roundToQuarterTurn(angleRad: number): number {
  return QUARTER_TURN_RAD * Math.round(angleRad / QUARTER_TURN_RAD);
}

/** Splits `samples` by heading, in quarter turns from `startRad`. The first run may be empty. */
function groupByQuarterTurn(samples: readonly HeadingSample[], startRad: number): HeadingRun[] {
  const runs: HeadingRun[] = [{ headingRad: startRad, samples: [] }];
  for (const sample of samples) {
    const run = runs[runs.length - 1];
    const turnRad = roundToQuarterTurn(wrapAngle(sample.headingRad - run.headingRad));
    if (turnRad === 0) run.samples.push(sample);
    else runs.push({ headingRad: run.headingRad + turnRad, samples: [sample] });
  }
  return runs;
}

/** The median ignores the rounded corners at the ends of the run. */
function fitRunLine({ headingRad, samples }: HeadingRun): Line {
  const offsetsM = samples.map((sample) => rotatePoint(getFollowerPosition(sample), -headingRad).z);
  return {
    origin: rotatePoint({ x: 0, z: getMedian(offsetsM) }, headingRad),
    direction: rotatePoint({ x: 1, z: 0 }, headingRad),
  };
}

function getMaxHeadingError(runs: readonly HeadingRun[]): number {
  const turnsRad = runs.slice(1).map((run, index) => run.headingRad - runs[index].headingRad);
  const turnsBothWays = Math.min(...turnsRad) < 0 && Math.max(...turnsRad) > 0;
  return turnsBothWays ? MAX_HEADING_ERROR_RAD.bothWays : MAX_HEADING_ERROR_RAD.oneWay;
}

/** False if the path curves through `runs`, or crosses them at a slant. */
function areStraightSides(runs: readonly HeadingRun[], maxHeadingErrorRad: number): boolean {
  if (runs.length === 0 || runs.some((run) => run.samples.length < MIN_SIDE_SAMPLES)) return false;
  const headingErrorsRad = runs.flatMap(({ headingRad, samples }) =>
    samples.map((sample) => Math.abs(wrapAngle(sample.headingRad - headingRad))),
  );
  const squaredResiduals = runs.flatMap((run) => {
    const line = fitRunLine(run);
    return run.samples.map((sample) => getDistanceToLine(line, getFollowerPosition(sample)) ** 2);
  });
  return (
    getMean(headingErrorsRad) <= maxHeadingErrorRad &&
    Math.sqrt(getMean(squaredResiduals)) <= MAX_RMS_RESIDUAL_M
  );
}

/** The samples move onto the run's line, so that its corners are fitted to that line. */
function convertToSection(run: HeadingRun, transition: HeadingSample[]): Section {
  const line = fitRunLine(run);
  const samples = run.samples.map((sample) => ({
    ...sample,
    ...projectOntoLine(line, getFollowerPosition(sample)),
  }));
  const end = { headingRad: run.headingRad, curvature: 0 };
  return { shape: 'straight', samples, transition, entry: end, exit: end };
}

function fitHeading(section: Section): number {
  return getHeading(PLAN_ORIGIN, fitSectionLine(section).direction);
}

/**
 * Fits sides at right angles to `after.transition`. Returns their sections followed by `after`, or
 * null if the transition has no such sides.
 */
export function fitSquareSides(before: Section, after: Section): Section[] | null {
  const samples = after.transition;
  if (samples.length < MIN_SIDE_SAMPLES || samples.length > MAX_TOTAL_SAMPLES) return null;
  const startRad = fitHeading(before);
  const turnRad = fitHeading(after) - startRad;
  const skewRad = turnRad - roundToQuarterTurn(turnRad);
  if (Math.abs(skewRad) > MAX_SKEW_RAD) return null;

  // The first run continues `before`, and the last leads into `after`.
  const runs = groupByQuarterTurn(samples.concat(after.samples[0]), startRad + skewRad / 2);
  const sideRuns = runs.slice(1, -1);
  const entry = runs[0].samples;
  const exit = runs[runs.length - 1].samples.slice(0, -1);
  if (Math.max(entry.length, exit.length) > MAX_APPROACH_SAMPLES) return null;
  if (!areStraightSides(sideRuns, getMaxHeadingError(runs))) return null;
  return sideRuns
    .map((run, index) => convertToSection(run, index === 0 ? entry : []))
    .concat({ ...after, transition: exit });
}
