import type { ArAvailability, ArFailureCause, CameraProjection, PlaneHit } from './arSession';
import type { Quaternion, Vector3 } from './geometry';
import type { EventSource } from './subscription';

// The unmapped reports of ARKit and ARCore. `createArSession` builds an ArSession on top of them.

export type ArKitState = 'normal' | 'limited' | 'notAvailable';
export type ArKitReason =
  'none' | 'initializing' | 'excessiveMotion' | 'insufficientFeatures' | 'relocalizing';

export type ArCoreState = 'TRACKING' | 'PAUSED' | 'STOPPED';
export type ArCoreReason =
  | 'NONE'
  | 'BAD_STATE'
  | 'INSUFFICIENT_LIGHT'
  | 'EXCESSIVE_MOTION'
  | 'INSUFFICIENT_FEATURES'
  | 'CAMERA_UNAVAILABLE';

/** The most recently placed anchor. Its position shifts when the tracker corrects its map. */
export interface AnchorReport extends Vector3 {
  id: number;
}

export interface FrameReport {
  /** The platform's frame time. Its origin may change between runs. */
  timestampMs: number;
  /** Incremented each time that the native module starts tracking from a new origin. */
  runId: number;
  state: ArKitState | ArCoreState;
  reason: ArKitReason | ArCoreReason;
  position: Vector3;
  /** Display-oriented (portrait), camera to world. */
  orientation: Quaternion;
  /** Absent until the camera view has a size. */
  projection?: CameraProjection;
  /** ARKit only; 1000 is neutral. ARCore reports darkness as a `reason`. */
  ambientLumens?: number;
  /** Absent while no anchor is tracked. */
  anchor?: AnchorReport;
}

/** An upward-facing horizontal plane. x, y and z are its centre in the world frame. */
export interface PlaneReport extends Vector3 {
  widthM: number;
  depthM: number;
  /** ARCore and older iPhones always report `none`. */
  classification: 'none' | 'floor' | 'table' | 'seat' | 'ceiling';
}

export interface FailureReport {
  cause: ArFailureCause;
}

export interface InterruptionReport {
  isInterrupted: boolean;
}

export type ArTrackerEvents = {
  onFrame: FrameReport;
  onInterruption: InterruptionReport;
  onFailure: FailureReport;
};

export interface ArTracker extends EventSource<ArTrackerEvents> {
  getAvailability(): Promise<ArAvailability>;
  requestInstall(): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
  /** `x` and `y` are fractions of the camera view's width and height. */
  hitTestPlane(x: number, y: number): Promise<PlaneHit | null>;
  getPlanes(): Promise<PlaneReport[]>;
}
