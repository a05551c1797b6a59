import { findSwiftSyntaxErrors } from '@/dev/nativeChecks/checkSwiftSyntax';

function findErrors(text: string) {
  return findSwiftSyntaxErrors({ path: 'Example.swift', text });
}

test('accepts valid Swift', () => {
  expect(findErrors('func double(value: Int) -> Int {\n  return value * 2\n}\n')).toEqual([]);
});

test('reports an unexpected token with its line number', () => {
  expect(findErrors('let first = 1\nlet second = = 2\n')).toEqual([
    'Example.swift:2: syntax error',
  ]);
});

test('reports a missing bracket that the parser recovers from', () => {
  expect(findErrors('let total = add(1, 2\n')).toEqual(['Example.swift:1: missing ")"']);
});
