import type { LaunchOptions } from '@playwright/test';
import { sync as findExecutable } from 'which';

export const CHROMIUM_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
};
