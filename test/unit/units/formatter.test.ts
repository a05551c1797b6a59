import { IMPERIAL, METRIC } from '@/test/support/measurements';
import { createFormatter, formatDuration } from '@/utils/units/formatter';
import { getRegionUnitSystem } from '@/utils/units/region';

const createMetric = (changes, locale = 'en-GB') =>
  createFormatter({ unitSystem: 'metric', areaUnit: 'm2', decimals: 1, ...changes }, locale);

test('10 m is 32.8 ft', () => {
  expect(IMPERIAL.formatLength(10)).toBe('32.8 ft');
});

test.each([
  [10, '32 ft 10 in'],
  [1.218, '4 ft 0 in'],
  [0.2, '8 in'],
  [0.005, '0.20 in'],
])('%d m in feet and inches is %s', (lengthM, expected) => {
  expect(IMPERIAL.formatFeetAndInches(lengthM)).toBe(expected);
});

test.each([
  [6, 'ha', '0.00060 ha'],
  [600, 'ha', '0.060 ha'],
  [25_000, 'ha', '2.5 ha'],
  [4046.8564224 * 3, 'acre', '3.0 acre'],
  [20, 'ft2', '215.3 ft²'],
  [0, 'm2', '0.0 m²'],
])('%d m² in %s is %s', (areaM2, areaUnit, expected) => {
  expect(createMetric({ areaUnit }).formatArea(areaM2)).toBe(expected);
});

test.each([
  [0, 0.3],
  [0, 0.5],
  [1, 0.04],
  [2, 0.004],
])('with %d decimals, %d m does not show as zero', (decimals, lengthM) => {
  expect(parseFloat(createMetric({ decimals }).formatLength(lengthM))).toBe(lengthM);
});

test('a jump shows in centimetres or inches', () => {
  expect([METRIC, IMPERIAL].map((formatter) => formatter.formatShortLength(0.342))).toEqual([
    '34 cm',
    '13.5 in',
  ]);
});

test("numbers follow the device's format", () => {
  expect(createMetric({}, 'de-DE').formatLength(1234.56)).toBe('1.234,6 m');
});

test.each([
  [59.9, '0:59'],
  [605, '10:05'],
  [3725, '1:02:05'],
])('%d s is %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  ['us', 'DE', 'imperial'],
  ['uk', 'GB', 'metric'],
  ['metric', 'US', 'metric'],
  [null, 'US', 'imperial'],
] as const)(
  'measurement system %s in region %s defaults to %s',
  (measurementSystem, regionCode, expected) => {
    expect(getRegionUnitSystem({ measurementSystem, regionCode })).toBe(expected);
  },
);
