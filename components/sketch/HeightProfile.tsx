import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { DrawingColors } from '@/constants/theme';
import { useFormatter } from '@/hooks/app/useFormatter';
import { sampleEvenly } from '@/measure/geometry/polyline';
import type { Size } from '@/types/geometry';
import type { PathPoint } from '@/types/measurement';
import { createPathData } from '@/utils/drawing/svgPath';

import { DrawingLabel } from './DrawingLabel';
import { Stroke } from './Stroke';

const MAX_POINT_COUNT = 600;
const AXIS_WIDTH = 66;
const MARGIN = 18;
const MIN_LABEL_SPACING = 16;

interface HeightProfileProps {
  /** `y` is the height above the start. */
  points: readonly PathPoint[];
  /** A jump's peak, which lies between its samples. */
  peakM?: number | null;
  size: Size;
  colors: DrawingColors;
}

export function HeightProfile({ points, peakM, size, colors }: HeightProfileProps): ReactNode {
  const { formatLength, formatShortLength } = useFormatter();
  const samples = sampleEvenly(points, MAX_POINT_COUNT);
  const heightsM = samples.map(({ y }) => y);
  const topM = peakM ?? Math.max(0, ...heightsM);
  const bottomM = Math.min(0, ...heightsM);
  // A minimum range keeps level ground looking level.
  const rangeM = Math.max(topM - bottomM, peakM ? 0 : 2);

  const getY = (heightM: number): number =>
    size.height - MARGIN - ((heightM - bottomM) / rangeM) * (size.height - 2 * MARGIN);
  const right = size.width - MARGIN;
  const startMs = samples[0]?.tMs ?? 0;
  const spanMs = Math.max(1, (samples.at(-1)?.tMs ?? 0) - startMs);
  const line = samples.map(({ tMs, y }) => ({
    x: AXIS_WIDTH + ((tMs - startMs) / spanMs) * (right - AXIS_WIDTH),
    y: getY(y),
  }));

  const formatHeight = peakM ? formatShortLength : formatLength;
  const extremes = [topM, bottomM]
    .map((heightM) => ({ y: getY(heightM), text: formatHeight(heightM) }))
    .filter(({ y }) => Math.abs(y - getY(0)) >= MIN_LABEL_SPACING);
  const levels = [{ y: getY(0), text: 'Start' }, ...extremes];
  const levelsData = levels.map(({ y }) => `M${AXIS_WIDTH} ${y}H${right}`).join('');

  return (
    <Svg width={size.width} height={size.height}>
      <Stroke data={levelsData} color={colors.guide} width={1} isDashed />
      {levels.map(({ y, text }) => (
        <DrawingLabel
          key={text}
          x={AXIS_WIDTH - 6}
          y={y}
          text={text}
          color={colors.label}
          anchor="end"
        />
      ))}
      {line.length > 1 && <Stroke data={createPathData([line])} color={colors.line} width={3} />}
    </Svg>
  );
}
