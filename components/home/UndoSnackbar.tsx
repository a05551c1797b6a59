import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { metrics } from '@/constants/theme';
import { useUndoDeletion } from '@/hooks/home/useUndoDeletion';

export function UndoSnackbar(): ReactNode {
  const { message, undoDeletions } = useUndoDeletion();
  if (message === null) return null;
  return (
    <Snackbar
      visible
      // With no timeout of its own, the snackbar is dismissed only by its action.
      duration={Infinity}
      onDismiss={undoDeletions}
      action={{ label: 'Undo', contentStyle: styles.action }}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // In the layout flow, so that it moves the add button up instead of covering it.
  wrapper: { position: 'relative' },
  snackbar: { borderRadius: metrics.cornerRadius },
  action: { minHeight: metrics.touchTarget },
});
