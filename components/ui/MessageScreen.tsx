import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { Button } from './Button';
import { Icon } from './Icon';
import { Screen } from './Screen';

export interface Message {
  icon: IconName;
  title: string;
  message: string;
}

interface MessageScreenProps extends Message {
  actions: ButtonProps[];
  children?: ReactNode;
}

/** An empty, blocked or failed state, with what to do next. */
export function MessageScreen({
  icon,
  title,
  message,
  actions,
  children,
}: MessageScreenProps): ReactNode {
  useAnnouncement(title);
  const buttons = actions.map((action) => <Button key={action.label} {...action} />);
  // Several pinned buttons would leave no room for the message with large text.
  const isPinned = buttons.length === 1;
  return (
    <Screen footer={isPinned && buttons}>
      <View style={styles.message}>
        <View style={styles.iconDisc}>
          <Icon name={icon} size={48} color="mint" />
        </View>
        <AppText variant="headline" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      </View>
      {children}
      {!isPinned && buttons}
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.compact,
    paddingVertical: space.regular,
  },
  iconDisc: { padding: space.large, borderRadius: 64, backgroundColor: palette.card },
});
