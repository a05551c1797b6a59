import { parse as parseCsv } from 'csv-parse/sync';

import { replayWalk } from '@/dev/replay/replayWalk';
import { createArcRoute, createRectangleRoute } from '@/dev/simulation/routes';
import { simulateWalk } from '@/dev/simulation/walker';
import { buildOutline } from '@/measure/outline/buildOutline';
import { getPathAnalysis } from '@/measure/walk/analysisCache';
import { computeWalkFigures } from '@/measure/walk/walkFigures';
import { readDxf } from '@/test/support/readDxf';
import { createListCsv, createOutlineCsv } from '@/utils/export/csv';
import { createOutlineDxf } from '@/utils/export/dxf';
import { createFileName } from '@/utils/export/fileName';

function measureLoop(route, changes = {}) {
  const { measurement, points } = replayWalk(simulateWalk(route), 'loop');
  const analysis = getPathAnalysis(points, measurement.walk.closure);
  const adjustments = { ...measurement.walk.adjustments, ...changes };
  return {
    measurement: {
      ...measurement,
      ...computeWalkFigures(analysis, { ...measurement.walk, adjustments }),
    },
    outline: buildOutline(analysis, adjustments, 1),
  };
}

const readCsv = ({ content }) => parseCsv(content, { bom: true, columns: true, cast: true });
const RECTANGLE = measureLoop(createRectangleRoute(60, 20));
const renameRectangle = (name) => ({ ...RECTANGLE.measurement, name });

describe.each([
  ['a loop as walked', RECTANGLE],
  [
    'straight sides with a gap',
    measureLoop(createRectangleRoute(9, 6), { hasStraightSides: true, gapAnchorSeqs: [110] }),
  ],
  [
    'a curved shape with an offset',
    measureLoop([...createArcRoute({ x: 0, z: 5 }, 5, -Math.PI / 2, Math.PI / 2), { x: 0, z: 0 }], {
      edgeOffsetM: 0.5,
    }),
  ],
])('%s', (_, { measurement, outline }) => {
  test('reads back from DXF with the same perimeter and area', () => {
    const drawing = readDxf(createOutlineDxf(measurement, outline).content);
    expect(drawing.outlineLengthM).toBeCloseTo(measurement.perimeterM, 2);
    expect(Math.abs(drawing.signedAreaM2)).toBeCloseTo(measurement.areaM2, 2);
  });

  test('reads back from CSV with the same perimeter and area', () => {
    const rows = readCsv(createOutlineCsv(measurement, outline));
    const countedSides = rows.filter((row) => row.record === 'side' && row.is_gap === 'false');
    const points = rows.filter((row) => row.record === 'point');
    const doubledAreaM2 = points.reduce((sum, b, index) => {
      const a = points.at(index - 1);
      return sum + a.x_m * b.y_m - b.x_m * a.y_m;
    }, 0);
    expect(countedSides.reduce((sum, row) => sum + row.length_m, 0)).toBeCloseTo(
      measurement.perimeterM,
      2,
    );
    expect(Math.abs(doubledAreaM2) / 2).toBeCloseTo(measurement.areaM2, 2);
  });
});

describe('DXF', () => {
  const { measurement, outline } = RECTANGLE;
  const drawing = readDxf(createOutlineDxf(measurement, outline).content);

  test('is in metres', () => {
    expect(drawing.unitCode).toBe(6);
  });

  test('keeps a clockwise walk clockwise', () => {
    expect(drawing.signedAreaM2).toBeLessThan(0);
  });

  test('has the method, confidence and notice on the label layer', () => {
    expect(drawing.labels).toEqual(
      expect.arrayContaining([
        `Method: ${measurement.method}`,
        'Confidence: High (100/100)',
        measurement.notice,
      ]),
    );
  });

  test.each([
    ['Café "Süd" 🌳', 'Café "Süd" 🌳'],
    ['a\n0\r\nEOF', 'a 0 EOF'],
    ['50%%d', '50%%%%%%d'],
    ['a^Jb', 'a^ Jb'],
    ['\\U+0041', '\\U+005CU+0041'],
  ])('writes the name %j as the literal text %j', (name, expected) => {
    const { labels } = readDxf(createOutlineDxf(renameRectangle(name), outline).content);
    expect(labels).toEqual(expect.arrayContaining([expected, measurement.notice]));
  });
});

describe.each([
  ['the outline CSV', (measurement) => createOutlineCsv(measurement, RECTANGLE.outline)],
  ['the list CSV', (measurement) => createListCsv([measurement])],
])('%s', (_, createFile) => {
  test('starts with a byte order mark, for Excel', () => {
    expect(createFile(RECTANGLE.measurement).content[0]).toBe('\ufeff');
  });

  test('has the method, confidence and notice', () => {
    const { method, confidence, notice } = RECTANGLE.measurement;
    expect(readCsv(createFile(RECTANGLE.measurement))[0]).toMatchObject({
      method,
      confidence,
      notice,
    });
  });

  test.each(['Café, "Süd"', 'two\nlines', 'a/b\\c', 'גינה 🌳'])('keeps the name %j', (name) => {
    expect(readCsv(createFile(renameRectangle(name)))[0].name).toBe(name);
  });

  test.each(['=1+1', '+1', '-1+A1', '@SUM(A1)', '=1\n+1', '\t=1'])('marks %j as text', (name) => {
    expect(readCsv(createFile(renameRectangle(name)))[0].name).toBe(`'${name}`);
  });
});

test.each([
  ['Café Süd', 'Café Süd.dxf'],
  ['../../etc/passwd', 'etc passwd.dxf'],
  ['=1+1', '1+1.dxf'],
  ['a\n"b": [50%]?', 'a b 50.dxf'],
  ['photo\u202egnp', 'photognp.dxf'],
  ['CON', 'Loop 1.dxf'],
  ['///', 'Loop 1.dxf'],
])('the name %j makes the file name %j', (name, expected) => {
  expect(createFileName(renameRectangle(name), 'dxf')).toBe(expected);
});
