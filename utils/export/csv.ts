import { unparse } from 'papaparse';

import { APP_NAME } from '@/constants/wording';
import type { Measurement } from '@/types/measurement';
import type { Outline } from '@/types/outline';
import type { SharedFile } from '@/types/services';

import { createFileName } from './fileName';
import { convertToFilePoint, roundForFile } from './planCoordinates';

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

type Row = Record<string, string | number | null | undefined>;

/** The first row must have every column. */
function createCsvFile(fileName: string, rows: Row[]): SharedFile {
  const fields = Object.keys(rows[0] ?? {});
  const data = rows.map((row) =>
    fields.map((field) => {
      const value = row[field];
      return typeof value === 'number' ? roundForFile(value) : value;
    }),
  );
  const table = unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
  return { fileName, mimeType: 'text/csv', content: `${BYTE_ORDER_MARK}${table}\r\n` };
}

function getWalkColumns(measurement: Measurement): Row {
  return {
    length_m: measurement.lengthM,
    perimeter_m: measurement.perimeterM,
    area_m2: measurement.areaM2,
  };
}

function getProvenanceColumns(measurement: Measurement): Row {
  return {
    created_at: measurement.createdAt,
    notes: measurement.notes,
    method: measurement.method,
    confidence: measurement.confidence,
    confidence_level: measurement.confidenceLevel,
    confidence_reasons: measurement.confidenceReasons.join('; '),
    notice: measurement.notice,
  };
}

export function createListCsv(measurements: readonly Measurement[]): SharedFile {
  const rows = measurements.map((measurement) => ({
    name: measurement.name,
    kind: measurement.kind,
    ...getWalkColumns(measurement),
    diameter_m: measurement.diameterM,
    radius_m: measurement.radiusM,
    height_m: measurement.heightM,
    gain_up_m: measurement.gainUpM,
    gain_down_m: measurement.gainDownM,
    closure_gap_m: measurement.closureGapM,
    duration_s: measurement.durationS,
    ...getProvenanceColumns(measurement),
  }));
  return createCsvFile(`${APP_NAME} measurements.csv`, rows);
}

/** One table: a `measurement` row, then its `side` rows, then each side's `point` rows. */
export function createOutlineCsv(measurement: Measurement, { sides }: Outline): SharedFile {
  const measurementRow = {
    record: 'measurement',
    name: measurement.name,
    side: null,
    shape: null,
    is_gap: null,
    ...getWalkColumns(measurement),
    x_m: null,
    y_m: null,
    ...getProvenanceColumns(measurement),
  };
  const sideRows = sides.map((side, index) => ({
    record: 'side',
    side: index + 1,
    shape: side.shape,
    is_gap: String(side.isGap),
    length_m: side.lengthM,
  }));
  const pointRows = sides.flatMap((side, index) =>
    side.points
      .map(convertToFilePoint)
      .map(({ x, y }) => ({ record: 'point', side: index + 1, x_m: x, y_m: y })),
  );
  const fileName = createFileName(measurement, 'csv');
  return createCsvFile(fileName, [measurementRow, ...sideRows, ...pointRows]);
}
