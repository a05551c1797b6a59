import { expect, expectWithinPercent, NOTICE, test } from './support/fixtures';

const readHapticCues = (page) => page.evaluate(() => paceoutDev.controlStore.getState().hapticCues);

test('check 1: a fresh install shows the empty state with three start buttons', async ({ app }) => {
  await expect(app.getText('No measurements yet')).toBeVisible();
  for (const name of ['Measure a line', 'Measure a loop', 'Vertical tools']) {
    await expect(app.getButton(name)).toBeVisible();
  }
  await expect(app.getButton(/^Options for/)).toHaveCount(0);
});

test('check 3: a 10 m line reads 9.7 to 10.3 m, with method, confidence and notice', async ({
  app,
}) => {
  await app.measureWalk('line', 'Line, 10 m');

  expectWithinPercent(await app.readFigure('Length'), 10, 3);
  await expect(app.getText('AR walk — line')).toBeVisible();
  await expect(app.getFigure('Confidence')).toHaveText('High 100');
  await expect(app.getText(NOTICE)).toBeInViewport();
});

test('check 4: a 5 × 4 m loop gives its perimeter, area, diameter and radius', async ({ app }) => {
  await app.measureWalk('loop', 'Rectangle, 5 × 4 m');

  const perimeterM = await app.readFigure('Perimeter');
  expectWithinPercent(perimeterM, 18, 3);
  expectWithinPercent(await app.readFigure('Area'), 20, 3);
  expect(Math.abs((await app.readFigure('Diameter')) - perimeterM / Math.PI)).toBeLessThan(0.07);
  expect(Math.abs((await app.readFigure('Radius')) - perimeterM / Math.PI / 2)).toBeLessThan(0.06);
});

test('check 5: closing an open loop anyway costs 20 points and lists the reason', async ({
  app,
}) => {
  await app.measureWalk('loop', 'Rectangle, ending 3 m short');
  await expect(app.getText(/path ends 3.0 m from the start.*from 90 to 70/)).toBeVisible();
  await expect(app.getButton('Keep walking')).toBeVisible();

  await app.pressButton('Close anyway');

  await expect(app.getFigure('Confidence')).toHaveText('Medium 70');
  await expect(app.getText('closed anyway, away from the start (−20)')).toBeVisible();
});

test('check 6: half a metre is too short, and nothing is saved', async ({ app }) => {
  await app.measureWalk('line', 'Line, 0.5 m');
  await expect(app.getText('Too short to measure')).toBeVisible();

  await app.pressButton('Discard');

  await expect(app.getText('No measurements yet')).toBeVisible();
  expect(await app.readStorage()).toEqual({});
});

for (const platform of ['ARKit', 'ARCore'] as const) {
  test(`check 7: a camera covered for 8 s gives the lost state, then finish or cancel (${platform})`, async ({
    app,
  }) => {
    await app.setControls({ platform });
    await app.startWalk('line');
    await app.walkTo(50);

    await app.setControls({ speed: 1 });
    await app.causeCondition('covered', 8000);

    await expect(app.getText('Tracking lost.')).toBeVisible();
    await expect(app.getButton('Cancel walk')).toBeVisible();
    await app.pressButton('Finish with the current path');
    await expect(app.getText('tracking ended early')).toBeVisible();
    await expect(app.getText('Re-walk recommended')).toBeVisible();
  });
}

test('Start is disabled until tracking is normal', async ({ app }) => {
  await app.setControls({ speed: 0 });
  await app.openTool('Measure a line');
  await expect(app.getText('Finding surfaces…')).toBeVisible();
  await expect(app.getButton('Start')).toBeDisabled();

  await app.setControls({ speed: 1 });

  await expect(app.getText('Ready')).toBeVisible();
  await expect(app.getButton('Start')).toBeEnabled();
});

test('the Close loop hint appears, with a vibration, only once the loop has come round', async ({
  app,
  page,
}) => {
  await app.startWalk('loop');
  await app.walkTo(4);
  await expect(app.getText('Close loop')).toHaveCount(0);

  await app.walkTo(100);

  await expect(app.getText('Close loop')).toBeVisible();
  expect(await readHapticCues(page)).toEqual(['tap', 'success']);
});

test('nothing vibrates when haptics are off', async ({ app, page }) => {
  await app.pressButton('Settings');
  await app.toggleSwitch('Haptics');
  await app.pressButton('Back');

  await app.measureWalk('loop');

  expect(await readHapticCues(page)).toEqual([]);
});

for (const [condition, warning] of [
  ['running', 'Too fast'],
  ['dark', 'Too dark'],
] as const) {
  test(`the "${warning}" warning appears`, async ({ app, page }) => {
    await app.startWalk('line', 'Fence, 15 + 20 + 15 m');
    await app.setControls({ speed: 1, stopAtPercent: 100 });

    await app.causeCondition(condition, 4000);

    // Darkness is a warning for one second only, so this polls on every frame.
    const alert = await page.waitForFunction(
      () => document.querySelector('[role=alert]')?.textContent,
    );
    expect(await alert.jsonValue()).toContain(warning);
  });
}

test('Undo removes 2 m, pauses, and shows the way back', async ({ app }) => {
  await app.startWalk('line');
  await app.walkTo(100);

  await app.pressButton('Undo last 2 m');

  expectWithinPercent(await app.readFigure('Walked'), 8, 2);
  expectWithinPercent(await app.readFigure('To path end'), 2, 10);
  await expect(app.getText('Tracking paused')).toBeVisible();
});

test('backgrounding pauses the walk, and Resume waits for normal tracking', async ({ app }) => {
  await app.startWalk('line');
  await app.walkTo(50);

  await app.setControls({ isForeground: false });
  await expect(app.getButton('Resume')).toBeDisabled();
  await app.setControls({ isForeground: true });
  await app.pressButton('Resume');
  await app.finishWalk();

  expectWithinPercent(await app.readFigure('Length'), 10, 3);
});

test('Finish asks about a stretch walked while paused', async ({ app }) => {
  await app.startWalk('line');
  await app.walkTo(40);
  await app.pressButton('Pause');
  await app.setControls({ walksWhilePaused: true });

  await app.finishWalk();
  await app.pressButton('Count it');

  expectWithinPercent(await app.readFigure('Length'), 10, 3);
});

test('a double tap on Start does not press the button that replaces it', async ({ app, page }) => {
  await app.openTool('Measure a line');
  await app.getButton('Start').click({ trial: true });
  await app.getButton('Start').hover();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await page.mouse.down();
    await page.mouse.up();
    await app.getButton('Finish').waitFor();
  }

  await expect(app.getButton('Pause')).toBeVisible();
});

test('a camera failure in mid-walk keeps the path', async ({ app }) => {
  await app.startWalk('line');
  await app.walkTo(50);

  await app.setControls({ isCameraBusy: true });
  await app.setControls({ isCameraBusy: false });
  await app.pressButton('Try again');
  await expect(app.getText('Go back to where the path ended')).toBeVisible();
  await app.pressButton('Resume');
  await app.finishWalk();

  expectWithinPercent(await app.readFigure('Length'), 10, 3);
});

test('Back asks before discarding a walk', async ({ app }) => {
  await app.startWalk('line');
  await app.walkTo(100);

  await app.pressButton('Back');
  await app.pressButton('Keep it');

  expectWithinPercent(await app.readFigure('Walked'), 10, 3);
});

test('Cancel discards the walk and its stored draft', async ({ app }) => {
  await app.startWalk('loop');
  await app.walkTo(100);
  expect(await app.readStorage()).not.toEqual({});

  await app.pressButton('Cancel');
  await app.pressButton('Discard');

  await expect(app.getText('No measurements yet')).toBeVisible();
  await expect.poll(() => app.readStorage()).toEqual({});
});
