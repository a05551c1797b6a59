import { areaPathsD, EndType, inflatePathsD, JoinType } from 'clipper2-ts';
import fc from 'fast-check';

import { NO_ADJUSTMENTS, requireOutline } from '@/dev/bench/accuracy/methods';
import {
  createArcRoute,
  createCircleRoute,
  createRectangleRoute,
  createRoute,
} from '@/dev/simulation/routes';
import { PLAN_ORIGIN, rotatePoint } from '@/measure/geometry/planVectors';
import { getPolylineLength, getSignedArea } from '@/measure/geometry/polyline';
import { buildOutline } from '@/measure/outline/buildOutline';
import { offsetSides } from '@/measure/outline/offset/offsetSides';
import { setSideOffset } from '@/measure/outline/sideAdjustments';
import type { PlanPoint } from '@/types/geometry';

import { analyseLine, analyseLoop, fitOutline, listSideLengths, tracePath } from './paths';

const RECTANGLE = createRectangleRoute(5, 4);

function listPolygonSides(corners: PlanPoint[]): PlanPoint[][] {
  return corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]]);
}

describe.each([false, true])('edge offset with hasStraightSides %s', (hasStraightSides) => {
  function offsetRoute(route: PlanPoint[], edgeOffsetM: number) {
    return buildOutline(
      analyseLoop(tracePath(route)),
      { ...NO_ADJUSTMENTS, hasStraightSides, edgeOffsetM },
      1,
    );
  }

  test.each([
    ['clockwise', RECTANGLE],
    ['anticlockwise', [...RECTANGLE].reverse()],
  ])('shrinks a loop that was walked %s outside the edge', (_, route) => {
    expect(offsetRoute(route, 0.5)?.areaM2).toBeCloseTo(12, 1);
  });

  test('keeps corners sharp when it enlarges a loop', () => {
    expect(offsetRoute(RECTANGLE, -0.5)?.lengthM).toBeCloseTo(22, 1);
  });

  test.each([0.5, -0.5, 2])('keeps a circle round at %d m', (offsetM) => {
    const outline = offsetRoute(createCircleRoute(3.5), offsetM);
    expect(outline?.lengthM).toBeCloseTo(2 * Math.PI * (3.5 - offsetM), 1);
  });

  test.each([2.1, 3, 20])('returns null when %d m collapses a rectangle', (offsetM) => {
    expect(offsetRoute(RECTANGLE, offsetM)).toBeNull();
  });

  test.each([1, 1.5, 5])('returns null when %d m collapses a circle', (offsetM) => {
    expect(offsetRoute(createCircleRoute(1), offsetM)).toBeNull();
  });

  test('returns null when the shape splits in two', () => {
    const hourglass = createRoute([0, 0], [6, 3], [12, 0], [12, 7], [6, 4], [0, 7], [0, 0]);
    expect(offsetRoute(hourglass, 0.6)).toBeNull();
  });

  test('returns null for a figure of eight', () => {
    expect(offsetRoute(createRoute([0, 0], [12, 8], [12, 0], [0, 5], [0, 0]), 0.3)).toBeNull();
  });
});

test('ignores the offset on a line', () => {
  const analysis = analyseLine(tracePath(createRoute([0, 0], [5, 0], [5, 4])));
  expect(listSideLengths(fitOutline(analysis, { edgeOffsetM: 0.5 }))).toEqual([5, 4]);
});

test('moves only the side that has its own offset', () => {
  const analysis = analyseLoop(tracePath(RECTANGLE));
  const adjustments = setSideOffset(analysis, NO_ADJUSTMENTS, analysis.sides[0].anchorSeq, -1.2);
  expect(listSideLengths(fitOutline(analysis, adjustments))).toEqual([5, 5.2, 5, 5.2]);
});

test('cuts a curved neighbour where a single side moves into it', () => {
  // A circle of radius 5 m with a chord 4 m from the centre, which moves to 3 m from it.
  const arc = createArcRoute(PLAN_ORIGIN, 5, Math.acos(0.8), 2 * Math.PI - Math.acos(0.8));
  const sides = offsetSides([arc, [arc[arc.length - 1], arc[0]]], [0, 1]);
  expect(sides?.map(getPolylineLength)).toEqual([
    expect.closeTo(10 * (Math.PI - Math.acos(0.6)), 1),
    expect.closeTo(8, 1),
  ]);
});

test('gives the exact area, or null, for four separate offsets of a rectangle', () => {
  const offsets = fc.array(fc.constantFrom(-2, 0, 0.7, 1.6, 2.7, 3.6, 9), {
    minLength: 4,
    maxLength: 4,
  });
  const property = fc.property(offsets, (offsetsM) => {
    const widthM = 5 - offsetsM[1] - offsetsM[3];
    const depthM = 4 - offsetsM[0] - offsetsM[2];
    const sides = offsetSides(listPolygonSides(RECTANGLE.slice(0, -1)), offsetsM);
    expect(sides && getSignedArea(sides.flat())).toEqual(
      widthM > 0 && depthM > 0 ? expect.closeTo(widthM * depthM) : null,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('scales the path but not the offset', () => {
  const overrides = { hasStraightSides: true, edgeOffsetM: 0.5, isScaleApplied: true };
  const outline = requireOutline(analyseLoop(tracePath(RECTANGLE)), overrides, 1.1);
  expect(listSideLengths(outline)).toEqual([4.5, 3.4, 4.5, 3.4]);
});

test('gives the steps between collinear sides to the side that moved', () => {
  const corners = createRoute([0, 0], [3, 0], [5, 0], [9, 0], [9, 6], [0, 6]);
  const sides = offsetSides(listPolygonSides(corners), [0, -1, 0, 0, 0, 0]);
  expect(sides?.map(getPolylineLength)).toEqual([3, 4, 4, 6, 9, 6]);
});

test('keeps a side that the offset removes, with length 0', () => {
  const corners = createRoute([0, 0], [9, 0], [10, 1], [10, 10], [0, 10]);
  const sides = offsetSides(listPolygonSides(corners), [2, 2, 2, 2, 2]);
  expect(sides?.map(getPolylineLength)).toEqual([6, 0, 6, 6, 6]);
});

test("agrees with Clipper's mitred offset when all sides move equally", () => {
  const radii = fc.array(fc.integer({ min: 8, max: 14 }), { minLength: 4, maxLength: 12 });
  const property = fc.property(radii, fc.constantFrom(-2, -0.5, 0.5, 2), (radiiM, offsetM) => {
    const corners = radiiM.map((x, index) =>
      rotatePoint({ x, z: 0 }, (2 * Math.PI * index) / radiiM.length),
    );
    const path = corners.map(({ x, z }) => ({ x, y: z }));
    const expected = inflatePathsD([path], -offsetM, JoinType.Miter, EndType.Polygon, 6, 4);
    const sides = offsetSides(
      listPolygonSides(corners),
      corners.map(() => offsetM),
    );
    expect(getSignedArea(sides?.flat() ?? [])).toBeCloseTo(areaPathsD(expected), 1);
  });
  fc.assert(property, { seed: 1 });
});
