import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * True just after a control appears or its `label` changes. The second tap of a double tap would
 * otherwise press whichever control replaced the first, such as Discard or Pause.
 */
export function useDoubleTapGuard(label: string): boolean {
  const [settledLabel, setSettledLabel] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledLabel(label), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [label]);
  return settledLabel !== label;
}
