import { openStores } from '@/storage/stores';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

/** Like AsyncStorage on a phone: a large row writes but cannot be read, and a batch is not atomic. */
export function createMemoryStorage(entries = []) {
  const storage = {
    values: new Map<string, string>(entries),
    operationCount: 0,
    shouldFail: (_operationIndex) => false,
    async getAllKeys() {
      beginOperation();
      return [...storage.values.keys()];
    },
    async getItem(key) {
      beginOperation();
      const value = storage.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > ANDROID_ROW_LIMIT_BYTES)
        throw new Error(`row ${key} is too big`);
      return value;
    },
    async setItem(key, value) {
      beginOperation();
      storage.values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        beginOperation();
        storage.values.delete(key);
      }
    },
  };

  function beginOperation() {
    if (storage.shouldFail(storage.operationCount++)) throw new Error('injected storage failure');
  }

  return storage;
}

/** The memory storage resolves in microtasks, so one macrotask drains the write queue. */
export function waitForWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the app's stores on `storage`, as a launch does. */
export async function launchStores(storage) {
  const stores = openStores(storage, 'metric');
  await waitForWrites();
  return {
    ...stores,
    ...stores.measurementStore.getState(),
    getState: stores.measurementStore.getState,
    getHealth: stores.persistence.healthStore.getState,
  };
}

export async function saveMeasurement(stores, { measurement, points }) {
  await stores.addDraft(measurement, points);
  await stores.saveDraft(measurement.id);
  await waitForWrites();
}
