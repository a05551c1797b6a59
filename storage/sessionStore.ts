import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import type { TrackedSession } from '@/measure/track/trackedSession';
import type { TrackingStatus } from '@/measure/track/trackingStatus';
import { getTrackingStatus } from '@/measure/track/trackingStatus';

interface Snapshot<Status> {
  revision: number;
  status: Status;
  tracking: TrackingStatus;
}

/** Holds a tool's mutable session in memory, and publishes a snapshot after each change. */
export interface SessionStore<Session, Status> extends StoreApi<Snapshot<Status>> {
  /** For reading. Changes go through `updateSession`. */
  session: Session;
  updateSession<Result>(update: (session: Session) => Result): Result;
}

export function createSessionStore<Session extends TrackedSession, Status>(
  session: Session,
  getStatus: (session: Session) => Status,
): SessionStore<Session, Status> {
  let revision = 0;
  const getSnapshot = (): Snapshot<Status> => ({
    revision: revision++,
    status: getStatus(session),
    tracking: getTrackingStatus(session),
  });
  const store = createStore(getSnapshot);
  return {
    ...store,
    session,
    updateSession(update) {
      const result = update(session);
      store.setState(getSnapshot(), true);
      return result;
    },
  };
}
