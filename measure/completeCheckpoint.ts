import type { Measurement, PathPoint } from '@/types/measurement';

import type { Deduction } from './confidence';
import { MAX_LOW_SCORE, rateConfidence } from './confidence';
import { completeWalkCheckpoint } from './walk/walkCheckpoint';

const INTERRUPTED_DEDUCTION: Deduction = {
  reason: 'the app closed before you finished, so the end may be missing',
  maxScore: MAX_LOW_SCORE,
};

/** Turns the last checkpoint of a walk or climb that never finished into a result. */
export function completeCheckpoint(draft: Measurement, points: readonly PathPoint[]): Measurement {
  const measurement = completeWalkCheckpoint(draft, points);
  return { ...measurement, ...rateConfidence([INTERRUPTED_DEDUCTION], measurement) };
}
