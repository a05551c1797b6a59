import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics, palette, space } from '@/constants/theme';

import { AppText } from './AppText';

interface CardProps {
  title?: string;
  children: ReactNode;
}

export function Card({ title, children }: CardProps): ReactNode {
  return (
    <View style={styles.card}>
      {title !== undefined && (
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.compact,
    padding: space.regular,
    borderRadius: metrics.cornerRadius,
    backgroundColor: palette.card,
  },
});
