import type { PlanPoint } from '@/types/geometry';

import { getBounds, getLongestExtent, sampleEvenly, simplifyPolyline } from './geometry/polyline';

export const THUMBNAIL_SIZE = 100;
const MAX_INPUT_POINTS = 1000;
const MAX_OUTPUT_POINTS = 60;

/** Fits `points` into a square of THUMBNAIL_SIZE and returns them as flat x, z integer pairs. */
export function createThumbnail(points: readonly PlanPoint[]): number[] {
  const sampledPoints = sampleEvenly(points, MAX_INPUT_POINTS);
  const bounds = getBounds(sampledPoints);
  const unitM = getLongestExtent(bounds) / THUMBNAIL_SIZE;
  if (unitM <= 0) return [];
  const centreX = (bounds.minX + bounds.maxX) / 2;
  const centreZ = (bounds.minZ + bounds.maxZ) / 2;
  return sampleEvenly(simplifyPolyline(sampledPoints, unitM), MAX_OUTPUT_POINTS).flatMap(
    ({ x, z }) => [
      Math.abs(Math.round((x - centreX) / unitM + THUMBNAIL_SIZE / 2)),
      Math.abs(Math.round((z - centreZ) / unitM + THUMBNAIL_SIZE / 2)),
    ],
  );
}
