import { SAMPLE_SPACING_M } from './follower';

// Against distance, the heading is constant on a straight and linear on an arc. Costs are squared
// heading errors summed over samples, in rad².

/** Above what a split can gain from 0.1 m of wander at a wavelength of 4 m. */
const STRAIGHT_COST = 0.3;
const ARC_COST = 0.55;
/** Per sample left out between two intervals, where the walker turns a corner. */
const TRANSITION_COST = 0.015;
const MAX_TRANSITION_SAMPLES = 4;
const MIN_INTERVAL_SAMPLES = 3;
/** The beam width. It makes the search linear in the number of samples. */
const MAX_CANDIDATES = 6;
/** Two intervals this many times longer than the distance between their starts are duplicates. */
const DUPLICATE_LENGTH_RATIO = 5;

export interface HeadingInterval {
  start: number;
  /** Exclusive. */
  end: number;
  meanHeadingRad: number;
  /** In rad/m; exactly 0 for a straight. */
  curvature: number;
}

/** A partition of the samples before `end`, as a linked list from its last interval. */
interface Partition extends HeadingInterval {
  cost: number;
  previous: Partition | null;
}

/** A partition whose last interval is still growing. */
interface Candidate extends Partition {
  entryCost: number;
  squaredDeviation: number;
  /** The co-moment of heading and sample index. */
  trend: number;
}

/** An empty interval at `start`, after the cheapest partition and transition that lead there. */
function createCandidate(partitions: readonly (Partition | null)[], start: number): Candidate {
  let previous: Partition | null = null;
  let entryCost = start <= MAX_TRANSITION_SAMPLES ? start * TRANSITION_COST : Infinity;
  for (let end = Math.max(0, start - MAX_TRANSITION_SAMPLES); end <= start; end++) {
    const cost = (partitions[end]?.cost ?? Infinity) + (start - end) * TRANSITION_COST;
    if (cost < entryCost) {
      entryCost = cost;
      previous = partitions[end];
    }
  }
  return {
    start,
    end: start,
    meanHeadingRad: 0,
    curvature: 0,
    cost: entryCost,
    previous,
    entryCost,
    squaredDeviation: 0,
    trend: 0,
  };
}

/** Adds one sample by Welford's update, and refits the cheaper of a straight and an arc. */
function extendCandidate(candidate: Candidate, headingRad: number): void {
  const count = ++candidate.end - candidate.start;
  const deviation = headingRad - candidate.meanHeadingRad;
  candidate.meanHeadingRad += deviation / count;
  candidate.squaredDeviation += deviation * (headingRad - candidate.meanHeadingRad);
  candidate.trend += (deviation * (count - 1)) / 2;
  if (count < MIN_INTERVAL_SAMPLES) return;

  const slope = (12 * candidate.trend) / (count * (count * count - 1));
  const arcCost = ARC_COST - slope * candidate.trend;
  const isArc = arcCost < STRAIGHT_COST;
  candidate.curvature = isArc ? slope / SAMPLE_SPACING_M : 0;
  candidate.cost =
    candidate.entryCost + candidate.squaredDeviation + (isArc ? arcCost : STRAIGHT_COST);
}

/** Near-duplicates go first. They would crowd out a gentle corner before its evidence builds up. */
function findEvictionIndex(candidates: readonly Candidate[]): number {
  let worstIndex = 0;
  for (let index = 1; index < candidates.length; index++) {
    const { start, end, cost } = candidates[index];
    const older = candidates[index - 1];
    const isDuplicate = (start - older.start) * DUPLICATE_LENGTH_RATIO < end - start;
    if (isDuplicate) return cost > older.cost ? index : index - 1;
    if (cost > candidates[worstIndex].cost) worstIndex = index;
  }
  return worstIndex;
}

/** Divides unwrapped `headingsRad` into straights and arcs by penalised least squares. */
export function partitionHeadings(headingsRad: readonly number[]): HeadingInterval[] {
  const partitions = new Array<Partition | null>(MIN_INTERVAL_SAMPLES).fill(null);
  const candidates: Candidate[] = [];
  for (let end = MIN_INTERVAL_SAMPLES; end <= headingsRad.length; end++) {
    const newest = createCandidate(partitions, end - MIN_INTERVAL_SAMPLES);
    while (newest.end < end) extendCandidate(newest, headingsRad[newest.end]);
    let best = newest;
    for (const candidate of candidates) {
      extendCandidate(candidate, headingsRad[end - 1]);
      if (candidate.cost < best.cost) best = candidate;
    }
    partitions.push({ ...best });
    if (candidates.length === MAX_CANDIDATES) candidates.splice(findEvictionIndex(candidates), 1);
    candidates.push(newest);
  }

  const intervals: HeadingInterval[] = [];
  let partition = createCandidate(partitions, headingsRad.length).previous;
  for (; partition; partition = partition.previous) intervals.push(partition);
  return intervals.reverse();
}
