import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpoTool } from './expoCli';
import { PROJECT_ROOT } from './files';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/** Generates ios/ and android/ in a temporary copy of the project, deleted after `inspect`. */
export function withPrebuiltCopy<Result>(inspect: (projectRoot: string) => Result): Result {
  const copyRoot = mkdtempSync(join(tmpdir(), 'paceout-prebuild-'));
  try {
    for (const path of PREBUILD_INPUTS) {
      cpSync(join(PROJECT_ROOT, path), join(copyRoot, path), { recursive: true });
    }
    symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(copyRoot, 'node_modules'));
    runExpoTool('expo', ['prebuild', '--no-install'], copyRoot);
    return inspect(copyRoot);
  } finally {
    rmSync(copyRoot, { recursive: true });
  }
}
