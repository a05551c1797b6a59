import { buildOutline } from '@/measure/outline/buildOutline';
import { getPathAnalysis } from '@/measure/walk/analysisCache';
import frozenEntries from '@/test/fixtures/storageVersion1.json';
import { createMemoryStorage, launchStores } from '@/test/support/memoryStorage';

// The fixture is what version 1 wrote. It must never be edited or regenerated.
const launchFrozenStores = () => launchStores(createMemoryStorage(Object.entries(frozenEntries)));

test('every saved measurement opens with every field', async () => {
  const { saved } = await launchFrozenStores();
  expect(saved).toEqual(JSON.parse(frozenEntries['paceout:measurements']).measurements);
  expect(new Set(saved.map(({ kind }) => kind)).size).toBe(6);
});

test('the settings open', async () => {
  const { settingsStore } = await launchFrozenStores();
  expect(settingsStore.getState().settings).toEqual({
    unitSystem: 'imperial',
    areaUnit: 'acre',
    decimals: 2,
    closureThresholdM: 1.5,
    haptics: false,
    scaleFactor: 1.02,
  });
});

test('a path opens with its positions, corners and links', async () => {
  const points = await (await launchFrozenStores()).loadPoints('line');
  expect(points.filter((point) => point.isCorner || point.link)).toMatchObject([
    { seq: 40, tMs: 4000, x: 4, y: 0, z: 0, isCorner: true },
    { seq: 71, tMs: 9000, x: 4, y: 0, z: -5, link: 'skipped' },
  ]);
});

test("a loop's stored adjustments still give its stored figures", async () => {
  const stores = await launchFrozenStores();
  const { walk, perimeterM, areaM2 } = stores.saved.find(({ id }) => id === 'loop');
  const analysis = getPathAnalysis(await stores.loadPoints('loop'), walk.closure);
  expect(buildOutline(analysis, walk.adjustments, walk.scaleFactor)).toMatchObject({
    lengthM: expect.closeTo(perimeterM, 1),
    areaM2: expect.closeTo(areaM2, 1),
  });
});

test('an unfinished walk opens as a draft', async () => {
  const { drafts } = await launchFrozenStores();
  expect(drafts).toMatchObject([{ id: 'unfinished', lengthM: expect.closeTo(6, 6) }]);
});
