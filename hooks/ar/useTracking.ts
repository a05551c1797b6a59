import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { useHapticCue } from '@/hooks/app/useHaptics';
import type { TrackedSession } from '@/measure/track/trackedSession';
import { isSessionActive, noteRelocalisation, pauseSession } from '@/measure/track/trackedSession';
import type { TrackingStatus } from '@/measure/track/trackingStatus';
import type { SessionStore } from '@/storage/sessionStore';
import type { ArFailureCause, Pose } from '@/types/arSession';

export interface Tracking extends TrackingStatus {
  failure: ArFailureCause | null;
  pauseTracking(): void;
  /** Starts the tracker again from a new origin. */
  restartTracking(): Promise<void>;
}

/** Runs the camera while the screen has focus, and feeds its events to the session in `store`. */
export function useTracking<Session extends TrackedSession, Status>(
  store: SessionStore<Session, Status>,
  addPose: (session: Session, pose: Pose) => void,
): Tracking {
  const { ar, addForegroundListener, keepScreenAwake } = useAppEnvironment();
  const [failure, setFailure] = useState<ArFailureCause | null>(null);
  const status = useStore(
    store,
    useShallow((snapshot) => snapshot.tracking),
  );

  useFocusEffect(
    useCallback(() => {
      const subscriptions = [
        ar.addListener('pose', (pose) => store.updateSession((session) => addPose(session, pose))),
        ar.addListener('relocalised', () => store.updateSession(noteRelocalisation)),
        ar.addListener('failure', (cause) => {
          store.updateSession(pauseSession);
          setFailure(cause);
        }),
        addForegroundListener((isForeground) => {
          if (!isForeground) store.updateSession(pauseSession);
        }),
        keepScreenAwake(),
      ];
      void ar.start();
      return () => {
        for (const subscription of subscriptions) subscription.remove();
        void ar.stop();
      };
    }, [addForegroundListener, addPose, ar, keepScreenAwake, store]),
  );

  useHapticCue('warning', isSessionActive(status) && status.issue !== null);
  useHapticCue('warning', status.needsRealignment || status.hasRecoveryTimedOut);

  async function restartTracking(): Promise<void> {
    setFailure(null);
    // Both calls are queued at once, so that leaving the screen cannot come between them.
    await Promise.all([ar.stop(), ar.start()]);
  }

  const pauseTracking = (): void => store.updateSession(pauseSession);
  return { ...status, failure, pauseTracking, restartTracking };
}
