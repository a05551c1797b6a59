import {
  createFrameMapper,
  mapFrame,
  mapInterruption,
  mapMissingFrame,
} from '@/measure/track/frameMapper';
import { findFloorY } from '@/measure/vertical/floor';
import type { ArSession, ArSessionEvents } from '@/types/arSession';
import type { ArTracker } from '@/types/arTracker';

import { createEmitter } from './createEmitter';

const WATCHDOG_INTERVAL_MS = 250;
const FRAME_TIMEOUT_MS = 1000;

/** Builds the app's ArSession on the unmapped reports of `tracker`. */
export function createArSession(tracker: ArTracker): ArSession {
  const { emit, addListener } = createEmitter<ArSessionEvents>();
  const mapper = createFrameMapper();
  let watchdog: ReturnType<typeof setInterval> | undefined;
  // Counted in timer ticks, not clock time: a stalled JavaScript thread must not look like a loss.
  let silenceMs = 0;

  function checkForMissingFrames(): void {
    if (silenceMs >= FRAME_TIMEOUT_MS) {
      const elapsedMs = silenceMs === FRAME_TIMEOUT_MS ? silenceMs : WATCHDOG_INTERVAL_MS;
      emit('pose', mapMissingFrame(mapper, elapsedMs, null));
    }
    silenceMs += WATCHDOG_INTERVAL_MS;
  }

  tracker.addListener('onFrame', (frame) => {
    const mappedFrame = mapFrame(mapper, frame);
    if (!mappedFrame) return;
    silenceMs = 0;
    if (mappedFrame.hasRelocalised) emit('relocalised', undefined);
    emit('pose', mappedFrame.pose);
  });
  tracker.addListener('onInterruption', ({ isInterrupted }) => {
    if (isInterrupted) emit('pose', mapInterruption(mapper));
  });
  tracker.addListener('onFailure', ({ cause }) => {
    clearInterval(watchdog);
    emit('pose', mapMissingFrame(mapper, 1, null));
    emit('failure', cause);
  });

  return {
    addListener,
    getAvailability: () => tracker.getAvailability(),
    requestInstall: () => tracker.requestInstall(),
    start() {
      clearInterval(watchdog);
      silenceMs = 0;
      watchdog = setInterval(checkForMissingFrames, WATCHDOG_INTERVAL_MS);
      return tracker.start();
    },
    stop() {
      clearInterval(watchdog);
      return tracker.stop();
    },
    hitTestPlane: ({ x, y }) => tracker.hitTestPlane(x, y),
    async floorY() {
      const planes = await tracker.getPlanes();
      return mapper.lastTrackedFrame && findFloorY(planes, mapper.lastTrackedFrame.position);
    },
    getProjection: () => mapper.lastFrame?.projection ?? null,
  };
}
