import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import { completeCheckpoint } from '@/measure/completeCheckpoint';
import type { Measurement, PathPoint } from '@/types/measurement';

import { DRAFT_KEY_PREFIX, getMeasurementId } from './format/keys';
import type { Persistence } from './persistence';
import type { Draft } from './repositories/draftRepository';
import { createDraftRepository } from './repositories/draftRepository';
import { createListRepository } from './repositories/listRepository';
import { removeOrphanedKeys } from './repositories/orphanedKeys';
import { readPath, writePath } from './repositories/pathRepository';

export interface MeasurementState {
  /** True once the newest measurements are available. Older pages may still be loading. */
  isLoaded: boolean;
  saved: Measurement[];
  drafts: Measurement[];
  /** Already removed from storage, apart from their paths, and restorable by `undoDeletions`. */
  deleted: Measurement[];
  loadMeasurements(): Promise<void>;
  /** Resolves to null if the path cannot be read. */
  loadPoints(id: string): Promise<readonly PathPoint[] | null>;
  /** `getDraft` runs when the write does. If it returns null, the checkpoint is removed. */
  storeCheckpoint(id: string, getDraft: () => Draft | null): Promise<boolean>;
  addDraft(measurement: Measurement, points: readonly PathPoint[]): Promise<boolean>;
  saveDraft(id: string): Promise<boolean>;
  updateMeasurement(id: string, changes: Partial<Measurement>): Promise<boolean>;
  deleteMeasurement(id: string): Promise<boolean>;
  undoDeletions(): Promise<void>;
  confirmDeletions(): Promise<void>;
}

export function findMeasurement(state: MeasurementState, id: string): Measurement | undefined {
  const hasId = (measurement: Measurement): boolean => measurement.id === id;
  return state.drafts.find(hasId) ?? state.saved.find(hasId);
}

function excludeId(measurements: Measurement[], id: string): Measurement[] {
  return measurements.filter((measurement) => measurement.id !== id);
}

export function createMeasurementStore(persistence: Persistence): StoreApi<MeasurementState> {
  const listRepository = createListRepository(persistence);
  const draftRepository = createDraftRepository(persistence);
  const draftPoints = new Map<string, readonly PathPoint[]>();
  /** Result, Materials and Share load the same path in turn. */
  let lastLoadedPath: { id: string; points: readonly PathPoint[] } | undefined;

  async function removeRecords(id: string): Promise<void> {
    await draftRepository.removeDraft(id);
    await listRepository.removeRecord(id);
  }

  return createStore<MeasurementState>((set, get) => {
    /** Writes whatever the state holds for `id` when the write runs, so a retry is never stale. */
    function persistMeasurement(id: string, getCheckpoint?: () => Draft | null): Promise<boolean> {
      return persistence.enqueueWrite(id, async () => {
        const measurement = findMeasurement(get(), id);
        if (measurement?.status === 'saved') {
          await listRepository.putRecord(measurement);
          return draftRepository.removeDraft(id);
        }
        const draft = measurement
          ? { measurement, points: draftPoints.get(id) ?? [], isFinished: true }
          : getCheckpoint?.();
        return draft ? draftRepository.writeDraft(draft) : removeRecords(id);
      });
    }

    async function loadDraft(id: string): Promise<void> {
      const { measurement, points, isFinished } = await draftRepository.readDraft(id);
      if (findMeasurement(get(), id)) {
        // The app was killed between saving this draft and removing it.
        void persistMeasurement(id);
        return;
      }
      const draft = isFinished ? measurement : completeCheckpoint(measurement, points);
      draftPoints.set(id, points);
      set(({ drafts }) => ({ drafts: [...drafts, draft] }));
    }

    async function loadRecords(): Promise<void> {
      const keys = await persistence.listKeys();
      await listRepository.readPages(keys, (measurements) => {
        const saved = [...get().saved, ...measurements];
        set({ saved, isLoaded: saved.length > 0 });
      });
      for (const draftKey of keys.filter((key) => key.startsWith(DRAFT_KEY_PREFIX))) {
        await persistence.tryRead(() => loadDraft(getMeasurementId(draftKey)));
      }
      // An unreadable record may own any path, so paths are only removed after a complete read.
      const { hasUnreadableData, hasNewerData } = persistence.healthStore.getState();
      if (hasUnreadableData || hasNewerData) return;
      const { saved, drafts, deleted } = get();
      const knownIds = new Set([...saved, ...drafts, ...deleted].map(({ id }) => id));
      void persistence.enqueueWrite('orphans', () =>
        removeOrphanedKeys(persistence, keys, (id) => !knownIds.has(id)),
      );
    }

    return {
      isLoaded: false,
      saved: [],
      drafts: [],
      deleted: [],
      async loadMeasurements() {
        await persistence.enqueueTask(() => persistence.tryRead(loadRecords));
        set({ isLoaded: true });
      },
      async loadPoints(id) {
        if (lastLoadedPath?.id === id) return lastLoadedPath.points;
        const points =
          draftPoints.get(id) ?? (await persistence.tryRead(() => readPath(persistence, id)));
        if (points) lastLoadedPath = { id, points };
        return points;
      },
      storeCheckpoint: persistMeasurement,
      addDraft(measurement, points) {
        draftPoints.set(measurement.id, points);
        set(({ drafts }) => ({ drafts: [...excludeId(drafts, measurement.id), measurement] }));
        return persistMeasurement(measurement.id);
      },
      saveDraft: (id) =>
        persistence.enqueueWrite(`save:${id}`, async () => {
          const draft = findMeasurement(get(), id);
          if (draft?.status !== 'draft') return;
          const record: Measurement = { ...draft, status: 'saved' };
          await writePath(persistence, id, draftPoints.get(id) ?? []);
          await listRepository.putRecord(record);

          // The user may have edited or deleted the draft during the writes.
          const latest = findMeasurement(get(), id);
          if (!latest) return;
          set(({ saved, drafts }) => ({
            saved: [...saved, latest === draft ? record : { ...latest, status: 'saved' }],
            drafts: excludeId(drafts, id),
          }));
          draftPoints.delete(id);
          void persistMeasurement(id);
        }),
      updateMeasurement(id, changes) {
        const applyChanges = (measurement: Measurement): Measurement =>
          measurement.id === id ? { ...measurement, ...changes } : measurement;
        set(({ saved, drafts }) => ({
          saved: saved.map(applyChanges),
          drafts: drafts.map(applyChanges),
        }));
        return persistMeasurement(id);
      },
      deleteMeasurement(id) {
        const measurement = findMeasurement(get(), id);
        set(({ saved, drafts, deleted }) => ({
          saved: excludeId(saved, id),
          drafts: excludeId(drafts, id),
          deleted: measurement ? [...deleted, measurement] : deleted,
        }));
        return persistMeasurement(id);
      },
      async undoDeletions() {
        const { saved, drafts, deleted } = get();
        set({
          saved: [...saved, ...deleted.filter(({ status }) => status === 'saved')],
          drafts: [...drafts, ...deleted.filter(({ status }) => status === 'draft')],
          deleted: [],
        });
        await Promise.all(deleted.map(({ id }) => persistMeasurement(id)));
      },
      async confirmDeletions() {
        const ids = get().deleted.map(({ id }) => id);
        if (ids.length === 0) return;
        set({ deleted: [] });
        for (const id of ids) draftPoints.delete(id);
        await persistence.enqueueWrite(`purge:${ids[0]}`, async () => {
          // If the earlier removal failed, the record must still go before its path does.
          for (const id of ids) await removeRecords(id);
          const keys = await persistence.listKeys();
          await removeOrphanedKeys(persistence, keys, (id) => ids.includes(id));
        });
      },
    };
  });
}
