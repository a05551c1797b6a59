import { analyseWalk, requireOutline } from '@/dev/bench/accuracy/methods';
import { createRectangleRoute, createRoute } from '@/dev/simulation/routes';
import { simulateWalk } from '@/dev/simulation/walker';

import { analyseLine, analyseLoop, fitOutline, linkRoutes, tracePath } from './paths';

const LINE = createRoute([0, 0], [20, 0]);

function analyseRamp(grade: number) {
  const getGroundHeight = (distanceM: number) => grade * distanceM;
  return analyseWalk(simulateWalk(LINE, { bobM: 0.05, getGroundHeight }), 'line');
}

test('gives the ground length and rise of a ramp', () => {
  expect(fitOutline(analyseRamp(0.3)).slope).toEqual({
    groundLengthM: expect.closeTo(Math.hypot(20, 6), 1),
    riseM: expect.closeTo(6, 1),
  });
});

test.each([0, 0.13])('is null at grade %d, despite the bob of walking', (grade) => {
  expect(requireOutline(analyseRamp(grade)).slope).toBeNull();
});

test('follows the scale factor', () => {
  const overrides = { hasStraightSides: true, isScaleApplied: true };
  expect(requireOutline(analyseRamp(0.3), overrides, 1.1).slope).toEqual({
    groundLengthM: expect.closeTo(Math.hypot(22, 6.6), 1),
    riseM: expect.closeTo(6.6, 1),
  });
});

test('is null when the only sloping side is a gap', () => {
  const path = tracePath([...LINE, { x: 20, z: 15 }]).map((point) => ({
    ...point,
    y: point.z / 2,
  }));
  const analysis = analyseLine(path);
  expect(requireOutline(analysis).slope).not.toBeNull();
  expect(requireOutline(analysis, { gapAnchorSeqs: [path.length - 1] }).slope).toBeNull();
});

test('ignores the height change across a skipped link', () => {
  const path = linkRoutes(LINE, 'skipped', createRoute([22, 0], [30, 0]));
  const analysis = analyseLine(path.map((point) => ({ ...point, y: point.x > 21 ? 3 : 0 })));
  expect(requireOutline(analysis).slope).toBeNull();
});

test('ignores the vertical drift between the ends of a loop', () => {
  const path = tracePath(createRectangleRoute(5, 4));
  const analysis = analyseLoop(path.map((point) => ({ ...point, y: point.seq / path.length })));
  expect(requireOutline(analysis).slope).toBeNull();
});
