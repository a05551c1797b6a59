import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Stat } from './Stat';

interface StepperProps {
  label: string;
  valueText: string;
  /** The selectable values, ascending. */
  steps: readonly number[];
  value: number;
  onChange(value: number): void;
}

export function Stepper({ label, valueText, steps, value, onChange }: StepperProps): ReactNode {
  const lower = steps.findLast((step) => step < value) ?? value;
  const higher = steps.find((step) => step > value) ?? value;
  return (
    <View style={styles.stepper}>
      <View style={styles.value} aria-live="polite">
        <Stat label={label} value={valueText} />
      </View>
      <IconButton
        icon="minus-circle-outline"
        size={32}
        color="link"
        label={`Decrease ${label}`}
        disabled={lower === value}
        onPress={() => onChange(lower)}
      />
      <IconButton
        icon="plus-circle-outline"
        size={32}
        color="link"
        label={`Increase ${label}`}
        disabled={higher === value}
        onPress={() => onChange(higher)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
