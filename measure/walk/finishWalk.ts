import { rateConfidence } from '@/measure/confidence';
import { hasReachedTimeLimit, isSessionActive } from '@/measure/track/trackedSession';
import type { ToolResult } from '@/types/measurement';

import { closeLoop } from './closeLoop';
import type { LiveSession } from './liveSession';
import { getRunningLength } from './liveSession';
import { meetsMinimums } from './minimums';
import { applyFigures, applyLoopEnding, createBaseResult } from './walkResult';

export type OpenLoopAnswer = 'closeAnyway' | 'backAtStart';

export interface OpenLoopPrompt {
  type: 'openLoop';
  gapM: number;
  scoreBefore: number;
  scoreAfter: number;
  canSpreadGap: boolean;
}

export type FinishOutcome =
  { type: 'finished'; result: ToolResult } | { type: 'tooShort' } | OpenLoopPrompt;

function finishLine(session: LiveSession): FinishOutcome {
  const { points } = session;
  if (!meetsMinimums('line', getRunningLength(session), points.length)) return { type: 'tooShort' };
  return { type: 'finished', result: applyFigures(createBaseResult(session), points) };
}

function finishLoop(session: LiveSession, answer?: OpenLoopAnswer): FinishOutcome {
  const { points, startMs } = session;
  const jumps = session.jumps.map((jump) => ({ ...jump, tMs: Math.round(jump.tMs - startMs) }));
  const ending = closeLoop(points, jumps, session.closureThresholdM);
  const pointCount = ending.closure.lastSeq - ending.closure.firstSeq + 1;
  if (!meetsMinimums('loop', ending.perimeterM, pointCount)) return { type: 'tooShort' };

  const baseResult = createBaseResult(session);
  const isGapSpread = answer === 'backAtStart' && ending.isGapWithinDrift;
  const closedResult = applyLoopEnding(baseResult, points, ending, isGapSpread);
  if (ending.isClosed || answer || hasReachedTimeLimit(session)) {
    return { type: 'finished', result: applyFigures(closedResult, points) };
  }
  return {
    type: 'openLoop',
    gapM: ending.gapM,
    scoreBefore: rateConfidence(ending.deductions, baseResult).confidence,
    scoreAfter: closedResult.confidence,
    canSpreadGap: ending.isGapWithinDrift,
  };
}

/**
 * Returns null unless a walk is in progress, so a second call cannot make a second result.
 * After an outcome other than `finished`, the path is frozen until `resumeWalk`.
 */
export function finishWalk(session: LiveSession, answer?: OpenLoopAnswer): FinishOutcome | null {
  if (!isSessionActive(session)) return null;
  const outcome = session.mode === 'line' ? finishLine(session) : finishLoop(session, answer);
  if (outcome.type === 'finished') session.state = 'done';
  else if (!session.hasRecoveryTimedOut) session.state = 'finishing';
  return outcome;
}
