import { chromium } from '@playwright/test';

import { AppDriver } from './appDriver';
import { CHROMIUM_OPTIONS } from './chromiumOptions';
import serveWebBuild, { PHONE_PAGE_OPTIONS } from './webBuild';

const ANIMATION_MS = 500;

async function captureScreen({ page }: AppDriver, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_MS);
  const style = '#panel-toggle { visibility: hidden }';
  await page.screenshot({ path: `docs/screenshots/${name}.png`, style });
}

async function captureScreenshots(): Promise<void> {
  const stopServer = await serveWebBuild();
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const app = new AppDriver(
    await browser.newPage({ ...PHONE_PAGE_OPTIONS, deviceScaleFactor: 1.5 }),
  );
  await app.launchApp();

  for (const [mode, scene, name] of [
    ['line', 'Fence, 15 + 20 + 15 m', 'Back fence'],
    ['loop', 'Round bed, walked at 2 m radius', 'Rose bed'],
    ['loop', 'D-shaped patio', 'Patio'],
  ] as const) {
    await app.measureWalk(mode, scene);
    await app.getField('Name').fill(name);
    await app.saveResult();
  }

  await app.startWalk('loop', 'Warehouse, L-shaped');
  await app.walkTo(96);
  await captureScreen(app, 'walk');
  await app.finishWalk();
  await app.chooseOption('Straight sides');
  await app.phone.getByRole('img', { name: 'Sketch' }).scrollIntoViewIfNeeded();
  await captureScreen(app, 'result');
  await app.getField('Name').fill('Yard');
  await app.pressButton(/^Materials/);
  await app.toggleSwitch('Fence');
  await app.pressButton('Share');
  await captureScreen(app, 'share');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.saveResult();
  await captureScreen(app, 'home');

  await browser.close();
  stopServer();
}

void captureScreenshots();
