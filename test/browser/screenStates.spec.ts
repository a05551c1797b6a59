import { AxeBuilder } from '@axe-core/playwright';

import { expect, test as appTest } from './support/fixtures';
import { findLayoutFaults, installTextScale } from './support/layoutFaults';

const DISPLAYS = [
  { width: 320, height: 568, textScale: 1 },
  { width: 430, height: 932, textScale: 1 },
  { width: 320, height: 568, textScale: 2 },
];
const ANIMATION_MS = 350;
const HOUR_MS = 3_600_000;
const LONGEST_NAME = 'Weatherboard fence along the northwestern paddock boundaries';

for (const { textScale, ...viewport } of DISPLAYS) {
  /** `inspectState` checks the layout and accessibility, and keeps a screenshot to look at. */
  const test = appTest.extend<{ inspectState(name: string): Promise<void> }>({
    inspectState: ({ page }, runTest, testInfo) =>
      runTest(async (name) => {
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({
          path: testInfo.outputPath(`${viewport.width}-${textScale}x-${name}.png`),
        });
        expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
        const { violations } = await new AxeBuilder({ page }).include('#phone').analyze();
        const seriousFaults = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(seriousFaults, name).toEqual([]);
      }),
  });

  test.describe(`at ${viewport.width} × ${viewport.height} with ${textScale * 100}% text`, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) => page.addInitScript(installTextScale, textScale));

    test('Home fits and is accessible', async ({ app, inspectState }) => {
      await inspectState('home-empty');
      await app.measureWalk('loop', 'Warehouse, L-shaped');
      await app.getField('Name').fill(LONGEST_NAME);
      await app.saveResult();
      await app.measureWalk('line');
      await app.pressButton('Back');
      await inspectState('home-list');
      for (const menuName of ['Filter', 'Sort', 'New measurement']) {
        await app.pressButton(menuName);
        await inspectState(`home-menu-${menuName}`);
        await app.getButton('Close menu').click({ position: { x: 2, y: 2 } });
      }
      await app.chooseMenuItem('Options for Line 1', 'Delete');
      await inspectState('home-undo');
      await app.phone.getByRole('searchbox').fill('pond');
      await inspectState('home-no-match');
      await app.launchWithStorage({
        'paceout:measurements:1': '{',
        'paceout:settings': '{"version":2}',
      });
      await inspectState('home-unreadable');
    });

    test('the gates fit and are accessible', async ({ app, inspectState }) => {
      const gates = [
        { permission: 'undetermined' },
        { permission: 'denied' },
        { availability: 'unsupported' },
        { availability: 'installRequired' },
        { availability: 'updateRequired' },
        { availability: 'unknown' },
        { isCameraBusy: true },
      ] as const;
      for (const controls of gates) {
        await app.setControls({
          platform: 'ARCore',
          permission: 'granted',
          availability: 'available',
          ...controls,
        });
        await app.openTool('Measure a line');
        await inspectState(`gate-${Object.entries(controls)[0].join('-')}`);
        await app.pressButton('Back');
      }
      await app.setControls({ doesCameraViewCrash: true });
      await app.openTool('Measure a line');
      await inspectState('gate-crash');
    });

    test('Start and Live Walk fit and are accessible', async ({ app, inspectState }) => {
      await app.setControls({ stopAtPercent: 0 });
      await app.openTool('Measure a loop');
      await app.getText('Ready').waitFor();
      await inspectState('walk-start');
      await app.chooseOption('Outside');
      await app.getField('Distance from the edge').fill('far');
      await inspectState('walk-start-invalid');
      await app.chooseOption('Over the edge');
      await app.pressButton('Start');
      await app.pressButton('Finish');
      await inspectState('walk-too-short');
      await app.pressButton('Keep walking');
      await app.walkTo(82);
      await inspectState('walk-live');
      await app.pressButton('Finish');
      await inspectState('walk-open-loop');
      await app.pressButton('Keep walking');
      await app.walkTo(100);
      await inspectState('walk-close-loop');
      await app.pressButton('Undo last 2 m');
      await inspectState('walk-paused');
      await app.page.evaluate(() => paceoutDev.tracker.restartWorld());
      await app.getText('Tracking restarted').waitFor();
      await inspectState('walk-restarted');
      await app.pressButton('Resume');
      await app.causeCondition('covered', 8000);
      await app.getText("Tracking didn't come back").waitFor();
      await inspectState('walk-lost');
      await app.pressButton('Cancel walk');
      await inspectState('walk-discard');
    });

    test('Result, Materials and Share fit and are accessible', async ({ app, inspectState }) => {
      await app.measureWalk('loop', 'Warehouse, L-shaped');
      await inspectState('result-loop');
      await app.pressButton(/^Edge offset/);
      await app.chooseOption('Outside');
      await app.getField('Distance from the edge').fill('15');
      await app.pressButton('Apply');
      await inspectState('result-offset-refused');
      await app.getField('Distance from the edge').fill('1');
      await app.pressButton('Apply');
      await app.chooseOption('Straight sides');
      await app.pressButton(/^6 sides/);
      await app.toggleSwitch('Side 4');
      await inspectState('result-sides');
      await app.getField('Name').fill(LONGEST_NAME);
      await app.getField('Notes').fill('Gate by the oak. '.repeat(30));
      await inspectState('result-text');
      await app.pressButton(/^Materials/);
      await inspectState('materials-empty');
      for (const material of ['Edging', 'Cover', 'Fill', 'Fence']) await app.toggleSwitch(material);
      await inspectState('materials-chosen');
      await app.pressButton('Share');
      await inspectState('share-plan');
      await app.pressButton('Back');
      await app.pressButton('Back');
      await app.setControls({ isStorageFull: true });
      await app.pressButton('Save');
      await inspectState('result-save-failed');
    });

    test('a Low result fits and is accessible', async ({ app, inspectState }) => {
      await app.startWalk('line', 'Fence, 15 + 20 + 15 m');
      await app.walkTo(40);
      await app.pressButton('Pause');
      await app.setControls({ walksWhilePaused: true });
      await app.walkTo(50);
      await app.pressButton('Resume');
      await inspectState('walk-stretch');
      await app.pressButton('Count it');
      await app.causeCondition('shaken', HOUR_MS);
      await app.finishWalk();
      await inspectState('result-low');
    });

    test('the vertical tools fit and are accessible', async ({ app, inspectState }) => {
      await app.openTool('Vertical tools');
      await inspectState('vertical-menu');
      await app.setControls({ hasSurfaces: false });
      await app.pressButton(/^Structure height/);
      await app.pressButton('Mark base');
      await inspectState('vertical-structure-base');
      await app.setControls({ hasSurfaces: true });
      await app.pressButton('Mark base');
      await app.walkTo(100);
      await inspectState('vertical-structure-top');
      await app.pressButton('Mark top');
      await inspectState('vertical-structure-result');
      await app.pressButton('Back');

      await app.setControls({ hasSurfaces: false });
      await app.pressButton(/^Height above ground/);
      await inspectState('vertical-height-no-floor');
      await app.setControls({ hasSurfaces: true });
      await app.getText('Hold the camera lens').waitFor();
      await inspectState('vertical-height-live');
      await app.pressButton('Capture height');
      await inspectState('vertical-height-result');
      await app.pressButton('Back');

      await app.pressButton(/^Jump height/);
      await inspectState('vertical-jump');
      await app.pressButton('Arm');
      await app.getButton('Save').waitFor();
      await inspectState('vertical-jump-result');
      await app.pressButton('Back');

      await app.pressButton(/^Climb gain/);
      await inspectState('vertical-climb-start');
      await app.pressButton('Start');
      await app.walkTo(100);
      await inspectState('vertical-climb-live');
      await app.pressButton('Finish');
      await inspectState('vertical-climb-result');
      await app.pressButton('Share');
      await inspectState('share-climb');
    });

    test('Settings and Check my phone fit and are accessible', async ({ app, inspectState }) => {
      await app.setControls({ platform: 'ARCore' });
      await app.pressButton('Settings');
      await inspectState('settings');
      await app.getText('Terms').scrollIntoViewIfNeeded();
      await inspectState('settings-about');
      await app.pressButton(/^Check my phone/);
      await inspectState('settings-check-empty');
      await app.walkTape('10.5');
      await inspectState('settings-check-verdict');
    });
  });
}
