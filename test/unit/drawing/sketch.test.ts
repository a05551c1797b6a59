import { createArcRoute, createRoute } from '@/dev/simulation/routes';
import { getDistance } from '@/measure/geometry/planVectors';
import { IMPERIAL } from '@/test/support/measurements';
import { getScaleBar } from '@/utils/drawing/scaleBar';
import { layOutSideLabels } from '@/utils/drawing/sideLabels';
import { createSketchModel } from '@/utils/drawing/sketchModel';
import { convertToPlan, convertToScreen, fitViewport } from '@/utils/drawing/viewport';
import { applyZoom, NO_ZOOM, scaleZoom } from '@/utils/drawing/zoom';

const SIZE = { width: 320, height: 240 };

function sketchRoute(route) {
  const sides = route.slice(1).map((end, index) => ({
    shape: 'straight',
    points: [route[index], end],
    lengthM: getDistance(route[index], end),
  }));
  const model = createSketchModel({ sides, walkedRuns: [] });
  return { model, viewport: fitViewport(model.bounds, SIZE, { width: 50, height: 30 }) };
}

test('a right turn on the ground is a right turn in the sketch', () => {
  // With +y up and the camera facing -z, +x is to the walker's right.
  const { model, viewport } = sketchRoute(createRoute([0, 0], [0, -8], [3, -8]));
  const [start, corner] = model.sides[0].points.map((point) => convertToScreen(viewport, point));
  const end = convertToScreen(viewport, model.sides[1].points[1]);
  expect(corner.x).toBeGreaterThan(start.x);
  expect(end.y).toBeGreaterThan(corner.y);
});

test('the labels of many short sides do not overlap', () => {
  const route = createArcRoute({ x: 0, z: 0 }, 10, 0, 2 * Math.PI).filter(
    (_, index) => index % 4 === 0,
  );
  const { model, viewport } = sketchRoute(route);
  const labels = layOutSideLabels(model.sides, viewport, [], () => '1.4 m');
  const overlappingLabels = labels.filter((a) =>
    labels.some((b) => a !== b && Math.abs(a.x - b.x) < a.width && Math.abs(a.y - b.y) < a.height),
  );
  expect(labels.length).toBeGreaterThan(10);
  expect(overlappingLabels).toEqual([]);
});

test("the scale bar is a round number of the user's unit, drawn to scale", () => {
  const bar = getScaleBar({ ...SIZE, pointsPerMetre: 10 }, IMPERIAL);
  expect(bar).toMatchObject({ text: '20 ft', length: expect.closeTo(60.96, 9) });
});

test('zooming keeps the point under the fingers still', () => {
  const { viewport } = sketchRoute(createRoute([0, 0], [8, 0], [8, 5]));
  const focus = { x: 70, y: 200 };
  const { x, z } = convertToPlan(viewport, focus);
  const zoomedViewport = applyZoom(viewport, scaleZoom(NO_ZOOM, SIZE, 3, focus));
  expect(convertToPlan(zoomedViewport, focus)).toEqual({
    x: expect.closeTo(x, 9),
    z: expect.closeTo(z, 9),
  });
});
