import type { Camera } from '@/measure/geometry/camera';
import { createCamera } from '@/measure/geometry/camera';
import { getCameraHeading } from '@/measure/geometry/spaceVectors';
import { getNormalPosition } from '@/measure/track/trackedSession';
import type { PlanPoint, Vector3 } from '@/types/geometry';

import type { LiveSession } from './liveSession';
import { getStartPosition, getWalkerPosition } from './walkStatus';

const GROUND_POINT_COUNT = 240;
const GROUND_STRIDE = 4;
const MAX_OVERVIEW_POINTS = 160;
const MAX_CORNER_COUNT = 30;

// What Live Walk draws. Each scene's size is bounded, however long the walk is.

interface Scene {
  runs: Vector3[][];
  start: Vector3;
  corners: Vector3[];
  /** Set while paused, to lead the user back. */
  pathEnd: Vector3 | null;
}

export interface GroundScene extends Scene {
  camera: Camera;
}

export interface OverviewScene extends Scene {
  walker: PlanPoint;
  headingRad: number;
}

/** Every `stride`-th point from `firstSeq` to `lastSeq`, split at skipped stretches. */
function sampleRuns(
  { points, pausedStretches }: LiveSession,
  firstSeq: number,
  lastSeq: number,
  stride: number,
): Vector3[][] {
  const splitSeqs = pausedStretches
    .filter(({ seq, link }) => link === 'skipped' && seq > firstSeq && seq <= lastSeq)
    .map(({ seq }) => seq);
  return [firstSeq, ...splitSeqs].map((startSeq, index) => {
    const endSeq = (splitSeqs[index] ?? lastSeq + 1) - 1;
    const run = [points[startSeq]];
    // Multiples of the stride select the same points in every frame, so the line does not shimmer.
    for (let seq = startSeq + stride - (startSeq % stride); seq < endSeq; seq += stride) {
      run.push(points[seq]);
    }
    return [...run, points[endSeq]];
  });
}

function createScene(session: LiveSession, runs: Vector3[][]): Scene {
  const { points, cornerSeqs, state } = session;
  return {
    runs,
    start: { ...getStartPosition(session), y: points[0].y },
    corners: cornerSeqs.slice(-MAX_CORNER_COUNT).map((seq) => points[seq]),
    pathEnd: state === 'paused' ? points[points.length - 1] : null,
  };
}

/**
 * The beginning and the end of a started walk, which are the parts that the camera comes close to.
 * Null while the phone's position relative to the path is unknown.
 */
export function getGroundScene(session: LiveSession, phoneHeightM: number): GroundScene | null {
  const { lastPose, yawRad } = session.track;
  const position = getNormalPosition(session);
  if (!position || !lastPose || session.needsRealignment) return null;

  const lastSeq = session.points.length - 1;
  const headEndSeq = Math.min(lastSeq, GROUND_POINT_COUNT);
  const tailStartSeq = Math.max(headEndSeq, lastSeq - GROUND_POINT_COUNT);
  const runs = [
    ...sampleRuns(session, 0, headEndSeq, GROUND_STRIDE),
    ...sampleRuns(session, tailStartSeq, lastSeq, GROUND_STRIDE),
  ];
  // Raising the camera by the phone's height draws the recorded points on the ground.
  const cameraPosition = { ...position, y: position.y + phoneHeightM };
  return {
    ...createScene(session, runs),
    camera: createCamera(cameraPosition, lastPose.orientation, yawRad),
  };
}

/** The whole of a started walk. */
export function getOverviewScene(session: LiveSession): OverviewScene {
  const { points, track } = session;
  const stride = Math.ceil(points.length / MAX_OVERVIEW_POINTS);
  return {
    ...createScene(session, sampleRuns(session, 0, points.length - 1, stride)),
    walker: getWalkerPosition(session),
    headingRad: track.lastPose ? getCameraHeading(track.lastPose.orientation) + track.yawRad : 0,
  };
}
