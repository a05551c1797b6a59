import { addVectors, ZERO_VECTOR } from '@/measure/geometry/spaceVectors';
import type { CameraProjection, TrackingState } from '@/types/arSession';
import type { ArTracker, ArTrackerEvents, FrameReport } from '@/types/arTracker';
import type { Size, Vector3 } from '@/types/geometry';
import type { Subscription } from '@/types/subscription';
import { createEmitter } from '@/utils/createEmitter';

import { POSE_INTERVAL_MS } from '@/dev/simulation/poses';
import type { Sample } from '@/dev/simulation/poses';

import { addControlListener, controlStore, holdResource } from './controlStore';
import type { Condition } from './frameReports';
import { CONDITION_REPORTS } from './frameReports';
import { createGround } from './ground';
import { createScriptedPerson } from './scriptedPerson';

const SETTLING_MS = 600;
const RUNNING_STRIDE = 3;
/** A horizontal field of view of about 60°. */
const FOCAL_SCALE = 1.7;

const RECORDED_CONDITIONS: Record<TrackingState, Condition> = {
  normal: 'normal',
  limited: 'shaken',
  notAvailable: 'notAvailable',
};

export interface ScriptedTracker extends ArTracker {
  /** Emits the next frame. Returns false if the person stood still and nothing was wrong. */
  emitFrame(): boolean;
  causeCondition(condition: Condition | 'running', durationMs: number): void;
  causePoseJump(jump: Vector3): void;
  restartWorld(): void;
  setViewSize(size: Size): void;
  getGroundY(): number;
}

/** `onSample` receives each sample as it is played, for its sensor readings. */
export function createScriptedTracker(onSample: (sample: Sample) => void): ScriptedTracker {
  const { emit, addListener } = createEmitter<ArTrackerEvents>();
  const person = createScriptedPerson();
  const ground = createGround();
  let camera: Subscription | undefined;
  let timestampMs = 0;
  let runId = 0;
  let worldOffset = ZERO_VECTOR;
  let projection: CameraProjection | undefined;
  let fault: { condition: Condition | 'running'; untilMs: number } | undefined;

  function causeCondition(condition: Condition | 'running', durationMs: number): void {
    fault = { condition, untilMs: timestampMs + durationMs };
  }

  function emitFrame(): boolean {
    const { platform, isForeground } = controlStore.getState();
    const caused = fault && timestampMs < fault.untilMs ? fault.condition : undefined;
    const { sample, elapsedMs, hasMoved, isAtStart } = person.takeStep(
      caused === 'running' ? RUNNING_STRIDE : 1,
    );
    timestampMs += elapsedMs;
    if (!isForeground) return hasMoved;

    const condition =
      caused && caused !== 'running' ? caused : RECORDED_CONDITIONS[sample.trackingState];
    const frame: FrameReport = {
      ...CONDITION_REPORTS[platform][condition],
      timestampMs,
      runId,
      position: addVectors(sample, worldOffset),
      orientation: sample.orientation,
      projection,
    };
    ground.followCamera(frame, isAtStart);
    if (hasMoved) onSample(sample);
    emit('onFrame', frame);
    return hasMoved || caused !== undefined;
  }

  function playInterval(): void {
    // Standing still takes real time, so that a fast replay does not inflate the duration.
    for (let count = 0; count < controlStore.getState().speed; count++) {
      if (!emitFrame() || !camera) return;
    }
  }

  function stopCamera(): void {
    camera?.remove();
    camera = undefined;
  }

  function failCamera(): void {
    stopCamera();
    emit('onFailure', { cause: 'cameraUnavailable' });
  }

  addControlListener('isCameraBusy', (isBusy) => {
    if (isBusy && camera) failCamera();
  });
  addControlListener('isForeground', (isForeground) => {
    if (!camera) return;
    emit('onInterruption', { isInterrupted: !isForeground });
    if (isForeground) causeCondition('resuming', SETTLING_MS);
  });

  return {
    addListener,
    emitFrame,
    causeCondition,
    hitTestPlane: ground.hitTestPlane,
    getPlanes: ground.getPlanes,
    getGroundY: ground.getGroundY,
    getAvailability: async () => controlStore.getState().availability,
    requestInstall: async () => controlStore.setState({ availability: 'available' }),
    async start() {
      if (camera) return;
      if (controlStore.getState().isCameraBusy) return failCamera();
      runId++;
      causeCondition('initializing', SETTLING_MS);
      const interval = setInterval(playInterval, POSE_INTERVAL_MS);
      camera = holdResource('camera', { remove: () => clearInterval(interval) });
    },
    stop: async () => stopCamera(),
    causePoseJump(jump) {
      worldOffset = addVectors(worldOffset, jump);
    },
    restartWorld() {
      worldOffset = addVectors(worldOffset, { x: -7, y: 0, z: 4 });
      causeCondition('initializing', SETTLING_MS);
    },
    setViewSize({ width, height }) {
      projection = {
        scaleX: FOCAL_SCALE,
        scaleY: (FOCAL_SCALE * width) / height,
        offsetX: 0,
        offsetY: 0,
      };
    },
  };
}
