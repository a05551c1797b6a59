import { findSourceProblems } from '@/dev/nativeChecks/checkBundles';

const APP_SOURCES = ['/index.ts', '/modules/ar-session/index.ts'];

test.each(['/dev/walker.ts', '/test/fixtures/loop.ts'])('rejects %s', (source) => {
  expect(findSourceProblems([...APP_SOURCES, source])).toEqual([`unexpected "${source}"`]);
});

test.each(['/device/sensors.ts', '/node_modules/library/dev/index.js'])('accepts %s', (source) => {
  expect(findSourceProblems([...APP_SOURCES, source])).toEqual([]);
});

test('rejects a bundle without the AR module', () => {
  expect(findSourceProblems(['/index.ts'])).toEqual(['missing "/modules/ar-session/index.ts"']);
});
