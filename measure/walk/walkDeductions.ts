import type { Deduction } from '@/measure/confidence';
import { listTrackingDeductions, MAX_LOW_SCORE, MAX_MEDIUM_SCORE } from '@/measure/confidence';
import { getMeanWidth, getPolylineLength } from '@/measure/geometry/polyline';
import type { PathAnalysis } from '@/measure/outline/pathAnalysis';
import { getSum } from '@/measure/statistics';
import type { PathLink } from '@/types/measurement';

import type { LiveSession } from './liveSession';

const MIN_LOOP_WIDTH_M = 0.1;
const MAX_BRIDGED_FRACTION = 0.2;

const STRETCH_REASONS: Record<PathLink, string> = {
  bridged: 'a stretch walked while paused is counted as a straight line',
  skipped: 'a stretch walked while paused is skipped',
};

/** A loop bridges without asking, and a long bridge may have cut off a corner. */
function hasLongBridges({ mode, pausedStretches, lengthsM }: LiveSession): boolean {
  const bridgedM = getSum(pausedStretches.map(({ seq }) => lengthsM[seq] - lengthsM[seq - 1]));
  return mode === 'loop' && bridgedM > MAX_BRIDGED_FRACTION * (lengthsM.at(-1) ?? 0);
}

/** The deductions that are known before a loop is closed. */
export function listWalkDeductions(session: LiveSession): Deduction[] {
  const deductions = listTrackingDeductions(session);
  if (session.lastTooFastMs !== null) {
    deductions.push({ reason: 'walked too fast, over 2 m/s', points: 15 });
  }
  for (const link of new Set(session.pausedStretches.map((stretch) => stretch.link))) {
    deductions.push({ reason: STRETCH_REASONS[link] });
  }
  if (hasLongBridges(session)) {
    deductions.push({
      reason: 'over a fifth of the loop was not tracked',
      maxScore: MAX_MEDIUM_SCORE,
    });
  }
  if (session.wasRealigned) {
    deductions.push({ reason: 'tracking restarted, and the path was rejoined where you resumed' });
  }
  return deductions;
}

export function listShapeDeductions({ walkedArea, walkedRuns }: PathAnalysis): Deduction[] {
  if (!walkedArea) return [];
  const deductions: Deduction[] = [];
  if (walkedArea.crossesItself) deductions.push({ reason: 'path crosses itself' });
  const perimeterM = getSum(walkedRuns.map((run) => getPolylineLength(run.points)));
  if (getMeanWidth(walkedArea.areaM2, perimeterM) < MIN_LOOP_WIDTH_M) {
    deductions.push({ reason: 'the path encloses almost nothing', maxScore: MAX_LOW_SCORE });
  }
  return deductions;
}
