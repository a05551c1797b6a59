import { useEffect, useState } from 'react';

import type { LiveSession } from '@/measure/walk/liveSession';

import type { WalkStore } from './useWalk';

const DISPLAYS = ['figure', 'stats', 'inset'] as const;

/** While walking, each pose refreshes one of the displays, which keeps it within one frame. */
export function useStaggeredUpdates<Value>(
  store: WalkStore,
  display: (typeof DISPLAYS)[number],
  readSession: (session: LiveSession) => Value,
): Value {
  const [value, setValue] = useState(() => readSession(store.session));
  useEffect(
    () =>
      store.subscribe(({ revision, tracking }) => {
        const isDue = DISPLAYS[revision % DISPLAYS.length] === display;
        if (isDue || tracking.state !== 'walking') setValue(readSession(store.session));
      }),
    [display, readSession, store],
  );
  return value;
}
