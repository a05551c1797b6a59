import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ConfidenceBadge } from '@/components/measurement/ConfidenceBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconMenu } from '@/components/ui/IconMenu';
import { metrics, palette, space } from '@/constants/theme';
import { KIND_LABELS } from '@/constants/wording';
import { useAppEnvironment } from '@/hooks/app/appContext';
import type { Measurement } from '@/types/measurement';
import type { Navigation } from '@/types/navigation';
import { describeConfidence, summariseFigures } from '@/utils/describe/figures';
import type { Formatter } from '@/utils/units/formatter';

import { Thumbnail } from './Thumbnail';

const DELETE_SWIPE_DISTANCE = 100;

interface MeasurementCardProps {
  measurement: Measurement;
  formatter: Formatter;
}

function renderDeleteBackdrop(): ReactNode {
  return (
    <View style={styles.deleteBackdrop}>
      <Icon name="trash-can-outline" size={28} color="ink" />
    </View>
  );
}

export const MeasurementCard = memo(function MeasurementCard({
  measurement,
  formatter,
}: MeasurementCardProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { deleteMeasurement } = useAppEnvironment().measurementStore.getState();
  const { id, name, kind, status } = measurement;
  const [mainValue, ...otherValues] = summariseFigures(measurement, formatter);
  const dateText =
    status === 'draft' ? 'Not saved yet' : formatter.formatDate(measurement.createdAt);
  const confidenceText = `confidence ${describeConfidence(measurement)}`;

  return (
    <Swipeable
      renderRightActions={renderDeleteBackdrop}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      onSwipeableOpen={() => deleteMeasurement(id)}
      containerStyle={styles.swipeable}
      childrenContainerStyle={styles.card}
    >
      <RectButton
        accessible
        accessibilityRole="button"
        accessibilityLabel={[
          name,
          KIND_LABELS[kind],
          mainValue,
          ...otherValues,
          confidenceText,
          dateText,
        ].join(', ')}
        underlayColor={palette.text}
        onPress={() => navigation.navigate('result', { id })}
      >
        <View style={styles.summary}>
          <Thumbnail kind={kind} thumbnail={measurement.thumbnail} />
          <View style={styles.facts}>
            <AppText variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <View style={styles.line}>
              <AppText variant="title">{mainValue}</AppText>
              {otherValues.length > 0 && <AppText color="muted">{otherValues.join(' · ')}</AppText>}
            </View>
            <View style={styles.line}>
              <ConfidenceBadge rating={measurement} />
              <AppText variant="caption" color={status === 'draft' ? 'caution' : 'muted'}>
                {dateText}
              </AppText>
            </View>
          </View>
        </View>
      </RectButton>
      <View style={styles.menu}>
        <IconMenu
          icon="dots-vertical"
          label={`Options for ${name}`}
          color="muted"
          items={[
            {
              label: 'Share',
              icon: 'share-variant',
              onPress: () => navigation.navigate('share', { id }),
            },
            { label: 'Delete', icon: 'trash-can-outline', onPress: () => deleteMeasurement(id) },
          ]}
        />
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  swipeable: { marginBottom: space.compact, borderRadius: metrics.cornerRadius },
  card: { backgroundColor: palette.card },
  summary: { flexDirection: 'row', gap: space.compact, padding: space.compact },
  facts: { flex: 1, justifyContent: 'center', gap: space.tiny },
  name: { marginRight: space.large },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.small },
  menu: { position: 'absolute', top: 0, right: 0 },
  deleteBackdrop: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.large,
    backgroundColor: palette.danger,
  },
});
