import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MessageScreen } from '@/components/ui/MessageScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <SafeAreaView edges={['top']} style={styles.fill}>
      <MessageScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your measurements are safe. If you were walking, the path so far is at the top of your list."
        actions={[
          { label: 'Back to my measurements', variant: 'primary', onPress: resetErrorBoundary },
        ]}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
