import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from '@/dev/scripts/appDriver';

export { expect };

export const NOTICE = 'Estimate for planning only — not a legal survey.';

/** `app` is a fresh install. A test fails if the page throws. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    // React reports an error that the error boundary caught on the console only.
    page.on('console', (message) => {
      const isInjected = message.text().includes('doesCameraViewCrash');
      if (message.type() === 'error' && !isInjected) pageErrors.push(message.text());
    });
    const app = new AppDriver(page);
    await app.launchApp();
    await runTest(app);
    expect(pageErrors).toEqual([]);
  },
});

export function expectWithinPercent(actual, expected, percent) {
  expect(Math.abs(actual / expected - 1), `${actual} against ${expected}`).toBeLessThanOrEqual(
    percent / 100,
  );
}
