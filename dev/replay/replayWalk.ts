import { TOO_SHORT_MESSAGE } from '@/constants/wording';
import { createMeasurement } from '@/measure/createMeasurement';
import { finishWalk } from '@/measure/walk/finishWalk';
import {
  addWalkPose,
  createLiveSession,
  DEFAULT_WALK_OPTIONS,
  startWalk,
} from '@/measure/walk/liveSession';
import { resumeWalk } from '@/measure/walk/walkCommands';
import type { Pose } from '@/types/arSession';
import type { Measurement, PathPoint, WalkMode } from '@/types/measurement';

import { createReplayIdentity } from './replayIdentity';

export interface ReplayedWalk {
  measurement: Measurement;
  points: PathPoint[];
}

/** Acts as a user who starts when ready, resumes at once, and closes an open loop anyway. */
export function replayWalk(samples: Pose[], mode: WalkMode): ReplayedWalk | { error: string } {
  const identity = createReplayIdentity(mode);
  const session = createLiveSession(identity.id);
  for (const sample of samples) {
    addWalkPose(session, sample);
    if (session.state === 'ready') startWalk(session, { ...DEFAULT_WALK_OPTIONS, mode });
    if (session.state === 'paused') resumeWalk(session, 'bridged');
  }
  const outcome = finishWalk(session, 'closeAnyway');
  if (outcome?.type !== 'finished') return { error: TOO_SHORT_MESSAGE };
  return { measurement: createMeasurement(identity, outcome.result), points: session.points };
}
