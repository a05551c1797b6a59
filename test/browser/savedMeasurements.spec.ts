import { expect, NOTICE, test } from './support/fixtures';

async function saveWalk(app, mode) {
  await app.measureWalk(mode);
  await app.saveResult();
}

async function swipeCard(app, name) {
  const card = app.getButton(new RegExp(`^${name}`));
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  await app.page.mouse.move(x + width - 60, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 10, y + height / 2, { steps: 12 });
  await app.page.mouse.up();
  await expect(card).toHaveCount(0);
}

test('check 8: a line is measured and saved offline, with no request', async ({ app, page }) => {
  await page.waitForLoadState('networkidle');
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.context().setOffline(true);

  await saveWalk(app, 'line');

  await expect(app.getButton(/^Line 1, Line, 10.0 m/)).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('check 9: a saved 10 m line shows 32.8 ft in imperial, and is stored unchanged', async ({
  app,
}) => {
  await saveWalk(app, 'line');
  const measurements = (await app.readSavedMeasurements()).map((line) => ({
    ...line,
    lengthM: 10,
  }));
  await app.launchWithStorage({
    'paceout:measurements': JSON.stringify({ version: 1, measurements }),
  });

  await app.pressButton('Settings');
  await app.chooseOption('Imperial');
  await app.pressButton('Back');
  await app.pressButton(/^Line 1, Line, 32.8 ft/);

  await expect(app.getFigure('Length')).toContainText('32.8 ft');
  await expect(app.getText('32 ft 10 in')).toBeVisible();
  expect(await app.readSavedMeasurements()).toEqual(measurements);
});

test('check 10: a swiped item returns with Undo, and without it is gone after a restart', async ({
  app,
}) => {
  await saveWalk(app, 'line');

  await swipeCard(app, 'Line 1');
  await app.pressButton('Undo');
  await app.launchApp();
  await expect(app.getButton(/^Line 1/)).toBeVisible();

  await swipeCard(app, 'Line 1');
  await app.launchApp();
  await expect(app.getText('No measurements yet')).toBeVisible();
});

test('check 12: a shared loop has its values, method, confidence and the notice', async ({
  app,
}) => {
  await saveWalk(app, 'loop');
  const [loop] = await app.readSavedMeasurements();
  await app.pressButton(/^Loop 1/);

  await app.pressButton('Share');
  const text = await app.shareAsText();

  const lengths = [loop.perimeterM, loop.diameterM, loop.radiusM].map((m) => `${m.toFixed(1)} m`);
  for (const expected of [
    'Loop 1',
    ...lengths,
    `${loop.areaM2.toFixed(1)} m²`,
    loop.method,
    'High (100/100)',
    NOTICE,
  ]) {
    expect(text).toContain(expected);
    await expect(app.phone.getByTestId('share-card')).toContainText(expected);
  }
});

test('the shared image is a PNG of the whole card', async ({ app }) => {
  await app.measureWalk('loop');
  await app.pressButton('Share');

  const { fileName, bytes } = await app.downloadFile('Share as image');

  const card = await app.phone.getByTestId('share-card').boundingBox();
  const [width, height] = [bytes.readUInt32BE(16), bytes.readUInt32BE(20)];
  expect(fileName).toBe('Loop 1.png');
  expect(height / width).toBeCloseTo(card.height / card.width, 1);
});

test('Undo restores several deletions in a row', async ({ app }) => {
  await saveWalk(app, 'line');
  await saveWalk(app, 'loop');
  await app.chooseMenuItem('Options for Line 1', 'Delete');
  await app.chooseMenuItem('Options for Loop 1', 'Delete');
  await expect(app.getText('2 measurements deleted')).toBeVisible();

  await app.pressButton('Undo');

  await expect.poll(() => app.readSavedMeasurements()).toHaveLength(2);
});

test('a deletion removes the path when the undo timeout ends', async ({ app }) => {
  await saveWalk(app, 'line');
  await app.pressButton(/^Line 1/);

  await app.pressButton('Delete');

  await expect
    .poll(async () => Object.keys(await app.readStorage()))
    .toEqual(['paceout:measurements']);
  await expect(app.getButton('Undo')).toHaveCount(0);
});

test('the list is newest first, and can be sorted, filtered and searched', async ({ app }) => {
  await saveWalk(app, 'line');
  await saveWalk(app, 'loop');
  const cards = app.phone.getByRole('button', { name: /confidence/ });
  await expect(cards).toHaveText([/Loop 1/, /Line 1/]);

  await app.chooseMenuItem('Sort', 'Oldest first');
  await expect(cards).toHaveText([/Line 1/, /Loop 1/]);
  await app.chooseMenuItem('Filter', 'Loop');
  await expect(cards).toHaveText([/Loop 1/]);
  await app.chooseMenuItem('Filter', 'All kinds');
  await app.phone.getByRole('searchbox').fill('LINE');
  await expect(cards).toHaveText([/Line 1/]);
});

test('unusual names and notes survive saving, a restart and sharing', async ({ app }) => {
  const name = '🌳 "Tom\'s" <b>bed</b> גינה';
  const notes = 'First line\nالسطر الثاني';
  await app.measureWalk('line');
  await app.getField('Name').fill(name);
  await app.getField('Notes').fill(notes);
  await app.saveResult();
  await app.launchApp();

  await app.chooseMenuItem(`Options for ${name}`, 'Share');

  const text = await app.shareAsText();
  expect(text).toContain(name);
  expect(text).toContain(notes);
});

test('an emptied name reverts to the default', async ({ app }) => {
  await app.measureWalk('line');
  await app.getField('Name').fill('Hedge');
  await app.saveResult();
  await app.pressButton(/^Hedge/);

  await app.getField('Name').fill('  ');
  await app.pressButton('Back');

  await expect(app.getButton(/^Line 1/)).toBeVisible();
});

test('double taps on Finish and Save make one measurement', async ({ app }) => {
  await app.startWalk('line');
  await app.walkTo(100);

  for (const name of ['Finish', 'Save']) {
    await expect(app.getButton(name)).toBeEnabled();
    await app.getButton(name).evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
  }

  await expect(app.phone.getByRole('button', { name: /^Options for/ })).toHaveCount(1);
  expect(await app.readSavedMeasurements()).toHaveLength(1);
});

test('Re-walk keeps the earlier measurement', async ({ app }) => {
  await app.measureWalk('line');

  await app.pressButton('Re-walk');
  await app.pressButton('Start');
  await app.finishWalk();
  await app.saveResult();

  expect((await app.readSavedMeasurements()).map(({ name }) => name)).toEqual(['Line 1', 'Line 2']);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the default units are imperial', async ({ app }) => {
    await app.measureWalk('loop');
    await expect(app.getFigure('Area')).toContainText('ft²');
  });
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('figures have a decimal comma', async ({ app }) => {
    await app.measureWalk('line');
    await expect(app.getFigure('Length')).toContainText('10,0 m');
  });
});
