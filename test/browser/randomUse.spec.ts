import { createRandom } from '@/dev/simulation/random';

import { expect, test } from './support/fixtures';

const SEEDS = [1, 2, 3, 4, 5, 6];
const ACTION_COUNT = 250;
const TAP_INTERVAL_MS = 450;
const FAULT_PROBABILITY = 0.15;
const EXIT_PATTERN =
  '^(Close menu|Discard|Cancel walk|Cancel climb|Close anyway|Stay paused|Back|Cancel)$';

/** Runs in the page. Presses one of the enabled controls on top whose name matches `pattern`. */
function pressControl({ fraction, pattern }) {
  const phone = document.querySelector('#phone');
  const getName = (control) =>
    control.getAttribute('aria-label') ?? control.lastElementChild.textContent;
  const dialog = [...phone.querySelectorAll('[role=dialog]')].at(-1);
  const selector = phone.querySelector('[role=menu]')
    ? '[role=menuitem], [aria-label="Close menu"]'
    : '[role=button], [role=radio], [role=switch]';
  const controls = [...(dialog ?? phone).querySelectorAll<HTMLElement>(selector)].filter(
    (control) =>
      !control.closest('[aria-hidden=true], [aria-disabled=true]') &&
      new RegExp(pattern).test(getName(control)),
  );
  controls[Math.floor(fraction * controls.length)]?.click();
  return document.title;
}

/** Runs in the page. */
function causeFault(fraction) {
  const { tracker, controlStore } = paceoutDev;
  const pulseControl = (name, value) => {
    controlStore.setState({ [name]: value });
    controlStore.setState({ [name]: !value });
  };
  const faults = [
    () => tracker.causeCondition('covered', 8000),
    () => tracker.causeCondition('dark', 3000),
    () => tracker.causeCondition('shaken', 2000),
    () => tracker.causePoseJump({ x: 4, y: 1, z: -3 }),
    () => tracker.restartWorld(),
    () => pulseControl('isForeground', false),
    () => pulseControl('isCameraBusy', true),
  ];
  faults[Math.floor(fraction * faults.length)]();
}

/** Runs in the page. The test steps the frames, so that the seed decides how far each walk gets. */
function emitFrames(frameCount) {
  const { tracker, controlStore } = paceoutDev;
  if (!controlStore.getState().activeResources.includes('camera')) return;
  for (let index = 0; index < frameCount; index++) tracker.emitFrame();
}

for (const seed of SEEDS) {
  test(`random taps and faults never crash, trap the user or leave hardware on (seed ${seed})`, async ({
    app,
    page,
  }) => {
    const random = createRandom(seed);
    const visitedTitles = new Set();
    await page.clock.install();
    await app.setControls({ speed: 0, platform: seed % 2 === 0 ? 'ARCore' : 'ARKit' });

    for (let index = 0; index < ACTION_COUNT; index++) {
      const fraction = random.getUniform(0, 1);
      if (random.getUniform(0, 1) < FAULT_PROBABILITY) await page.evaluate(causeFault, fraction);
      else visitedTitles.add(await page.evaluate(pressControl, { fraction, pattern: '' }));
      await page.clock.runFor(TAP_INTERVAL_MS);
      await page.evaluate(emitFrames, Math.floor(random.getUniform(10, 60)));
    }

    expect(visitedTitles.size).toBeGreaterThanOrEqual(5);
    const pressExit = () => page.evaluate(pressControl, { fraction: 0, pattern: EXIT_PATTERN });
    await expect.poll(pressExit, { intervals: [100] }).toBe('Paceout');
    expect(await page.evaluate(() => paceoutDev.controlStore.getState().activeResources)).toEqual(
      [],
    );
  });
}
