import { useEffect } from 'react';
import type { DebouncedState } from 'use-debounce';
import { useDebouncedCallback } from 'use-debounce';

import { useAppEnvironment } from '@/hooks/app/appContext';
import type { Measurement } from '@/types/measurement';

const DEBOUNCE_MS = 300;

/** Stores typed changes after a pause in typing, on leaving the screen, and on backgrounding. */
export function useTypedChanges(
  id: string,
): DebouncedState<(changes: Partial<Measurement>) => void> {
  const { measurementStore, addForegroundListener } = useAppEnvironment();
  const storeChanges = useDebouncedCallback((changes: Partial<Measurement>) => {
    void measurementStore.getState().updateMeasurement(id, changes);
  }, DEBOUNCE_MS);

  useEffect(() => {
    const subscription = addForegroundListener(() => storeChanges.flush());
    return () => {
      subscription.remove();
      storeChanges.flush();
    };
  }, [addForegroundListener, storeChanges]);

  return storeChanges;
}
