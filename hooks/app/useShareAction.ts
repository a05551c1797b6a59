import { useCallback, useRef, useState } from 'react';

interface ShareAction {
  hasFailed: boolean;
  runShare(share: () => Promise<void>): Promise<void>;
}

/** Runs one share at a time, because Android rejects a second share sheet. */
export function useShareAction(): ShareAction {
  const isSharing = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  const runShare = useCallback(async (share: () => Promise<void>) => {
    if (isSharing.current) return;
    isSharing.current = true;
    setHasFailed(false);
    try {
      await share();
    } catch {
      setHasFailed(true);
    }
    isSharing.current = false;
  }, []);

  return { hasFailed, runShare };
}
