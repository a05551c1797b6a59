import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { useHapticCue } from '@/hooks/app/useHaptics';
import { useTrigger } from '@/hooks/app/useTrigger';
import { useRecorder } from '@/hooks/ar/useRecorder';
import type { Tracking } from '@/hooks/ar/useTracking';
import { useTracking } from '@/hooks/ar/useTracking';
import type { JumpPhase } from '@/measure/vertical/jump/jumpSession';
import {
  addJumpAcceleration,
  addJumpPose,
  armJump,
  createJumpSession,
  disarmJump,
  getJumpStatus,
} from '@/measure/vertical/jump/jumpSession';
import { createSessionStore } from '@/storage/sessionStore';

interface JumpHeightModel {
  phase: JumpPhase;
  tracking: Tracking;
  refusal: string | null;
  isArmed: boolean;
  toggleArmed(): void;
}

/** `isRepeat` arms at once, which makes "Jump again" one tap. */
export function useJumpHeight(isRepeat: boolean): JumpHeightModel {
  const { sensors } = useAppEnvironment();
  const { id, showResult } = useRecorder();
  const [store] = useState(() => createSessionStore(createJumpSession(id), getJumpStatus));
  const tracking = useTracking(store, addJumpPose);
  const phase = useStore(store, ({ status }) => status.phase);
  const refusal = useStore(store, ({ status }) => status.refusal?.error ?? null);
  const isArmed = phase !== 'unarmed' && phase !== 'done';

  useEffect(() => {
    if (!isArmed) return;
    const subscription = sensors.addAccelerationListener((reading) =>
      store.updateSession((session) => addJumpAcceleration(session, reading)),
    );
    return () => subscription.remove();
  }, [isArmed, sensors, store]);

  useTrigger(isRepeat, () => store.updateSession(armJump));
  useHapticCue('success', phase === 'cued');
  useHapticCue('warning', refusal !== null);
  useTrigger(phase === 'done', () => {
    const { result, points } = store.session;
    if (result) showResult(result, points);
  });

  const toggleArmed = (): void => store.updateSession(isArmed ? disarmJump : armJump);
  return { phase, tracking, refusal, isArmed, toggleArmed };
}
