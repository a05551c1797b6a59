import { createRoute } from '@/dev/simulation/routes';
import { rateConfidence } from '@/measure/confidence';
import { measurePoses, modifyPoses, tracePath, traceRoute } from '@/test/support/walks';

test('each 1% of limited time costs a point', () => {
  const poses = modifyPoses(tracePath([0, 0], [10, 0]), 40, 63, { trackingState: 'limited' });
  expect(measurePoses('line', poses)).toMatchObject({
    lengthM: expect.closeTo(10, 6),
    confidence: 77,
    confidenceReasons: ['limited tracking for 23% of the time (−23)'],
  });
});

test.each([
  [1.9, 100],
  [2.2, 85],
])('walking at %d m/s scores %d', (speedMps, expected) => {
  expect(measurePoses('line', traceRoute(createRoute([0, 0], [20, 0]), speedMps)).confidence).toBe(
    expected,
  );
});

test('one fast sample is not too fast', () => {
  const poses = modifyPoses(tracePath([0, 0], [10, 0]), 50, 51, { x: 5.16 });
  expect(measurePoses('line', poses).confidence).toBe(100);
});

test.each([
  [600, 100],
  [601, 90],
])('a walk of %d s scores %d', (durationS, expected) => {
  expect(measurePoses('line', tracePath([0, 0], [durationS, 0])).confidence).toBe(expected);
});

test.each([
  [20, 'high'],
  [21, 'medium'],
  [50, 'medium'],
  [51, 'low'],
])('losing %d points is %s', (points, expected) => {
  expect(rateConfidence([{ reason: 'reason', points }]).confidenceLevel).toBe(expected);
});

test('the score stops at 0', () => {
  expect(rateConfidence([{ reason: 'reason', points: 130 }]).confidence).toBe(0);
});
