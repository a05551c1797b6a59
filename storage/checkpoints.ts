import type { StoreApi } from 'zustand';

import { completeCheckpoint } from '@/measure/completeCheckpoint';
import type { PathSession } from '@/measure/track/pathPoint';
import { isSessionActive } from '@/measure/track/trackedSession';
import type { Measurement } from '@/types/measurement';

import type { MeasurementState } from './measurementStore';
import type { Draft } from './repositories/draftRepository';
import type { SessionStore } from './sessionStore';

const CHECKPOINT_INTERVAL_MS = 10_000;

/**
 * Stores the session as a draft at intervals and at each change of state, so that a kill loses
 * little. Returns a function that stops this, and keeps a session still in progress as a result.
 */
export function startCheckpoints<Session extends PathSession, Status>(
  sessionStore: SessionStore<Session, Status>,
  measurementStore: StoreApi<MeasurementState>,
  getMeasurement: () => Measurement | null,
): () => void {
  const { session } = sessionStore;
  const { storeCheckpoint, addDraft } = measurementStore.getState();
  let stored = { state: session.state, elapsedMs: 0, pointCount: 0 };

  function getDraft(): Draft | null {
    const measurement = isSessionActive(session) ? getMeasurement() : null;
    return measurement && { measurement, points: session.points, isFinished: false };
  }

  const unsubscribe = sessionStore.subscribe(() => {
    const { state, elapsedMs, points } = session;
    const isDue = elapsedMs - stored.elapsedMs >= CHECKPOINT_INTERVAL_MS;
    if (!isDue && state === stored.state && points.length >= stored.pointCount) return;
    stored = { state, elapsedMs, pointCount: points.length };
    // A finished session's draft is replaced by its result, and must not be removed before that.
    if (state !== 'done') void storeCheckpoint(session.measurementId, getDraft);
  });

  return () => {
    unsubscribe();
    const draft = getDraft();
    if (draft) void addDraft(completeCheckpoint(draft.measurement, draft.points), draft.points);
  };
}
