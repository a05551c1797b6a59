import { replayWalk } from '@/dev/replay/replayWalk';
import { createRectangleRoute } from '@/dev/simulation/routes';
import { createStoredList } from '@/dev/simulation/storedList';
import { simulateWalk } from '@/dev/simulation/walker';
import { createLineDraft } from '@/test/support/measurements';
import { createMemoryStorage, launchStores, saveMeasurement } from '@/test/support/memoryStorage';

const listByteCounts = (storage) =>
  [...storage.values.values()].map((value) => Buffer.byteLength(value));

test('10,000 measurements save and open again, in values of at most 1 MB', async () => {
  const storage = createMemoryStorage(Object.entries(createStoredList(9500)));
  const stores = await launchStores(storage);
  for (let index = 0; index < 500; index++) {
    await saveMeasurement(stores, createLineDraft(`new-${index}`, { notes: '🌳'.repeat(500) }));
  }

  const { saved } = await launchStores(storage);

  expect(new Set(saved.map(({ id }) => id)).size).toBe(10_000);
  expect(Math.max(...listByteCounts(storage))).toBeLessThanOrEqual(1_000_000);
});

describe('a 3-hour walk', () => {
  const storage = createMemoryStorage();
  let walk;

  beforeAll(async () => {
    walk = replayWalk(simulateWalk(createRectangleRoute(3500, 2500)), 'line');
    await saveMeasurement(await launchStores(storage), walk);
  });

  test('opens again with every point', async () => {
    const stores = await launchStores(storage);
    expect(stores.saved[0].durationS).toBe(3 * 3600);
    expect(JSON.stringify(await stores.loadPoints(walk.measurement.id))).toBe(
      JSON.stringify(walk.points),
    );
  });

  test('takes at most 20 bytes a point', () => {
    const byteCount = listByteCounts(storage).reduce((sum, count) => sum + count);
    expect(byteCount / walk.points.length).toBeLessThanOrEqual(20);
  });

  test('has no value over 1 MB', () => {
    expect(Math.max(...listByteCounts(storage))).toBeLessThanOrEqual(1_000_000);
  });
});
