import { DRAFT_CHUNK_KEY_PREFIX, getMeasurementId, PATH_KEY_PREFIX } from '@/storage/format/keys';
import type { Persistence } from '@/storage/persistence';

/** Removes the paths and draft chunks of the measurements for which `isOrphaned` is true. */
export async function removeOrphanedKeys(
  persistence: Persistence,
  keys: readonly string[],
  isOrphaned: (id: string) => boolean,
): Promise<void> {
  const pointKeys = keys.filter(
    (key) => key.startsWith(PATH_KEY_PREFIX) || key.startsWith(DRAFT_CHUNK_KEY_PREFIX),
  );
  await persistence.removeKeys(pointKeys.filter((key) => isOrphaned(getMeasurementId(key))));
}
