import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { confidenceColors, metrics, palette, space } from '@/constants/theme';
import { CONFIDENCE_LABELS } from '@/constants/wording';
import type { Confidence } from '@/types/measurement';
import { describeConfidence } from '@/utils/describe/figures';

export function ConfidenceBadge({ rating }: { rating: Confidence }): ReactNode {
  const color = confidenceColors[rating.confidenceLevel];
  return (
    <View
      accessible
      role="group"
      aria-label={`Confidence: ${describeConfidence(rating)}`}
      style={[styles.badge, { borderColor: palette[color] }]}
    >
      <AppText variant="caption" color={color} style={styles.text}>
        {CONFIDENCE_LABELS[rating.confidenceLevel]} {rating.confidence}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.small,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: metrics.cornerRadius,
  },
  text: { fontWeight: '600' },
});
