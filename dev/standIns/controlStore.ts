import type { ArAvailability } from '@/types/arSession';
import type { HapticCue, PermissionStatus } from '@/types/services';
import type { Subscription } from '@/types/subscription';
import { createStore } from 'zustand';

import type { Sample } from '@/dev/simulation/poses';

import type { Platform } from './frameReports';
import type { SceneName } from './scenes';

export interface Controls {
  scene: SceneName | 'Automatic';
  /** Takes the place of `scene`. */
  recording: Sample[] | null;
  /** Poses played in each 100 ms. */
  speed: number;
  stopAtPercent: number;
  walksWhilePaused: boolean;
  platform: Platform;
  availability: ArAvailability;
  permission: PermissionStatus;
  hasSurfaces: boolean;
  isCameraBusy: boolean;
  isForeground: boolean;
  isStorageFull: boolean;
  doesCameraViewCrash: boolean;
}

interface Observations {
  progressPercent: number;
  /** What the app has switched on: the camera, sensors and keep-awake. */
  activeResources: string[];
  hapticCues: HapticCue[];
  sharedText: string;
}

export const controlStore = createStore<Controls & Observations>(() => ({
  scene: 'Automatic',
  recording: null,
  speed: 4,
  stopAtPercent: 100,
  walksWhilePaused: false,
  platform: 'ARKit',
  availability: 'available',
  permission: 'granted',
  hasSurfaces: true,
  isCameraBusy: false,
  isForeground: true,
  isStorageFull: false,
  doesCameraViewCrash: false,
  progressPercent: 0,
  activeResources: [],
  hapticCues: [],
  sharedText: '',
}));

const resourceHolders = new Map<Subscription, string>();

/** Lists `name` in `activeResources` until the returned subscription is removed. */
export function holdResource(name: string, subscription?: Subscription): Subscription {
  const publishResources = (): void =>
    controlStore.setState({ activeResources: [...resourceHolders.values()] });
  const holder = {
    remove() {
      subscription?.remove();
      resourceHolders.delete(holder);
      publishResources();
    },
  };
  resourceHolders.set(holder, name);
  publishResources();
  return holder;
}

export function addControlListener<Name extends keyof Controls>(
  name: Name,
  listener: (value: Controls[Name]) => void,
): Subscription {
  const remove = controlStore.subscribe((state, previousState) => {
    if (state[name] !== previousState[name]) listener(state[name]);
  });
  return { remove };
}
