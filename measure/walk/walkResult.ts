import type { Deduction } from '@/measure/confidence';
import { MAX_LOW_SCORE, rateConfidence } from '@/measure/confidence';
import type { PathPoint, ToolResult, WalkDetails } from '@/types/measurement';

import { getPathAnalysis } from './analysisCache';
import type { LoopEnding } from './closeLoop';
import { CLOSED_ANYWAY_DEDUCTION, spreadGap } from './closeLoop';
import type { LiveSession } from './liveSession';
import { listShapeDeductions, listWalkDeductions } from './walkDeductions';
import { computeWalkFigures, WALK_METHODS } from './walkFigures';

const OFFSET_IGNORED_DEDUCTION: Deduction = {
  reason: 'the edge offset does not fit this shape, so it is not applied',
  maxScore: MAX_LOW_SCORE,
};

export type WalkResult = ToolResult & { walk: WalkDetails };

/** Everything about the result that is known in constant time: all but figures and closure. */
export function createBaseResult(session: LiveSession): WalkResult {
  return {
    kind: session.mode,
    durationS: session.elapsedMs / 1000,
    method: WALK_METHODS[session.mode],
    ...rateConfidence(listWalkDeductions(session)),
    walk: {
      closure: null,
      isGapSpread: false,
      scaleFactor: session.scaleFactor,
      adjustments: {
        hasStraightSides: session.cornerSeqs.length > 0,
        edgeOffsetM: session.mode === 'loop' ? session.edgeOffsetM : 0,
        sideOffsets: [],
        gapAnchorSeqs: [],
        isScaleApplied: session.scaleFactor !== 1,
      },
      slope: null,
      materials: { fence: null, fill: null, cover: null, edging: null },
    },
  };
}

export function applyLoopEnding(
  result: WalkResult,
  points: readonly PathPoint[],
  ending: LoopEnding,
  isGapSpread: boolean,
): WalkResult {
  const isClosedAnyway = !ending.isClosed && !isGapSpread;
  const deductions = [...ending.deductions, ...(isClosedAnyway ? [CLOSED_ANYWAY_DEDUCTION] : [])];
  const closure = isGapSpread ? spreadGap(points, ending.closure) : ending.closure;
  return {
    ...result,
    ...rateConfidence(deductions, result),
    closureGapM: ending.gapM,
    walk: { ...result.walk, closure, isGapSpread },
  };
}

export function applyFigures(result: WalkResult, points: readonly PathPoint[]): ToolResult {
  const analysis = getPathAnalysis(points, result.walk.closure);
  const deductions = listShapeDeductions(analysis);
  let figures = computeWalkFigures(analysis, result.walk);
  if (!figures) {
    const adjustments = { ...result.walk.adjustments, edgeOffsetM: 0 };
    figures = computeWalkFigures(analysis, { ...result.walk, adjustments });
    deductions.push(OFFSET_IGNORED_DEDUCTION);
  }
  return { ...result, ...figures, ...rateConfidence(deductions, result) };
}
