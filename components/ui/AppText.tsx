import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { palette, typography } from '@/constants/theme';

/** A figure is already three times the size of body text. */
const MAX_FIGURE_SCALE = 1.1;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'figure' ? MAX_FIGURE_SCALE : undefined}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: palette[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
