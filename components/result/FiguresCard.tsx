import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfidenceBadge } from '@/components/measurement/ConfidenceBadge';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stat } from '@/components/ui/Stat';
import { palette, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { useFormatter } from '@/hooks/app/useFormatter';
import type { Measurement } from '@/types/measurement';
import {
  describeConfidence,
  describeMainFigure,
  describeOtherFigures,
} from '@/utils/describe/figures';

export function FiguresCard({ measurement }: { measurement: Measurement }): ReactNode {
  const formatter = useFormatter();
  const { label, value, alternative } = describeMainFigure(measurement, formatter);
  const otherFigures = describeOtherFigures(measurement, formatter);
  const confidenceText = describeConfidence(measurement);
  useAnnouncement(`${label} ${value}. Confidence ${confidenceText}.`);

  return (
    <Card>
      <View>
        <Row isSpread>
          <Stat label={label} value={value} isMain />
          <ConfidenceBadge rating={measurement} />
        </Row>
        {alternative !== null && (
          <AppText variant="title" color="muted">
            {alternative}
          </AppText>
        )}
      </View>
      {measurement.confidenceLevel === 'low' && (
        <Banner tone="error" message="Re-walk recommended" />
      )}
      {otherFigures.length > 0 && (
        <View style={styles.figures}>
          {otherFigures.map((figure) => (
            <Stat key={figure.label} {...figure} />
          ))}
        </View>
      )}
      <View style={styles.provenance}>
        <AppText variant="caption" color="muted">
          Method: {measurement.method}
        </AppText>
        <AppText variant="caption" color="muted">
          Confidence: {confidenceText}
        </AppText>
        {measurement.confidenceReasons.map((reason) => (
          <AppText key={reason} variant="caption">
            • {reason}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.large, rowGap: space.small },
  provenance: {
    gap: space.tiny,
    paddingTop: space.compact,
    borderTopWidth: 1,
    borderTopColor: palette.raised,
  },
});
