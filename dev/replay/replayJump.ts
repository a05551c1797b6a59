import { JUMP_REFUSALS } from '@/measure/vertical/jump/jumpRefusals';
import type { JumpSession } from '@/measure/vertical/jump/jumpSession';
import {
  addJumpAcceleration,
  addJumpPose,
  armJump,
  createJumpSession,
} from '@/measure/vertical/jump/jumpSession';
import type { Refusal } from '@/measure/vertical/refusal';
import type { ToolResult } from '@/types/measurement';

import type { Sample } from '@/dev/simulation/poses';

export function addJumpSample(session: JumpSession, sample: Sample): void {
  for (const reading of sample.accelerations ?? []) addJumpAcceleration(session, reading);
  addJumpPose(session, sample);
}

/** Acts as a user who arms once, at the first normal pose. */
export function replayJump(samples: Sample[]): ToolResult | Refusal {
  const session = createJumpSession('replay');
  for (const sample of samples) {
    addJumpSample(session, sample);
    const outcome = session.result ?? session.refusal;
    if (outcome) return outcome;
    if (session.state === 'ready') armJump(session);
  }
  if (!session.attempt) return JUMP_REFUSALS.notStill;
  return session.attempt.top ? JUMP_REFUSALS.trackingLost : JUMP_REFUSALS.noJump;
}
