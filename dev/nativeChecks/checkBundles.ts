import { exportBundles } from './exportBundles';
import { readText } from './support/files';

const AR_MODULE_SOURCE = '/modules/ar-session/index.ts';
const FORBIDDEN_SOURCE = /^\/(dev|test)\//;

/** In `sources`, as in Metro's source maps, "/" is the project root. */
export function findSourceProblems(sources: string[]): string[] {
  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `unexpected "${source}"`);
  // This also fails if Metro's path format changes, which would disable the filter above.
  if (!sources.includes(AR_MODULE_SOURCE)) problems.push(`missing "${AR_MODULE_SOURCE}"`);
  return problems;
}

export function checkBundles(): string[] {
  return exportBundles().flatMap(({ platform, sourceMapPath }) => {
    const { sources } = JSON.parse(readText(sourceMapPath)) as { sources: string[] };
    return findSourceProblems(sources).map((problem) => `${platform} bundle: ${problem}`);
  });
}
