import { createLineDraft } from '@/test/support/measurements';
import {
  createMemoryStorage,
  launchStores,
  saveMeasurement,
  waitForWrites,
} from '@/test/support/memoryStorage';

const WALK = createLineDraft('walk');

function storeWalkCheckpoint(stores, points) {
  return stores.storeCheckpoint('walk', () => ({
    measurement: WALK.measurement,
    points,
    isFinished: false,
  }));
}

/** Leaves the first list page 100 bytes short of its limit. */
async function fillFirstPage(stores, storage) {
  const freeBytes = 1_000_000 - Buffer.byteLength(storage.values.get('paceout:measurements'));
  await stores.updateMeasurement('other', { notes: 'x'.repeat(freeBytes - 100) });
}

const OPERATIONS = {
  'a new draft': { run: (stores) => stores.addDraft(WALK.measurement, WALK.points) },
  'a checkpoint': {
    prepare: (stores) => storeWalkCheckpoint(stores, WALK.points.slice(0, 20)),
    run: (stores) => storeWalkCheckpoint(stores, WALK.points),
  },
  'a checkpoint after Undo': {
    prepare: (stores) => storeWalkCheckpoint(stores, WALK.points),
    run: (stores) =>
      storeWalkCheckpoint(stores, [...WALK.points.slice(0, 20), { ...WALK.points[20], z: 0.05 }]),
  },
  'a finish': {
    prepare: (stores) => storeWalkCheckpoint(stores, WALK.points.slice(0, 20)),
    run: (stores) => stores.addDraft(WALK.measurement, WALK.points),
  },
  'a cancel': {
    prepare: (stores) => storeWalkCheckpoint(stores, WALK.points),
    run: (stores) => stores.storeCheckpoint('walk', () => null),
  },
  'a save': { run: (stores) => stores.saveDraft('draft') },
  'a save onto a new page': { prepare: fillFirstPage, run: (stores) => stores.saveDraft('draft') },
  'an edit': { run: (stores) => stores.updateMeasurement('saved', { name: 'Hedge' }) },
  'an edit that moves the record to a new page': {
    prepare: fillFirstPage,
    run: (stores) => stores.updateMeasurement('saved', { notes: 'é'.repeat(500) }),
  },
  'an edit of a draft': { run: (stores) => stores.updateMeasurement('draft', { name: 'Hedge' }) },
  'a delete': { run: (stores) => stores.deleteMeasurement('saved').then(stores.confirmDeletions) },
  'a delete of a draft': {
    run: (stores) => stores.deleteMeasurement('draft').then(stores.confirmDeletions),
  },
  'an undo': {
    prepare: (stores) => stores.deleteMeasurement('saved'),
    run: (stores) => stores.undoDeletions(),
  },
  'an undo of a draft': {
    prepare: (stores) => stores.deleteMeasurement('draft'),
    run: (stores) => stores.undoDeletions(),
  },
};

/** Everything that a user would find after a restart. */
async function readAfterRestart(storage) {
  const stores = await launchStores(createMemoryStorage([...storage.values]));
  const measurements = [...stores.saved, ...stores.drafts].sort((a, b) => a.id.localeCompare(b.id));
  const paths = await Promise.all(measurements.map(({ id }) => stores.loadPoints(id)));
  return { measurements, paths, health: stores.getHealth() };
}

/** `shouldFail` receives the index of each storage call that the operation makes. */
async function runOperation(operation, shouldFail) {
  const storage = createMemoryStorage();
  const stores = await launchStores(storage);
  await saveMeasurement(stores, createLineDraft('other'));
  await saveMeasurement(stores, createLineDraft('saved'));
  const draft = createLineDraft('draft');
  await stores.addDraft(draft.measurement, draft.points);
  await operation.prepare?.(stores, storage);
  const oldState = await readAfterRestart(storage);

  Object.assign(storage, { operationCount: 0, shouldFail });
  await operation.run(stores);
  await waitForWrites();
  return { storage, stores, oldState, callCount: storage.operationCount };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  let oldState, newState, callIndices;

  beforeAll(async () => {
    const run = await runOperation(operation, () => false);
    oldState = run.oldState;
    newState = await readAfterRestart(run.storage);
    callIndices = [...Array(run.callCount).keys()];
  });

  test('changes what a restart finds, and leaves all of it readable', () => {
    expect(newState).not.toEqual(oldState);
    expect(newState.health.hasUnreadableData).toBe(false);
  });

  test.each([
    ['a kill', (failingIndex) => (index) => index >= failingIndex],
    ['a failure', (failingIndex) => (index) => index === failingIndex],
  ])('leaves the old state or the new after %s at any storage call', async (_, createFault) => {
    for (const failingIndex of callIndices) {
      const { storage } = await runOperation(operation, createFault(failingIndex));
      expect([oldState, newState]).toContainEqual(await readAfterRestart(storage));
    }
  });

  test('shows a failure at any storage call, and completes on a retry', async () => {
    for (const failingIndex of callIndices) {
      const { storage, stores } = await runOperation(operation, (index) => index >= failingIndex);
      expect(stores.getHealth().hasFailedWrite).toBe(true);

      storage.shouldFail = () => false;
      await stores.persistence.retryFailedWrites();
      await waitForWrites();

      expect(stores.getHealth().hasFailedWrite).toBe(false);
      expect(await readAfterRestart(storage)).toEqual(newState);
    }
  });
});
