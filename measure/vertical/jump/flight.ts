import { getMean } from '@/measure/statistics';

import type { Refusal } from '../refusal';
import type { TimedHeight } from '../timeSeries';
import { fitLine, getHeightBounds, getLongestStepMs } from '../timeSeries';
import { JUMP_REFUSALS } from './jumpRefusals';

export const GRAVITY_MPS2 = 9.81;
/** The heels lift the body by about 0.1 m before the toes leave the ground. */
export const MIN_AIRBORNE_HEIGHT_M = 0.12;
/** Allows one dropped pose. */
const MAX_STEP_MS = 260;
const NOISE_TOLERANCE_M = 0.018;
/** The phone moves against the chest, by more in a higher jump. */
const WOBBLE_FRACTION = 0.15;
const MIN_KNEE_BEND_M = 0.04;

export interface Flight {
  peakM: number;
  /** RMS distance of the airborne samples from the free-fall parabola. */
  residualM: number;
  /** False when the phone stayed above standing height after the landing. */
  hasReturned: boolean;
}

export function getFallDurationMs(heightM: number): number {
  return 1000 * Math.sqrt((2 * heightM) / GRAVITY_MPS2);
}

/** Compares the height of the middle sample above the chord with what gravity alone would give. */
function isFreeFall(arc: readonly TimedHeight[], wobbleFraction: number): boolean {
  const first = arc[0];
  const middle = arc[Math.floor(arc.length / 2)];
  const last = arc[arc.length - 1];
  const sagittaM = middle.y - fitLine([first, last], middle.tMs).y;
  const expectedM =
    (GRAVITY_MPS2 / 2) * ((middle.tMs - first.tMs) / 1000) * ((last.tMs - middle.tMs) / 1000);
  const toleranceM = NOISE_TOLERANCE_M + wobbleFraction * expectedM;
  return Math.abs(sagittaM - expectedM) <= toleranceM;
}

/** The curvature is known, so adding the fall since `originMs` leaves a straight line to fit. */
function fitParabola(
  airborne: readonly TimedHeight[],
  originMs: number,
): Pick<Flight, 'peakM' | 'residualM'> {
  const linearised = airborne.map(({ tMs, y }) => ({
    tMs: tMs - originMs,
    y: y + (GRAVITY_MPS2 / 2) * ((tMs - originMs) / 1000) ** 2,
  }));
  const line = fitLine(linearised, 0);
  const squaredErrors = linearised.map(
    ({ tMs, y }) => (y - line.y - (line.slope * tMs) / 1000) ** 2,
  );
  return {
    peakM: line.y + line.slope ** 2 / (2 * GRAVITY_MPS2),
    residualM: Math.sqrt(getMean(squaredErrors)),
  };
}

/** `samples` are heights above standing. They peak at `topMs` and run past the landing. */
export function fitFlight(samples: readonly TimedHeight[], topMs: number): Flight | Refusal {
  const topIndex = samples.findIndex(({ tMs }) => tMs === topMs);
  const landingY = Math.max(0, getHeightBounds(samples.slice(topIndex)).minY);
  const isGrounded = ({ y }: TimedHeight): boolean => y <= landingY + MIN_AIRBORNE_HEIGHT_M;
  const takeOffIndex = samples.findLastIndex((sample) => sample.tMs < topMs && isGrounded(sample));
  const landingIndex = samples.findIndex((sample) => sample.tMs > topMs && isGrounded(sample));
  if (takeOffIndex < 0 || landingIndex < 0 || isGrounded(samples[topIndex])) {
    return JUMP_REFUSALS.notFreeFall;
  }
  if (getLongestStepMs(samples.slice(takeOffIndex, landingIndex + 1)) > MAX_STEP_MS) {
    return JUMP_REFUSALS.trackingLost;
  }

  // A low jump has under three airborne samples, but the two around its peak always are.
  const airborne = samples.slice(takeOffIndex + 1, landingIndex);
  const topThree = samples.slice(topIndex - 1, topIndex + 2);
  const topTwo = topThree[0].y > topThree[2].y ? topThree.slice(0, 2) : topThree.slice(1);
  const isLow = airborne.length < 3;
  // Without a knee bend, the arc may be a flick of the hand, so it must be exact.
  const wobbleFraction = getHeightBounds(samples).minY < -MIN_KNEE_BEND_M ? WOBBLE_FRACTION : 0;
  if (!isFreeFall(isLow ? topThree : airborne, wobbleFraction)) return JUMP_REFUSALS.notFreeFall;
  return {
    ...fitParabola(isLow ? topTwo : airborne, topMs),
    hasReturned: landingY <= MIN_AIRBORNE_HEIGHT_M,
  };
}
