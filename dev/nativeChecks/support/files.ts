import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../../..');

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface SourceFile {
  /** Relative to the project root. */
  path: string;
  text: string;
}

const NATIVE_SOURCES = {
  ios: { directory: 'modules/ar-session/ios', extension: '.swift' },
  android: { directory: 'modules/ar-session/android/src', extension: '.kt' },
};

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

export function readNativeSources(platform: Platform): SourceFile[] {
  const { directory, extension } = NATIVE_SOURCES[platform];
  const paths = readdirSync(join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(directory, path));
  if (paths.length === 0) throw new Error(`${directory} contains no ${extension} files`);
  return paths.map((path) => ({ path, text: readText(PROJECT_ROOT, path) }));
}
