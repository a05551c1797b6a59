import { useEffect, useState } from 'react';

import { useAppEnvironment } from '@/hooks/app/appContext';

import type { WalkStore } from './useWalk';

const TYPICAL_CHEST_HEIGHT_M = 1.3;

/** The phone's height above the ground at the start, which only positions the drawn path. */
export function usePhoneHeight(store: WalkStore): number {
  const { ar } = useAppEnvironment();
  const [heightM, setHeightM] = useState(TYPICAL_CHEST_HEIGHT_M);
  useEffect(() => {
    void ar.floorY().then((floorY) => {
      const { lastPose } = store.session.track;
      if (floorY !== null && lastPose) setHeightM(lastPose.y - floorY);
    });
  }, [ar, store]);
  return heightM;
}
