import { expect, test } from './support/fixtures';

test('check 2: a denied permission shows the explanation and Open settings, and no camera', async ({
  app,
}) => {
  await app.setControls({ permission: 'denied' });

  await app.openTool('Measure a line');

  await expect(app.getText('used only on this device')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
  await expect(app.phone.getByTestId('camera-view')).toHaveCount(0);
});

for (const [controls, buttonName] of [
  [{ permission: 'undetermined' }, 'Grant access'],
  [{ permission: 'denied' }, 'Open settings'],
  [{ availability: 'installRequired' }, 'Install'],
  [{ availability: 'updateRequired' }, 'Update'],
] as const) {
  test(`"${buttonName}" leads on to the camera`, async ({ app }) => {
    await app.setControls(controls);
    await app.openTool('Measure a line');

    await app.pressButton(buttonName);

    await expect(app.getText('Ready')).toBeVisible();
  });
}

for (const fault of [{ availability: 'unknown' }, { isCameraBusy: true }] as const) {
  test(`"Try again" recovers from ${JSON.stringify(fault)}`, async ({ app }) => {
    await app.setControls(fault);
    await app.openTool('Measure a line');
    await app.getButton('Try again').waitFor();
    await app.setControls({ availability: 'available', isCameraBusy: false });

    await app.pressButton('Try again');

    await expect(app.getText('Ready')).toBeVisible();
  });
}

test('a device without AR says so, and still opens saved measurements', async ({ app }) => {
  await app.measureWalk('line');
  await app.saveResult();
  await app.setControls({ availability: 'unsupported' });

  await app.openTool('Measure a loop');
  await expect(app.getText("This device can't track motion for measuring")).toBeVisible();
  await app.pressButton('Go back');
  await app.pressButton(/^Line 1/);

  expect(await app.readFigure('Length')).toBe(10);
});

for (const [platform, expectedCount] of [
  ['ARCore', 1],
  ['ARKit', 0],
] as const) {
  test(`the gate has ${expectedCount} Google disclosure on ${platform}`, async ({ app }) => {
    await app.setControls({ platform, permission: 'undetermined' });

    await app.openTool('Measure a line');

    await app.getButton('Grant access').waitFor();
    await expect(app.getText('Google Play Services for AR (ARCore)')).toHaveCount(expectedCount);
  });
}
