import { createCamera, projectPolyline } from '@/measure/geometry/camera';
import type { FrameReport } from '@/types/arTracker';
import type { Size, Vector3 } from '@/types/geometry';
import { createPathData } from '@/utils/drawing/svgPath';
import type { ComponentType, ReactNode } from 'react';
import { useEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { controlStore } from './controlStore';
import type { ScriptedTracker } from './scriptedTracker';

const GRID_RADIUS_M = 8;
/** The SVG is stretched to the view, so the grid is drawn in fixed units. */
const VIEW_BOX: Size = { width: 400, height: 400 };

function createGridLines(centre: Vector3, y: number): Vector3[][] {
  const x = Math.round(centre.x);
  const z = Math.round(centre.z);
  const offsets = Array.from(
    { length: 2 * GRID_RADIUS_M + 1 },
    (_, index) => index - GRID_RADIUS_M,
  );
  const ends = [-GRID_RADIUS_M, GRID_RADIUS_M];
  return offsets.flatMap((offset) => [
    ends.map((end) => ({ x: x + offset, y, z: z + end })),
    ends.map((end) => ({ x: x + end, y, z: z + offset })),
  ]);
}

function createGridData(
  { position, orientation, projection }: FrameReport,
  groundY: number,
): string {
  if (!projection) return '';
  const camera = createCamera(position, orientation);
  const lens = { ...projection, ...VIEW_BOX };
  return createPathData(
    createGridLines(position, groundY).flatMap((line) => projectPolyline(camera, lens, line)),
  );
}

/** A stand-in for the camera image: a lawn with a one-metre grid that moves with the pose. */
export function createGroundView(tracker: ScriptedTracker): ComponentType<ViewProps> {
  return function GroundView(viewProps: ViewProps): ReactNode {
    const gridRef = useRef<SVGPathElement>(null);
    const doesCrash = useStore(controlStore, (controls) => controls.doesCameraViewCrash);

    useEffect(() => {
      const subscription = tracker.addListener('onFrame', (frame) => {
        const isVisible =
          controlStore.getState().hasSurfaces && !/^insufficient/i.test(frame.reason);
        gridRef.current?.setAttribute(
          'd',
          isVisible ? createGridData(frame, tracker.getGroundY()) : '',
        );
      });
      return () => subscription.remove();
    }, []);

    if (doesCrash) throw new Error('GroundView threw because doesCameraViewCrash is set');
    return (
      <View {...viewProps} onLayout={(event) => tracker.setViewSize(event.nativeEvent.layout)}>
        <svg
          aria-hidden
          viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
          preserveAspectRatio="none"
          style={{ height: '100%', background: 'linear-gradient(#55705a, #33502f)' }}
        >
          <path ref={gridRef} fill="none" stroke="#ffffff33" vectorEffect="non-scaling-stroke" />
        </svg>
      </View>
    );
  };
}
