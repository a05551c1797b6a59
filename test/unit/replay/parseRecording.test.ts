import { parseRecording } from '@/dev/recording/parseRecording';

const HEADER = 'tMs,x,y,z,trackingState';

test.each([
  ['plain', `${HEADER}\n100,1.5,0,-2,normal\n`],
  ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n100,1.5,0,-2,normal\r\n\r\n`],
  ['mixed line ends', `${HEADER}\r\n\r\n\n100,1.5,0,-2,normal\n,\n`],
  ['semicolons and decimal commas', 'tMs;x;y;z;trackingState\n100;1,5;0;-2;normal\n'],
  ['reordered, padded columns', 'Z, X, Y, TrackingState, tMs\n-2, 1.5, 0, Normal, 100'],
])('a file with %s gives the same pose', (_, text) => {
  expect(parseRecording(text)).toMatchObject([
    { tMs: 100, x: 1.5, y: 0, z: -2, trackingState: 'normal' },
  ]);
});

test('hPa is read where it is filled', () => {
  const samples = parseRecording(`${HEADER},hPa\n0,0,0,0,normal,\n100,0,0,0,normal,1013.2`);
  expect(samples.map((sample) => sample.pressure)).toEqual([undefined, { tMs: 100, hPa: 1013.2 }]);
});

test.each([
  ['', 'line 1: the file is empty'],
  [HEADER, 'line 1: no poses follow the header'],
  ['tMs,ax,ay,az\n0,0,0,0', 'line 1: the header lacks x, y, z, trackingState'],
  [`${HEADER}\n\n0,abc,0,0,normal`, 'line 3: x must be a number, got "abc"'],
  [
    `${HEADER}\n1.000,0,0,0,normal\n1.100,0,0,0,normal\n1.200,0,0,0,normal`,
    'line 3: tMs must be in milliseconds',
  ],
  [`${HEADER}\n0,0,0`, 'line 2: z must be a number, got ""'],
  [`${HEADER}\n0,1,5,0,0,normal`, 'line 2: expected 5 cells, got 6'],
  [`${HEADER}\n0,0,0,0,good`, 'line 2: trackingState must be one of'],
])('%j fails with "%s"', (text, expected) => {
  expect(() => parseRecording(text)).toThrow(expected);
});
