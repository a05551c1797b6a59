import { useState } from 'react';
import { useStore } from 'zustand';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { useRecorder } from '@/hooks/ar/useRecorder';
import type { Tracking } from '@/hooks/ar/useTracking';
import { useTracking } from '@/hooks/ar/useTracking';
import type { StructureStatus } from '@/measure/vertical/structure/structureSession';
import {
  addStructurePose,
  clearBase,
  createStructureSession,
  getStructureStatus,
  markBase,
  markTop,
} from '@/measure/vertical/structure/structureSession';
import { createSessionStore } from '@/storage/sessionStore';

import { useOutcome } from './useOutcome';

const CROSSHAIR = { x: 0.5, y: 0.5 };

interface StructureHeightModel {
  status: StructureStatus;
  tracking: Tracking;
  refusal: string | null;
  captureBase(): Promise<void>;
  captureTop(): void;
  discardBase(): void;
}

export function useStructureHeight(): StructureHeightModel {
  const { ar } = useAppEnvironment();
  const { refusal, handleOutcome } = useOutcome(useRecorder());
  const [store] = useState(() => createSessionStore(createStructureSession(), getStructureStatus));
  const tracking = useTracking(store, addStructurePose);
  const { status } = useStore(store);
  return {
    status,
    tracking,
    refusal: refusal ?? status.message,
    async captureBase() {
      const hit = await ar.hitTestPlane(CROSSHAIR);
      handleOutcome(store.updateSession((session) => markBase(session, hit)));
    },
    captureTop: () => handleOutcome(markTop(store.session)),
    discardBase() {
      store.updateSession(clearBase);
      handleOutcome(null);
    },
  };
}
