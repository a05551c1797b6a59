import type { Adjustments } from '@/types/measurement';

import type { AnalysedSide, PathAnalysis } from './pathAnalysis';

function coversSeq({ startSeq, endSeq }: AnalysedSide, seq: number): boolean {
  return startSeq < endSeq ? seq > startSeq && seq <= endSeq : seq > startSeq || seq <= endSeq;
}

function findSide(analysis: PathAnalysis, anchorSeq: number): AnalysedSide | undefined {
  return analysis.sides.find((side) => coversSeq(side, anchorSeq));
}

export function isSideGap(side: AnalysedSide, adjustments: Adjustments): boolean {
  return adjustments.gapAnchorSeqs.some((seq) => coversSeq(side, seq));
}

export function getSideOffset(side: AnalysedSide, adjustments: Adjustments): number {
  const override = adjustments.sideOffsets.findLast(({ anchorSeq }) => coversSeq(side, anchorSeq));
  return override?.offsetM ?? adjustments.edgeOffsetM;
}

export function setSideGap(
  analysis: PathAnalysis,
  adjustments: Adjustments,
  anchorSeq: number,
  isGap: boolean,
): Adjustments {
  const side = findSide(analysis, anchorSeq);
  if (!side) return adjustments;
  const others = adjustments.gapAnchorSeqs.filter((seq) => !coversSeq(side, seq));
  return { ...adjustments, gapAnchorSeqs: isGap ? [...others, side.anchorSeq] : others };
}

/** A null `offsetM` returns the side to `edgeOffsetM`. */
export function setSideOffset(
  analysis: PathAnalysis,
  adjustments: Adjustments,
  anchorSeq: number,
  offsetM: number | null,
): Adjustments {
  const side = findSide(analysis, anchorSeq);
  if (!side) return adjustments;
  const sideOffsets = adjustments.sideOffsets.filter((entry) => !coversSeq(side, entry.anchorSeq));
  if (offsetM !== null) sideOffsets.push({ anchorSeq: side.anchorSeq, offsetM });
  return { ...adjustments, sideOffsets };
}
