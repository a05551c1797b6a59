import { join } from 'node:path';

import { runExpoTool } from './support/expoCli';
import { type Platform, PLATFORMS, PROJECT_ROOT, readText } from './support/files';

/** All paths are absolute. */
export interface ExportedBundle {
  platform: Platform;
  /** Hermes bytecode. */
  bundlePath: string;
  sourceMapPath: string;
  /** An asset's file is named by its hash, without an extension. */
  assets: { path: string; extension: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
}

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'build/native');

/** Exports the iOS and Android production bundles, replacing any previous export. */
export function exportBundles(): ExportedBundle[] {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const args = ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  runExpoTool('expo', args, PROJECT_ROOT);

  const metadata = JSON.parse(readText(OUTPUT_DIRECTORY, 'metadata.json')) as ExportMetadata;
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = metadata.fileMetadata[platform];
    const bundlePath = join(OUTPUT_DIRECTORY, bundle);
    return {
      platform,
      bundlePath,
      sourceMapPath: `${bundlePath}.map`,
      assets: assets.map(({ path, ext }) => ({
        path: join(OUTPUT_DIRECTORY, path),
        extension: ext,
      })),
    };
  });
}
