import type { TrackingState } from '@/types/arSession';
import { parse as parseCsv } from 'papaparse';

import type { Sample } from '@/dev/simulation/poses';
import { createPose } from '@/dev/simulation/poses';

const REQUIRED_COLUMNS = ['tMs', 'x', 'y', 'z', 'trackingState'];
const TRACKING_STATES: TrackingState[] = ['normal', 'limited', 'notAvailable'];
/** Trackers emit these, and the rules drop the pose. */
const NON_FINITE_PATTERN = /^[+-]?(nan|inf|infinity)$/i;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

interface Row {
  lineNumber: number;
  cells: string[];
}

function createLineError(lineNumber: number, cause: string): Error {
  return new Error(`line ${lineNumber}: ${cause}`);
}

function parseSample({ lineNumber, cells }: Row, columnNames: string[]): Sample {
  const getCell = (column: string): string =>
    cells[columnNames.indexOf(column.toLowerCase())] ?? '';

  function parseNumber(column: string): number {
    const text = getCell(column).replace(',', '.').replace('−', '-');
    if (NON_FINITE_PATTERN.test(text)) return NaN;
    if (DECIMAL_PATTERN.test(text)) return Number(text);
    throw createLineError(lineNumber, `${column} must be a number, got "${getCell(column)}"`);
  }

  if (cells.slice(columnNames.length).some(Boolean)) {
    throw createLineError(lineNumber, `expected ${columnNames.length} cells, got ${cells.length}`);
  }
  const tMs = parseNumber('tMs');
  const position = { x: parseNumber('x'), y: parseNumber('y'), z: parseNumber('z') };
  const stateText = getCell('trackingState');
  const trackingState = TRACKING_STATES.find(
    (state) => state.toLowerCase() === stateText.toLowerCase(),
  );
  if (!trackingState) {
    const cause = `trackingState must be one of ${TRACKING_STATES.join(', ')}, got "${stateText}"`;
    throw createLineError(lineNumber, cause);
  }
  const hasPosition = trackingState !== 'notAvailable';
  const pose = createPose(tMs, position, { trackingState, hasPosition });
  return getCell('hPa') ? { ...pose, pressure: { tMs, hPa: parseNumber('hPa') } } : pose;
}

/** Times in seconds, or with thousands separators, parse as intervals of under 1 ms. */
function assertMilliseconds(samples: Sample[], rows: Row[]): void {
  const suspectRows = rows.slice(1).filter((_, index) => {
    const intervalMs = samples[index + 1].tMs - samples[index].tMs;
    return intervalMs > 0 && intervalMs < 1;
  });
  if (suspectRows.length <= rows.length / 2) return;
  const cause = 'tMs must be in milliseconds, without thousands separators';
  throw createLineError(suspectRows[0].lineNumber, cause);
}

/** Parses CSV with the columns tMs, x, y, z, trackingState and, optionally, hPa. */
export function parseRecording(fileText: string): Sample[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  // Blank lines would skew the delimiter guess, but the second pass needs them for line numbers.
  const { delimiter } = parseCsv(text, { preview: 10, skipEmptyLines: 'greedy' }).meta;
  const [header, ...rows] = parseCsv<string[]>(text, { delimiter })
    .data.map((cells, index) => ({
      lineNumber: index + 1,
      cells: cells.map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
  if (!header) throw createLineError(1, 'the file is empty');

  const columnNames = header.cells.map((cell) => cell.toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter(
    (column) => !columnNames.includes(column.toLowerCase()),
  );
  if (missingColumns.length > 0) {
    throw createLineError(header.lineNumber, `the header lacks ${missingColumns.join(', ')}`);
  }
  if (rows.length === 0) throw createLineError(header.lineNumber, 'no poses follow the header');
  const samples = rows.map((row) => parseSample(row, columnNames));
  assertMilliseconds(samples, rows);
  return samples;
}
