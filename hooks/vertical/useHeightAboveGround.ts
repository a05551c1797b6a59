import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { useRecorder } from '@/hooks/ar/useRecorder';
import type { Tracking } from '@/hooks/ar/useTracking';
import { useTracking } from '@/hooks/ar/useTracking';
import type { ElevationStatus } from '@/measure/vertical/elevation/elevationSession';
import {
  addElevationPose,
  captureElevation,
  createElevationSession,
  getElevationStatus,
  setFloorY,
} from '@/measure/vertical/elevation/elevationSession';
import { createSessionStore } from '@/storage/sessionStore';

import { useOutcome } from './useOutcome';

const FLOOR_POLL_INTERVAL_MS = 500;

interface HeightAboveGroundModel {
  status: ElevationStatus;
  tracking: Tracking;
  refusal: string | null;
  captureHeight(): void;
}

export function useHeightAboveGround(): HeightAboveGroundModel {
  const { ar } = useAppEnvironment();
  const { refusal, handleOutcome } = useOutcome(useRecorder());
  const [store] = useState(() => createSessionStore(createElevationSession(), getElevationStatus));
  const tracking = useTracking(store, addElevationPose);
  const { status } = useStore(store);

  useEffect(() => {
    const interval = setInterval(async () => {
      const floorY = await ar.floorY();
      store.updateSession((session) => setFloorY(session, floorY));
    }, FLOOR_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [ar, store]);

  const captureHeight = (): void => handleOutcome(captureElevation(store.session));
  return { status, tracking, refusal, captureHeight };
}
