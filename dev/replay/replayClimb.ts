import { getClimbResult } from '@/measure/vertical/climb/climbResult';
import type { ClimbSession } from '@/measure/vertical/climb/climbSession';
import {
  addClimbPose,
  addClimbPressure,
  createClimbSession,
  resumeClimb,
  startClimb,
} from '@/measure/vertical/climb/climbSession';
import type { Refusal } from '@/measure/vertical/refusal';
import { TRACKING_NOT_READY } from '@/measure/vertical/refusal';
import type { ToolResult } from '@/types/measurement';

import type { Sample } from '@/dev/simulation/poses';

/** Acts as a user who starts when ready and resumes at once. */
export function addClimbSample(session: ClimbSession, sample: Sample): void {
  addClimbPose(session, sample);
  if (session.state === 'ready') startClimb(session);
  if (session.state === 'paused') resumeClimb(session);
  if (sample.pressure) addClimbPressure(session, sample.pressure);
}

export function replayClimb(samples: Sample[]): ToolResult | Refusal {
  const session = createClimbSession('replay');
  for (const sample of samples) addClimbSample(session, sample);
  return session.points.length === 0 ? TRACKING_NOT_READY : getClimbResult(session);
}
