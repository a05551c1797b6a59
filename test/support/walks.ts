import { replayWalk } from '@/dev/replay/replayWalk';
import { createPose } from '@/dev/simulation/poses';
import { createRoute } from '@/dev/simulation/routes';
import { getCumulativeLengths, getPointAtLength } from '@/measure/geometry/polyline';
import { finishWalk } from '@/measure/walk/finishWalk';
import {
  addWalkPose,
  createLiveSession,
  DEFAULT_WALK_OPTIONS,
  startWalk,
} from '@/measure/walk/liveSession';

/** Noise-free poses at 10 Hz along `route`. */
export function traceRoute(route, speedMps = 1) {
  const lengthsM = getCumulativeLengths(route);
  const stepM = speedMps / 10;
  return Array.from({ length: Math.ceil(lengthsM.at(-1) / stepM - 1e-9) + 1 }, (_, index) =>
    createPose(index * 100, { ...getPointAtLength(route, lengthsM, index * stepM), y: 0 }),
  );
}

export function tracePath(...coordinates) {
  return traceRoute(createRoute(...coordinates));
}

export function measurePoses(mode, poses) {
  const replay = replayWalk(poses, mode);
  return replay.measurement ?? replay;
}

export function modifyPoses(poses, fromIndex, toIndex, changes) {
  return poses.map((pose, index) =>
    index >= fromIndex && index < toIndex ? { ...pose, ...changes } : pose,
  );
}

/** A session that has started at the origin. */
export function createStartedWalk(options = {}, id = 'id') {
  const session = createLiveSession(id);
  addWalkPose(session, createPose(0, { x: 0, y: 0, z: 0 }));
  startWalk(session, { ...DEFAULT_WALK_OPTIONS, ...options });
  return session;
}

/** Continues from the session's last pose through `coordinates` at 1 m/s. */
export function walkThrough(session, ...coordinates) {
  const { tMs, x, z, worldId } = session.pose;
  for (const pose of tracePath([x, z], ...coordinates).slice(1)) {
    addWalkPose(session, { ...pose, tMs: tMs + pose.tMs, worldId });
  }
}

export function getFinishedResult(session, answer?) {
  return finishWalk(session, answer).result;
}
