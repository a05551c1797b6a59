import { createLineDraft } from '@/test/support/measurements';
import { createMemoryStorage, launchStores, saveMeasurement } from '@/test/support/memoryStorage';

const LIST_KEY = 'paceout:measurements';

async function createUsedStorage() {
  const storage = createMemoryStorage();
  const stores = await launchStores(storage);
  await saveMeasurement(stores, createLineDraft('first'));
  await saveMeasurement(stores, createLineDraft('second'));
  const draft = createLineDraft('draft');
  await stores.addDraft(draft.measurement, draft.points);
  await stores.settingsStore.getState().updateSettings({ scaleFactor: 1.05 });
  return storage;
}

async function launchAndWrite(storage) {
  const stores = await launchStores(storage);
  storage.shouldFail = () => false;
  await saveMeasurement(stores, createLineDraft('new'));
  await stores.settingsStore.getState().updateSettings({ decimals: 2 });
  return stores;
}

const listIds = (measurements) => measurements.map(({ id }) => id).sort();

describe.each([LIST_KEY, 'paceout:settings', 'paceout:draft:draft', 'paceout:draftPath:draft'])(
  '%s',
  (key) => {
    test.each([
      ['truncated', '{"version":1,"mea', 'hasUnreadableData'],
      ['of the wrong type', '[]', 'hasUnreadableData'],
      ['from a newer format', '{"version":2}', 'hasNewerData'],
    ])('when %s is reported, and no stored byte is lost', async (_, value, problem) => {
      const storage = await createUsedStorage();
      storage.values.set(key, value);
      const earlierKeys = [...storage.values.keys()];

      const stores = await launchAndWrite(storage);

      expect(stores.getHealth()[problem]).toBe(true);
      expect(storage.values.get(key)).toBe(value);
      expect([...storage.values.keys()]).toEqual(expect.arrayContaining(earlierKeys));
    });
  },
);

test.each([0, 1, 2, 3, 4, 5])(
  'after read %d fails at launch, the next launch has old and new data',
  async (failingIndex) => {
    const storage = await createUsedStorage();
    Object.assign(storage, { operationCount: 0, shouldFail: (index) => index === failingIndex });
    expect((await launchAndWrite(storage)).getHealth().hasUnreadableData).toBe(true);

    const stores = await launchStores(storage);

    expect(listIds([...stores.saved, ...stores.drafts])).toEqual([
      'draft',
      'first',
      'new',
      'second',
    ]);
    expect(await stores.loadPoints('first')).toEqual(createLineDraft('first').points);
    expect(stores.settingsStore.getState().settings).toMatchObject({
      scaleFactor: 1.05,
      decimals: 2,
    });
  },
);

test('a bad record is kept through later writes, and its neighbours still show', async () => {
  const storage = await createUsedStorage();
  const page = JSON.parse(storage.values.get(LIST_KEY));
  page.measurements[0].lengthM = 'five';
  storage.values.set(LIST_KEY, JSON.stringify(page));

  const stores = await launchAndWrite(storage);

  expect(listIds(stores.getState().saved)).toEqual(['new', 'second']);
  expect(JSON.parse(storage.values.get(LIST_KEY)).measurements[0]).toEqual(page.measurements[0]);
  expect(storage.values.has('paceout:path:first')).toBe(true);
});

test.each([
  ['missing points', 'AAAAA'],
  ['illegal characters', '!!'],
])('a path with %s is unreadable, not partly read', async (_, points) => {
  const storage = await createUsedStorage();
  storage.values.set('paceout:path:first', JSON.stringify({ version: 1, pointCount: 51, points }));
  const stores = await launchStores(storage);
  expect(await stores.loadPoints('first')).toBeNull();
});

test('a path left by a kill during the undo timeout is removed at the next launch', async () => {
  const storage = await createUsedStorage();
  await (await launchStores(storage)).deleteMeasurement('first');
  await launchStores(storage);
  expect(storage.values.has('paceout:path:first')).toBe(false);
});
