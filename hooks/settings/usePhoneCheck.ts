import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useAppEnvironment } from '@/hooks/app/appContext';
import type { QuantityInput } from '@/hooks/forms/useQuantityInput';
import { useQuantityInput } from '@/hooks/forms/useQuantityInput';
import type { Calibration } from '@/measure/calibration';
import { assessCalibration, CALIBRATION_WALK_COUNT } from '@/measure/calibration';
import type { Navigation } from '@/types/navigation';
import { TAPED_LENGTH_RULE } from '@/utils/units/quantityRules';

export interface PhoneCheckModel {
  tapedLength: QuantityInput;
  /** Null until all the walks are done and the taped length is valid. */
  calibration: Calibration | null;
  isConfirmingExit: boolean;
  cancelExit(): void;
  exitCheck(): void;
  walkTape(): void;
  clearWalks(): void;
  applyCorrection(scaleFactor: number): void;
}

export function usePhoneCheck(tapeWalksM: number[]): PhoneCheckModel {
  const navigation = useNavigation<Navigation>();
  const { updateSettings } = useAppEnvironment().settingsStore.getState();
  const tapedLength = useQuantityInput(TAPED_LENGTH_RULE, null);
  const tapedLengthM = tapeWalksM.length === CALIBRATION_WALK_COUNT ? tapedLength.value : null;
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const exitCheck = (): void => navigation.popTo('settings');

  // Back and swipe-back ask first. `exitCheck` is the only source of a POP_TO action.
  usePreventRemove(tapeWalksM.length > 0, ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setIsConfirmingExit(true);
  });

  return {
    isConfirmingExit,
    cancelExit: () => setIsConfirmingExit(false),
    exitCheck,
    tapedLength,
    calibration: tapedLengthM === null ? null : assessCalibration(tapedLengthM, tapeWalksM),
    walkTape: () => navigation.navigate('walk', { mode: 'line', tapeWalksM }),
    clearWalks: () => navigation.replaceParams({ tapeWalksM: [] }),
    applyCorrection(scaleFactor) {
      void updateSettings({ scaleFactor });
      exitCheck();
    },
  };
}
