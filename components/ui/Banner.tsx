import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { metrics, palette, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { icon: 'information-outline', color: 'link' },
  success: { icon: 'check-circle-outline', color: 'good' },
  warning: { icon: 'alert-outline', color: 'caution' },
  error: { icon: 'alert-circle-outline', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  action?: { label: string; onPress(): void };
}

/** A message that screen readers announce when it appears or changes. */
export function Banner({ tone, message, action }: BannerProps): ReactNode {
  const { icon, color } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { borderColor: palette[color] }]}>
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <AppText role="alert">{message}</AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color="link">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.small,
    padding: space.compact,
    borderWidth: 1,
    borderRadius: metrics.cornerRadius,
    backgroundColor: palette.well,
  },
  body: { flex: 1, justifyContent: 'center' },
  action: { justifyContent: 'center', marginBottom: -space.compact },
});
