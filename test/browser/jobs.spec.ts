import { parse as parseCsv } from 'csv-parse/sync';

import { readDxf } from '@/test/support/readDxf';

import { expect, expectWithinPercent, NOTICE, test } from './support/fixtures';

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('job: a three-sided fence with a gate, in feet', async ({ app }) => {
    await app.startWalk('line', 'Fence, 15 + 20 + 15 m');
    // The two corners and the two gate posts.
    for (const percent of [30, 48.4, 50.8, 69.4]) {
      await app.walkTo(percent);
      await app.pressButton(/^Mark corner/);
    }
    await app.finishWalk();
    await app.pressButton(/^5 sides/);
    await app.toggleSwitch('Side 3');
    await app.pressButton(/^Materials/);
    await app.toggleSwitch('Fence');
    await app.getField('Panel width').fill('7 ft 10 1/2 in');
    await app.pressButton('Share');

    const text = await app.shareAsText();

    expect(text).toContain('Fence: 22 panels, 24 posts (7.875 ft panels)');
    expectWithinPercent(Number(/Length without gaps: ([\d.]+) ft/.exec(text)[1]), 160.1, 1);
    expect(text).toContain(NOTICE);
    await expect(app.phone.getByTestId('share-card')).toContainText('22 panels, 24 posts');
  });
});

test('job: mulch for a curved bed walked from outside', async ({ app }) => {
  await app.setControls({ scene: 'Round bed, walked at 2 m radius' });
  await app.openTool('Measure a loop');
  await app.chooseOption('Outside');
  await app.pressButton('Start');
  await app.finishWalk();
  await app.pressButton(/^Materials/);
  await app.toggleSwitch('Fill');
  await app.getField('Depth').fill('7,5 cm');
  await app.getField('Bag size').fill('50');
  await app.pressButton('Share');

  // A radius of 1.5 m at 75 mm is 0.53 m³.
  expect(await app.shareAsText()).toMatch(/Fill: 0.5[34] m³, 11 bags \(75 mm deep, 50 L bags\)/);
});

test('job: a warehouse floor exported as DXF', async ({ app }) => {
  await app.measureWalk('loop', 'Warehouse, L-shaped');
  await app.chooseOption('Straight sides');
  await app.getField('Name').fill('Unit 4/B');
  await app.pressButton('Share');

  const { fileName, bytes } = await app.downloadFile(/^DXF drawing/);

  const drawing = readDxf(bytes.toString());
  expect(fileName).toBe('Unit 4 B.dxf');
  expectWithinPercent(drawing.outlineLengthM, 100, 0.25);
  expectWithinPercent(Math.abs(drawing.signedAreaM2), 504, 0.5);
  expect(drawing.labels).toEqual(expect.arrayContaining(['Unit 4/B', NOTICE]));
});

test('Materials remembers its inputs after a restart', async ({ app }) => {
  await app.measureWalk('line');
  await app.pressButton(/^Materials/);
  await app.toggleSwitch('Edging');
  await app.getField('Edging waste').fill('20');
  await app.pressButton('Back');
  await app.saveResult();

  await app.launchApp();
  await app.pressButton(/^Line 1/);
  await app.pressButton(/^Materials/);

  await expect(app.getText('10.0 m + 20% = 12.0 m')).toBeVisible();
});

test('an invalid panel width names the cause and shows no quantity', async ({ app }) => {
  await app.measureWalk('line');
  await app.pressButton(/^Materials/);
  await app.toggleSwitch('Fence');

  await app.getField('Panel width').fill('1800');

  await expect(app.getText('It must be from 0.05 to 50 m.')).toBeVisible();
  await expect(app.getText(/\d panels/)).toHaveCount(0);
});

test('Home exports all measurements as CSV', async ({ app }) => {
  for (const mode of ['line', 'loop'] as const) {
    await app.measureWalk(mode);
    await app.saveResult();
  }

  const { bytes } = await app.downloadFile('Export all as CSV');

  expect(parseCsv(bytes, { bom: true, columns: true })).toMatchObject([
    { name: 'Loop 1', notice: NOTICE },
    { name: 'Line 1', notice: NOTICE },
  ]);
});
