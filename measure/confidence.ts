import { clampValue, getSum } from '@/measure/statistics';
import type { TrackedSession } from '@/measure/track/trackedSession';
import { hasReachedTimeLimit } from '@/measure/track/trackedSession';
import type { Confidence, ConfidenceLevel } from '@/types/measurement';

const HIGH_THRESHOLD = 80;
const MEDIUM_THRESHOLD = 50;
export const MAX_LOW_SCORE = MEDIUM_THRESHOLD - 1;
export const MAX_MEDIUM_SCORE = HIGH_THRESHOLD - 1;
const DRIFT_THRESHOLD_MS = 10 * 60 * 1000;

/** With neither `points` nor `maxScore`, the reason is only informative. */
export interface Deduction {
  reason: string;
  points?: number;
  maxScore?: number;
}

function getConfidenceLevel(score: number): ConfidenceLevel {
  if (score >= HIGH_THRESHOLD) return 'high';
  return score >= MEDIUM_THRESHOLD ? 'medium' : 'low';
}

const FULL_CONFIDENCE: Confidence = {
  confidence: 100,
  confidenceLevel: 'high',
  confidenceReasons: [],
};

export function rateConfidence(
  deductions: readonly Deduction[],
  base: Confidence = FULL_CONFIDENCE,
): Confidence {
  const totalPoints = getSum(deductions.map(({ points = 0 }) => points));
  const maxScore = Math.min(100, ...deductions.map((deduction) => deduction.maxScore ?? 100));
  const confidence = clampValue(base.confidence - totalPoints, 0, maxScore);
  const reasons = deductions.map(({ reason, points }) =>
    points ? `${reason} (−${points})` : reason,
  );
  return {
    confidence,
    confidenceLevel: getConfidenceLevel(confidence),
    confidenceReasons: [...base.confidenceReasons, ...reasons],
  };
}

/** The deductions that apply to every tool. */
export function listTrackingDeductions(session: TrackedSession): Deduction[] {
  const deductions: Deduction[] = [];
  const limitedPercent = Math.floor((100 * session.limitedMs) / Math.max(1, session.elapsedMs));
  if (limitedPercent > 0) {
    deductions.push({
      reason: `limited tracking for ${limitedPercent}% of the time`,
      points: limitedPercent,
    });
  }
  if (session.elapsedMs > DRIFT_THRESHOLD_MS) {
    deductions.push({ reason: 'took over 10 minutes, so tracking may drift', points: 10 });
  }
  if (session.hasRelocalised) {
    deductions.push({ reason: 'tracking lost its place and relocalised', points: 15 });
  }
  if (session.hasMissingStretch) {
    deductions.push({ reason: 'a stretch may be missing where tracking was lost', points: 15 });
  }
  if (session.hasUnrecoveredLoss || session.needsRealignment) {
    deductions.push({ reason: 'tracking ended early', maxScore: MAX_LOW_SCORE });
  }
  if (hasReachedTimeLimit(session)) deductions.push({ reason: 'stopped at the 3-hour limit' });
  return deductions;
}
