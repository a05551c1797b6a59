import type { Deduction } from '@/measure/confidence';
import { listTrackingDeductions, MAX_LOW_SCORE, rateConfidence } from '@/measure/confidence';
import type { PathSession } from '@/measure/track/pathPoint';
import type { PathPoint, ToolResult } from '@/types/measurement';

import { createProfileThumbnail } from '../profileThumbnail';
import type { Flight } from './flight';
import { MIN_AIRBORNE_HEIGHT_M } from './flight';

const MAX_CLEAN_RESIDUAL_M = 0.01;
const POINTS_PER_RESIDUAL_M = 1000;

function listJumpDeductions(
  points: PathPoint[],
  flight: Flight,
  isConfirmed: boolean,
): Deduction[] {
  const deductions: Deduction[] = [];
  if (!isConfirmed) deductions.push({ reason: 'not confirmed by the motion sensor', points: 10 });
  if (points.some((point) => point.y > MIN_AIRBORNE_HEIGHT_M && point.trackingState !== 'normal')) {
    deductions.push({ reason: 'limited tracking in mid-air', points: 15 });
  }
  if (flight.residualM > MAX_CLEAN_RESIDUAL_M) {
    deductions.push({
      reason: 'the phone wobbled in mid-air',
      points: Math.round(POINTS_PER_RESIDUAL_M * flight.residualM),
    });
  }
  if (!flight.hasReturned) {
    deductions.push({ reason: 'the phone ended higher than it began', maxScore: MAX_LOW_SCORE });
  }
  return [...deductions, { reason: 'includes about 10 cm (4 in) of heel rise' }];
}

/** `session.points` must already hold the jump's profile. */
export function createJumpResult(
  session: PathSession,
  flight: Flight,
  isConfirmed: boolean,
): ToolResult {
  return {
    kind: 'jumpHeight',
    method: 'AR vertical displacement — peak',
    durationS: session.elapsedMs / 1000,
    heightM: flight.peakM,
    thumbnail: createProfileThumbnail(session.points, MIN_AIRBORNE_HEIGHT_M),
    ...rateConfidence([
      ...listTrackingDeductions(session),
      ...listJumpDeductions(session.points, flight, isConfirmed),
    ]),
  };
}
