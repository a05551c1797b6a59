import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useHapticCue, useHaptics } from '@/hooks/app/useHaptics';
import { useTrigger } from '@/hooks/app/useTrigger';
import type { DiscardGuard } from '@/hooks/ar/useDiscardGuard';
import { useDiscardGuard } from '@/hooks/ar/useDiscardGuard';
import type { OpenLoopAnswer, OpenLoopPrompt } from '@/measure/walk/finishWalk';
import { finishWalk } from '@/measure/walk/finishWalk';
import {
  markCorner,
  needsStretchChoice,
  resumeWalk,
  undoLastStretch,
} from '@/measure/walk/walkCommands';
import type { WalkStatus } from '@/measure/walk/walkStatus';
import type { PathLink } from '@/types/measurement';

import type { Walk } from './useWalk';

type WalkPrompt = OpenLoopPrompt | { type: 'tooShort' } | { type: 'stretch' };

/** Holds only what changes rarely. Parts that change with each pose subscribe to the store. */
export interface LiveWalkModel extends Pick<
  WalkStatus,
  'canCloseLoop' | 'canUndo' | 'isTooFast' | 'cornerCount'
> {
  prompt: WalkPrompt | null;
  guard: DiscardGuard;
  dismissPrompt(): void;
  requestResume(stretchChoice?: PathLink): void;
  requestFinish(answer?: OpenLoopAnswer): void;
  undoStretch(): void;
  addCorner(): void;
}

export function useLiveWalk({ store, tracking, deliverResult }: Walk): LiveWalkModel {
  const playCue = useHaptics();
  const guard = useDiscardGuard(store);
  const [prompt, setPrompt] = useState<WalkPrompt | null>(null);
  const flags = useStore(
    store,
    useShallow(({ status: { canCloseLoop, canUndo, isTooFast, cornerCount } }) => ({
      canCloseLoop,
      canUndo,
      isTooFast,
      cornerCount,
    })),
  );

  function requestFinish(answer?: OpenLoopAnswer): void {
    const outcome = store.updateSession((session) => finishWalk(session, answer));
    if (outcome?.type !== 'finished') return setPrompt(outcome);
    setPrompt(null);
    deliverResult(outcome.result);
  }

  function requestResume(stretchChoice?: PathLink): void {
    const mustAsk = !stretchChoice && needsStretchChoice(store.session);
    store.updateSession((session) => resumeWalk(session, stretchChoice));
    setPrompt(mustAsk ? { type: 'stretch' } : null);
  }

  useTrigger(tracking.hasReachedTimeLimit, requestFinish);
  useHapticCue('success', flags.canCloseLoop);
  useHapticCue('warning', flags.isTooFast);

  return {
    ...flags,
    prompt,
    guard,
    requestFinish,
    requestResume,
    dismissPrompt: () => setPrompt(null),
    undoStretch() {
      store.updateSession(undoLastStretch);
      playCue('tap');
    },
    addCorner() {
      store.updateSession(markCorner);
      playCue('tap');
    },
  };
}
