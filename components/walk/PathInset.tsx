import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Stroke } from '@/components/sketch/Stroke';
import { metrics, palette } from '@/constants/theme';
import { useStaggeredUpdates } from '@/hooks/walk/useStaggeredUpdates';
import type { WalkStore } from '@/hooks/walk/useWalk';
import { getBounds } from '@/measure/geometry/polyline';
import type { OverviewScene } from '@/measure/walk/walkScene';
import { getOverviewScene } from '@/measure/walk/walkScene';
import type { PlanPoint, Size } from '@/types/geometry';
import { createDotsData, createPathData } from '@/utils/drawing/svgPath';
import { convertPolylines, convertToScreen, fitViewport } from '@/utils/drawing/viewport';

const SIZE: Size = { width: 96, height: 96 };
const MARGIN: Size = { width: 12, height: 12 };
const MIN_EXTENT_M = 4;

function readScene({ session }: WalkStore): OverviewScene {
  return getOverviewScene(session);
}

export function PathInset({ store }: { store: WalkStore }): ReactNode {
  const scene = useStaggeredUpdates(store, 'inset', readScene);
  const bounds = getBounds([...scene.runs.flat(), scene.walker, scene.start]);
  const viewport = fitViewport(bounds, SIZE, MARGIN, MIN_EXTENT_M);
  const traceDots = (points: PlanPoint[]): string =>
    createDotsData(points.map((point) => convertToScreen(viewport, point)));
  const pathData = createPathData(convertPolylines(viewport, scene.runs));
  const walker = convertToScreen(viewport, scene.walker);
  const headingDegrees = Math.round((scene.headingRad * 180) / Math.PI);

  return (
    <View accessible role="img" aria-label="Your path from above" style={styles.inset}>
      <Svg {...SIZE}>
        <Stroke data={pathData} color="mint" width={2} />
        <Stroke data={traceDots([scene.start, ...scene.corners])} color="text" width={6} />
        {scene.pathEnd && <Stroke data={traceDots([scene.pathEnd])} color="caution" width={9} />}
        <Path
          d="M8 0L-5 6L-2 0L-5 -6Z"
          fill={palette.link}
          transform={`translate(${walker.x.toFixed(1)} ${walker.y.toFixed(1)}) rotate(${headingDegrees})`}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: {
    alignSelf: 'flex-end',
    marginTop: 'auto',
    borderRadius: metrics.innerCornerRadius,
    backgroundColor: palette.well,
  },
});
