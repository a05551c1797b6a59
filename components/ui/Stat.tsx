import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface StatProps {
  label: string;
  value: string;
  isMain?: boolean;
}

export function Stat({ label, value, isMain }: StatProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant={isMain ? 'figure' : 'title'}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ stat: { maxWidth: '100%' } });
