import { SAMPLE_SPACING_M } from './follower';

// Against distance, the heading is constant on a straight and linear on an arc. Costs are squared
// heading errors summed over samples, in rad².

/** Above what a split can gain from 0.1 m of wander at a wavelength of 4 m. */
const STRAIGHT_COST = 0.3;
const ARC_COST = 0.55;
/** Per sample left out between two intervals, where the walker turns a corner. */
const TRANSITION_COST = 0.015;
const MAX_TRANSITION_SAMPLES = 4;
/** The two ends of an opened loop share one transition. */
const MAX_END_SAMPLES = MAX_TRANSITION_SAMPLES / 2;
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

/** Element `i` of each array is the sum over the samples before `i`. */
interface PrefixSums {
  headings: number[];
  squares: number[];
  /** Heading times sample index. */
  moments: number[];
}

/** An interval, linked to the cheapest partition of the samples before it. */
interface IntervalNode {
  start: number;
  previous: Partition | null;
  /** Includes the cost of `previous`. */
  cost: number;
  /** The change of heading per sample. */
  slope: number;
}

interface Partition extends IntervalNode {
  end: number;
}

/** An interval that is still growing. */
interface Candidate extends IntervalNode {
  /** The cost of the samples before `start`, less their sum of squares. */
  baseCost: number;
}

function computePrefixSums(headingsRad: readonly number[]): PrefixSums {
  const [headings, squares, moments] = [[0], [0], [0]];
  headingsRad.forEach((headingRad, index) => {
    headings.push(headings[index] + headingRad);
    squares.push(squares[index] + headingRad * headingRad);
    moments.push(moments[index] + headingRad * index);
  });
  return { headings, squares, moments };
}

/** Fits the cheaper of a straight and an arc to the samples from `candidate.start` to `end`. */
function fitCandidate(candidate: Candidate, sums: PrefixSums, end: number): void {
  const { start } = candidate;
  const { headings, squares, moments } = sums;
  const count = end - start;
  const sum = headings[end] - headings[start];
  const trend = moments[end] - moments[start] - (sum * (start + end - 1)) / 2;
  const slope = (12 * trend) / (count * (count * count - 1));
  const arcCost = ARC_COST - slope * trend;
  const isArc = arcCost < STRAIGHT_COST;
  candidate.slope = isArc ? slope : 0;
  candidate.cost =
    candidate.baseCost + squares[end] - (sum * sum) / count + (isArc ? arcCost : STRAIGHT_COST);
}

/** The cheapest partition and transition that lead to the sample `start`. */
function findEntry(
  partitions: readonly Partition[],
  start: number,
  maxTransitionSamples: number,
): { previous: Partition | null; cost: number } {
  let previous: Partition | null = null;
  let cost = start <= MAX_END_SAMPLES ? start * TRANSITION_COST : Infinity;
  for (let end = start; end >= MIN_INTERVAL_SAMPLES && end >= start - maxTransitionSamples; end--) {
    const partition = partitions[end - MIN_INTERVAL_SAMPLES];
    const totalCost = partition.cost + (start - end) * TRANSITION_COST;
    if (totalCost < cost) {
      cost = totalCost;
      previous = partition;
    }
  }
  return { previous, cost };
}

/** Near-duplicates go first. They would crowd out a gentle corner before its evidence builds up. */
function findEvictionIndex(candidates: readonly Candidate[], end: number): number {
  let worstIndex = 0;
  for (let index = 1; index < candidates.length; index++) {
    const { start, cost } = candidates[index];
    const older = candidates[index - 1];
    const isDuplicate = (start - older.start) * DUPLICATE_LENGTH_RATIO < end - start;
    if (isDuplicate) return cost > older.cost ? index : index - 1;
    if (cost > candidates[worstIndex].cost) worstIndex = index;
  }
  return worstIndex;
}

/** Divides unwrapped `headingsRad` into straights and arcs by penalised least squares. */
export function partitionHeadings(headingsRad: readonly number[]): HeadingInterval[] {
  const sums = computePrefixSums(headingsRad);
  const partitions: Partition[] = [];
  const candidates: Candidate[] = [];
  for (let end = MIN_INTERVAL_SAMPLES; end <= headingsRad.length; end++) {
    const start = end - MIN_INTERVAL_SAMPLES;
    const { previous, cost } = findEntry(partitions, start, MAX_TRANSITION_SAMPLES);
    if (candidates.length === MAX_CANDIDATES)
      candidates.splice(findEvictionIndex(candidates, end), 1);
    candidates.push({ start, previous, baseCost: cost - sums.squares[start], cost, slope: 0 });

    let best = candidates[0];
    for (let index = 0; index < candidates.length; index++) {
      const candidate = candidates[index];
      fitCandidate(candidate, sums, end);
      if (candidate.cost < best.cost) best = candidate;
    }
    partitions.push({
      start: best.start,
      end,
      previous: best.previous,
      cost: best.cost,
      slope: best.slope,
    });
  }

  const intervals: HeadingInterval[] = [];
  let partition = findEntry(partitions, headingsRad.length, MAX_END_SAMPLES).previous;
  for (; partition; partition = partition.previous) {
    const { start, end, slope } = partition;
    const meanHeadingRad = (sums.headings[end] - sums.headings[start]) / (end - start);
    intervals.push({ start, end, meanHeadingRad, curvature: slope / SAMPLE_SPACING_M });
  }
  return intervals.reverse();
}
