import { createPose } from '@/dev/simulation/poses';
import { createRoute } from '@/dev/simulation/routes';
import { addPoseJump } from '@/dev/simulation/walker';
import { measurePoses, modifyPoses, tracePath, traceRoute } from '@/test/support/walks';

const POSES = tracePath([0, 0], [20, 0]);
const LOST = { trackingState: 'notAvailable', hasPosition: false, x: 0 };

function expectLine(poses, lengthM, confidence) {
  expect(measurePoses('line', poses)).toMatchObject({
    lengthM: expect.closeTo(lengthM, 2),
    confidence,
  });
}

test.each([
  { x: 3, y: 0, z: 0 },
  { x: -0.6, y: 0, z: 0 },
  { x: 0, y: 0, z: 0.5 },
  { x: 0, y: 2, z: 0 },
  { x: 5000, y: -40, z: 900 },
])('a pose jump of %j adds no length, and costs 15', (jump) => {
  expectLine(addPoseJump(POSES, 100, jump), 20, 85);
});

test('a jump and a recovered loss together cost 15 once', () => {
  expectLine(modifyPoses(addPoseJump(POSES, 50, { x: 0, y: 0, z: 4 }), 100, 120, LOST), 20, 85);
});

test.each([
  ['non-finite positions', { x: NaN }],
  ['non-finite times', { tMs: Infinity }],
  ['backward times', { tMs: 0, x: 99 }],
])('poses with %s are dropped', (_, changes) => {
  expectLine(modifyPoses(POSES, 50, 53, changes), 20, 100);
});

test('a loss of 4.9 s is bridged and counted', () => {
  expectLine(modifyPoses(POSES, 100, 149, LOST), 20, 85);
});

test('a loss of 5.2 s ends the path, and caps the score at 49', () => {
  expect(measurePoses('line', modifyPoses(POSES, 101, 153, LOST))).toMatchObject({
    lengthM: expect.closeTo(10, 2),
    confidence: 49,
    confidenceReasons: ['tracking ended early'],
  });
});

test.each([
  [0.8, 20, 100],
  [3, 20, 85],
  [8, 10, 49],
])('%d s without poses gives %d m at confidence %d', (gapS, lengthM, confidence) => {
  expectLine([...POSES.slice(0, 101), ...POSES.slice(100 + gapS * 10)], lengthM, confidence);
});

test('a gap that nobody could have walked is not counted, and costs 15 more', () => {
  const poses = modifyPoses(addPoseJump(POSES, 110, { x: 60, y: 0, z: 0 }), 101, 120, LOST);
  expectLine(poses, 18, 70);
});

describe('runaway tracking', () => {
  function addRunaway(getDisplacement) {
    const runaway = Array.from({ length: 300 }, (_, index) => {
      const { x = 0, y = 0 } = getDisplacement((index + 1) / 10);
      return createPose(20_100 + index * 100, { x: 20 + x, y, z: 0 });
    });
    return measurePoses('line', [...POSES, ...runaway]);
  }

  test.each([
    ['horizontal', (timeS) => ({ x: 30 * timeS })],
    ['vertical', (timeS) => ({ x: timeS, y: -8 * timeS })],
    ['slow vertical', (timeS) => ({ y: 3 * timeS })],
  ])('a sudden %s runaway freezes the path where it began', (_, getDisplacement) => {
    expect(addRunaway(getDisplacement)).toMatchObject({
      lengthM: expect.closeTo(20, 2),
      confidence: 49,
    });
  });

  test('a gradual runaway is cut back to where it passed walking speed', () => {
    const { lengthM } = addRunaway((timeS) => ({ x: timeS + 1.5 * timeS ** 2 }));
    expect(lengthM).toBeGreaterThanOrEqual(20);
    expect(lengthM).toBeLessThan(21.2);
  });

  test('a runaway is also found at 60 poses a second', () => {
    const poses = Array.from({ length: 1200 }, (_, index) => {
      const timeS = index / 60;
      return createPose(1000 * timeS, { x: timeS + 9 * Math.max(0, timeS - 10), y: 0, z: 0 });
    });
    expectLine(poses, 10, 49);
  });

  test('running is not a runaway', () => {
    expectLine(traceRoute(createRoute([0, 0], [50, 0]), 5), 50, 85);
  });
});
