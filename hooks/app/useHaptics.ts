import { useCallback } from 'react';

import type { HapticCue } from '@/types/services';

import { useAppEnvironment } from './appContext';
import { useTrigger } from './useTrigger';

/** Returns a function that plays a cue if the haptics setting is on. */
export function useHaptics(): (cue: HapticCue) => void {
  const { playHaptic, settingsStore } = useAppEnvironment();
  return useCallback(
    (cue) => {
      if (settingsStore.getState().settings.haptics) playHaptic(cue);
    },
    [playHaptic, settingsStore],
  );
}

/** Plays `cue` each time that `isTriggered` becomes true. */
export function useHapticCue(cue: HapticCue, isTriggered: boolean): void {
  const playCue = useHaptics();
  useTrigger(isTriggered, () => playCue(cue));
}
