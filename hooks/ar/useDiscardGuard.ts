import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { TrackedSession } from '@/measure/track/trackedSession';
import { endSession, isSessionActive } from '@/measure/track/trackedSession';
import type { SessionStore } from '@/storage/sessionStore';

export interface DiscardGuard {
  isConfirming: boolean;
  requestDiscard(): void;
  keepSession(): void;
  discardSession(): void;
}

/** Makes Cancel, Back and swipe-back ask before they discard a session in progress. */
export function useDiscardGuard<Session extends TrackedSession, Status>(
  store: SessionStore<Session, Status>,
): DiscardGuard {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  // The session is read when the action happens, because Finish navigates before the next render.
  usePreventRemove(true, ({ data }) => {
    if (isSessionActive(store.session)) setIsConfirming(true);
    else navigation.dispatch(data.action);
  });

  return {
    isConfirming,
    requestDiscard: () => setIsConfirming(true),
    keepSession: () => setIsConfirming(false),
    discardSession() {
      setIsConfirming(false);
      if (store.updateSession((session) => endSession(session, 'cancelled'))) navigation.goBack();
    },
  };
}
