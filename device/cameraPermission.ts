import type { PermissionResponse } from 'expo-camera';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraPermission, PermissionStatus } from '@/types/services';

function convertResponse({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const cameraPermission: CameraPermission = {
  getStatus: () => Camera.getCameraPermissionsAsync().then(convertResponse),
  request: () => Camera.requestCameraPermissionsAsync().then(convertResponse),
  openSettings: () => Linking.openSettings(),
};
