import { createChimneyRoom, createNotchedRoom, createStadium } from '@/dev/bench/accuracy/shapes';
import { createArcRoute, createRectangleRoute, createRoute } from '@/dev/simulation/routes';
import type { Outline } from '@/types/outline';

import { analyseLoop, fitOutline, fitWalk, listSideShapes, tracePath } from './paths';

const SIDE_TOLERANCE_M = 0.15;

function expectStraightSides(outline: Outline, expectedLengthsM: number[]): void {
  expect(listSideShapes(outline)).toEqual(expectedLengthsM.map(() => 'straight'));
  const errorsM = outline.sides.map((side, index) => side.lengthM - expectedLengthsM[index]);
  expect(Math.max(...errorsM.map(Math.abs))).toBeLessThan(SIDE_TOLERANCE_M);
}

describe.each([1, 2, 3, 4, 5])('seed %d', (seed) => {
  describe.each([0, 0.3])('corner rounding %d m', (cornerRoundingM) => {
    const options = { seed, cornerRoundingM };

    test.each([1, 1.2])('finds both ends of a raised bed %d m wide', (widthM) => {
      const outline = fitWalk(createRectangleRoute(8, widthM), 'loop', options);
      expectStraightSides(outline, [8, widthM, 8, widthM]);
    });

    test('finds both sides of a 1 m notch', () => {
      const outline = fitWalk(createNotchedRoom(1).route, 'loop', options);
      expectStraightSides(outline, [8, 5, 1, 1, 7, 6]);
    });

    test('finds a 1 m step in a fence', () => {
      const outline = fitWalk(createRoute([0, 0], [6, 0], [6, 1], [11, 1]), 'line', options);
      expect(listSideShapes(outline)).toEqual(['straight', 'straight', 'straight']);
      expect(Math.abs(outline.sides[1].lengthM - 1)).toBeLessThan(SIDE_TOLERANCE_M);
    });
  });

  test('finds the three sides of a chimney breast', () => {
    const outline = fitWalk(createChimneyRoom(1).route, 'loop', { seed, cornerRoundingM: 0 });
    expectStraightSides(outline, [6, 4, 2, 1, 1.5, 1, 2.5, 4]);
  });

  test('does not square a slanted end', () => {
    const route = createRoute([0, 0], [6, 0], [6.7, 1.5], [0, 1.5], [0, 0]);
    expectStraightSides(fitWalk(route, 'loop', { seed, cornerRoundingM: 0 }), [6, 1.66, 6.7, 1.5]);
  });

  test('keeps a U-turn of radius 0.5 m as one curve', () => {
    const bend = createArcRoute({ x: 0, z: 6 }, 0.5, 0, Math.PI);
    const outline = fitWalk([{ x: 0.5, z: 0 }, ...bend, { x: -0.5, z: 0 }], 'line', { seed });
    expect(listSideShapes(outline)).toEqual(['straight', 'curved', 'straight']);
  });

  test('keeps the round ends of a stadium 2 m wide', () => {
    const outline = fitWalk(createStadium(1, 6).route, 'loop', { seed });
    expect(listSideShapes(outline).sort()).toEqual(['curved', 'curved', 'straight', 'straight']);
  });
});

test('finds a 1 m notch that the phone itself traced', () => {
  const outline = fitOutline(analyseLoop(tracePath(createNotchedRoom(1).route)));
  expectStraightSides(outline, [8, 5, 1, 1, 7, 6]);
});
