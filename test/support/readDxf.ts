import DxfParser from 'dxf-parser';

function listSegments({ vertices, shape: isClosed }) {
  const ends = isClosed ? [...vertices.slice(1), vertices[0]] : vertices.slice(1);
  return ends.map((end, index) => [vertices[index], end]);
}

/** Measures a DXF file with an independent parser, and none of the app's geometry. */
export function readDxf(text) {
  const { entities, header } = new DxfParser().parseSync(text);
  const measureLayer = (layer) =>
    entities
      .filter((entity) => entity.layer === layer)
      .flatMap(listSegments)
      .reduce((sum, [a, b]) => sum + Math.hypot(b.x - a.x, b.y - a.y), 0);
  return {
    unitCode: header.$INSUNITS,
    outlineLengthM: measureLayer('OUTLINE'),
    gapLengthM: measureLayer('GAPS'),
    /** Negative when clockwise. */
    signedAreaM2: entities
      .filter((entity) => entity.shape)
      .flatMap(listSegments)
      .reduce((sum, [a, b]) => sum + (a.x * b.y - b.x * a.y) / 2, 0),
    labels: entities.filter((entity) => entity.layer === 'LABELS').map((entity) => entity.text),
  };
}
