import * as fc from 'fast-check';

import { createPose } from '@/dev/simulation/poses';
import { createRoute } from '@/dev/simulation/routes';
import { addPoseJump, simulateWalk } from '@/dev/simulation/walker';
import { rotatePoint } from '@/measure/geometry/planVectors';
import { getPolylineLength, getSignedArea } from '@/measure/geometry/polyline';
import { noteRelocalisation, pauseSession } from '@/measure/track/trackedSession';
import { finishWalk } from '@/measure/walk/finishWalk';
import { addWalkPose } from '@/measure/walk/liveSession';
import { markCorner, resumeWalk, undoLastStretch } from '@/measure/walk/walkCommands';
import { getWalkStatus } from '@/measure/walk/walkStatus';
import { createStartedWalk, measurePoses, walkThrough } from '@/test/support/walks';

const SEED = 20270108;
const createMetres = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((cm) => cm / 100);
const modeArbitrary = fc.constantFrom('line', 'loop');

test('moving, turning or mirroring a walk changes no figure', () => {
  const walkArbitrary = fc.record({
    seed: fc.nat(1000),
    widthM: createMetres(2, 12),
    depthM: createMetres(2, 12),
    jumpM: fc.constantFrom(0, 3),
  });
  const transformArbitrary = fc.record({
    shiftM: createMetres(-500, 500),
    angleRad: createMetres(0, 7),
    mirror: fc.constantFrom(1, -1),
  });

  const property = fc.property(
    modeArbitrary,
    walkArbitrary,
    transformArbitrary,
    (mode, walk, transform) => {
      const { seed, widthM, depthM, jumpM } = walk;
      const route = createRoute([0, 0], [widthM, 0], [widthM + 1, depthM], [0, depthM], [0, 0.3]);
      const poses = addPoseJump(simulateWalk(route, { seed }), 30, { x: jumpM, y: 0, z: 0 });
      const transformedPoses = poses.map((pose) => {
        const { x, z } = rotatePoint(
          { x: pose.x, z: pose.z * transform.mirror },
          transform.angleRad,
        );
        return {
          ...pose,
          x: x + transform.shiftM,
          y: pose.y + transform.shiftM,
          z: z - transform.shiftM,
        };
      });

      const expected = measurePoses(mode, poses);
      const actual = measurePoses(mode, transformedPoses);

      // Points are recorded to the millimetre.
      for (const field of [
        'lengthM',
        'perimeterM',
        'areaM2',
        'diameterM',
        'closureGapM',
        'confidence',
      ]) {
        expect(actual[field] ?? 0).toBeCloseTo(expected[field] ?? 0, 2);
      }
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('any number of laps of any star-shaped plot, begun anywhere, gives its area', () => {
  const radiiArbitrary = fc.array(createMetres(5, 20), { minLength: 3, maxLength: 9 });
  const property = fc.property(
    radiiArbitrary,
    fc.nat(99),
    fc.integer({ min: 100, max: 320 }),
    (radiiM, startPercent, lapPercent) => {
      const corners = radiiM.map((x, index) =>
        rotatePoint({ x, z: 0 }, (2 * Math.PI * index) / radiiM.length),
      );
      const poses = simulateWalk([...Array(5).fill(corners).flat(), corners[0]], {
        seed: lapPercent,
      });
      const getIndex = (percent) => Math.round((poses.length * percent) / 500);

      const loop = measurePoses(
        'loop',
        poses.slice(getIndex(startPercent), getIndex(startPercent + lapPercent)),
      );

      expect(Math.abs(loop.areaM2 / getSignedArea(corners) - 1)).toBeLessThan(0.04);
      expect(
        Math.abs(loop.perimeterM / getPolylineLength([...corners, corners[0]]) - 1),
      ).toBeLessThan(0.04);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 100 });
});

function addChangedPose(session, elapsedMs, changes) {
  const { lastPose } = session.track;
  addWalkPose(session, {
    ...lastPose,
    trackingState: 'normal',
    tMs: session.pose.tMs + elapsedMs,
    ...changes,
  });
}

const ACTIONS = {
  walk: (session, a, b) => walkThrough(session, [session.pose.x + a, session.pose.z + b]),
  returnToStart: (session) => walkThrough(session, [0, 0]),
  jump: (session, a, b) => addChangedPose(session, 100, { x: a * 5, y: b }),
  limit: (session) => addChangedPose(session, 300, { trackingState: 'limited' }),
  lose: (session, a) =>
    addChangedPose(session, Math.abs(a) * 500, { trackingState: 'notAvailable' }),
  corrupt: (session) => addChangedPose(session, 100, { z: NaN }),
  shiftClock: (session, a) => addChangedPose(session, a * 1500, {}),
  restartWorld: (session, a) =>
    addChangedPose(session, 100, { x: a, worldId: session.pose.worldId + 1 }),
  relocalise: noteRelocalisation,
  pause: pauseSession,
  resume: (session, a) => resumeWalk(session, a > 0 ? 'bridged' : 'skipped'),
  undo: undoLastStretch,
  mark: markCorner,
  finish: (session) => finishWalk(session),
};

const actionNames = [...Object.keys(ACTIONS), 'walk', 'walk', 'walk', 'resume', 'resume'];
const eventsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...actionNames), createMetres(-4, 4), createMetres(-4, 4)),
  {
    maxLength: 30,
    size: 'max',
  },
);

function listInvalidNumbers(record) {
  return Object.entries(record ?? {}).filter(
    ([, value]) => typeof value === 'number' && !(value >= 0 && value < Infinity),
  );
}

test('no order of events gives NaN or a negative figure', () => {
  const property = fc.property(modeArbitrary, eventsArbitrary, (mode, events) => {
    const session = createStartedWalk({ mode });
    for (const [name, a, b] of events) {
      const outcome = ACTIONS[name](session, a, b);
      expect(listInvalidNumbers({ ...getWalkStatus(session), ...outcome?.result })).toEqual([]);
    }
    expect(listInvalidNumbers(finishWalk(session, 'closeAnyway')?.result)).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 400 });
});

test('after any order of events, the walk can continue or has reached its final choice', () => {
  const property = fc.property(modeArbitrary, eventsArbitrary, (mode, events) => {
    const session = createStartedWalk({ mode });
    for (const [name, a, b] of events) ACTIONS[name](session, a, b);

    for (let count = 0; count < 10; count++) {
      addWalkPose(
        session,
        createPose(session.pose.tMs + 100, session.pose, { worldId: session.pose.worldId }),
      );
    }
    resumeWalk(session, 'bridged');

    expect(['done', session.hasRecoveryTimedOut ? 'lost' : 'walking']).toContain(session.state);
  });
  fc.assert(property, { seed: SEED, numRuns: 400 });
});
