import { readFileSync } from 'node:fs';

import { CALIBRATION_WALK_COUNT } from '@/measure/calibration';
import type { Measurement, WalkMode } from '@/types/measurement';
import type { Locator, Page } from '@playwright/test';

import type { Controls } from '@/dev/standIns/controlStore';
import type { Condition } from '@/dev/standIns/frameReports';
import type { SceneName } from '@/dev/standIns/scenes';

const DEFAULT_SPEED = 16;

/** Operates the dev entry as a user would, for the browser tests, benchmarks and screenshots. */
export class AppDriver {
  readonly page: Page;
  readonly phone: Locator;

  constructor(page: Page) {
    this.page = page;
    this.phone = page.locator('#phone');
  }

  /** Also acts as a restart after a kill, because only storage survives. */
  async launchApp(): Promise<void> {
    await this.page.goto('/');
    await this.getButton(/^(New measurement|Measure a line)$/).waitFor();
    await this.setControls({ speed: DEFAULT_SPEED });
  }

  setControls(controls: Partial<Controls>): Promise<void> {
    return this.page.evaluate((changes) => paceoutDev.controlStore.setState(changes), controls);
  }

  causeCondition(condition: Condition | 'running', durationMs: number): Promise<void> {
    return this.page.evaluate(
      (fault) => paceoutDev.tracker.causeCondition(fault.condition, fault.durationMs),
      { condition, durationMs },
    );
  }

  getButton(name: string | RegExp): Locator {
    return this.phone.getByRole('button', { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.phone.getByText(text).filter({ visible: true }).last();
  }

  getField(name: string | RegExp): Locator {
    return this.phone.getByRole('textbox', { name });
  }

  getFigure(label: string): Locator {
    return this.phone.getByRole('group', { name: new RegExp(`^${label}: `) });
  }

  async readFigure(label: string): Promise<number> {
    const text = await this.getFigure(label).innerText();
    return parseFloat(text.slice(label.length).replaceAll(',', ''));
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  chooseOption(name: string): Promise<void> {
    return this.phone.getByRole('radio', { name, exact: true }).click();
  }

  toggleSwitch(name: string | RegExp): Promise<void> {
    return this.phone.getByRole('switch', { name }).click();
  }

  async chooseMenuItem(menuName: string, itemName: string): Promise<void> {
    await this.pressButton(menuName);
    await this.phone.getByRole('menuitem', { name: itemName }).click();
  }

  /** From Home, whether or not the list is empty. */
  async openTool(name: string): Promise<void> {
    await this.getButton(name).or(this.getButton('New measurement')).waitFor();
    if (await this.getButton(name).isVisible()) await this.pressButton(name);
    else await this.chooseMenuItem('New measurement', name);
  }

  async openVerticalTool(name: string): Promise<void> {
    await this.openTool('Vertical tools');
    await this.pressButton(new RegExp(`^${name}`));
  }

  /** Leaves the scripted person standing at the start. */
  async startWalk(mode: WalkMode, scene: SceneName | 'Automatic' = 'Automatic'): Promise<void> {
    await this.setControls({ scene, stopAtPercent: 0 });
    await this.openTool(`Measure a ${mode}`);
    await this.pressButton('Start');
  }

  async walkTo(percent: number): Promise<void> {
    await this.setControls({ stopAtPercent: percent });
    await this.page.waitForFunction(
      (target) => paceoutDev.controlStore.getState().progressPercent >= target,
      Math.floor(percent),
    );
    // Live Walk refreshes its displays over three poses.
    await this.page.evaluate(() => [1, 2, 3].forEach(() => paceoutDev.tracker.emitFrame()));
  }

  async finishWalk(): Promise<void> {
    await this.walkTo(100);
    await this.pressButton('Finish');
  }

  async measureWalk(mode: WalkMode, scene?: SceneName): Promise<void> {
    await this.startWalk(mode, scene);
    await this.finishWalk();
  }

  /** From Check my phone. */
  async walkTape(tapedLength: string): Promise<void> {
    await this.getField('Taped length').fill(tapedLength);
    for (let walkIndex = 0; walkIndex < CALIBRATION_WALK_COUNT; walkIndex++) {
      await this.pressButton(/^Walk the tape/);
      await this.pressButton('Start');
      await this.finishWalk();
    }
  }

  async saveResult(): Promise<void> {
    await this.pressButton('Save');
    await this.getButton('New measurement').waitFor();
  }

  async downloadFile(buttonName: string | RegExp): Promise<{ fileName: string; bytes: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return { fileName: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  async shareAsText(): Promise<string> {
    await this.pressButton('Share as text');
    return this.page.getByLabel('Shared text').innerText();
  }

  readStorage(): Promise<Record<string, string>> {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  async readSavedMeasurements(): Promise<Measurement[]> {
    const list = (await this.readStorage())['paceout:measurements'];
    return list ? JSON.parse(list).measurements : [];
  }

  async launchWithStorage(entries: Record<string, string>): Promise<void> {
    await this.page.evaluate((values) => void Object.assign(localStorage, values), entries);
    await this.launchApp();
  }
}
