import { createArcRoute, createCircleRoute, createRectangleRoute } from '@/dev/simulation/routes';
import { addPoseJump, simulateWalk } from '@/dev/simulation/walker';
import { finishWalk } from '@/measure/walk/finishWalk';
import { addWalkPose } from '@/measure/walk/liveSession';
import { getWalkStatus } from '@/measure/walk/walkStatus';
import {
  createStartedWalk,
  getFinishedResult,
  measurePoses,
  tracePath,
  traceRoute,
  walkThrough,
} from '@/test/support/walks';

const CORNERS = [
  [0, 0],
  [5, 0],
  [5, 4],
  [0, 4],
];
const RECTANGLE = measurePoses('loop', tracePath(...CORNERS, [0, 0]));
const LAPS_REASON = 'went round more than once, so the last full lap is used';

describe('figures', () => {
  test('a circle gives its perimeter, area, diameter and radius', () => {
    const loop = measurePoses('loop', traceRoute(createCircleRoute(10)));
    expect(loop.perimeterM).toBeCloseTo(20 * Math.PI, 1);
    expect(loop.areaM2).toBeCloseTo(100 * Math.PI, 0);
    expect(loop.diameterM).toBeCloseTo(loop.perimeterM / Math.PI, 9);
    expect(loop.radiusM).toBeCloseTo(loop.diameterM / 2, 9);
  });

  test('the last point joins the start, and the gap is recorded', () => {
    const loop = measurePoses('loop', tracePath(...CORNERS, [0, 0.8]));
    expect(loop.closureGapM).toBeCloseTo(0.8, 3);
    expect(loop.perimeterM).toBeCloseTo(RECTANGLE.perimeterM, 3);
  });

  test.each([
    [
      'a corner',
      [
        [0, 0],
        [8, 4],
        [8, 0],
        [0, 4],
        [0, 0],
      ],
    ],
    [
      'the crossing',
      [
        [4, 2],
        [8, 4],
        [8, 0],
        [0, 4],
        [0, 0],
        [4, 2],
      ],
    ],
  ])('a figure of eight begun at %s has the area of both lobes', (_, coordinates) => {
    const loop = measurePoses('loop', tracePath(...coordinates));
    expect(loop.areaM2).toBeCloseTo(16, 0);
    expect(loop.confidenceReasons).toEqual(['path crosses itself']);
  });

  test('a walk out and back is rated Low', () => {
    expect(measurePoses('loop', tracePath([0, 0], [6, 0], [0, 0])).confidenceLevel).toBe('low');
  });

  test('a sliver under 1% of the area raises no reason', () => {
    const poses = tracePath([0, 0], [10.6, 0], [10.6, -0.6], [10, -0.6], [10, 8], [0, 8], [0, 0]);
    expect(measurePoses('loop', poses).confidenceReasons).toEqual([]);
  });

  test.each([
    ['2 m of perimeter', traceRoute(createCircleRoute(0.28), 0.55)],
    ['20 points', traceRoute(createCircleRoute(0.45), 1.8)],
  ])('a loop under %s is too short', (_, poses) => {
    expect(measurePoses('loop', poses)).toEqual({ error: 'Too short to measure' });
  });
});

describe('walking past the start', () => {
  test.each([
    ['1 m along the first side', [1, 0]],
    ['3 m along the first side', [3, 0]],
    ['0.9 m straight on', [0, -0.9]],
  ])('%s is trimmed', (_, end) => {
    const loop = measurePoses('loop', tracePath(...CORNERS, [0, 0], end));
    expect(loop.perimeterM).toBeCloseTo(RECTANGLE.perimeterM, 3);
    expect(loop.confidenceReasons).toEqual([]);
  });

  test.each(
    [0.4, 3, 30].flatMap((radiusM) => [1.4, 1.8, 2, 2.5, 4].map((laps) => [laps, radiusM])),
  )('%d laps of radius %d m give one lap, with a reason', (lapCount, radiusM) => {
    const measureLaps = (laps) =>
      measurePoses('loop', simulateWalk(createCircleRoute(radiusM, laps), { speedMps: 0.6 }));
    const loop = measureLaps(lapCount);
    expect(Math.abs(loop.perimeterM - measureLaps(1).perimeterM)).toBeLessThan(0.35);
    expect(loop.confidenceReasons).toContain(LAPS_REASON);
  });

  test.each([
    ['one lap, 1.5 m straight on and back', [...CORNERS, [0, -1.5], [0, 0]]],
    ['two laps and 1.5 m straight on', [...CORNERS, ...CORNERS, [0, -1.5]]],
    ['two laps, 1 m along and back', [...CORNERS, ...CORNERS, [0, 0], [1, 0], [0, 0]]],
    ['a lead-in and two laps', [[-6, 0], ...CORNERS, ...CORNERS, [0, 0]]],
  ])('%s give one lap', (_, coordinates) => {
    const { perimeterM } = measurePoses('loop', tracePath(...coordinates));
    expect(Math.abs(perimeterM - RECTANGLE.perimeterM)).toBeLessThan(0.15);
  });

  test('a second lap with a detour is not added to the first', () => {
    const poses = tracePath(
      ...CORNERS,
      [0, 0],
      [5, 0],
      [5, 1],
      [8, 1],
      [8, 3],
      [5, 3],
      [5, 4],
      [0, 4],
      [0, 0],
    );
    expect(measurePoses('loop', poses)).toMatchObject({
      areaM2: expect.closeTo(26, 1),
      confidenceReasons: [LAPS_REASON],
    });
  });

  test('an overshoot is trimmed when drift is over the threshold', () => {
    const poses = tracePath([0, 0], [20, 0], [20, 10], [0, 10], [0, 1.2], [5, 1.2]);
    expect(measurePoses('loop', poses).perimeterM).toBeCloseTo(60, 0);
  });

  test('a small figure of eight keeps both lobes', () => {
    const lobe = createCircleRoute(0.45);
    const poses = traceRoute([...lobe, ...lobe.slice(1).map(({ x, z }) => ({ x, z: -z }))], 0.6);
    expect(measurePoses('loop', poses).perimeterM).toBeCloseTo(4 * Math.PI * 0.45, 0);
  });

  test("a horseshoe's inner edge is not a second lap", () => {
    const outerEdge = createArcRoute({ x: 0, z: 0 }, 5, 0.08, 2 * Math.PI - 0.08);
    const innerEdge = createArcRoute({ x: 0, z: 0 }, 4.2, 2 * Math.PI - 0.08, 0.08);
    const loop = measurePoses('loop', traceRoute([...outerEdge, ...innerEdge, outerEdge[0]]));
    expect(loop.areaM2).toBeCloseTo((Math.PI - 0.08) * (5 ** 2 - 4.2 ** 2), 0);
  });

  test('of two different laps, the last is used', () => {
    const poses = tracePath(...CORNERS, [0, 0], [5.5, 0], [5.5, 4.5], [0, 4.5], [0, 0]);
    expect(measurePoses('loop', poses).areaM2).toBeCloseTo(5.5 * 4.5, 1);
  });

  test.each([0.5, 2, 5, 9])('a narrow bed begun %d m along keeps both of its ends', (startM) => {
    const poses = tracePath([startM, 0], [10, 0], [10, 0.7], [0, 0.7], [0, 0], [startM - 0.2, 0]);
    expect(measurePoses('loop', poses).areaM2).toBeCloseTo(7, 1);
  });
});

describe('an open loop', () => {
  function walkOpenLoop(...coordinates) {
    const session = createStartedWalk({ mode: 'loop' });
    walkThrough(session, ...coordinates);
    return session;
  }

  test('prompts with the scores before and after', () => {
    expect(finishWalk(walkOpenLoop([5, 0], [5, 4], [0, 4], [0, 3]))).toEqual({
      type: 'openLoop',
      gapM: 3,
      scoreBefore: 90,
      scoreAfter: 70,
      canSpreadGap: false,
    });
  });

  test('closed anyway lists both deductions', () => {
    const result = getFinishedResult(walkOpenLoop([5, 0], [5, 4], [0, 4], [0, 3]), 'closeAnyway');
    expect(result.confidenceReasons).toEqual([
      'closure gap is over 2% of the perimeter (−10)',
      'closed anyway, away from the start (−20)',
    ]);
  });

  test('with a gap within 2% closes as drift at no cost', () => {
    const result = getFinishedResult(
      walkOpenLoop([50, 0], [50, 40], [0, 40], [0, 3]),
      'backAtStart',
    );
    expect(result).toMatchObject({ confidence: 100, closureGapM: 3 });
    expect(result.walk.closure.drift).toEqual({ x: 0, z: -3 });
  });
});

describe('pose jumps', () => {
  const poses = traceRoute(createRectangleRoute(20, 10));

  test('a loop closes by its de-jumped position', () => {
    const loop = measurePoses('loop', addPoseJump(poses, 100, { x: 0, y: 0, z: -6 }));
    expect(loop).toMatchObject({ closureGapM: expect.closeTo(0, 2), confidence: 85 });
    expect(loop.areaM2).toBeCloseTo(200, 1);
  });

  test('a jump that corrects drift is spread along the path, and is no side', () => {
    const drifting = poses.map((pose, index) => ({ ...pose, x: pose.x + index / 200 }));
    const loop = measurePoses('loop', addPoseJump(drifting, 580, { x: -3, y: 0, z: 0 }));
    expect(loop).toMatchObject({ closureGapM: expect.closeTo(0, 2), confidence: 85 });
    expect(loop.perimeterM).toBeCloseTo(60, 0);
  });

  test('a jump in the second lap does not double the perimeter', () => {
    const twoLaps = tracePath(...CORNERS, ...CORNERS, [0, 0]);
    const loop = measurePoses('loop', addPoseJump(twoLaps, 200, { x: 4, y: 0, z: 4 }));
    expect(loop.perimeterM).toBeCloseTo(RECTANGLE.perimeterM, 1);
  });
});

describe('the Close loop hint', () => {
  /** The fraction of the walk at which the hint first shows, or a negative number. */
  function findFirstHint(poses) {
    const session = createStartedWalk({ mode: 'loop' });
    const hintIndex = poses.findIndex((pose) => {
      addWalkPose(session, pose);
      return getWalkStatus(session).canCloseLoop;
    });
    return hintIndex / poses.length;
  }

  test.each([
    ['a rectangle', tracePath(...CORNERS, [0, 0])],
    ['a trunk that never leaves the threshold', traceRoute(createCircleRoute(0.45), 0.6)],
    [
      'a narrow bed begun in mid-side',
      tracePath([0, 0], [5, 0], [5, 0.7], [-5, 0.7], [-5, 0], [0, 0]),
    ],
  ])('first shows near the end of %s', (_, poses) => {
    expect(findFirstHint(poses)).toBeGreaterThan(0.8);
  });

  test('never shows on a walk out and back', () => {
    expect(findFirstHint(tracePath([0, 0], [6, 0], [0, 0]))).toBeLessThan(0);
  });
});
