import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

import type { ArSession } from './arSession';
import type { AccelerationReading, PressureReading } from './sensors';
import type { Subscription } from './subscription';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** `denied` means that only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface CameraPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** A listener receives nothing if the phone lacks the sensor or the user refused it. */
export interface Sensors {
  addAccelerationListener(listener: (reading: AccelerationReading) => void): Subscription;
  addPressureListener(listener: (reading: PressureReading) => void): Subscription;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  /** The encoding of `content`. The default is `utf8`. */
  encoding?: 'utf8' | 'base64';
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export type HapticCue = 'tap' | 'success' | 'warning';

export interface Services {
  ar: ArSession;
  ArCameraView: ComponentType<ViewProps>;
  /** True on Android, where Google requires a disclosure. */
  usesArCore(): boolean;
  cameraPermission: CameraPermission;
  sensors: Sensors;
  sharing: Sharing;
  storage: KeyValueStorage;
  addForegroundListener(listener: (isForeground: boolean) => void): Subscription;
  keepScreenAwake(): Subscription;
  playHaptic(cue: HapticCue): void;
}
