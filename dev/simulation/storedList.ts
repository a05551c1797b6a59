import { getNumberedKey, LIST_KEY, PATH_KEY_PREFIX } from '@/storage/format/keys';
import { packPoints } from '@/storage/format/packedPoints';
import { FORMAT_VERSION } from '@/storage/format/schemas';

import { replayWalk } from '@/dev/replay/replayWalk';

import { createRectangleRoute } from './routes';
import { simulateWalk } from './walker';

/** Nearly full pages, which are the slowest to rewrite. */
const PAGE_BYTES = 980_000;
const HOUR_MS = 3_600_000;

/** The storage entries of a user who has saved `measurementCount` loops. */
export function createStoredList(measurementCount: number): Record<string, string> {
  const walk = replayWalk(simulateWalk(createRectangleRoute(5, 4)), 'loop');
  if ('error' in walk) throw new Error(`the sample loop was refused: ${walk.error}`);
  const version = FORMAT_VERSION;
  const path = JSON.stringify({
    version,
    pointCount: walk.points.length,
    points: packPoints(walk.points),
  });

  const records = Array.from({ length: measurementCount }, (_, index) => ({
    ...walk.measurement,
    id: crypto.randomUUID(),
    name: `Loop ${index + 1}`,
    defaultName: `Loop ${index + 1}`,
    createdAt: new Date(Date.now() - (measurementCount - index) * HOUR_MS).toISOString(),
    status: 'saved',
  }));
  const entries = Object.fromEntries(records.map(({ id }) => [PATH_KEY_PREFIX + id, path]));
  const pageSize = Math.floor(PAGE_BYTES / JSON.stringify(records.at(-1)).length);
  for (let index = 0; index * pageSize < measurementCount; index++) {
    const measurements = records.slice(index * pageSize, (index + 1) * pageSize);
    entries[getNumberedKey(LIST_KEY, index)] = JSON.stringify({ version, measurements });
  }
  return entries;
}
