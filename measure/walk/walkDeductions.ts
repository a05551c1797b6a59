import type { Deduction } from '@/measure/confidence';
import { listTrackingDeductions } from '@/measure/confidence';
import type { PathLink } from '@/types/measurement';

import type { LiveSession } from './liveSession';

const STRETCH_REASONS: Record<PathLink, string> = {
  bridged: 'a stretch walked while paused is counted as a straight line',
  skipped: 'a stretch walked while paused is skipped',
};

/** The deductions that are known before a loop is closed. */
export function listWalkDeductions(session: LiveSession): Deduction[] {
  const deductions = listTrackingDeductions(session);
  if (session.lastTooFastMs !== null) {
    deductions.push({ reason: 'walked too fast, over 2 m/s', points: 15 });
  }
  for (const link of new Set(session.pausedStretches.map((stretch) => stretch.link))) {
    deductions.push({ reason: STRETCH_REASONS[link] });
  }
  if (session.wasRealigned) {
    deductions.push({ reason: 'tracking restarted, and the path was rejoined where you resumed' });
  }
  return deductions;
}
