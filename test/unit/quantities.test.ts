import { createRoute } from '@/dev/simulation/routes';
import { getDistance } from '@/measure/geometry/planVectors';
import { countBags, countFence } from '@/measure/quantities';
import { IMPERIAL, METRIC } from '@/test/support/measurements';
import { describeQuantities } from '@/utils/describe/quantities';

function createSides(coordinates, gapIndices = []) {
  const route = createRoute(...coordinates);
  return route.slice(1).map((end, index) => ({
    points: [route[index], end],
    lengthM: getDistance(route[index], end),
    isGap: gapIndices.includes(index),
  }));
}

const SQUARE = [
  [0, 0],
  [4, 0],
  [4, 4],
  [0, 4],
  [0, 0],
];

test('runs of 15, 9.4, 9.4 and 15 m around a gate take 22 panels and 24 posts', () => {
  const sides = createSides(
    [
      [0, 0],
      [15, 0],
      [15, 9.4],
      [15, 10.6],
      [15, 20],
      [0, 20],
    ],
    [2],
  );
  expect(countFence(sides, 2.4)).toMatchObject({ panelCount: 22, postCount: 24 });
});

test.each([
  [[], 8, 8],
  [[0], 6, 7],
  [[1], 6, 7],
  [[0, 2], 4, 6],
])(
  'a closed square with gaps %j takes %d panels and %d posts',
  (gapIndices, panelCount, postCount) => {
    expect(countFence(createSides(SQUARE, gapIndices), 2)).toMatchObject({ panelCount, postCount });
  },
);

test('a skipped stretch has a post at each side', () => {
  const sides = [
    ...createSides([
      [0, 0],
      [4, 0],
    ]),
    ...createSides([
      [6, 0],
      [10, 0],
    ]),
  ];
  expect(countFence(sides, 2).postCount).toBe(6);
});

test.each([
  [9.600000000000001, 4],
  [9.6004, 4],
  [9.61, 5],
])('a run of %d m takes %d panels of 2.4 m', (lengthM, expected) => {
  expect(
    countFence(
      createSides([
        [0, 0],
        [lengthM, 0],
      ]),
      2.4,
    ).panelCount,
  ).toBe(expected);
});

test('a volume of exactly six bags does not become seven', () => {
  expect(countBags(3 * 0.1, 0.05)).toBe(6);
});

test.each([
  ['0.47 m³', METRIC],
  ['0.62 yd³', IMPERIAL],
])('6.28 m² at 75 mm is %s', (expected, formatter) => {
  const materials = { fill: { depthM: 0.075, bagVolumeM3: null } };
  expect(describeQuantities({ areaM2: 6.28 }, materials, formatter)[0].amount).toBe(expected);
});

test('a 3% length error moves an area by about 6%, and a length by 3%', () => {
  const materials = { cover: { wastePercent: 10 }, edging: { wastePercent: 0 } };
  expect(describeQuantities({ areaM2: 100, lengthM: 40 }, materials, METRIC)).toMatchObject([
    { amount: '110.0 m²', range: ['103.5 m²', '116.7 m²'] },
    { amount: '40.0 m', range: ['38.8 m', '41.2 m'] },
  ]);
});
