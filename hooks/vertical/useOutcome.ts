import { useEffect, useState } from 'react';

import { useHaptics } from '@/hooks/app/useHaptics';
import type { Recorder } from '@/hooks/ar/useRecorder';
import type { Refusal } from '@/measure/vertical/refusal';
import { isRefusal } from '@/measure/vertical/refusal';
import type { ToolResult } from '@/types/measurement';

/** A refusal covers part of the camera view, and goes stale as the user follows its advice. */
const REFUSAL_TIMEOUT_MS = 6000;

interface OutcomeModel {
  refusal: string | null;
  /** Null stands for a step that succeeded without a result yet. */
  handleOutcome(outcome: ToolResult | Refusal | null): void;
}

export function useOutcome({ showResult }: Recorder): OutcomeModel {
  const playCue = useHaptics();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  useEffect(() => {
    if (!refusal) return;
    const timeout = setTimeout(() => setRefusal(null), REFUSAL_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [refusal]);

  return {
    refusal: refusal?.error ?? null,
    handleOutcome(outcome) {
      if (outcome && !isRefusal(outcome)) return showResult(outcome);
      setRefusal(outcome);
      playCue(outcome ? 'warning' : 'tap');
    },
  };
}
