import { getDistance } from '@/measure/geometry/planVectors';

import type { Joint, SideSpan } from './sideSpan';

/** The phone's reach plus the wander. */
const SNAP_RADIUS_M = 0.45;

/**
 * A user who stands on a corner holds the phone beyond it, which would add the reach to every side.
 * So a mark moves onto the fitted corner of two straight sides, if one is that close.
 */
export function snapMarks(
  marks: readonly Joint[],
  detectedSpans: readonly SideSpan[],
  isClosed: boolean,
): Joint[] {
  const corners = detectedSpans
    .filter(
      (span, index) =>
        (isClosed || index > 0) &&
        span.shape === 'straight' &&
        detectedSpans.at(index - 1)?.shape === 'straight',
    )
    .map((span) => span.start.position);
  return marks.map(({ index, position }) => ({
    index,
    position: corners.find((corner) => getDistance(corner, position) < SNAP_RADIUS_M) ?? position,
  }));
}
