import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useHaptics } from '@/hooks/app/useHaptics';
import { useSettings } from '@/hooks/app/useSettings';
import type { EdgeOffsetForm } from '@/hooks/forms/useEdgeOffsetForm';
import { useEdgeOffsetForm } from '@/hooks/forms/useEdgeOffsetForm';
import { startWalk } from '@/measure/walk/liveSession';
import type { WalkMode } from '@/types/measurement';
import type { Navigation } from '@/types/navigation';

import type { Walk } from './useWalk';

interface WalkStartModel {
  setMode(mode: WalkMode): void;
  offsetForm: EdgeOffsetForm;
  hasInvalidOffset: boolean;
  beginWalk(): void;
}

export function useWalkStart({ params, store }: Walk): WalkStartModel {
  const navigation = useNavigation<Navigation>();
  const settings = useSettings();
  const playCue = useHaptics();
  const offsetForm = useEdgeOffsetForm(params.edgeOffsetM ?? 0);
  const edgeOffsetM = params.mode === 'loop' ? offsetForm.offsetM : 0;

  function beginWalk(): void {
    if (edgeOffsetM === null) return;
    const options = {
      mode: params.mode,
      edgeOffsetM,
      closureThresholdM: settings.closureThresholdM,
      scaleFactor: params.tapeWalksM ? 1 : settings.scaleFactor,
    };
    Keyboard.dismiss();
    store.updateSession((session) => startWalk(session, options));
    playCue('tap');
  }

  return {
    setMode: (mode) => navigation.setParams({ mode }),
    offsetForm,
    hasInvalidOffset: edgeOffsetM === null,
    beginWalk,
  };
}
