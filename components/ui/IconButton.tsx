import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

export interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'style'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
