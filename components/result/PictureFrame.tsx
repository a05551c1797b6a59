import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SizedView } from '@/components/ui/SizedView';
import { metrics, palette } from '@/constants/theme';
import type { Size } from '@/types/geometry';

/** Leaves the main figure in view below the picture. */
const FRACTION_OF_WINDOW_HEIGHT = 0.3;
const MIN_HEIGHT = 200;

export function PictureFrame({ children }: { children(size: Size): ReactNode }): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const height = Math.max(MIN_HEIGHT, Math.round(windowHeight * FRACTION_OF_WINDOW_HEIGHT));
  return (
    <SizedView style={[styles.frame, { minHeight: height }]}>
      {({ width }) => children({ width, height })}
    </SizedView>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: metrics.cornerRadius, backgroundColor: palette.well },
});
