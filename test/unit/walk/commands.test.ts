import { createOrientation, createPose } from '@/dev/simulation/poses';
import { pauseSession } from '@/measure/track/trackedSession';
import { finishWalk } from '@/measure/walk/finishWalk';
import { addWalkPose, getRunningLength } from '@/measure/walk/liveSession';
import { markCorner, resumeWalk, undoLastStretch } from '@/measure/walk/walkCommands';
import { getGroundScene, getOverviewScene } from '@/measure/walk/walkScene';
import { createStartedWalk, getFinishedResult, walkThrough } from '@/test/support/walks';

function walkAndPause(mode) {
  const session = createStartedWalk({ mode });
  walkThrough(session, [5, 0]);
  pauseSession(session);
  return session;
}

describe('pause', () => {
  test('paused time is not elapsed time', () => {
    const session = walkAndPause('line');
    walkThrough(session, [5, 9], [5, 0]);
    resumeWalk(session);
    walkThrough(session, [8, 0]);
    expect(getFinishedResult(session)).toMatchObject({
      durationS: 8,
      lengthM: expect.closeTo(8, 6),
    });
  });

  test('a line stays paused until the user chooses what to do with a stretch', () => {
    const session = walkAndPause('line');
    walkThrough(session, [5.6, 0]);
    resumeWalk(session);
    expect(session.state).toBe('paused');
  });

  test.each([
    ['bridged', 10, 'counted'],
    ['skipped', 7, 'skipped'],
  ] as const)('a %s stretch gives %d m, with a reason', (choice, lengthM, reason) => {
    const session = walkAndPause('line');
    walkThrough(session, [6, 3], [8, 0]);
    resumeWalk(session, choice);
    walkThrough(session, [10, 0]);
    expect(getFinishedResult(session)).toMatchObject({
      lengthM: expect.closeTo(lengthM, 6),
      confidenceReasons: [expect.stringContaining(reason)],
    });
  });

  test('a loop bridges the stretch without asking', () => {
    const session = walkAndPause('loop');
    walkThrough(session, [9, 2], [5, 4]);
    resumeWalk(session);
    walkThrough(session, [0, 4], [0, 0]);
    expect(getFinishedResult(session).areaM2).toBeCloseTo(20, 1);
  });

  test('a loop that is largely bridged is rated Medium at best', () => {
    const session = walkAndPause('loop');
    walkThrough(session, [5, 4], [0, 4]);
    resumeWalk(session);
    walkThrough(session, [0, 0]);
    expect(getFinishedResult(session).confidence).toBe(79);
  });

  test('finishing after a world restart, without resuming, is rated Low', () => {
    const session = walkAndPause('line');
    addWalkPose(session, createPose(60_000, { x: 0, y: 0, z: 0 }, { worldId: 1 }));
    expect(getFinishedResult(session).confidenceReasons).toEqual(['tracking ended early']);
  });

  test('resuming requires normal tracking', () => {
    const session = walkAndPause('line');
    addWalkPose(session, createPose(5100, { x: 5, y: 0, z: 0 }, { trackingState: 'limited' }));
    resumeWalk(session);
    expect(session.state).toBe('paused');
  });

  test('after a world restart, the path continues from its end and keeps its heading', () => {
    const session = walkAndPause('loop');
    // In the new world the user stands at (30, 30), and the way they were walking is +z.
    const orientation = createOrientation(Math.PI / 2, -0.5);
    addWalkPose(session, createPose(60_000, { x: 30, y: 0, z: 30 }, { worldId: 1, orientation }));
    resumeWalk(session);
    walkThrough(session, [26, 30], [26, 25], [30, 25]);
    expect(getFinishedResult(session)).toMatchObject({
      areaM2: expect.closeTo(20, 1),
      closureGapM: 0,
      confidence: 85,
    });
  });
});

describe('undo', () => {
  test('each press removes 2 m, down to nothing', () => {
    const session = walkAndPause('line');
    const lengthsM = [1, 2, 3, 4].map(() => {
      undoLastStretch(session);
      return getRunningLength(session);
    });
    expect(lengthsM).toEqual([3, 1, 0, 0].map((lengthM) => expect.closeTo(lengthM, 6)));
  });

  test('later poses do not add the 2 m again', () => {
    const session = createStartedWalk();
    walkThrough(session, [5, 0]);
    undoLastStretch(session);
    walkThrough(session, [6, 0]);
    expect(getRunningLength(session)).toBeCloseTo(3, 6);
  });

  test('removes a corner mark on the undone stretch', () => {
    const session = createStartedWalk();
    walkThrough(session, [5, 0]);
    markCorner(session);
    undoLastStretch(session);
    expect(getFinishedResult(session).walk.adjustments.hasStraightSides).toBe(false);
  });
});

test('a second Finish gives no second result', () => {
  const session = walkAndPause('line');
  finishWalk(session);
  expect(finishWalk(session)).toBeNull();
});

test('an edge offset that collapses the loop is dropped, and the result is rated Low', () => {
  const session = createStartedWalk({ mode: 'loop', edgeOffsetM: 3 });
  walkThrough(session, [5, 0], [5, 4], [0, 4], [0, 0]);
  expect(getFinishedResult(session)).toMatchObject({
    areaM2: expect.closeTo(20, 1),
    confidenceLevel: 'low',
  });
});

describe('a walk past the 3-hour limit', () => {
  const session = createStartedWalk();
  beforeAll(() => walkThrough(session, [10_900, 0]));

  test('draws a bounded number of points', () => {
    const scenes = [getGroundScene(session, 1.3), getOverviewScene(session)];
    expect(scenes.flatMap(({ runs }) => runs).flat().length).toBeLessThan(300);
  });

  test('keeps the first 3 hours as its result', () => {
    expect(getFinishedResult(session)).toMatchObject({
      durationS: 10_800,
      lengthM: expect.closeTo(10_800, 3),
    });
  });
});
