import { createOrientation } from '@/dev/simulation/poses';
import { createCamera, projectPoint, projectPolyline } from '@/measure/geometry/camera';

const LENS = { scaleX: 1, scaleY: 1, offsetX: 0, offsetY: 0, width: 200, height: 200 };
const CAMERA_POSITION = { x: 0, y: 1, z: 0 };
const CAMERA = createCamera(CAMERA_POSITION, { x: 0, y: 0, z: 0, w: 1 });

test('ground ahead and to the right is drawn low and to the right', () => {
  expect(projectPoint(CAMERA, LENS, { x: 1, y: 0, z: -2 })).toEqual({ x: 150, y: 150 });
});

test('a point behind the camera is not drawn', () => {
  expect(projectPoint(CAMERA, LENS, { x: 0, y: 0, z: 2 })).toBeNull();
});

test('a line that passes under the camera leaves by the bottom edge', () => {
  const [[start, end]] = projectPolyline(CAMERA, LENS, [
    { x: 0, y: 0, z: -4 },
    { x: 0, y: 0, z: 4 },
  ]);
  expect(start).toEqual({ x: 100, y: 125 });
  expect(end.y).toBeGreaterThan(LENS.height);
});

test('a line that goes behind the camera and returns is drawn in two parts', () => {
  const line = [
    { x: -1, y: 0, z: -4 },
    { x: 0, y: 0, z: 4 },
    { x: 1, y: 0, z: -4 },
  ];
  expect(projectPolyline(CAMERA, LENS, line)).toHaveLength(2);
});

test('a realigned camera looks along its heading in the path frame', () => {
  const camera = createCamera(CAMERA_POSITION, createOrientation(0, 0), Math.PI / 2);
  expect(projectPoint(camera, LENS, { x: 0, y: 1, z: 5 }).x).toBeCloseTo(100, 9);
});
