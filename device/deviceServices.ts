import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { ArCameraView, arTracker } from '@/modules/ar-session';
import type { Services } from '@/types/services';
import { createArSession } from '@/utils/createArSession';

import { cameraPermission } from './cameraPermission';
import { playHaptic } from './haptics';
import { sensors } from './sensors';
import { sharing } from './sharing';

export const deviceServices: Services = {
  ar: createArSession(arTracker),
  ArCameraView,
  usesArCore: () => Platform.OS === 'android',
  cameraPermission,
  sensors,
  sharing,
  storage: AsyncStorage,
  playHaptic,
  // iOS also reports `inactive` for banners and prompts, during which tracking continues.
  addForegroundListener: (listener) =>
    AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    }),
  keepScreenAwake() {
    const tag = randomUUID();
    void activateKeepAwakeAsync(tag);
    return { remove: () => deactivateKeepAwake(tag) };
  },
};
