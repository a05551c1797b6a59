import { writeFileSync } from 'node:fs';

import { createRectangleRoute } from '@/dev/simulation/routes';
import { addPoseJump, simulateWalk } from '@/dev/simulation/walker';
import { formatRecording, runReplayCommand } from '@/test/support/replayCommand';

import { expect, expectWithinPercent, test } from './support/fixtures';

test.use({ viewport: { width: 1100, height: 844 } });

function writeSimulatedRecording(path) {
  const poses = addPoseJump(simulateWalk(createRectangleRoute(12, 7)), 90, { x: 2, y: 0, z: 1 });
  writeFileSync(path, formatRecording(poses));
  return path;
}

test('a recording opened in the panel gives the figures of the replay command', async ({
  app,
  page,
}, testInfo) => {
  // LOOP_RECORDING names a real phone's recording of a closed loop, where one is at hand.
  const path =
    process.env.LOOP_RECORDING ?? writeSimulatedRecording(testInfo.outputPath('loop.csv'));
  const expected = JSON.parse(runReplayCommand('--kind', 'loop', path).stdout);
  await page.getByLabel('Or open a recording').setInputFiles(path);
  await page.getByLabel('Replay speed').selectOption('64');

  await app.measureWalk('loop');
  await app.saveResult();

  const [actual] = await app.readSavedMeasurements();
  for (const field of ['perimeterM', 'areaM2', 'closureGapM', 'confidence']) {
    expect(actual[field], field).toBe(expected[field]);
  }
  await expect(app.getButton(/^Loop 1/)).toContainText(`${expected.perimeterM.toFixed(1)} m`);
});

test('a pose jump caused from the panel adds no length, and costs 15 points', async ({
  app,
  page,
}) => {
  await app.startWalk('line');
  await app.walkTo(50);

  await page.getByRole('button', { name: 'Pose jump' }).click();
  await app.finishWalk();

  expectWithinPercent(await app.readFigure('Length'), 10, 2);
  await expect(app.getFigure('Confidence')).toHaveText('High 85');
});
