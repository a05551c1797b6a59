import { Colors, DxfWriter, LWPolylineFlags, Units } from '@tarikjabiri/dxf';

import { getBounds, getLongestExtent, getMidpoint } from '@/measure/geometry/polyline';
import { continuesPreviousSide } from '@/measure/quantities';
import type { PlanPoint } from '@/types/geometry';
import type { Measurement } from '@/types/measurement';
import type { Outline, Side } from '@/types/outline';
import type { SharedFile } from '@/types/services';
import { describeSide } from '@/utils/describe/figures';
import { createReport } from '@/utils/describe/report';
import type { Formatter } from '@/utils/units/formatter';
import { createFormatter } from '@/utils/units/formatter';

import { createFileName } from './fileName';
import { convertToFilePoint, roundForFile } from './planCoordinates';

const LAYER_COLORS = {
  OUTLINE: Colors.White,
  GAPS: Colors.Red,
  AREA: Colors.Green,
  LABELS: Colors.Cyan,
};
type LayerName = keyof typeof LAYER_COLORS;

const TEXT_HEIGHT_FRACTION = 0.02;
const LINE_SPACING = 1.6;

/** Makes `text` literal in a TEXT entity, where a line break would also start a new group code. */
function escapeDxfText(text: string): string {
  return text
    .replace(/[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g, ' ')
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C')
    .replace(/\^/g, '^ ')
    .replace(/%{2,}/g, (percents) => '%%%'.repeat(percents.length));
}

/** Metres with a decimal point and no grouping, whatever the user's settings. */
function createFileFormatter(): Formatter {
  return {
    ...createFormatter({ unitSystem: 'metric', areaUnit: 'm2', decimals: 2 }, 'en-GB'),
    formatLength: (lengthM) => `${lengthM.toFixed(2)} m`,
    formatArea: (areaM2) => `${areaM2.toFixed(2)} m²`,
  };
}

function addPolyline(dxf: DxfWriter, layerName: LayerName, sides: Side[], isClosed = false): void {
  const points = [sides[0].points[0], ...sides.flatMap((side) => side.points.slice(1))];
  const vertices = (isClosed ? points.slice(0, -1) : points).map((point) => ({
    point: convertToFilePoint(point),
  }));
  const flags = isClosed ? LWPolylineFlags.Closed : LWPolylineFlags.None;
  dxf.addLWPolyline(vertices, { layerName, flags });
}

/** The polylines on OUTLINE add up to the length, and the closed polyline encloses the area. */
function addGeometry(dxf: DxfWriter, { sides, isClosed }: Outline): void {
  const gaps = sides.filter((side) => side.isGap);
  if (isClosed && gaps.length === 0) return addPolyline(dxf, 'OUTLINE', sides, true);

  const chains: Side[][] = [];
  sides.forEach((side, index) => {
    if (side.isGap) return;
    if (index > 0 && continuesPreviousSide(sides, index)) chains[chains.length - 1].push(side);
    else chains.push([side]);
  });
  for (const chain of chains) addPolyline(dxf, 'OUTLINE', chain);
  for (const gap of gaps) addPolyline(dxf, 'GAPS', [gap]);
  if (isClosed) addPolyline(dxf, 'AREA', sides, true);
}

function addLabels(dxf: DxfWriter, measurement: Measurement, { sides }: Outline): void {
  const formatter = createFileFormatter();
  const bounds = getBounds(sides.flatMap((side) => side.points));
  const textHeightM = roundForFile(getLongestExtent(bounds) * TEXT_HEIGHT_FRACTION);
  function addText(position: PlanPoint, text: string): void {
    const point = { ...convertToFilePoint(position), z: 0 };
    dxf.addText(point, textHeightM, escapeDxfText(text), { layerName: 'LABELS' });
  }

  for (const side of sides) {
    addText(getMidpoint(side.points), describeSide(side, formatter.formatLength));
  }
  const report = createReport(measurement, null, formatter);
  const figures = [report.mainFigure, ...report.otherFigures].map(
    ({ label, value }) => `${label}: ${value}`,
  );
  [report.title, ...figures, ...report.details, report.notice].forEach((line, index) => {
    addText({ x: bounds.minX, z: bounds.maxZ + (index + 2) * LINE_SPACING * textHeightM }, line);
  });
}

export function createOutlineDxf(measurement: Measurement, outline: Outline): SharedFile {
  const dxf = new DxfWriter();
  dxf.setUnits(Units.Meters);
  for (const [layerName, color] of Object.entries(LAYER_COLORS)) dxf.addLayer(layerName, color);
  addGeometry(dxf, outline);
  addLabels(dxf, measurement, outline);
  return {
    fileName: createFileName(measurement, 'dxf'),
    mimeType: 'application/dxf',
    content: `${dxf.stringify()}\n`,
  };
}
