import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { palette } from '@/constants/theme';

interface StrokeProps {
  data: string;
  color: ColorName;
  width: number;
  isDashed?: boolean;
}

export function Stroke({ data, color, width, isDashed }: StrokeProps): ReactNode {
  if (data === '') return null;
  return (
    <Path
      d={data}
      fill="none"
      stroke={palette[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? [2 * width, 2.5 * width] : undefined}
    />
  );
}
