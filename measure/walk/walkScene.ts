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

/** What Live Walk draws. Its size is bounded, however long the walk is. */
export interface WalkScene {
  /** Null while the phone's position relative to the path is unknown. */
  camera: Camera | null;
  /** The beginning and the end of the path, which are the parts that the camera comes close to. */
  groundRuns: Vector3[][];
  overviewRuns: Vector3[][];
  start: Vector3;
  corners: Vector3[];
  /** Set while paused, to lead the user back. */
  pathEnd: Vector3 | null;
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

/** Requires a started walk. */
export function getWalkScene(session: LiveSession, phoneHeightM: number): WalkScene {
  const { points, track } = session;
  const lastSeq = points.length - 1;
  const headEndSeq = Math.min(lastSeq, GROUND_POINT_COUNT);
  const tailStartSeq = Math.max(headEndSeq, lastSeq - GROUND_POINT_COUNT);
  const position = session.needsRealignment ? null : getNormalPosition(session);
  // Raising the camera by the phone's height draws the recorded points on the ground.
  const eye = position && { ...position, y: position.y + phoneHeightM };
  const orientation = track.lastPose?.orientation;
  return {
    camera: eye && orientation ? createCamera(eye, orientation, track.yawRad) : null,
    groundRuns: [
      ...sampleRuns(session, 0, headEndSeq, GROUND_STRIDE),
      ...sampleRuns(session, tailStartSeq, lastSeq, GROUND_STRIDE),
    ],
    overviewRuns: sampleRuns(session, 0, lastSeq, Math.ceil(points.length / MAX_OVERVIEW_POINTS)),
    start: { ...getStartPosition(session), y: points[0].y },
    corners: session.cornerSeqs.slice(-MAX_CORNER_COUNT).map((seq) => points[seq]),
    pathEnd: session.state === 'paused' ? points[lastSeq] : null,
    walker: getWalkerPosition(session),
    headingRad: orientation ? getCameraHeading(orientation) + track.yawRad : 0,
  };
}
