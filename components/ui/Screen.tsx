import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics, palette, space } from '@/constants/theme';

import { BottomPanel } from './BottomPanel';

interface ScreenProps {
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  isCompact?: boolean;
}

export function Screen({ children, footer, isCompact }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingTop = isCompact ? space.small : space.regular;
  const paddingBottom = paddingTop + (footer ? 0 : insets.bottom);
  return (
    <View testID="screen" style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={metrics.controlHeight}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        style={styles.screen}
        contentContainerStyle={[
          styles.content,
          isCompact && styles.compact,
          { paddingTop, paddingBottom },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <BottomPanel>{footer}</BottomPanel>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ground },
  content: { flexGrow: 1, gap: space.compact, paddingHorizontal: space.regular },
  compact: { gap: space.small },
});
