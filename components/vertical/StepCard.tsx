import type { ReactNode } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { metrics, palette, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';

import type { DiagramName } from './StepDiagram';
import { StepDiagram } from './StepDiagram';

export interface Step {
  diagram: DiagramName;
  instruction: string;
}

export const StepCard = memo(function StepCard({ diagram, instruction }: Step): ReactNode {
  useAnnouncement(instruction);
  return (
    <View style={styles.card}>
      <StepDiagram name={diagram} />
      <AppText>{instruction}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.compact,
    padding: space.small,
    borderRadius: metrics.cornerRadius,
    backgroundColor: palette.card,
  },
});
