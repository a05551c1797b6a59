import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

interface RowProps {
  children: ReactNode;
  isSpread?: boolean;
}

/** Wraps onto more lines when large text does not fit. */
export function Row({ children, isSpread }: RowProps): ReactNode {
  return <View style={[styles.row, isSpread && styles.spread]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  spread: { justifyContent: 'space-between' },
});
