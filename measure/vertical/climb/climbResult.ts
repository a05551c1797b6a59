import { listTrackingDeductions, rateConfidence } from '@/measure/confidence';
import type { Confidence, PathPoint, ToolResult } from '@/types/measurement';

import { createProfileThumbnail } from '../profileThumbnail';
import { getDrift } from './barometer';
import type { ClimbSession } from './climbSession';
import { getClimbGain } from './climbSession';
import { getTotalTravel } from './gainCounter';

const METHOD = 'AR vertical displacement — cumulative';
const MAX_MINOR_CORRECTION_FRACTION = 0.1;
const MAX_UNREPORTED_BRIDGE_M = 0.5;
const MIN_THUMBNAIL_RANGE_M = 2;

interface ClimbFigures extends Confidence {
  gainUpM: number;
  gainDownM: number;
}

export interface ClimbStatus extends ClimbFigures {
  elapsedMs: number;
  /** At most 200 points. The same array until a point is added or discarded. */
  profile: readonly PathPoint[];
}

function getCorrection(session: ClimbSession): number {
  return getTotalTravel(getDrift(session.barometer));
}

function getClimbFigures(session: ClimbSession): ClimbFigures {
  const gain = getClimbGain(session);
  const correctionM = getCorrection(session);
  const deductions = listTrackingDeductions(session);
  if (correctionM > MAX_MINOR_CORRECTION_FRACTION * getTotalTravel(gain)) {
    deductions.push({ reason: 'the barometer made a large correction', points: 30 });
  } else if (correctionM > 0) {
    deductions.push({ reason: 'the barometer made a small correction', points: 10 });
  }
  if (session.bridgedM > MAX_UNREPORTED_BRIDGE_M) {
    deductions.push({ reason: 'the height changed during a break in tracking', points: 10 });
  }
  if (session.wasRealigned && !session.hasMissingStretch) {
    deductions.push({
      reason: 'tracking restarted, so part of the climb may be missing',
      points: 20,
    });
  }
  return { gainUpM: gain.upM, gainDownM: gain.downM, ...rateConfidence(deductions) };
}

export function getClimbStatus(session: ClimbSession): ClimbStatus {
  return { ...getClimbFigures(session), elapsedMs: session.elapsedMs, profile: session.profile };
}

/** Leaves the session running, and takes constant time. */
export function getClimbResult(session: ClimbSession): ToolResult {
  return {
    kind: 'climbGain',
    method: getCorrection(session) > 0 ? `${METHOD}, corrected by barometer` : METHOD,
    durationS: session.elapsedMs / 1000,
    thumbnail: createProfileThumbnail(session.profile, MIN_THUMBNAIL_RANGE_M),
    ...getClimbFigures(session),
  };
}
