import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';

import type { BrowserContextOptions } from '@playwright/test';
import sirv from 'sirv';

const HOST = '127.0.0.1';
const PORT = 8173;

export const PHONE_PAGE_OPTIONS = {
  baseURL: `http://${HOST}:${PORT}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
} satisfies BrowserContextOptions;

/** Exports the dev entry as a production web build and serves it. Returns a function to stop. */
export default async function serveWebBuild(): Promise<() => void> {
  const env = { ...process.env, EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
  execSync('npm run -s build:web', { env, stdio: 'pipe' });
  const server = createServer(sirv('build/web')).listen(PORT, HOST);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
