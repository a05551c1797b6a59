import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { space } from '@/constants/theme';
import { useAppEnvironment } from '@/hooks/app/appContext';

/** Shown above every screen while a write has failed. */
export function StorageBanner(): ReactNode {
  const { healthStore, retryFailedWrites } = useAppEnvironment().persistence;
  const hasFailedWrite = useStore(healthStore, (health) => health.hasFailedWrite);
  if (!hasFailedWrite) return null;
  return (
    <View style={styles.frame}>
      <Banner
        tone="error"
        message="Couldn't save. Is the phone full?"
        action={{ label: 'Retry saving', onPress: retryFailedWrites }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: space.small } });
