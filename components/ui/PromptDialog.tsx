import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { useDialogPresence } from '@/hooks/app/useDialogPresence';
import { useDoubleTapGuard } from '@/hooks/app/useDoubleTapGuard';

import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { Button } from './Button';
import { SizedView } from './SizedView';

interface PromptDialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  actions: ButtonProps[];
  /** Without it, the user must choose an action. */
  onDismiss?(): void;
}

export function PromptDialog({
  title,
  message,
  children,
  actions,
  onDismiss,
}: PromptDialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isGuarded = useDoubleTapGuard(title);
  const reservedHeight = insets.top + insets.bottom + 2 * space.large;
  useAnnouncement(title);
  useDialogPresence();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SizedView style={styles.fill}>
          {({ height }) => (
            <Dialog
              visible
              dismissable={!!onDismiss && !isGuarded}
              onDismiss={onDismiss}
              style={styles.dialog}
            >
              <ScrollView
                role="dialog"
                aria-label={title}
                keyboardShouldPersistTaps="handled"
                style={{ maxHeight: height - reservedHeight }}
                contentContainerStyle={styles.content}
              >
                <AppText variant="title" role="heading">
                  {title}
                </AppText>
                {message !== undefined && <AppText color="muted">{message}</AppText>}
                {children}
                <View style={styles.actions}>
                  {actions.map((action) => (
                    <Button key={action.label} {...action} />
                  ))}
                </View>
              </ScrollView>
            </Dialog>
          )}
        </SizedView>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { marginHorizontal: space.regular, borderRadius: metrics.cornerRadius },
  content: { gap: space.regular, paddingHorizontal: space.regular, paddingBottom: space.regular },
  actions: { gap: space.small },
});
