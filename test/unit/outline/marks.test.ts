import { requireOutline } from '@/dev/bench/accuracy/methods';
import { createRectangleRoute, createRoute } from '@/dev/simulation/routes';
import { getDistance } from '@/measure/geometry/planVectors';
import type { PlanPoint } from '@/types/geometry';
import type { PathPoint } from '@/types/measurement';

import { analyseLine, analyseLoop, fitOutline, listSideLengths, tracePath } from './paths';

const FENCE_WITH_SHED = createRoute([0, 0], [4, 0], [4, 2], [7, 2], [7, 0], [12, 0]);
const PLOT_WITH_SHED = [...FENCE_WITH_SHED, ...createRoute([12, 8], [0, 8], [0, 0])];
const PLOT_FROM_MID_SIDE = createRoute([5, 0], [12, 0], [12, 8], [0, 8], [0, 0], [5, 0]);

function traceMarkedPath(route: PlanPoint[], ...coordinates: [number, number][]): PathPoint[] {
  const marks = createRoute(...coordinates);
  return tracePath(route).map((point) =>
    marks.some((mark) => getDistance(mark, point) < 0.045) ? { ...point, isCorner: true } : point,
  );
}

const fitLineSides = (path: PathPoint[]) => listSideLengths(fitOutline(analyseLine(path)));
const fitLoopSides = (path: PathPoint[]) => listSideLengths(fitOutline(analyseLoop(path)));

describe('marks on a line', () => {
  test('joins two marks straight whatever was walked between them', () => {
    const route = createRoute([0, 5], [0, 0], [6, -4], [12, 0], [12, 5]);
    expect(fitLineSides(traceMarkedPath(route, [0, 0], [12, 0]))).toEqual([5, 12, 5]);
  });

  test('keeps the detour "as walked"', () => {
    const analysis = analyseLine(traceMarkedPath(FENCE_WITH_SHED, [0, 0], [12, 0]));
    expect(requireOutline(analysis).sides).toMatchObject([{ lengthM: expect.closeTo(16, 0) }]);
  });

  test('divides a straight fence at both gate posts', () => {
    const route = createRoute([0, 0], [6, 0], [6.9, 0], [12, 0]);
    expect(fitLineSides(traceMarkedPath(route, [6, 0], [6.9, 0]))).toEqual([6, 0.9, 5.1]);
  });

  test('removes a detour between the start and the first mark', () => {
    const route = [...FENCE_WITH_SHED, { x: 12, z: 8 }];
    expect(fitLineSides(traceMarkedPath(route, [12, 0]))).toEqual([12, 8]);
  });

  test('keeps an unmarked corner after the last mark', () => {
    const route = createRoute([0, 0], [12, 0], [12, 8], [0, 8]);
    expect(fitLineSides(traceMarkedPath(route, [12, 0]))).toEqual([12, 8, 12]);
  });

  test('moves a mark that the phone made beyond a corner onto the corner', () => {
    const route = createRoute([0, 0], [6.3, 0], [6.2, 0.2], [6, 0.3], [6, 4]);
    expect(fitLineSides(traceMarkedPath(route, [6.3, 0]))).toEqual([6, 4]);
  });

  test('treats a double tap as one mark', () => {
    const route = createRoute([0, 0], [6, 0], [6, 0.2], [6, 4]);
    expect(fitLineSides(traceMarkedPath(route, [6, 0], [6, 0.2]))).toEqual([6, 4]);
  });

  test('makes no side between a mark and the end beside it', () => {
    const route = createRoute([0, 0], [5.8, 0], [6, 0]);
    expect(fitLineSides(traceMarkedPath(route, [5.8, 0]))).toEqual([6]);
  });
});

describe('marks on a loop', () => {
  test('counts the unmarked corner at which the walk began', () => {
    const path = traceMarkedPath(PLOT_WITH_SHED, [12, 0], [12, 8], [0, 8]);
    expect(fitLoopSides(path)).toEqual([12, 8, 12, 8]);
  });

  test('has the starting side once when the walk began in mid-side', () => {
    const path = traceMarkedPath(PLOT_FROM_MID_SIDE, [12, 0], [12, 8], [0, 8], [0, 0]);
    expect(fitLoopSides(path)).toEqual([12, 8, 12, 8]);
  });

  test('counts once a corner that was marked at the start and at the finish', () => {
    const path = traceMarkedPath(PLOT_WITH_SHED, [0, 0], [12, 0], [12, 8], [0, 8]);
    expect(fitLoopSides(path)).toEqual([12, 8, 12, 8]);
  });

  test('detects the other corners when only one is marked', () => {
    const path = traceMarkedPath(createRectangleRoute(12, 8), [12, 8]);
    expect(fitLoopSides(path)).toEqual([12, 8, 12, 8]);
  });

  test('joins two marks the shorter way round when the walk began between them', () => {
    const path = traceMarkedPath(PLOT_FROM_MID_SIDE, [12, 0], [0, 0]);
    expect(fitLoopSides(path)).toEqual([12, 8, 12, 8]);
  });
});
