import type { TrackedSession } from '@/measure/track/trackedSession';
import { createTrackedSession, getNormalPosition } from '@/measure/track/trackedSession';

/** Clears an attempt's timing and faults. The track is kept, so the next can start at once. */
export function resetSession(session: TrackedSession): void {
  const { track, pose } = session;
  Object.assign(session, createTrackedSession(), { track, pose });
  if (getNormalPosition(session)) session.state = 'ready';
}
