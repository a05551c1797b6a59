/** Returns one message for each value that is in only one of the lists. */
export function compareSets(label: string, actual: string[], expected: string[]): string[] {
  const missing = expected.filter((value) => !actual.includes(value));
  const unexpected = [...new Set(actual)].filter((value) => !expected.includes(value));
  return [
    ...missing.map((value) => `${label}: missing "${value}"`),
    ...unexpected.map((value) => `${label}: unexpected "${value}"`),
  ];
}

/** Compares only the keys of `expected`. An expected `undefined` requires the key to be absent. */
export function compareSettings(
  label: string,
  actual: Record<string, string | undefined>,
  expected: Record<string, string | undefined>,
): string[] {
  return Object.entries(expected)
    .filter(([key, value]) => actual[key] !== value)
    .map(([key, value]) => `${label}: ${key} is ${actual[key]}, expected ${value}`);
}
