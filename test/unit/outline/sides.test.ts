import { requireOutline } from '@/dev/bench/accuracy/methods';
import { createStadium } from '@/dev/bench/accuracy/shapes';
import {
  createArcRoute,
  createCircleRoute,
  createRectangleRoute,
  createRoute,
} from '@/dev/simulation/routes';
import { PLAN_ORIGIN } from '@/measure/geometry/planVectors';
import { getPolylineLength } from '@/measure/geometry/polyline';

import {
  analyseLine,
  analyseLoop,
  fitOutline,
  fitWalk,
  linkRoutes,
  listSideLengths,
  listSideShapes,
  tracePath,
} from './paths';

describe('straight sides', () => {
  test.each([0, 0.8])(
    'finds the true corners of a walk with corner rounding %d m',
    (cornerRoundingM) => {
      const outline = fitWalk(createRectangleRoute(5, 4), 'loop', { cornerRoundingM, wanderM: 0 });
      expect(listSideLengths(outline)).toEqual([5, 4, 5, 4]);
    },
  );

  test('ignores a stop to look around', () => {
    const outline = fitWalk(createRoute([0, 0], [10, 0]), 'line', { lookAroundAtM: [4] });
    expect(listSideLengths(outline)).toEqual([10]);
  });

  test('has the starting side once when a loop begins in mid-side', () => {
    const route = createRoute([3, 0], [8, 0], [8, 5], [0, 5], [0, 0], [3, 0]);
    expect(listSideLengths(fitOutline(analyseLoop(tracePath(route))))).toEqual([8, 5, 8, 5]);
  });

  test('makes no side of a sideways closure gap', () => {
    const route = createRoute([9, 0], [20, 0], [20, 15], [0, 15], [0, 0.9], [9, 0.9]);
    expect(fitOutline(analyseLoop(tracePath(route))).sides).toHaveLength(4);
  });

  test('finds 1.5 m sides around a reflex corner', () => {
    const route = createRoute([0, 0], [9, 0], [9, 5], [7.5, 5], [7.5, 6.5], [0, 6.5], [0, 0]);
    expect(listSideLengths(fitOutline(analyseLoop(tracePath(route))))).toEqual([
      9, 5, 1.5, 1.5, 7.5, 6.5,
    ]);
  });

  test('finds a 10° corner between long sides', () => {
    const outline = fitWalk(createRoute([0, 0], [40, 0], [70, 5.3]), 'line');
    expect(listSideShapes(outline)).toEqual(['straight', 'straight']);
  });

  test('keeps a 100 m side straight through 3° of heading drift', () => {
    const route = Array.from({ length: 101 }, (_, x) => ({ x, z: 0.00026 * x * x }));
    expect(listSideShapes(fitWalk(route, 'line'))).toEqual(['straight']);
  });

  test('counts both ways of an out-and-back walk', () => {
    const outline = fitOutline(analyseLine(tracePath(createRoute([0, 0], [10, 0], [4, 0]))));
    expect(listSideLengths(outline).map(Math.round)).toEqual([10, 6]);
  });
});

describe('curves', () => {
  test.each([0.5, 1, 3, 10, 50])('finds no straight side on a circle of radius %d m', (radiusM) => {
    const outline = fitWalk(createCircleRoute(radiusM), 'loop', { wanderM: 0.1 });
    expect(listSideShapes(outline)).toEqual(['curved']);
  });

  test.each([0.35, 0.38, 0.41, 0.6])('keeps the girth of a trunk of radius %d m', (radiusM) => {
    const outline = fitWalk(createCircleRoute(radiusM), 'loop', {
      reachM: 0,
      wanderM: 0,
      swayM: 0,
      speedMps: 0.3,
      cornerRoundingM: 0,
    });
    expect(outline.lengthM / (2 * Math.PI * radiusM)).toBeCloseTo(1, 1);
  });

  test('removes sway and a look around from a curve', () => {
    const outline = fitWalk(createCircleRoute(5), 'loop', { swayM: 0.04, lookAroundAtM: [9] });
    expect(outline.lengthM / (10 * Math.PI)).toBeCloseTo(1, 2);
  });

  test('divides a D into its arc and its diameter', () => {
    const arc = createArcRoute(PLAN_ORIGIN, 4, 0, Math.PI);
    expect(fitOutline(analyseLoop(tracePath([...arc, arc[0]]))).sides).toMatchObject([
      { shape: 'curved', lengthM: expect.closeTo(4 * Math.PI, 1) },
      { shape: 'straight', lengthM: expect.closeTo(8, 1) },
    ]);
  });

  test('divides a stadium into two bends and two straights', () => {
    const { route } = createStadium(3, 10);
    expect(listSideShapes(fitWalk(route, 'loop')).sort()).toEqual([
      'curved',
      'curved',
      'straight',
      'straight',
    ]);
  });

  test('does not lengthen a wavy edge into a zigzag', () => {
    const route = Array.from({ length: 300 }, (_, index) => ({
      x: index / 10,
      z: 2 * Math.sin(index / 18),
    }));
    expect(fitWalk(route, 'line').lengthM / getPolylineLength(route)).toBeLessThan(1.02);
  });
});

describe('untracked segments', () => {
  const firstRoute = createRoute([0, 0], [5, 0]);
  const secondRoute = createRoute([5, 4], [11, 4]);

  test('leaves a skipped link out of every side', () => {
    const analysis = analyseLine(linkRoutes(firstRoute, 'skipped', secondRoute));
    expect(listSideLengths(requireOutline(analysis))).toEqual([5, 6]);
  });

  test('makes a bridged link a straight side', () => {
    const { sides } = fitOutline(analyseLine(linkRoutes(firstRoute, 'bridged', secondRoute)));
    expect(sides[1]).toMatchObject({
      shape: 'straight',
      isBridged: true,
      lengthM: expect.closeTo(4),
    });
  });

  test('gives a bridged link a walked run of its own', () => {
    const { walkedRuns } = analyseLine(linkRoutes(firstRoute, 'bridged', secondRoute));
    expect(walkedRuns.map((run) => run.isBridged)).toEqual([false, true, false]);
  });

  test('bridges the side that an open loop did not walk', () => {
    const { sides } = fitOutline(analyseLoop(tracePath(createRectangleRoute(5, 4).slice(0, -1))));
    expect(sides.map((side) => side.isBridged)).toEqual([false, false, false, true]);
  });
});
