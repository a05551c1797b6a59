import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';
import { palette } from '@/constants/theme';
import type { IconName } from '@/types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
