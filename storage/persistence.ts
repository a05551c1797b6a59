import type { GenericSchema } from 'valibot';
import { parse } from 'valibot';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import type { KeyValueStorage } from '@/types/services';

import { FORMAT_VERSION, versionSchema } from './format/schemas';

/** Android cannot read back a value over about 2 MB. */
const MAX_VALUE_BYTES = 1_000_000;

export interface StorageHealth {
  hasUnreadableData: boolean;
  hasNewerData: boolean;
  hasFailedWrite: boolean;
}

type Task = () => Promise<void>;

/** Versioned JSON documents over a key-value store, accessed in strict order. */
export interface Persistence {
  healthStore: StoreApi<StorageHealth>;
  /** Runs `task` after all earlier tasks. A task must not await another queued task. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves to false on failure, and keeps `task` for a retry until `retryKey` next succeeds. */
  enqueueWrite(retryKey: string, task: Task): Promise<boolean>;
  retryFailedWrites(): Promise<void>;
  /** Resolves to null, and records the problem in `healthStore`, if `read` throws. */
  tryRead<Result>(read: () => Promise<Result>): Promise<Result | null>;
  readDocument<Document>(key: string, schema: GenericSchema<Document>): Promise<Document>;
  /** Resolves to false, and writes nothing, if the document exceeds MAX_VALUE_BYTES. */
  writeDocumentIfFits(key: string, document: object): Promise<boolean>;
  writeDocument(key: string, document: object): Promise<void>;
  listKeys(): Promise<readonly string[]>;
  removeKeys(keys: readonly string[]): Promise<void>;
}

class NewerFormatError extends Error {}

export function createPersistence(storage: KeyValueStorage): Persistence {
  const healthStore = createStore<StorageHealth>(() => ({
    hasUnreadableData: false,
    hasNewerData: false,
    hasFailedWrite: false,
  }));
  const failedWrites = new Map<string, Task>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task, task);
    queueTail = result;
    return result;
  }

  function enqueueWrite(retryKey: string, task: Task): Promise<boolean> {
    return enqueueTask(async () => {
      try {
        await task();
        failedWrites.delete(retryKey);
      } catch {
        failedWrites.set(retryKey, task);
      }
      healthStore.setState({ hasFailedWrite: failedWrites.size > 0 });
      return !failedWrites.has(retryKey);
    });
  }

  async function writeDocumentIfFits(key: string, document: object): Promise<boolean> {
    const text = JSON.stringify({ version: FORMAT_VERSION, ...document });
    if (new TextEncoder().encode(text).length > MAX_VALUE_BYTES) return false;
    await storage.setItem(key, text);
    return true;
  }

  return {
    healthStore,
    enqueueTask,
    enqueueWrite,
    writeDocumentIfFits,
    async retryFailedWrites() {
      await Promise.all([...failedWrites].map(([retryKey, task]) => enqueueWrite(retryKey, task)));
    },
    async tryRead(read) {
      try {
        return await read();
      } catch (error) {
        const isNewer = error instanceof NewerFormatError;
        healthStore.setState(isNewer ? { hasNewerData: true } : { hasUnreadableData: true });
        return null;
      }
    },
    async readDocument(key, schema) {
      const text = await storage.getItem(key);
      if (text === null) throw new Error(`no value under key ${key}`);
      const json: unknown = JSON.parse(text);
      const { version } = parse(versionSchema, json);
      if (version > FORMAT_VERSION) throw new NewerFormatError(`key ${key} has version ${version}`);
      return parse(schema, json);
    },
    async writeDocument(key, document) {
      if (await writeDocumentIfFits(key, document)) return;
      throw new RangeError(`the value for key ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
    },
    listKeys: () => storage.getAllKeys(),
    async removeKeys(keys) {
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}
