import { execFileSync } from 'node:child_process';

const ENVIRONMENT = {
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Returns stdout. Throws, with stderr in the message, on a non-zero exit code. */
export function runExpoTool(
  tool: 'expo' | 'expo-modules-autolinking',
  args: string[],
  projectRoot: string,
): string {
  return execFileSync('npx', ['--no', '--', tool, ...args], {
    cwd: projectRoot,
    env: { ...process.env, ...ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
