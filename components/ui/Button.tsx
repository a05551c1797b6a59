import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { metrics, palette, space } from '@/constants/theme';
import { useDoubleTapGuard } from '@/hooks/app/useDoubleTapGuard';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shares the free width of a `Row`. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled,
  isFlexible,
}: ButtonProps): ReactNode {
  const color = variant === 'destructive' ? 'danger' : 'text';
  const isGuarded = useDoubleTapGuard(label);
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      isGuarded={isGuarded}
      style={[
        styles.button,
        variant === 'primary' && styles.primary,
        isFlexible && styles.flexible,
      ]}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <AppText variant="label" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: metrics.controlHeight,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    padding: space.small,
    borderRadius: metrics.cornerRadius,
    backgroundColor: palette.raised,
  },
  primary: { backgroundColor: palette.action },
  flexible: { flexGrow: 1 },
});
