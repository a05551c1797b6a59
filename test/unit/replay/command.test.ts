import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readDxf } from '@/test/support/readDxf';
import { formatRecording, runReplayCommand } from '@/test/support/replayCommand';
import { tracePath } from '@/test/support/walks';

const directory = mkdtempSync(join(tmpdir(), 'paceout-replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeRecording(fileName, text) {
  writeFileSync(join(directory, fileName), text);
  return join(directory, fileName);
}

const roomPath = writeRecording(
  'room.csv',
  formatRecording(tracePath([0, 0], [4, 0], [4, 3], [0, 3], [0, 0])),
);
const shortPath = writeRecording('short.csv', formatRecording(tracePath([0, 0], [0.5, 0])));

test('prints one JSON line for each file, in order', () => {
  const { stdout, status } = runReplayCommand('--kind', 'loop', shortPath, roomPath);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { error: 'Too short to measure' },
    { kind: 'loop', areaM2: expect.closeTo(12, 1), lengthM: null },
  ]);
  expect(status).toBe(0);
});

test('--sides with --inside gives the sides of the room', () => {
  const { stdout } = runReplayCommand('--kind', 'loop', '--sides', '--inside', '0,5', roomPath);
  expect(JSON.parse(stdout).sidesM).toEqual(
    [5, 4, 5, 4].map((lengthM) => expect.closeTo(lengthM, 1)),
  );
});

test('--export prints the file', () => {
  const { stdout } = runReplayCommand('--kind', 'loop', '--sides', '--export', 'dxf', roomPath);
  expect(readDxf(stdout).outlineLengthM).toBeCloseTo(14, 1);
});

test('an unreadable file is named with its line and cause, and the exit status is 1', () => {
  const path = writeRecording('bad.csv', 'tMs,x,y,z,trackingState\n0,0,?,0,normal');
  expect(runReplayCommand('--kind', 'line', path)).toMatchObject({
    stderr: `${path}: line 2: y must be a number, got "?"\n`,
    status: 1,
  });
});

test('an offset on a line is a usage error', () => {
  expect(runReplayCommand('--kind', 'line', '--inside', '1', roomPath)).toMatchObject({
    stderr: expect.stringContaining('require --kind loop'),
    status: 2,
  });
});
