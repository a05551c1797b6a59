import { useState } from 'react';

import { useSettings } from '@/hooks/app/useSettings';
import type { UnitSystem } from '@/types/settings';
import { FOOT } from '@/utils/units/conversions';
import { EDGE_OFFSET_RULE } from '@/utils/units/quantityRules';

import type { QuantityInput } from './useQuantityInput';
import { useQuantityInput } from './useQuantityInput';

const SUGGESTED_DISTANCES_M: Record<UnitSystem, number> = {
  metric: 0.5,
  imperial: 1.5 * FOOT.size,
};

export interface EdgeOffsetForm {
  /** 1 outside the edge, -1 inside it, 0 over it. */
  direction: number;
  setDirection(direction: number): void;
  distance: QuantityInput;
  /** Null while the distance is invalid. */
  offsetM: number | null;
}

export function useEdgeOffsetForm(initialOffsetM: number): EdgeOffsetForm {
  const { unitSystem } = useSettings();
  const [direction, setDirection] = useState(Math.sign(initialOffsetM));
  const initialDistanceM = Math.abs(initialOffsetM) || SUGGESTED_DISTANCES_M[unitSystem];
  const distance = useQuantityInput(EDGE_OFFSET_RULE, initialDistanceM);

  const form = { direction, setDirection, distance };
  if (direction === 0) return { ...form, offsetM: 0 };
  return { ...form, offsetM: distance.value === null ? null : direction * distance.value };
}
