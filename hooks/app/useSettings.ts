import { useStore } from 'zustand';

import type { Settings } from '@/types/settings';

import { useAppEnvironment } from './appContext';

export function useSettings(): Settings {
  return useStore(useAppEnvironment().settingsStore, (state) => state.settings);
}
