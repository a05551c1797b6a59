import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { AppText } from '@/components/ui/AppText';
import { confidenceColors, palette, space } from '@/constants/theme';
import { CONFIDENCE_LABELS } from '@/constants/wording';
import type { Confidence } from '@/types/measurement';
import { describeConfidence } from '@/utils/describe/figures';

export function ConfidenceMeter(rating: Omit<Confidence, 'confidenceReasons'>): ReactNode {
  const color = confidenceColors[rating.confidenceLevel];
  return (
    <View
      accessible
      role="group"
      aria-label={`Live confidence: ${describeConfidence(rating)}`}
      style={styles.meter}
    >
      <AppText variant="caption" color="muted">
        Confidence
      </AppText>
      <AppText variant="label" color={color}>
        {CONFIDENCE_LABELS[rating.confidenceLevel]} {rating.confidence}
      </AppText>
      <Bar
        progress={rating.confidence / 100}
        animated={false}
        width={84}
        height={8}
        color={palette[color]}
        unfilledColor={palette.raised}
        borderWidth={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({ meter: { gap: space.tiny } });
