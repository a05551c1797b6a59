import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { formatCount } from '@/utils/describe/count';

const UNDO_TIMEOUT_MS = 5000;

interface UndoDeletionModel {
  /** Null when there is nothing to undo. */
  message: string | null;
  undoDeletions(): Promise<void>;
}

/** Each deletion restarts the timeout, and Undo restores all the deletions within it. */
export function useUndoDeletion(): UndoDeletionModel {
  const { measurementStore } = useAppEnvironment();
  const deleted = useStore(measurementStore, (state) => state.deleted);
  const { confirmDeletions, undoDeletions } = measurementStore.getState();
  const message =
    deleted.length > 0 ? `${formatCount(deleted.length, 'measurement')} deleted` : null;
  useAnnouncement(message);

  useEffect(() => {
    if (deleted.length === 0) return;
    const timeout = setTimeout(confirmDeletions, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [confirmDeletions, deleted]);

  return { message, undoDeletions };
}
