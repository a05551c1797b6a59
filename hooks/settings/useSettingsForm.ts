import { useNavigation } from '@react-navigation/native';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { useSettings } from '@/hooks/app/useSettings';
import type { Navigation } from '@/types/navigation';
import type { AreaUnit, Settings, UnitSystem } from '@/types/settings';

/** A change of unit system keeps the area unit's scale: square metres or hectares. */
const MATCHING_AREA_UNITS: Record<UnitSystem, Record<AreaUnit, AreaUnit>> = {
  metric: { m2: 'm2', ft2: 'm2', ha: 'ha', acre: 'ha' },
  imperial: { m2: 'ft2', ft2: 'ft2', ha: 'acre', acre: 'acre' },
};

interface SettingsForm {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
  setUnitSystem(unitSystem: UnitSystem): void;
  openPhoneCheck(): void;
}

export function useSettingsForm(): SettingsForm {
  const navigation = useNavigation<Navigation>();
  const { updateSettings } = useAppEnvironment().settingsStore.getState();
  const settings = useSettings();
  return {
    settings,
    updateSettings,
    setUnitSystem: (unitSystem) =>
      updateSettings({ unitSystem, areaUnit: MATCHING_AREA_UNITS[unitSystem][settings.areaUnit] }),
    openPhoneCheck: () => navigation.navigate('phoneCheck', { tapeWalksM: [] }),
  };
}
