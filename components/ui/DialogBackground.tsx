import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasOpenDialog } from '@/hooks/app/useDialogPresence';

/** Hides `children` from TalkBack while a dialog is open. Paper does that for VoiceOver only. */
export function DialogBackground({ children }: { children: ReactNode }): ReactNode {
  const importance = useHasOpenDialog() ? 'no-hide-descendants' : 'auto';
  return (
    <View importantForAccessibility={importance} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
