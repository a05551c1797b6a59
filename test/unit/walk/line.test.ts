import { createRoute } from '@/dev/simulation/routes';
import { simulateWalk } from '@/dev/simulation/walker';
import { addWalkPose, getRunningLength } from '@/measure/walk/liveSession';
import {
  createStartedWalk,
  getFinishedResult,
  measurePoses,
  tracePath,
  traceRoute,
} from '@/test/support/walks';

/** The specification's recipe, written independently of the app's. */
function computeReferenceLength(poses) {
  const kept = [poses[0]];
  for (const pose of poses) {
    if (Math.hypot(pose.x - kept.at(-1).x, pose.z - kept.at(-1).z) >= 0.05) kept.push(pose);
  }
  const smoothed = kept.map((_, index) => {
    const radius = Math.min(2, index, kept.length - 1 - index);
    const window = kept.slice(index - radius, index + radius + 1);
    return ['x', 'z'].map(
      (axis) => window.reduce((sum, point) => sum + point[axis], 0) / window.length,
    );
  });
  return smoothed
    .slice(1)
    .reduce(
      (sum, [x, z], index) => sum + Math.hypot(x - smoothed[index][0], z - smoothed[index][1]),
      0,
    );
}

test('a perfect 10 m line reads 10 m', () => {
  expect(measurePoses('line', tracePath([0, 0], [6, 8]))).toMatchObject({
    lengthM: expect.closeTo(10, 6),
    method: 'AR walk — line',
    confidence: 100,
    durationS: 10,
  });
});

test('a human walk matches the reference recipe', () => {
  const poses = simulateWalk(createRoute([0, 0], [7, 0], [9, 5]), {
    lookAroundAtM: [3],
    speedMps: 0.7,
  });
  expect(measurePoses('line', poses).lengthM).toBeCloseTo(computeReferenceLength(poses), 2);
});

test('height adds no length', () => {
  const poses = tracePath([0, 0], [10, 0]).map((pose) => ({ ...pose, y: pose.x / 2 }));
  expect(measurePoses('line', poses).lengthM).toBeCloseTo(10, 6);
});

test('a point is kept from 0.05 m after the last kept point', () => {
  const session = createStartedWalk();
  for (const pose of traceRoute(createRoute([0, 0], [0.2, 0]), 0.25)) addWalkPose(session, pose);
  expect(session.points.map(({ x }) => x)).toEqual([0, 0.05, 0.1, 0.15, 0.2]);
});

test.each([1, 1.05])('the running length at Finish is the result, at scale %d', (scaleFactor) => {
  const session = createStartedWalk({ scaleFactor });
  for (const pose of simulateWalk(createRoute([0, 0], [5, 0], [5, 5]))) addWalkPose(session, pose);
  expect(getFinishedResult(session).lengthM).toBeCloseTo(getRunningLength(session), 9);
});

test('a line under 1 m is too short', () => {
  expect(measurePoses('line', tracePath([0, 0], [0.99, 0]))).toEqual({
    error: 'Too short to measure',
  });
});

test('a line of 1 m needs no minimum point count', () => {
  expect(measurePoses('line', tracePath([0, 0], [1, 0])).lengthM).toBeCloseTo(1, 6);
});
