import { expect, expectWithinPercent, test } from './support/fixtures';

const getSketchLabels = (app) =>
  app.phone.getByRole('img', { name: 'Sketch from above' }).locator('text');

async function applyOffset(app, buttonName, direction, distanceText) {
  await app.pressButton(buttonName);
  await app.chooseOption(direction);
  await app.getField('Distance from the edge').fill(distanceText);
  await app.pressButton('Apply');
}

test('Straight sides changes the stored figure and the method, and can be undone', async ({
  app,
}) => {
  await app.measureWalk('loop', 'Warehouse, L-shaped');
  await app.saveResult();
  const [asWalked] = await app.readSavedMeasurements();
  await app.launchApp();
  await app.pressButton(/^Loop 1/);

  await app.chooseOption('Straight sides');
  await expect(app.getText('straight sides fitted')).toBeVisible();
  expectWithinPercent((await app.readSavedMeasurements())[0].perimeterM, 100, 0.25);

  await app.chooseOption('As walked');
  await expect.poll(() => app.readSavedMeasurements()).toEqual([asWalked]);
});

test('tapping a side leaves it out of the perimeter, but not the area or diameter', async ({
  app,
}) => {
  await app.measureWalk('loop', 'Warehouse, L-shaped');
  await app.chooseOption('Straight sides');
  const readShape = async () => [await app.readFigure('Area'), await app.readFigure('Diameter')];
  const expectedShape = await readShape();

  await getSketchLabels(app).filter({ hasText: '30.0 m' }).click();

  expectWithinPercent(await app.readFigure('Perimeter without gaps'), 70, 0.5);
  expect(await readShape()).toEqual(expectedShape);
  await expect(app.getText('1 gap left out')).toBeVisible();
});

test('zooming in shortens the distance on the scale bar', async ({ app }) => {
  await app.measureWalk('loop', 'Warehouse, L-shaped');
  const readScaleBar = async () => parseFloat(await getSketchLabels(app).last().textContent());
  const unzoomedM = await readScaleBar();

  for (let count = 0; count < 3; count++) await app.pressButton('Zoom in');

  expect(await readScaleBar()).toBeLessThan(unzoomedM);
});

test('marked corners are joined straight past a shed', async ({ app }) => {
  await app.startWalk('line', 'Fence, 12 m with a detour round a shed');

  for (const percent of [15, 85]) {
    await app.walkTo(percent);
    await app.pressButton(/^Mark corner/);
  }
  await app.finishWalk();

  await expect(app.phone.getByRole('radio', { name: 'Straight sides' })).toBeChecked();
  expectWithinPercent(await app.readFigure('Length'), 12, 1);
});

test('an offset typed on Start with a decimal comma gives the bed itself', async ({ app }) => {
  await app.setControls({ scene: 'Round bed, walked at 2 m radius' });
  await app.openTool('Measure a loop');
  await app.chooseOption('Outside');

  await app.getField('Distance from the edge').fill(' 0,6 ');
  await app.pressButton('Start');
  await app.finishWalk();

  expectWithinPercent(await app.readFigure('Area'), Math.PI * 1.4 ** 2, 3);
  await expect(app.getText('edge offset applied')).toBeVisible();
});

test('one side takes its own offset, typed in feet and inches', async ({ app }) => {
  await app.measureWalk('loop', 'Warehouse, L-shaped');
  await app.chooseOption('Straight sides');
  await app.pressButton(/^6 sides/);

  await applyOffset(app, 'Edge offset for side 1', 'Inside', `6' 6"`);

  expectWithinPercent(await app.readFigure('Area'), 504 + 30 * 1.9812, 0.5);
});

test('an offset that collapses the shape is refused, and the figures stay', async ({ app }) => {
  await app.measureWalk('loop');
  const expectedAreaM2 = await app.readFigure('Area');

  await applyOffset(app, /^Edge offset/, 'Outside', '3');

  await expect(app.getText('leaves nothing of this shape')).toBeVisible();
  await app.pressButton('Cancel');
  expect(await app.readFigure('Area')).toBe(expectedAreaM2);
});

test('a big loop closes as drift without losing 20 points', async ({ app }) => {
  await app.setControls({ speed: 64 });
  await app.measureWalk('loop', 'Field, 60 × 40 m with 2.5 m of drift');

  await app.pressButton("I'm back at the start");

  await expect(app.getFigure('Confidence')).toHaveText('High 100');
  await expect(app.getText('closure gap spread as drift')).toBeVisible();
  expectWithinPercent(await app.readFigure('Area'), 2400, 0.5);
});

test('a slope shows the length along the ground and the rise', async ({ app }) => {
  await app.measureWalk('line', 'Line, 20 m up a 1 in 4 slope');

  expectWithinPercent(await app.readFigure('Along the ground'), Math.hypot(20, 5), 1);
  expectWithinPercent(await app.readFigure('Rise'), 5, 3);
});

test('Back from Check my phone asks before dropping its walks', async ({ app }) => {
  await app.pressButton('Settings');
  await app.pressButton(/^Check my phone/);
  await app.walkTape('10');

  await app.pressButton('Back');
  await app.pressButton('Stay');

  expect(await app.readFigure('Walk 3')).toBe(10);
});

test.describe('after Check my phone finds a phone that reads 10 m for 10.5', () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButton('Settings');
    await app.pressButton(/^Check my phone/);
    await app.walkTape('10,5');
    await expect(app.getFigure('Error')).toContainText(/[45](\.\d)?% short/);
    await app.pressButton('Use correction');
  });

  test('a new line is corrected, and stores its factor', async ({ app }) => {
    await app.pressButton('Back');

    await app.measureWalk('line');
    await app.saveResult();

    const [line] = await app.readSavedMeasurements();
    expectWithinPercent(line.lengthM, 10.5, 0.5);
    expectWithinPercent(line.walk.scaleFactor, 1.05, 0.5);
    expect(line.method).toContain('tape correction ×1.05');
  });

  test('the correction can be cleared', async ({ app }) => {
    await app.pressButton('Clear correction');
    await app.pressButton('Back');

    await app.measureWalk('line');

    expect(await app.readFigure('Length')).toBe(10);
  });
});
