import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` each time that `isTriggered` becomes true. */
export function useTrigger(isTriggered: boolean, callback: () => void): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    if (isTriggered) runCallback();
  }, [isTriggered]);
}
