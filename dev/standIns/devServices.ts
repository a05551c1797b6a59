import type { AccelerationReading, PressureReading } from '@/types/sensors';
import type { Services, SharedFile } from '@/types/services';
import { createArSession } from '@/utils/createArSession';
import { createEmitter } from '@/utils/createEmitter';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { addControlListener, controlStore, holdResource } from './controlStore';
import { createGroundView } from './createGroundView';
import { createScriptedTracker } from './scriptedTracker';

const sensorEvents = createEmitter<{
  accelerometer: AccelerationReading;
  barometer: PressureReading;
}>();

export const tracker = createScriptedTracker(({ accelerations = [], pressure }) => {
  for (const reading of accelerations) sensorEvents.emit('accelerometer', reading);
  if (pressure) sensorEvents.emit('barometer', pressure);
});

function assertStorageWritable(): void {
  if (controlStore.getState().isStorageFull) throw new Error('write refused: isStorageFull is set');
}

async function downloadFile({ fileName, mimeType, content, encoding }: SharedFile): Promise<void> {
  assertStorageWritable();
  const bytes =
    encoding === 'base64' ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)) : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
}

export const devServices: Services = {
  ar: createArSession(tracker),
  ArCameraView: createGroundView(tracker),
  usesArCore: () => controlStore.getState().platform === 'ARCore',
  cameraPermission: {
    getStatus: async () => controlStore.getState().permission,
    async request() {
      // Setting the panel to `denied` while the gate is showing plays a user who refuses.
      if (controlStore.getState().permission !== 'denied')
        controlStore.setState({ permission: 'granted' });
      return controlStore.getState().permission;
    },
    /** Plays a user who leaves the app, turns the camera on, and comes back. */
    async openSettings() {
      controlStore.setState({ isForeground: false });
      controlStore.setState({ isForeground: true, permission: 'granted' });
    },
  },
  sensors: {
    addAccelerationListener: (listener) =>
      holdResource('accelerometer', sensorEvents.addListener('accelerometer', listener)),
    addPressureListener: (listener) =>
      holdResource('barometer', sensorEvents.addListener('barometer', listener)),
  },
  sharing: {
    shareText: async (sharedText) => controlStore.setState({ sharedText }),
    shareFile: downloadFile,
  },
  storage: {
    ...AsyncStorage,
    async setItem(key, value) {
      assertStorageWritable();
      await AsyncStorage.setItem(key, value);
    },
  },
  addForegroundListener: (listener) => addControlListener('isForeground', listener),
  keepScreenAwake: () => holdResource('keep-awake'),
  playHaptic: (cue) =>
    controlStore.setState(({ hapticCues }) => ({ hapticCues: [...hapticCues, cue] })),
};
