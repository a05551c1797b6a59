import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { isRefusal } from '@/measure/vertical/refusal';
import type { FileFormat } from '@/utils/export/outlineFiles';
import { OUTLINE_FILE_WRITERS } from '@/utils/export/outlineFiles';

import { parseRecording } from '@/dev/recording/parseRecording';

import type { ReplayOptions } from './replayOptions';
import { parseCommandLine, USAGE } from './replayOptions';
import { replayRecording } from './replayRecording';

function replayFile(filePath: string, options: ReplayOptions, format?: FileFormat): string {
  // npm runs scripts in the project root. INIT_CWD is where the user typed the command.
  const text = readFileSync(resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
  const replay = replayRecording(parseRecording(text), options);
  if (isRefusal(replay)) return `${JSON.stringify(replay)}\n`;
  const { measurement, outline } = replay;
  if (format && outline) return OUTLINE_FILE_WRITERS[format](measurement, outline).content;
  return `${JSON.stringify(measurement)}\n`;
}

try {
  const { filePaths, format, ...options } = parseCommandLine(process.argv.slice(2));
  for (const filePath of filePaths) {
    try {
      process.stdout.write(replayFile(filePath, options, format));
    } catch (error) {
      console.error(`${filePath}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
