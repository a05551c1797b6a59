import type { Quaternion, ScreenPoint, Vector3 } from './geometry';
import type { EventSource } from './subscription';

export type TrackingState = 'normal' | 'limited' | 'notAvailable';

export type TrackingReason =
  | 'initializing'
  | 'excessiveMotion'
  | 'insufficientLight'
  | 'insufficientFeatures'
  | 'relocalizing'
  | 'interrupted';

export interface Pose extends Vector3 {
  /** Monotonic, with an arbitrary origin. */
  tMs: number;
  trackingState: TrackingState;
  reason: TrackingReason | null;
  /** When false, x, y, z and orientation are invalid. ARCore has no position while limited. */
  hasPosition: boolean;
  /** Camera to world. The camera looks along -z, with +x to the right of the portrait screen. */
  orientation: Quaternion;
  /** Changes when the tracker restarts at a new origin. Positions compare only within a world. */
  worldId: number;
}

/**
 * The entries of the projection matrix for the camera view. For a camera-space point,
 * ndcX = scaleX * x / -z - offsetX, and likewise for y.
 */
export interface CameraProjection {
  scaleX: number;
  scaleY: number;
  offsetX: number;
  offsetY: number;
}

export interface PlaneHit extends Vector3 {
  /** True when the hit lies on the plane's extension, outside its detected boundary. */
  isExtended: boolean;
}

export type ArAvailability =
  'available' | 'unsupported' | 'installRequired' | 'updateRequired' | 'unknown';

export type ArFailureCause =
  | 'unsupported'
  | 'installRequired'
  | 'updateRequired'
  | 'cameraDenied'
  | 'cameraUnavailable'
  | 'trackingFailed';

export type ArSessionEvents = {
  pose: Pose;
  relocalised: undefined;
  /** The session has stopped and needs another `start`. */
  failure: ArFailureCause;
};

export interface ArSession extends EventSource<ArSessionEvents> {
  getAvailability(): Promise<ArAvailability>;
  /** Opens the platform's install flow. Check availability again when the app is next active. */
  requestInstall(): Promise<void>;
  /** Never rejects: a failure to start arrives as a `failure` event. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** `screenPoint` is a fraction of the camera view's size, so the centre is (0.5, 0.5). */
  hitTestPlane(screenPoint: ScreenPoint): Promise<PlaneHit | null>;
  floorY(): Promise<number | null>;
  getProjection(): CameraProjection | null;
}
