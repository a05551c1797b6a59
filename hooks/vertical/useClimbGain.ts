import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { useHaptics } from '@/hooks/app/useHaptics';
import { useTrigger } from '@/hooks/app/useTrigger';
import { useCheckpoints } from '@/hooks/ar/useCheckpoints';
import type { DiscardGuard } from '@/hooks/ar/useDiscardGuard';
import { useDiscardGuard } from '@/hooks/ar/useDiscardGuard';
import { useRecorder } from '@/hooks/ar/useRecorder';
import type { Tracking } from '@/hooks/ar/useTracking';
import { useTracking } from '@/hooks/ar/useTracking';
import { endSession } from '@/measure/track/trackedSession';
import type { ClimbStatus } from '@/measure/vertical/climb/climbResult';
import { getClimbResult, getClimbStatus } from '@/measure/vertical/climb/climbResult';
import {
  addClimbPose,
  addClimbPressure,
  createClimbSession,
  resumeClimb,
  startClimb,
} from '@/measure/vertical/climb/climbSession';
import { createSessionStore } from '@/storage/sessionStore';

interface ClimbGainModel {
  status: ClimbStatus;
  tracking: Tracking;
  guard: DiscardGuard;
  beginClimb(): void;
  continueClimb(): void;
  finishClimb(): void;
}

export function useClimbGain(): ClimbGainModel {
  const { sensors } = useAppEnvironment();
  const recorder = useRecorder();
  const playCue = useHaptics();
  const [store] = useState(() =>
    createSessionStore(createClimbSession(recorder.id), getClimbStatus),
  );
  const tracking = useTracking(store, addClimbPose);
  const guard = useDiscardGuard(store);
  const { status } = useStore(store);
  useCheckpoints(store, recorder, getClimbResult);

  // Subscribing raises iOS's motion prompt, which must come before the climb starts.
  useEffect(() => {
    const subscription = sensors.addPressureListener((reading) =>
      store.updateSession((session) => addClimbPressure(session, reading)),
    );
    return () => subscription.remove();
  }, [sensors, store]);

  function finishClimb(): void {
    // Counts what was climbed during a pause, as resuming would.
    store.updateSession(resumeClimb);
    if (!store.updateSession((session) => endSession(session, 'done'))) return;
    recorder.showResult(getClimbResult(store.session), store.session.points);
  }

  useTrigger(tracking.hasReachedTimeLimit, finishClimb);

  return {
    status,
    tracking,
    guard,
    beginClimb() {
      if (store.updateSession(startClimb)) playCue('tap');
    },
    continueClimb: () => store.updateSession(resumeClimb),
    finishClimb,
  };
}
