import { getDistance } from '@/measure/geometry/planVectors';
import { addVectors, getViewDirection, scaleVector } from '@/measure/geometry/spaceVectors';
import type { ArTracker, FrameReport } from '@/types/arTracker';

import { CHEST_HEIGHT_M } from '@/dev/simulation/walker';

import { controlStore } from './controlStore';

const DETECTED_SIZE_M = 6;

/** Level ground, chest height below the scene's first pose, and detected around the camera. */
interface Ground extends Pick<ArTracker, 'hitTestPlane' | 'getPlanes'> {
  followCamera(frame: FrameReport, isAtStart: boolean): void;
  getGroundY(): number;
}

export function createGround(): Ground {
  let camera: FrameReport | undefined;
  let groundY = 0;
  return {
    getGroundY: () => groundY,
    followCamera(frame, isAtStart) {
      camera = frame;
      if (isAtStart) groundY = frame.position.y - CHEST_HEIGHT_M;
    },
    /** Casts through the centre of the view, the only point that the app tests. */
    async hitTestPlane() {
      if (!camera || !controlStore.getState().hasSurfaces) return null;
      const { position, orientation } = camera;
      const direction = getViewDirection(orientation);
      if (direction.y >= 0) return null;
      const hit = addVectors(
        position,
        scaleVector(direction, (groundY - position.y) / direction.y),
      );
      return { ...hit, isExtended: getDistance(hit, position) > DETECTED_SIZE_M / 2 };
    },
    async getPlanes() {
      if (!camera || !controlStore.getState().hasSurfaces) return [];
      const size = { widthM: DETECTED_SIZE_M, depthM: DETECTED_SIZE_M };
      return [{ ...camera.position, y: groundY, ...size, classification: 'none' }];
    },
  };
}
