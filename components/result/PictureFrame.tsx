import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SizedView } from '@/components/ui/SizedView';
import { metrics, palette } from '@/constants/theme';
import type { Size } from '@/types/geometry';

/** Leaves the main figure in view below the picture. */
const FRACTION_OF_WINDOW_HEIGHT = 0.36;

export function PictureFrame({ children }: { children(size: Size): ReactNode }): ReactNode {
  const height = Math.round(useWindowDimensions().height * FRACTION_OF_WINDOW_HEIGHT);
  return (
    <SizedView style={[styles.frame, { minHeight: height }]}>
      {({ width }) => children({ width, height })}
    </SizedView>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: metrics.cornerRadius, backgroundColor: palette.well },
});
