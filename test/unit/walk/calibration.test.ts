import { assessCalibration, getTapeReading } from '@/measure/calibration';

test.each([
  ['correctable', [19, 19.1, 18.9]],
  ['accurate', [20.1, 19.95, 20]],
  ['inconsistent', [18, 20.5, 19.4]],
  ['inconsistent', [19.9, 19.3, 19.8]],
  ['implausible', [6.1, 6.1, 6.1]],
])('a 20 m tape is %s with readings %j', (verdict, readingsM) => {
  expect(assessCalibration(20, readingsM).verdict).toBe(verdict);
});

test('the factor turns the mean reading into the taped length', () => {
  expect(assessCalibration(20, [19, 19.1, 18.9]).scaleFactor * 19).toBeCloseTo(20, 9);
});

test.each([
  [100, 5],
  [85, null],
])('a tape walk at confidence %d reads %s', (confidence, expected) => {
  const points = [
    { x: 0, z: 0 },
    { x: 3, z: 0 },
    { x: 3, z: 4 },
  ];
  expect(getTapeReading({ confidence }, points)).toBe(expected);
});
