import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette } from '@/constants/theme';

export function LoadingIndicator(): ReactNode {
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={palette.mint} style={styles.fill} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
