import { useMemo } from 'react';

import type { Formatter } from '@/utils/units/formatter';
import { createFormatter } from '@/utils/units/formatter';

import { useAppEnvironment } from './appContext';
import { useSettings } from './useSettings';

export function useFormatter(): Formatter {
  const { locale } = useAppEnvironment();
  const { unitSystem, areaUnit, decimals } = useSettings();
  return useMemo(
    () => createFormatter({ unitSystem, areaUnit, decimals }, locale),
    [unitSystem, areaUnit, decimals, locale],
  );
}
