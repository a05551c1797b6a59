import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppEnvironment } from '@/hooks/app/appContext';
import { usePhoneHeight } from '@/hooks/walk/usePhoneHeight';
import type { WalkStore } from '@/hooks/walk/useWalk';
import { getWalkScene } from '@/measure/walk/walkScene';
import type { Size } from '@/types/geometry';

import { GroundPath } from './GroundPath';
import { PathInset } from './PathInset';

export function WalkOverlay({ store, size }: { store: WalkStore; size: Size }): ReactNode {
  // Subscribes to every pose. The scene is read from the session, which is too large to copy.
  useStore(store);
  const projection = useAppEnvironment().ar.getProjection();
  const scene = getWalkScene(store.session, usePhoneHeight(store));
  return (
    <>
      {scene.camera && projection && (
        <GroundPath scene={scene} camera={scene.camera} lens={{ ...projection, ...size }} />
      )}
      <PathInset scene={scene} />
    </>
  );
}
