import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';

import { metrics, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';

import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { Button } from './Button';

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
  useAnnouncement(title);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Dialog visible dismissable={!!onDismiss} onDismiss={onDismiss} style={styles.dialog}>
            <ScrollView
              role="dialog"
              aria-label={title}
              keyboardShouldPersistTaps="handled"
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
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { maxHeight: '92%', marginHorizontal: space.regular, borderRadius: metrics.cornerRadius },
  content: { gap: space.regular, paddingHorizontal: space.regular, paddingBottom: space.regular },
  actions: { gap: space.small },
});
