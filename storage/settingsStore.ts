import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import { DEFAULT_WALK_OPTIONS } from '@/measure/walk/liveSession';
import type { Settings, UnitSystem } from '@/types/settings';

import { getNumberedKey, listKeyIndices, SETTINGS_KEY } from './format/keys';
import { settingsSchema } from './format/schemas';
import type { Persistence } from './persistence';

export interface SettingsState {
  settings: Settings;
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
}

export function getDefaultSettings(unitSystem: UnitSystem): Settings {
  return {
    unitSystem,
    areaUnit: unitSystem === 'imperial' ? 'ft2' : 'm2',
    decimals: 1,
    closureThresholdM: DEFAULT_WALK_OPTIONS.closureThresholdM,
    haptics: true,
    scaleFactor: 1,
  };
}

export function createSettingsStore(
  persistence: Persistence,
  defaults: Settings,
): StoreApi<SettingsState> {
  /** Only what the user chose is stored. */
  let chosenSettings: Partial<Settings> = {};
  let writableKey: string | undefined;

  return createStore<SettingsState>((set) => {
    /** Returns the key to write to: the next numbered key if the last one is unreadable. */
    async function readSettings(): Promise<string> {
      let storedSettings: Partial<Settings> = {};
      let writableIndex = 0;
      for (const index of listKeyIndices(await persistence.listKeys(), SETTINGS_KEY)) {
        const document = await persistence.tryRead(() =>
          persistence.readDocument(getNumberedKey(SETTINGS_KEY, index), settingsSchema),
        );
        storedSettings = { ...storedSettings, ...document };
        writableIndex = document ? index : index + 1;
      }
      chosenSettings = { ...storedSettings, ...chosenSettings };
      set({ settings: { ...defaults, ...chosenSettings } });
      return getNumberedKey(SETTINGS_KEY, writableIndex);
    }

    return {
      settings: defaults,
      loadSettings: () =>
        persistence.enqueueTask(async () => {
          writableKey = (await persistence.tryRead(readSettings)) ?? undefined;
        }),
      updateSettings(changes) {
        chosenSettings = { ...chosenSettings, ...changes };
        set({ settings: { ...defaults, ...chosenSettings } });
        return persistence.enqueueWrite(SETTINGS_KEY, async () => {
          writableKey ??= await readSettings();
          await persistence.writeDocument(writableKey, chosenSettings);
        });
      },
    };
  });
}
