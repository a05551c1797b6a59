import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DrawingColors } from '@/constants/theme';
import type { Size } from '@/types/geometry';
import type { Measurement, PathPoint } from '@/types/measurement';

import { ElevationDrawing } from './ElevationDrawing';
import { HeightProfile } from './HeightProfile';
import { SightingDrawing } from './SightingDrawing';

interface VerticalDrawingProps {
  measurement: Measurement;
  points: readonly PathPoint[];
  size: Size;
  colors: DrawingColors;
}

function renderDrawing({ measurement, points, ...canvas }: VerticalDrawingProps): ReactNode {
  const { kind, heightM, sighting } = measurement;
  if (heightM === null || kind === 'jumpHeight') {
    return <HeightProfile points={points} peakM={heightM} {...canvas} />;
  }
  if (sighting) return <SightingDrawing heightM={heightM} sighting={sighting} {...canvas} />;
  return <ElevationDrawing heightM={heightM} {...canvas} />;
}

export function VerticalDrawing(props: VerticalDrawingProps): ReactNode {
  return (
    <View accessible role="img" aria-label="Sketch from the side">
      {renderDrawing(props)}
    </View>
  );
}
