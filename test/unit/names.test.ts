import { createDefaultName, normaliseName } from '@/utils/names';

test.each([
  ['no measurement', [], 'Line 1'],
  ['a renamed line', [{ name: 'Hedge', defaultName: 'Line 2' }], 'Line 3'],
  ['only loops', [{ name: 'Loop 7', defaultName: 'Loop 7' }], 'Line 1'],
  ['a typed name like a default', [{ name: 'Line 1', defaultName: 'Loop 1' }], 'Line 2'],
])('the default name after %s', (_, measurements, expected) => {
  expect(createDefaultName('line', measurements)).toBe(expected);
});

test('a blank name reverts to the default', () => {
  expect(normaliseName(' \n ', 'Line 3')).toBe('Line 3');
});

test('a long name is cut to 60 whole characters', () => {
  expect(normaliseName('🌳'.repeat(61), 'Line 3')).toBe('🌳'.repeat(60));
});
