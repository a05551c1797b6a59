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

/** A paused user who gets this far from the path has probably not noticed the pause. */
const LEAVING_PATH_M = 3;

type WalkPrompt = OpenLoopPrompt | { type: 'tooShort' } | { type: 'stretch'; isFinishing: boolean };

/** Holds only what changes rarely. Parts that change with each pose subscribe to the store. */
export interface LiveWalkModel extends Pick<
  WalkStatus,
  'canCloseLoop' | 'canUndo' | 'isTooFast' | 'cornerCount'
> {
  prompt: WalkPrompt | null;
  guard: DiscardGuard;
  dismissPrompt(): void;
  requestResume(): void;
  answerStretch(choice: PathLink): void;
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
  const isLeavingPath = useStore(
    store,
    ({ status }) => (status.distanceToPathEndM ?? 0) > LEAVING_PATH_M,
  );

  function requestFinish(answer?: OpenLoopAnswer): void {
    if (needsStretchChoice(store.session)) return setPrompt({ type: 'stretch', isFinishing: true });
    const outcome = store.updateSession((session) => finishWalk(session, answer));
    if (outcome?.type !== 'finished') return setPrompt(outcome);
    setPrompt(null);
    deliverResult(outcome.result);
  }

  function requestResume(): void {
    store.updateSession(resumeWalk);
    setPrompt(needsStretchChoice(store.session) ? { type: 'stretch', isFinishing: false } : null);
  }

  function answerStretch(choice: PathLink): void {
    store.updateSession((session) => resumeWalk(session, choice));
    if (prompt?.type === 'stretch' && prompt.isFinishing) requestFinish();
    else setPrompt(null);
  }

  useTrigger(tracking.hasReachedTimeLimit, requestFinish);
  useHapticCue('success', flags.canCloseLoop);
  useHapticCue('warning', flags.isTooFast || isLeavingPath);

  return {
    ...flags,
    prompt,
    guard,
    requestFinish,
    requestResume,
    answerStretch,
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
