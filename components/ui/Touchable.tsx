import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';

import { metrics } from '@/constants/theme';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** Disables the control for a moment, without dimming it. */
  isGuarded?: boolean;
}

/** The base of every control: a full-size target that shows its pressed and disabled states. */
export function Touchable({
  style,
  disabled,
  isGuarded,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled || isGuarded}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: metrics.touchTarget, minWidth: metrics.touchTarget },
  pressed: { opacity: metrics.pressedOpacity },
  disabled: { opacity: metrics.disabledOpacity },
});
