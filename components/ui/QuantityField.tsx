import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { QuantityInput } from '@/hooks/forms/useQuantityInput';
import { FOOT } from '@/utils/units/conversions';

import { TextField } from './TextField';

const DIGITS_AND_LETTERS_KEYPAD =
  Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

interface QuantityFieldProps {
  label: string;
  input: QuantityInput;
}

export function QuantityField({ label, input }: QuantityFieldProps): ReactNode {
  const takesFeetAndInches = input.unit === FOOT;
  return (
    <TextField
      label={`${label} (${input.unit.symbol})`}
      value={input.text}
      onChangeText={input.setText}
      error={input.error}
      hint={takesFeetAndInches ? 'Feet and inches work too: 5 ft 6 in' : undefined}
      keyboardType={takesFeetAndInches ? DIGITS_AND_LETTERS_KEYPAD : 'decimal-pad'}
      returnKeyType="done"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
