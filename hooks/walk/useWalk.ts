import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCheckpoints } from '@/hooks/ar/useCheckpoints';
import { useRecorder } from '@/hooks/ar/useRecorder';
import type { Tracking } from '@/hooks/ar/useTracking';
import { useTracking } from '@/hooks/ar/useTracking';
import { getTapeReading } from '@/measure/calibration';
import type { LiveSession } from '@/measure/walk/liveSession';
import { addWalkPose, createLiveSession } from '@/measure/walk/liveSession';
import { getWalkCheckpoint } from '@/measure/walk/walkCheckpoint';
import type { WalkStatus } from '@/measure/walk/walkStatus';
import { getWalkStatus } from '@/measure/walk/walkStatus';
import type { SessionStore } from '@/storage/sessionStore';
import { createSessionStore } from '@/storage/sessionStore';
import type { ToolResult } from '@/types/measurement';
import type { Navigation, RouteParams } from '@/types/navigation';

export type WalkStore = SessionStore<LiveSession, WalkStatus>;

/** What the Start and Live Walk screens share. */
export interface Walk {
  params: RouteParams['walk'];
  store: WalkStore;
  tracking: Tracking;
  deliverResult(result: ToolResult): void;
}

export function useWalk(params: RouteParams['walk']): Walk {
  const { tapeWalksM } = params;
  const navigation = useNavigation<Navigation>();
  const recorder = useRecorder();
  const [store] = useState(() => createSessionStore(createLiveSession(recorder.id), getWalkStatus));
  const tracking = useTracking(store, addWalkPose);
  useCheckpoints(store, recorder, tapeWalksM ? null : getWalkCheckpoint);

  function deliverResult(result: ToolResult): void {
    const { points } = store.session;
    if (!tapeWalksM) return recorder.showResult(result, points);
    const readingM = getTapeReading(result, points);
    navigation.popTo('phoneCheck', {
      tapeWalksM: readingM === null ? tapeWalksM : [...tapeWalksM, readingM],
      wasWalkRejected: readingM === null,
    });
  }

  return { params, store, tracking, deliverResult };
}
