import { filterMeasurements, sortMeasurements } from '@/utils/measurementList';

const MEASUREMENTS = [
  { name: 'Line 10', notes: '', kind: 'line', lengthM: 5, createdAt: '2027-01-02T00:00:00.000Z' },
  {
    name: 'Line 9',
    notes: 'north side',
    kind: 'line',
    lengthM: 70,
    createdAt: '2027-01-01T00:00:00.000Z',
  },
  {
    name: 'Étang',
    notes: 'North pond',
    kind: 'loop',
    perimeterM: 30,
    createdAt: '2027-01-03T00:00:00.000Z',
  },
];
const listNames = (measurements) => measurements.map(({ name }) => name);

test.each([
  ['newest', ['Étang', 'Line 10', 'Line 9']],
  ['oldest', ['Line 9', 'Line 10', 'Étang']],
  ['name', ['Étang', 'Line 9', 'Line 10']],
  ['largest', ['Line 9', 'Étang', 'Line 10']],
] as const)('sorting by %s gives %j', (order, expected) => {
  expect(listNames(sortMeasurements(MEASUREMENTS, order, 'en'))).toEqual(expected);
});

test.each([
  ['etang', null, ['Étang']],
  ['NORTH', null, ['Line 9', 'Étang']],
  [' north  line ', null, ['Line 9']],
  ['north', 'loop', ['Étang']],
] as const)('searching "%s" in kind %s gives %j', (searchText, kind, expected) => {
  expect(listNames(filterMeasurements(MEASUREMENTS, searchText, kind))).toEqual(expected);
});
