import { buildOutline } from '@/measure/outline/buildOutline';
import type { PathAnalysis } from '@/measure/outline/pathAnalysis';
import { getSum } from '@/measure/statistics';
import { createThumbnail } from '@/measure/thumbnail';
import type { Figures, ToolResult, WalkDetails, WalkMode } from '@/types/measurement';
import type { Outline } from '@/types/outline';
import { formatCount } from '@/utils/describe/count';

export const WALK_METHODS: Record<WalkMode, string> = {
  line: 'AR walk — line',
  loop: 'AR walk — closed loop, shoelace area, equivalent circle from perimeter',
};

export type WalkFigures = Partial<Figures> & Pick<ToolResult, 'method' | 'thumbnail' | 'walk'>;

function getMethodLabel(outline: Outline, walk: WalkDetails): string {
  const labels = [WALK_METHODS[outline.isClosed ? 'loop' : 'line']];
  const gapCount = outline.sides.filter((side) => side.isGap).length;
  if (walk.isGapSpread) labels.push('closure gap spread as drift');
  if (walk.adjustments.hasStraightSides) labels.push('straight sides fitted');
  if (outline.sides.some((side) => side.offsetM !== 0)) labels.push('edge offset applied');
  if (gapCount > 0) labels.push(`${formatCount(gapCount, 'gap')} left out`);
  if (walk.adjustments.isScaleApplied) {
    labels.push(`tape correction ×${walk.scaleFactor.toFixed(3)}`);
  }
  return labels.join('; ');
}

/** The fields of a measurement that follow from `walk`. Null if its offset collapses the shape. */
export function computeWalkFigures(analysis: PathAnalysis, walk: WalkDetails): WalkFigures | null {
  const outline = buildOutline(analysis, walk.adjustments, walk.scaleFactor);
  if (!outline) return null;
  const { lengthM, areaM2 } = outline;
  // A gap shortens the fence but not the shape, so the equivalent circle includes it.
  const diameterM = getSum(outline.sides.map((side) => side.lengthM)) / Math.PI;
  return {
    ...(outline.isClosed
      ? { perimeterM: lengthM, areaM2, diameterM, radiusM: diameterM / 2 }
      : { lengthM }),
    method: getMethodLabel(outline, walk),
    thumbnail: createThumbnail(outline.sides.flatMap((side) => side.points)),
    walk: { ...walk, slope: outline.slope },
  };
}

/** Tells the user why `computeWalkFigures` returned null. */
export function explainOffsetRefusal({ walkedArea }: PathAnalysis): string {
  return walkedArea?.crossesItself
    ? 'This path crosses itself, so it has no one inside for an edge offset. Re-walk it without crossing.'
    : 'That edge offset leaves nothing of this shape, or splits it in two. Use a smaller distance.';
}
