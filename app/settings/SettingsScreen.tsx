import type { ReactNode } from 'react';

import { AboutCard } from '@/components/settings/AboutCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { ChoiceOption } from '@/components/ui/Choice';
import { Choice } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { useFormatter } from '@/hooks/app/useFormatter';
import { useSettingsForm } from '@/hooks/settings/useSettingsForm';
import type { AreaUnit, UnitSystem } from '@/types/settings';
import { AREA_UNITS, LENGTH_UNITS } from '@/utils/units/conversions';

const UNIT_OPTIONS: ChoiceOption<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];
const AREA_OPTIONS = (Object.keys(AREA_UNITS) as AreaUnit[]).map((value) => ({
  value,
  label: AREA_UNITS[value].symbol,
}));
const DECIMAL_OPTIONS = [0, 1, 2].map((value) => ({ value, label: String(value) }));
const THRESHOLD_STEPS_M = Array.from({ length: 16 }, (_, index) => (5 + index) / 10);

export function SettingsScreen(): ReactNode {
  const { settings, updateSettings, setUnitSystem, openPhoneCheck } = useSettingsForm();
  const { formatPlainNumber } = useFormatter();
  const lengthUnit = LENGTH_UNITS[settings.unitSystem];
  const hasCorrection = settings.scaleFactor !== 1;
  return (
    <Screen>
      <Card>
        <Choice
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.unitSystem}
          onChange={setUnitSystem}
        />
        <Choice
          label="Area units"
          options={AREA_OPTIONS}
          value={settings.areaUnit}
          onChange={(areaUnit) => updateSettings({ areaUnit })}
        />
        <Choice
          label="Decimal places"
          options={DECIMAL_OPTIONS}
          value={settings.decimals}
          onChange={(decimals) => updateSettings({ decimals })}
        />
      </Card>
      <Card>
        <Stepper
          label="Loop closure threshold"
          valueText={`${formatPlainNumber(settings.closureThresholdM / lengthUnit.size, 1)} ${lengthUnit.symbol}`}
          steps={THRESHOLD_STEPS_M}
          value={settings.closureThresholdM}
          onChange={(closureThresholdM) => updateSettings({ closureThresholdM })}
        />
        <AppText variant="caption" color="muted">
          A loop counts as closed when you finish this close to its start.
        </AppText>
        <ListRow
          label="Haptics"
          description="Vibrate for cues and warnings"
          isOn={settings.haptics}
          onPress={() => updateSettings({ haptics: !settings.haptics })}
        />
      </Card>
      <Card>
        <ListRow
          label="Check my phone"
          description={
            hasCorrection
              ? `New lines and loops are corrected ×${formatPlainNumber(settings.scaleFactor)}`
              : 'Walk a taped length to find its error'
          }
          leading={<Icon name="tape-measure" color="mint" />}
          onPress={openPhoneCheck}
        />
        {hasCorrection && (
          <Button label="Clear correction" onPress={() => updateSettings({ scaleFactor: 1 })} />
        )}
      </Card>
      <AboutCard />
    </Screen>
  );
}
