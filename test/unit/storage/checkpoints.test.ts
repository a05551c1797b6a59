import { createMeasurement } from '@/measure/createMeasurement';
import { getWalkCheckpoint } from '@/measure/walk/walkCheckpoint';
import { markCorner, undoLastStretch } from '@/measure/walk/walkCommands';
import { getWalkStatus } from '@/measure/walk/walkStatus';
import { startCheckpoints } from '@/storage/checkpoints';
import { createSessionStore } from '@/storage/sessionStore';
import { createMemoryStorage, launchStores, waitForWrites } from '@/test/support/memoryStorage';
import { createStartedWalk, walkThrough } from '@/test/support/walks';

const IDENTITY = { id: 'id', defaultName: 'Walk 1', createdAt: '2027-01-08T10:00:00.000Z' };

/** Applies each step to a walk that stores checkpoints, then kills the app and starts it again. */
async function killAfterSteps(mode, ...steps) {
  const storage = createMemoryStorage();
  const { measurementStore } = await launchStores(storage);
  const store = createSessionStore(createStartedWalk({ mode }), getWalkStatus);
  startCheckpoints(store, measurementStore, () => {
    const checkpoint = getWalkCheckpoint(store.session);
    return checkpoint && createMeasurement(IDENTITY, checkpoint);
  });
  for (const step of steps) {
    store.updateSession(step);
    await waitForWrites();
  }
  return launchStores(storage);
}

const createWalkStep =
  (...coordinates) =>
  (session) =>
    walkThrough(session, ...coordinates);

test('a killed loop is closed and measured, and rated Low', async () => {
  const { drafts } = await killAfterSteps('loop', createWalkStep([5, 0], [5, 4], [0, 4], [0, 0]));
  expect(drafts).toMatchObject([{ areaM2: expect.closeTo(20, 1), confidenceLevel: 'low' }]);
});

test('a corner marked on a point that is already stored survives a kill', async () => {
  const stores = await killAfterSteps(
    'line',
    createWalkStep([11, 0]),
    markCorner,
    createWalkStep([11, 11]),
  );
  const corners = (await stores.loadPoints('id')).filter((point) => point.isCorner);
  expect(corners).toMatchObject([{ x: 11, z: 0 }]);
});

test('an undone stretch does not return after a kill', async () => {
  const { drafts } = await killAfterSteps(
    'line',
    createWalkStep([11, 0]),
    undoLastStretch,
    undoLastStretch,
  );
  expect(drafts[0].lengthM).toBeCloseTo(7, 6);
});

test('a walk undone to below the minimum leaves no draft', async () => {
  const { drafts } = await killAfterSteps(
    'line',
    createWalkStep([12.5, 0]),
    ...Array(6).fill(undoLastStretch),
  );
  expect(drafts).toEqual([]);
});
