import { useEffect } from 'react';

import { useAppEnvironment } from '@/hooks/app/appContext';
import type { PathSession } from '@/measure/track/pathPoint';
import { startCheckpoints } from '@/storage/checkpoints';
import type { SessionStore } from '@/storage/sessionStore';
import type { ToolResult } from '@/types/measurement';

import type { Recorder } from './useRecorder';

/** Keeps a draft of the session in storage. `getCheckpoint` is null to store nothing. */
export function useCheckpoints<Session extends PathSession, Status>(
  store: SessionStore<Session, Status>,
  { createDraft }: Recorder,
  getCheckpoint: ((session: Session) => ToolResult | null) | null,
): void {
  const { measurementStore } = useAppEnvironment();
  useEffect(() => {
    if (!getCheckpoint) return;
    return startCheckpoints(store, measurementStore, () => {
      const result = getCheckpoint(store.session);
      return result && createDraft(result);
    });
  }, [createDraft, getCheckpoint, measurementStore, store]);
}
