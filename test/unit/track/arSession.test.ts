import {
  addWalkPose,
  createLiveSession,
  DEFAULT_WALK_OPTIONS,
  startWalk,
} from '@/measure/walk/liveSession';
import { createArSession } from '@/utils/createArSession';
import { createEmitter } from '@/utils/createEmitter';

const ARKIT_NORMAL = { state: 'normal', reason: 'none' };
const ARCORE_NORMAL = { state: 'TRACKING', reason: 'NONE' };

/** An ArSession on a hand-driven tracker, feeding a walk that starts when it can. */
function createHarness() {
  const tracker = { ...createEmitter(), start: async () => {}, stop: async () => {} };
  const ar = createArSession(tracker);
  const harness = {
    ar,
    tracker,
    session: createLiveSession('id'),
    poses: [],
    events: [],
    timestampMs: 5000,
    emitFrames,
  };
  ar.addListener('pose', (pose) => {
    harness.poses.push(pose);
    addWalkPose(harness.session, pose);
    startWalk(harness.session, DEFAULT_WALK_OPTIONS);
  });
  ar.addListener('relocalised', () => harness.events.push('relocalised'));
  ar.addListener('failure', (cause) => harness.events.push(cause));
  void ar.start();

  /** Returns the tracking states of the resulting poses. */
  function emitFrames(frameCount, report) {
    const firstIndex = harness.poses.length;
    for (let index = 0; index < frameCount; index++) {
      harness.timestampMs += 100;
      const position = { x: 0, y: 0, z: 0 };
      const { timestampMs } = harness;
      tracker.emit('onFrame', {
        timestampMs,
        runId: 1,
        position,
        orientation: { ...position, w: 1 },
        ...report,
      });
    }
    return harness.poses.slice(firstIndex).map((pose) => pose.trackingState);
  }

  return harness;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [
    'ARKit',
    [
      { state: 'notAvailable', reason: 'none' },
      { state: 'limited', reason: 'initializing' },
      ARKIT_NORMAL,
    ],
  ],
  [
    'ARCore',
    [{ state: 'PAUSED', reason: 'NONE' }, { state: 'PAUSED', reason: 'NONE' }, ARCORE_NORMAL],
  ],
])('%s start-up is notAvailable until it is normal, with no relocalisation', (_, reports) => {
  const { emitFrames, events } = createHarness();
  expect(reports.flatMap((report) => emitFrames(1, report))).toEqual([
    'notAvailable',
    'notAvailable',
    'normal',
  ]);
  expect(events).toEqual([]);
});

describe.each([
  ['ARKit', ARKIT_NORMAL, { state: 'limited', reason: 'insufficientFeatures', ambientLumens: 10 }],
  ['ARCore', ARCORE_NORMAL, { state: 'PAUSED', reason: 'INSUFFICIENT_LIGHT' }],
])('a covered lens on %s', (_, normal, covered) => {
  test('is limited for a second, then notAvailable', () => {
    const { emitFrames } = createHarness();
    expect(emitFrames(80, covered)).toEqual([
      ...Array(11).fill('limited'),
      ...Array(69).fill('notAvailable'),
    ]);
  });

  test('is reported as darkness', () => {
    const { emitFrames, poses } = createHarness();
    emitFrames(1, covered);
    expect(poses[0].reason).toBe('insufficientLight');
  });

  test.each([
    [48, 'walking'],
    [53, 'lost'],
  ])('for %d frames leaves the walk %s', (frameCount, expected) => {
    const { emitFrames, session } = createHarness();
    emitFrames(5, normal);
    emitFrames(frameCount, covered);
    emitFrames(1, normal);
    expect(session.state).toBe(expected);
  });
});

test("ARKit's excessive motion stays limited", () => {
  const { emitFrames } = createHarness();
  expect(emitFrames(80, { state: 'limited', reason: 'excessiveMotion' })).toEqual(
    Array(80).fill('limited'),
  );
});

test("ARCore's paused poses count as limited time, and record no point", () => {
  const { emitFrames, session } = createHarness();
  emitFrames(1, ARCORE_NORMAL);
  emitFrames(8, { state: 'PAUSED', reason: 'EXCESSIVE_MOTION', position: { x: 0.2, y: 0, z: 0 } });
  expect(session).toMatchObject({ limitedMs: 800, points: { length: 1 } });
});

describe('an interruption', () => {
  function interruptWalk(normal) {
    const harness = createHarness();
    harness.emitFrames(5, normal);
    harness.tracker.emit('onInterruption', { isInterrupted: true });
    harness.timestampMs += 60_000;
    return harness;
  }

  test('keeps the world when ARKit relocalises', () => {
    const { emitFrames, session, events } = interruptWalk(ARKIT_NORMAL);
    emitFrames(2, { state: 'limited', reason: 'initializing' });
    emitFrames(9, { state: 'limited', reason: 'relocalizing' });
    emitFrames(1, ARKIT_NORMAL);
    expect(events).toEqual(['relocalised']);
    expect(session).toMatchObject({ state: 'paused', needsRealignment: false });
  });

  test('restarts the world when ARCore simply resumes', () => {
    const { emitFrames, session } = interruptWalk(ARCORE_NORMAL);
    emitFrames(1, ARCORE_NORMAL);
    expect(session).toMatchObject({ state: 'paused', needsRealignment: true });
  });
});

test.each([
  ['ARKit initialises again', [{ state: 'limited', reason: 'initializing' }, ARKIT_NORMAL]],
  ['a new run starts on a new clock', [{ ...ARKIT_NORMAL, runId: 2, timestampMs: 7 }]],
])('the walk pauses for realignment when %s', (_, reports) => {
  const { emitFrames, session } = createHarness();
  for (const report of [ARKIT_NORMAL, ...reports]) emitFrames(1, report);
  expect(session).toMatchObject({ state: 'paused', needsRealignment: true });
});

test.each([
  ['a shifted anchor', { id: 1, x: 1 }, ['relocalised']],
  ['a slightly refined anchor', { id: 1, x: 0.02 }, []],
  ['a new anchor', { id: 2, x: 3 }, []],
])('%s is or is not a relocalisation', (_, anchor, expected) => {
  const { emitFrames, events } = createHarness();
  emitFrames(1, { ...ARCORE_NORMAL, anchor: { id: 1, x: 0, y: 0, z: 0 } });
  emitFrames(1, { ...ARCORE_NORMAL, anchor: { ...anchor, y: 0, z: 0 } });
  expect(events).toEqual(expected);
});

test('a failed session ends tracking and names its cause', () => {
  const { emitFrames, tracker, session, events } = createHarness();
  emitFrames(5, ARKIT_NORMAL);
  tracker.emit('onFailure', { cause: 'cameraUnavailable' });
  expect([session.state, ...events]).toEqual(['lost', 'cameraUnavailable']);
});

test('frames that stop arriving are lost tracking', () => {
  const { emitFrames, session } = createHarness();
  emitFrames(5, ARKIT_NORMAL);
  jest.advanceTimersByTime(7000);
  expect(session).toMatchObject({ state: 'lost', hasRecoveryTimedOut: true });
});

test('a stopped session leaves no timer running', async () => {
  await createHarness().ar.stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('a frame with a repeated timestamp is dropped', () => {
  expect(createHarness().emitFrames(3, { ...ARCORE_NORMAL, timestampMs: 9000 })).toEqual([
    'normal',
  ]);
});
