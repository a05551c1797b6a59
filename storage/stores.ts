import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/types/services';
import type { UnitSystem } from '@/types/settings';

import type { MeasurementState } from './measurementStore';
import { createMeasurementStore } from './measurementStore';
import type { Persistence } from './persistence';
import { createPersistence } from './persistence';
import type { SettingsState } from './settingsStore';
import { createSettingsStore, getDefaultSettings } from './settingsStore';

export interface Stores {
  persistence: Persistence;
  measurementStore: StoreApi<MeasurementState>;
  settingsStore: StoreApi<SettingsState>;
}

/** Creates the stores and starts loading them. Settings load first, so lists show in their units. */
export function openStores(storage: KeyValueStorage, regionUnitSystem: UnitSystem): Stores {
  const persistence = createPersistence(storage);
  const settingsStore = createSettingsStore(persistence, getDefaultSettings(regionUnitSystem));
  const measurementStore = createMeasurementStore(persistence);
  void settingsStore.getState().loadSettings();
  void measurementStore.getState().loadMeasurements();
  return { persistence, measurementStore, settingsStore };
}
