import type { TrackingState } from './arSession';
import type { PlanPoint, Vector3 } from './geometry';
import type { MaterialInputs } from './materials';

export type WalkMode = 'line' | 'loop';
export type VerticalKind = 'structureHeight' | 'heightAboveGround' | 'jumpHeight' | 'climbGain';
export type MeasurementKind = WalkMode | VerticalKind;

export type ConfidenceLevel = 'high' | 'medium' | 'low';

export interface Confidence {
  confidence: number;
  confidenceLevel: ConfidenceLevel;
  confidenceReasons: string[];
}

/** A segment that was not tracked. `bridged` counts as a straight line; `skipped` counts as 0. */
export type PathLink = 'bridged' | 'skipped';

export interface PathPoint extends Vector3 {
  measurementId: string;
  /** The point's index in the recorded path. */
  seq: number;
  /** Time since the start, pauses included. */
  tMs: number;
  trackingState: TrackingState;
  /** Describes the segment from the previous point to this one. Absent when it was tracked. */
  link?: PathLink;
  /** Set by "Mark corner". */
  isCorner?: true;
}

/** Selects the lap of the recorded path that forms the loop. */
export interface LoopClosure {
  firstSeq: number;
  lastSeq: number;
  /** Added to the lap's last point, and to the other points in proportion to distance walked. */
  drift: PlanPoint;
}

export interface SideOffset {
  anchorSeq: number;
  offsetM: number;
}

/**
 * The user's choices on top of the recorded path. A side is identified by the `seq` of a path point
 * on it, so that a choice stays on the same side if side detection changes between releases.
 */
export interface Adjustments {
  hasStraightSides: boolean;
  /** Distance from the edge to the phone: positive outside the loop, negative inside. */
  edgeOffsetM: number;
  /** Overrides `edgeOffsetM` for single sides. */
  sideOffsets: SideOffset[];
  gapAnchorSeqs: number[];
  isScaleApplied: boolean;
}

export interface Slope {
  groundLengthM: number;
  riseM: number;
}

export interface WalkDetails {
  /** Null for a line, and for a loop that is still in progress. */
  closure: LoopClosure | null;
  /** True when the user answered "I'm back at the start", which adds the gap to the drift. */
  isGapSpread: boolean;
  /** The "Check my phone" correction at the time of the walk; 1 for none. */
  scaleFactor: number;
  adjustments: Adjustments;
  slope: Slope | null;
  materials: MaterialInputs;
}

export interface SightingDetails {
  /** Horizontal distance from the phone to the base. */
  distanceM: number;
  /** Height of the phone above the base. */
  cameraHeightM: number;
}

export interface Figures {
  lengthM: number | null;
  perimeterM: number | null;
  areaM2: number | null;
  diameterM: number | null;
  radiusM: number | null;
  heightM: number | null;
  gainUpM: number | null;
  gainDownM: number | null;
  closureGapM: number | null;
}

export interface MeasurementIdentity {
  id: string;
  defaultName: string;
  createdAt: string;
}

export interface Measurement extends MeasurementIdentity, Figures, Confidence {
  kind: MeasurementKind;
  name: string;
  notes: string;
  durationS: number;
  method: string;
  status: 'draft' | 'saved';
  notice: string;
  /** The list tile's polyline: x and y pairs from 0 to 100. */
  thumbnail: number[];
  walk?: WalkDetails;
  sighting?: SightingDetails;
}

/** What a tool computes. `createMeasurement` completes it with an identity and defaults. */
export interface ToolResult extends Partial<Figures>, Confidence {
  kind: MeasurementKind;
  durationS: number;
  method: string;
  thumbnail?: number[];
  walk?: WalkDetails;
  sighting?: SightingDetails;
}
