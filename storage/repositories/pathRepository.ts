import { getNumberedKey, PATH_KEY_PREFIX } from '@/storage/format/keys';
import { packPoints, unpackPoints } from '@/storage/format/packedPoints';
import { pathPartSchema } from '@/storage/format/schemas';
import type { Persistence } from '@/storage/persistence';
import type { PathPoint } from '@/types/measurement';

/** A packed point takes at most 30 bytes, so a part stays under 1 MB. */
const POINTS_PER_PART = 30_000;

export async function writePath(
  persistence: Persistence,
  id: string,
  points: readonly PathPoint[],
): Promise<void> {
  const partCount = Math.max(1, Math.ceil(points.length / POINTS_PER_PART));
  for (let index = 0; index < partCount; index++) {
    await persistence.writeDocument(getNumberedKey(PATH_KEY_PREFIX + id, index), {
      pointCount: points.length,
      points: packPoints(points.slice(index * POINTS_PER_PART, (index + 1) * POINTS_PER_PART)),
    });
  }
}

export async function readPath(persistence: Persistence, id: string): Promise<PathPoint[]> {
  const points: PathPoint[] = [];
  let pointCount = Infinity;
  for (let index = 0; points.length < pointCount; index++) {
    const key = getNumberedKey(PATH_KEY_PREFIX + id, index);
    const part = await persistence.readDocument(key, pathPartSchema);
    unpackPoints(part.points, id, points);
    pointCount = part.pointCount;
  }
  return points;
}
