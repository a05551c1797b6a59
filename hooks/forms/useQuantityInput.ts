import { useState } from 'react';

import { useFormatter } from '@/hooks/app/useFormatter';
import type { Unit } from '@/utils/units/conversions';
import { parseQuantity } from '@/utils/units/parseQuantity';
import type { QuantityRule } from '@/utils/units/quantityRules';

export interface QuantityInput {
  text: string;
  setText(text: string): void;
  unit: Unit;
  /** In SI units. Null while the field is empty or invalid. */
  value: number | null;
  error: string | null;
}

/** Until the user types, `value` is exactly `initialValue`, whatever its rounded text shows. */
export function useQuantityInput(
  rule: QuantityRule,
  initialValue: number | null,
  { isOptional = false } = {},
): QuantityInput {
  const formatter = useFormatter();
  const [untouchedValue] = useState(initialValue);
  const [typedText, setText] = useState<string | null>(null);
  const unit = rule.defaultUnits[formatter.unitSystem];

  if (typedText === null) {
    const text =
      untouchedValue === null ? '' : formatter.formatPlainNumber(untouchedValue / unit.size);
    return { text, setText, unit, value: untouchedValue, error: null };
  }
  const emptyInput = { text: typedText, setText, unit, value: null, error: null };
  if (isOptional && typedText.trim() === '') return emptyInput;
  return { ...emptyInput, ...parseQuantity(typedText, rule, formatter) };
}
