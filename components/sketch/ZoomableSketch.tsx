import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { palette, screenDrawingColors, space } from '@/constants/theme';
import { useSketchGestures } from '@/hooks/result/useSketchGestures';
import type { Size } from '@/types/geometry';
import type { Outline, Side } from '@/types/outline';
import { MAX_ZOOM_SCALE } from '@/utils/drawing/zoom';

import { OutlineDrawing } from './OutlineDrawing';

const ZOOM_STEP = 1.5;

interface ZoomableSketchProps {
  outline: Outline;
  size: Size;
  onPressSide(side: Side): void;
}

export function ZoomableSketch({ outline, size, onPressSide }: ZoomableSketchProps): ReactNode {
  const { layout, gesture, zoomScale, changeZoom } = useSketchGestures(outline, size, onPressSide);
  const hasGap = outline.sides.some((side) => side.isGap);
  const hint = outline.sides.length > 1 ? 'Tap a side to leave it out' : 'Seen from above';
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label="Sketch from above" collapsable={false}>
          <OutlineDrawing layout={layout} colors={screenDrawingColors} />
        </View>
      </GestureDetector>
      <View style={styles.toolbar}>
        <AppText variant="caption" color={hasGap ? 'caution' : 'muted'} style={styles.hint}>
          {hasGap ? 'Tap a gap to count it again' : hint}
        </AppText>
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          disabled={zoomScale === 1}
          onPress={() => changeZoom(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          disabled={zoomScale === MAX_ZOOM_SCALE}
          onPress={() => changeZoom(ZOOM_STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.compact,
    borderTopWidth: 1,
    borderTopColor: palette.card,
  },
  hint: { flex: 1 },
});
