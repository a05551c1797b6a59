import { useEffect, useState } from 'react';

import type { WalkStore } from './useWalk';

const DISPLAYS = ['figure', 'stats', 'inset'] as const;

/** While walking, each pose refreshes one of the displays, which keeps it within one frame. */
export function useStaggeredUpdates<Value>(
  store: WalkStore,
  display: (typeof DISPLAYS)[number],
  readStore: (store: WalkStore) => Value,
): Value {
  const [value, setValue] = useState(() => readStore(store));
  useEffect(
    () =>
      store.subscribe(({ revision, tracking }) => {
        const isDue = DISPLAYS[revision % DISPLAYS.length] === display;
        if (isDue || tracking.state !== 'walking') setValue(readStore(store));
      }),
    [display, readStore, store],
  );
  return value;
}
