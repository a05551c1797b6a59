import { expect, test } from './support/fixtures';

const WALKING_SPEED_MPS = 1.1;

test('a failed save is shown, keeps the draft, and succeeds on a retry', async ({ app }) => {
  await app.measureWalk('line');
  await app.setControls({ isStorageFull: true });
  await app.pressButton('Save');
  await expect(app.getText("Couldn't save")).toBeVisible();
  expect(await app.readFigure('Length')).toBe(10);

  await app.setControls({ isStorageFull: false });
  await app.pressButton('Retry saving');

  await expect(app.getText("Couldn't save")).toHaveCount(0);
  expect(await app.readSavedMeasurements()).toHaveLength(1);
});

test('a failed share is shown', async ({ app }) => {
  await app.measureWalk('line');
  await app.pressButton('Share');
  await app.setControls({ isStorageFull: true });

  await app.pressButton(/^CSV table/);

  await expect(app.getText("Couldn't share")).toBeVisible();
});

test('an unsaved result is offered again after a kill', async ({ app }) => {
  await app.measureWalk('line');
  await app.getButton('Save').waitFor();

  await app.launchApp();
  await app.pressButton(/^Line 1, Line, 10.0 m.*Not saved yet/);
  await app.saveResult();

  expect(await app.readSavedMeasurements()).toMatchObject([{ confidence: 100 }]);
});

test('a walk cut short by a kill is offered again, less its last 15 s at most', async ({ app }) => {
  await app.startWalk('line', 'Fence, 15 + 20 + 15 m');
  await app.walkTo(80);
  const walkedM = await app.readFigure('Walked');

  await app.launchApp();
  await app.pressButton(/^Line 1.*Not saved yet/);

  expect(await app.readFigure('Length')).toBeGreaterThan(walkedM - 15 * WALKING_SPEED_MPS);
  await expect(app.getText('the end may be missing')).toBeVisible();
});

test('the error boundary offers a way back, and keeps the walk', async ({ app }) => {
  await app.startWalk('line');
  await app.walkTo(100);

  await app.setControls({ doesCameraViewCrash: true });
  await app.pressButton('Back to my measurements');

  await expect(app.getButton(/^Line 1, Line, 10.0 m.*Not saved yet/)).toBeVisible();
});

test('a walk ends itself after 3 hours, and keeps its result', async ({ app, page }) => {
  await app.startWalk('line');
  await app.walkTo(100);

  await page.evaluate(() => {
    for (let index = 0; index < 3 * 3600 * 10; index++) paceoutDev.tracker.emitFrame();
  });

  await expect(app.getText('stopped at the 3-hour limit')).toBeVisible();
  expect(await app.readFigure('Length')).toBe(10);
});
