import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { usePhoneHeight } from '@/hooks/walk/usePhoneHeight';
import type { WalkStore } from '@/hooks/walk/useWalk';
import { projectPoint, projectPolyline } from '@/measure/geometry/camera';
import { getGroundScene } from '@/measure/walk/walkScene';
import type { Size } from '@/types/geometry';
import { createDotsData, createPathData } from '@/utils/drawing/svgPath';

import { GroundPath } from './GroundPath';

/** Projects the path onto the camera image. */
export function WalkOverlay({ store, size }: { store: WalkStore; size: Size }): ReactNode {
  'use no memo';
  // Renders on every pose, unmemoised, because it reads the session, which is mutated in place.
  useStore(store);
  const projection = useAppEnvironment().ar.getProjection();
  const scene = getGroundScene(store.session, usePhoneHeight(store));
  if (!scene || !projection) return null;

  const { camera, runs, corners, start, pathEnd } = scene;
  const lens = { ...projection, ...size };
  return (
    <GroundPath
      size={size}
      pathData={createPathData(runs.flatMap((run) => projectPolyline(camera, lens, run)))}
      cornersData={createDotsData(
        corners.flatMap((corner) => projectPoint(camera, lens, corner) ?? []),
      )}
      start={projectPoint(camera, lens, start)}
      pathEnd={pathEnd && projectPoint(camera, lens, pathEnd)}
    />
  );
}
