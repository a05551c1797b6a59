import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { isRefusal } from '@/measure/vertical/refusal';
import type { Figures } from '@/types/measurement';

import type { ReplayOptions } from '@/dev/replay/replayOptions';
import { replayRecording } from '@/dev/replay/replayRecording';

import { parseRecording } from './parseRecording';

/** A row of the directory's expected.json. */
interface Expectation extends ReplayOptions {
  file: string;
  ranges?: Record<string, [min: number, max: number]>;
  /** Any refusal also passes. */
  refusalOk?: boolean;
  /** Only this refusal passes. */
  error?: string;
}

function checkRecording(
  directory: string,
  expected: Expectation,
): { hasPassed: boolean; actual: string } {
  const samples = parseRecording(readFileSync(join(directory, expected.file), 'utf8'));
  const replay = replayRecording(samples, expected);
  if (isRefusal(replay)) {
    return {
      hasPassed: expected.refusalOk || replay.error === expected.error,
      actual: replay.error,
    };
  }
  const fields = Object.entries(expected.ranges ?? {}).map(([name, [min, max]]) => {
    const value = replay.measurement[name as keyof Figures] ?? NaN;
    return {
      isInRange: value >= min && value <= max,
      text: `${name} ${value.toFixed(2)} (${min} to ${max})`,
    };
  });
  return {
    hasPassed: !expected.error && fields.every((field) => field.isInRange),
    actual: fields.map((field) => field.text).join(', '),
  };
}

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('usage: npm run check:recordings -- DIRECTORY');
const expectations: Expectation[] = JSON.parse(
  readFileSync(join(directory, 'expected.json'), 'utf8'),
);
for (const expected of expectations) {
  const { hasPassed, actual } = checkRecording(directory, expected);
  console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${expected.file} as ${expected.kind}: ${actual}`);
  if (!hasPassed) process.exitCode = 1;
}
