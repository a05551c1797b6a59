import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics, palette, space } from '@/constants/theme';

import type { DiagramName } from './StepDiagram';
import { StepDiagram } from './StepDiagram';

interface DiagramCardProps {
  diagram: DiagramName;
  children: ReactNode;
}

export function DiagramCard({ diagram, children }: DiagramCardProps): ReactNode {
  return (
    <View style={styles.card}>
      <StepDiagram name={diagram} />
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.compact,
    padding: space.compact,
    borderRadius: metrics.cornerRadius,
    backgroundColor: palette.card,
  },
  text: { flex: 1, gap: space.tiny },
});
