import type { ReactElement, ReactNode } from 'react';
import { useDeferredValue } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { space } from '@/constants/theme';
import { useFormatter } from '@/hooks/app/useFormatter';
import type { Measurement } from '@/types/measurement';

import { MeasurementCard } from './MeasurementCard';

/** Lets the last card scroll clear of the add button and the home bar. */
const BOTTOM_CLEARANCE = 120;

interface MeasurementListProps {
  measurements: Measurement[];
  header: ReactElement | null;
  onShowAll(): void;
}

export function MeasurementList({
  measurements,
  header,
  onShowAll,
}: MeasurementListProps): ReactNode {
  const formatter = useDeferredValue(useFormatter());
  return (
    <FlatList
      data={measurements}
      renderItem={({ item }) => <MeasurementCard measurement={item} formatter={formatter} />}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Card title="Nothing matches">
          <AppText color="muted">Try other words or another kind.</AppText>
          <Button label="Show all" onPress={onShowAll} />
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.regular, paddingBottom: BOTTOM_CLEARANCE },
});
