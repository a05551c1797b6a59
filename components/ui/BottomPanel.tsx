import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, space } from '@/constants/theme';

export function BottomPanel({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = space.compact + useSafeAreaInsets().bottom;
  return <View style={[styles.panel, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    gap: space.small,
    paddingTop: space.compact,
    paddingHorizontal: space.regular,
    borderTopWidth: 1,
    borderTopColor: palette.raised,
    backgroundColor: palette.ground,
  },
});
