import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInputProps } from 'react-native-paper';
import { TextInput } from 'react-native-paper';

import { metrics, palette, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';

import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error'> {
  label: string;
  error?: string | null;
  hint?: string;
}

export function TextField({ label, error = null, hint, ...inputProps }: TextFieldProps): ReactNode {
  const helpText = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText color="muted">{label}</AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={error !== null}
        keyboardAppearance="dark"
        style={styles.input}
        contentStyle={inputProps.multiline && styles.multiline}
        outlineStyle={styles.outline}
        {...inputProps}
      />
      {helpText !== undefined && (
        <AppText variant="caption" color={error ? 'danger' : 'muted'}>
          {helpText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.small },
  input: { backgroundColor: palette.well },
  multiline: {
    minHeight: 2 * metrics.controlHeight,
    paddingTop: space.compact,
    paddingBottom: space.compact,
  },
  outline: { borderRadius: metrics.innerCornerRadius },
});
