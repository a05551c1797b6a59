import { DarkTheme } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { MD3DarkTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import type { ConfidenceLevel } from '@/types/measurement';

export const palette = {
  ground: '#222222',
  card: '#333333',
  raised: '#464646',
  well: '#1A1A1A',
  outline: '#8F8F8F',
  text: '#F2F2F2',
  muted: '#C8C8C8',
  action: '#2A56A8',
  link: '#A3C4FF',
  mint: '#06D6A0',
  good: '#7BE495',
  caution: '#FFC266',
  danger: '#FFB0A8',
  scrim: 'rgba(0, 0, 0, 0.7)',
  paper: '#FFFFFF',
  ink: '#1A1A1A',
  mutedInk: '#555555',
  cautionInk: '#9A3412',
};
export type ColorName = keyof typeof palette;

export const confidenceColors: Record<ConfidenceLevel, ColorName> = {
  high: 'good',
  medium: 'caution',
  low: 'danger',
};

export const space = { tiny: 4, small: 8, compact: 12, regular: 16, large: 24, huge: 32 };

export const metrics = {
  cornerRadius: 15,
  innerCornerRadius: 11,
  controlHeight: 56,
  touchTarget: 48,
  tileSize: 80,
  pressedOpacity: 0.7,
  disabledOpacity: 0.4,
};

export const typography = {
  figure: { fontSize: 48, fontWeight: '700', fontVariant: ['tabular-nums'] },
  headline: { fontSize: 24, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700', fontVariant: ['tabular-nums'] },
  label: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 19 },
  footnote: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.link,
    background: palette.ground,
    surface: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    outlineVariant: palette.raised,
    error: palette.danger,
    backdrop: palette.scrim,
    inverseSurface: palette.text,
    inverseOnSurface: palette.ink,
    inversePrimary: palette.action,
    elevation: { ...MD3DarkTheme.colors.elevation, level2: palette.raised, level3: palette.card },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: palette.text,
    background: palette.ground,
    card: palette.card,
    text: palette.text,
    border: palette.card,
  },
};

export type DrawingColors = Record<'background' | 'line' | 'guide' | 'gap' | 'label', ColorName>;

export const screenDrawingColors: DrawingColors = {
  background: 'well',
  line: 'mint',
  guide: 'outline',
  gap: 'caution',
  label: 'text',
};

export const printDrawingColors: DrawingColors = {
  background: 'paper',
  line: 'ink',
  guide: 'outline',
  gap: 'cautionInk',
  label: 'ink',
};
