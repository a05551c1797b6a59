import { expect, expectWithinPercent, NOTICE, test } from './support/fixtures';

async function saveAndRead(app) {
  await app.saveResult();
  return (await app.readSavedMeasurements())[0];
}

test('check 11: a 0.3 m jump reads 0.2 to 0.4 m, with method and confidence', async ({ app }) => {
  await app.openVerticalTool('Jump height');

  await app.pressButton('Arm');

  await expect(app.getFigure('Peak rise')).toContainText('0.3 m');
  await expect(app.getText('AR vertical displacement — peak')).toBeVisible();
  await expect(app.getFigure('Confidence')).toHaveText('High 100');
  await expect(app.getText('heel rise')).toBeVisible();
  await expect(app.getText(NOTICE)).toBeInViewport();
  expectWithinPercent((await saveAndRead(app)).heightM, 0.3, 4);
});

test('Jump again is one tap, and keeps the first jump', async ({ app }) => {
  await app.openVerticalTool('Jump height');
  await app.pressButton('Arm');

  await app.pressButton('Jump again');

  await expect(app.getField('Name')).toHaveValue('Jump height 2');
  expect(await app.readSavedMeasurements()).toMatchObject([{ name: 'Jump height 1' }]);
});

test('a phone lifted by hand gives no jump', async ({ app }) => {
  await app.setControls({ scene: 'Phone lifted by hand' });
  await app.openVerticalTool('Jump height');

  await app.pressButton('Arm');

  await expect(app.phone.getByRole('alert')).toContainText('jump');
  await expect(app.getButton('Arm')).toBeEnabled();
  expect(await app.readStorage()).toEqual({});
});

test('an 8 m tree goes from the menu to a saved result', async ({ app }) => {
  await app.openVerticalTool('Structure height');

  await app.pressButton('Mark base');
  await app.walkTo(100);
  await app.pressButton('Mark top');

  expectWithinPercent((await saveAndRead(app)).heightM, 8, 2);
});

test('a base with no plane is refused', async ({ app }) => {
  await app.setControls({ hasSurfaces: false });
  await app.openVerticalTool('Structure height');

  await app.pressButton('Mark base');

  await expect(app.getText("Can't find the base surface")).toBeVisible();
});

test('a height above ground goes from the menu to a saved result', async ({ app }) => {
  await app.openVerticalTool('Height above ground');

  await app.walkTo(100);
  await app.pressButton('Capture height');

  expectWithinPercent((await saveAndRead(app)).heightM, 1.9, 1);
});

test('no height can be captured without a floor', async ({ app }) => {
  await app.setControls({ hasSurfaces: false });

  await app.openVerticalTool('Height above ground');
  await app.walkTo(100);

  await expect(app.getText('No floor yet')).toBeVisible();
  await expect(app.getButton('Capture height')).toBeDisabled();
});

test('3 m of stairs go from the menu to a saved result', async ({ app }) => {
  await app.openVerticalTool('Climb gain');

  await app.pressButton('Start');
  await app.finishWalk();

  expectWithinPercent((await saveAndRead(app)).gainUpM, 3, 2);
});

test('a climb that loses tracking for good is rated Low', async ({ app }) => {
  await app.openVerticalTool('Climb gain');
  await app.pressButton('Start');
  await app.walkTo(100);

  await app.causeCondition('covered', 8000);
  await app.pressButton('Finish with the current path');

  await expect(app.getFigure('Confidence')).toHaveText('Low 49');
});
