import { parseArgs } from 'node:util';

import { getDefaultSettings } from '@/storage/settingsStore';
import type { FileFormat } from '@/utils/export/outlineFiles';
import { createFormatter } from '@/utils/units/formatter';
import { parseQuantity } from '@/utils/units/parseQuantity';
import { EDGE_OFFSET_RULE } from '@/utils/units/quantityRules';

const KINDS = ['line', 'loop', 'jumpHeight', 'climbGain'] as const;
const FORMATS: FileFormat[] = ['dxf', 'csv'];

export const USAGE = `usage: npm run -s replay -- --kind ${KINDS.join('|')} [--sides] [--inside M | --outside M] [--export ${FORMATS.join('|')}] FILE...`;

export interface ReplayOptions {
  kind: (typeof KINDS)[number];
  hasStraightSides?: boolean;
  edgeOffsetM?: number;
}

interface CommandLine extends ReplayOptions {
  format?: FileFormat;
  filePaths: string[];
}

function parseChoice<Choice extends string>(
  option: string,
  choices: readonly Choice[],
  text = '',
): Choice {
  const choice = choices.find((candidate) => candidate === text);
  if (!choice) throw new Error(`${option} must be one of ${choices.join(', ')}, got "${text}"`);
  return choice;
}

function parseDistance(option: string, text?: string): number {
  if (text === undefined) return 0;
  const formatter = createFormatter(getDefaultSettings('metric'), 'en');
  const parsed = parseQuantity(text, EDGE_OFFSET_RULE, formatter);
  if ('error' in parsed) throw new Error(`${option} "${text}": ${parsed.error}`);
  return parsed.value;
}

export function parseCommandLine(args: string[]): CommandLine {
  const { values, positionals: filePaths } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      kind: { type: 'string' },
      sides: { type: 'boolean' },
      inside: { type: 'string' },
      outside: { type: 'string' },
      export: { type: 'string' },
    },
  });
  const kind = parseChoice('--kind', KINDS, values.kind);
  const format =
    values.export === undefined ? undefined : parseChoice('--export', FORMATS, values.export);
  const edgeOffsetM =
    parseDistance('--outside', values.outside) - parseDistance('--inside', values.inside);

  if (filePaths.length === 0) throw new Error('at least one FILE is required');
  if (format && filePaths.length > 1) throw new Error('--export takes exactly one FILE');
  if (values.inside && values.outside) throw new Error('--inside and --outside exclude each other');
  if (edgeOffsetM !== 0 && kind !== 'loop')
    throw new Error('--inside and --outside require --kind loop');
  if ((values.sides || format) && kind !== 'line' && kind !== 'loop') {
    throw new Error('--sides and --export require --kind line or loop');
  }
  return { kind, hasStraightSides: values.sides, edgeOffsetM, format, filePaths };
}
