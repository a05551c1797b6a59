import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { CHROMIUM_OPTIONS } from './chromiumOptions';

// Android masks the adaptive icon and the splash to a circle, so their logos are smaller.
const IMAGES = [
  { path: 'assets/icon.png', logoPercent: 70, background: '#222222' },
  { path: 'assets/adaptive-icon.png', logoPercent: 48, background: 'transparent' },
  { path: 'assets/splash.png', logoPercent: 64, background: 'transparent' },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { path, logoPercent, background } of IMAGES) {
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="width:${logoPercent}vw">${logo}</div>
      </body>`,
    );
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void renderIcons();
