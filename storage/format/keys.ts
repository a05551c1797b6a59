export const SETTINGS_KEY = 'paceout:settings';
export const LIST_KEY = 'paceout:measurements';
export const PATH_KEY_PREFIX = 'paceout:path:';
export const DRAFT_KEY_PREFIX = 'paceout:draft:';
export const DRAFT_CHUNK_KEY_PREFIX = 'paceout:draftPath:';

/** A value starts under `baseKey` and continues under `baseKey:1`, `baseKey:2` and so on. */
export function getNumberedKey(baseKey: string, index: number): string {
  return index === 0 ? baseKey : `${baseKey}:${index}`;
}

/** The indices that exist in `keys` for `baseKey`, in ascending order. */
export function listKeyIndices(keys: readonly string[], baseKey: string): number[] {
  return keys
    .filter((key) => key === baseKey || key.startsWith(`${baseKey}:`))
    .map((key) => Number(key.slice(baseKey.length + 1)))
    .filter(Number.isInteger)
    .sort((a, b) => a - b);
}

/** `key` must begin with one of the prefixes above. */
export function getMeasurementId(key: string): string {
  return key.split(':')[2];
}
