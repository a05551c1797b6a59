import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { useHaptics } from '@/hooks/app/useHaptics';
import { createMeasurement } from '@/measure/createMeasurement';
import { findMeasurement } from '@/storage/measurementStore';
import type { Measurement, PathPoint, ToolResult } from '@/types/measurement';
import type { Navigation } from '@/types/navigation';
import { createDefaultName } from '@/utils/names';

/** Makes the one measurement of a tool's screen. */
export interface Recorder {
  id: string;
  createDraft(result: ToolResult): Measurement;
  /** Stores the draft and opens it on Result. Calls after the first do nothing. */
  showResult(result: ToolResult, points?: readonly PathPoint[]): void;
}

export function useRecorder(): Recorder {
  const { measurementStore } = useAppEnvironment();
  const navigation = useNavigation<Navigation>();
  const playCue = useHaptics();
  const [id] = useState(randomUUID);

  return useMemo(() => {
    function createDraft(result: ToolResult): Measurement {
      const { saved, drafts, deleted } = measurementStore.getState();
      const defaultName = createDefaultName(result.kind, [...saved, ...drafts, ...deleted]);
      return createMeasurement({ id, defaultName, createdAt: new Date().toISOString() }, result);
    }

    function showResult(result: ToolResult, points: readonly PathPoint[] = []): void {
      const state = measurementStore.getState();
      if (findMeasurement(state, id)) return;
      void state.addDraft(createDraft(result), points);
      playCue('success');
      navigation.replace('result', { id });
    }

    return { id, createDraft, showResult };
  }, [id, measurementStore, navigation, playCue]);
}
