import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics, palette, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface ChoiceProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A segmented control whose segments wrap, where Paper's would truncate their labels. */
export function Choice<Value>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText color="muted">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText variant="label" color={isSelected ? 'text' : 'muted'} isCentered>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.small },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.tiny,
    borderRadius: metrics.cornerRadius,
    backgroundColor: palette.well,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.tiny,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: metrics.innerCornerRadius,
  },
  selected: { borderColor: palette.link, backgroundColor: palette.action },
});
