import type { ReactNode } from 'react';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListControls } from '@/components/home/ListControls';
import { MeasurementList } from '@/components/home/MeasurementList';
import { UndoSnackbar } from '@/components/home/UndoSnackbar';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { IconMenu } from '@/components/ui/IconMenu';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { metrics, palette, space } from '@/constants/theme';
import { useHome } from '@/hooks/home/useHome';
import type { ScreenProps } from '@/types/navigation';

export function HomeScreen({ navigation }: ScreenProps<'home'>): ReactNode {
  const home = useHome();
  const { isEmpty, exportList } = home;
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.headerButtons}>
          {!isEmpty && (
            <IconButton icon="table-arrow-right" label="Export all as CSV" onPress={exportList} />
          )}
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('settings')}
          />
        </View>
      ),
    });
  }, [exportList, isEmpty, navigation]);

  if (!home.isLoaded) return <LoadingIndicator />;
  const banners = home.problems.map((problem) => (
    <Banner key={problem} tone="warning" message={problem} />
  ));

  return (
    <>
      {isEmpty ? (
        <MessageScreen
          icon="shoe-print"
          title="No measurements yet"
          message="Walk along a fence, or round a plot, floor or bed. Your phone measures as you go."
          actions={home.startActions.map((action) => ({ ...action, variant: 'primary' }))}
        >
          {banners}
        </MessageScreen>
      ) : (
        <View style={styles.fill}>
          <ListControls query={home.query} onChange={home.updateQuery} />
          <MeasurementList
            key={home.listKey}
            measurements={home.visibleMeasurements}
            header={banners.length > 0 ? <View style={styles.banners}>{banners}</View> : null}
            onShowAll={home.clearFilters}
          />
          <View style={[styles.addPosition, { bottom: space.large + insets.bottom }]}>
            <IconMenu
              icon="plus"
              size={32}
              label="New measurement"
              items={home.startActions}
              style={styles.add}
            />
          </View>
        </View>
      )}
      <UndoSnackbar />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerButtons: { flexDirection: 'row', paddingRight: space.tiny },
  banners: { gap: space.small, paddingBottom: space.compact },
  addPosition: { position: 'absolute', right: space.regular },
  add: {
    width: metrics.controlHeight,
    height: metrics.controlHeight,
    borderRadius: metrics.controlHeight / 2,
    backgroundColor: palette.action,
    boxShadow: `0 3px 8px ${palette.scrim}`,
  },
});
