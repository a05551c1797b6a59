import { listTrackingDeductions, rateConfidence } from '@/measure/confidence';
import { getDistance } from '@/measure/geometry/planVectors';
import { convertToPathFrame } from '@/measure/track/track';
import type { TrackedSession } from '@/measure/track/trackedSession';
import {
  advanceSession,
  createTrackedSession,
  getNormalPosition,
  hasReachedTimeLimit,
  noteRelocalisation,
  RECOVERY_TIMEOUT_MS,
  resumeSession,
  startSession,
} from '@/measure/track/trackedSession';
import type { PlaneHit, Pose } from '@/types/arSession';
import type { Confidence, ToolResult } from '@/types/measurement';

import type { Refusal } from '../refusal';
import { PHONE_NOT_STEADY, TRACKING_NOT_READY } from '../refusal';
import { resetSession } from '../resetSession';
import type { Sighting } from './sighting';
import { AIM_WINDOW_MS, createSighting, getSteadySighting } from './sighting';
import type { StructureBase } from './structureRules';
import {
  listBaseDeductions,
  listSightingDeductions,
  MAX_EXTENDED_HIT_DISTANCE_M,
  shouldStepBack,
  STRUCTURE_REFUSALS,
  validateSighting,
} from './structureRules';
import { appendToWindow } from '../timeSeries';

/** Recording starts when the base is marked, so earlier tracking faults cost nothing. */
export interface StructureSession extends TrackedSession {
  base: StructureBase | null;
  /** True from when tracking cleared the base until the next is marked. */
  isBaseLost: boolean;
  sightings: Sighting[];
}

export interface StructureStatus extends Confidence {
  step: 'base' | 'top';
  /** True while tracking is normal. */
  canMark: boolean;
  /** 0 while the aim is at or below the base, and null while it gives no height. */
  heightM: number | null;
  distanceM: number | null;
  shouldStepBack: boolean;
  /** Says why the base was cleared. */
  message: string | null;
}

export function createStructureSession(): StructureSession {
  return { ...createTrackedSession(), base: null, isBaseLost: false, sightings: [] };
}

export function clearBase(session: StructureSession): void {
  resetSession(session);
  session.base = null;
  session.isBaseLost = false;
  session.sightings = [];
}

function hasLostBase(session: StructureSession): boolean {
  const lastSightingMs = session.sightings.at(-1)?.tMs ?? session.resumeMs;
  const untrackedMs = (session.pose?.tMs ?? lastSightingMs) - lastSightingMs;
  const isLongPause = session.state === 'paused' && untrackedMs > RECOVERY_TIMEOUT_MS;
  return (
    isLongPause ||
    session.needsRealignment ||
    session.hasRecoveryTimedOut ||
    session.track.runaway.isActive ||
    hasReachedTimeLimit(session)
  );
}

export function addStructurePose(session: StructureSession, pose: Pose): void {
  const step = advanceSession(session, pose);
  if (!session.base) return;
  if (hasLostBase(session)) {
    clearBase(session);
    session.isBaseLost = true;
    return;
  }
  const position = getNormalPosition(session);
  if (position && resumeSession(session, position)) {
    noteRelocalisation(session);
    session.sightings = [];
  }
  if (step.type !== 'record') return;
  if (step.isBridged) session.sightings = [];
  const sighting = createSighting(step.point, pose.orientation, session.base);
  if (Number.isFinite(sighting.heightM)) appendToWindow(session.sightings, sighting, AIM_WINDOW_MS);
  else session.sightings = [];
}

/** Returns null when the base is marked. A refusal keeps any earlier base. */
export function markBase(session: StructureSession, hit: PlaneHit | null): Refusal | null {
  if (!hit || !Number.isFinite(hit.x + hit.y + hit.z)) return STRUCTURE_REFUSALS.noSurface;
  const position = getNormalPosition(session);
  if (!position) return TRACKING_NOT_READY;
  const point = convertToPathFrame(session.track, hit);
  const markDistanceM = getDistance(position, point);
  if (hit.isExtended && markDistanceM > MAX_EXTENDED_HIT_DISTANCE_M) {
    return STRUCTURE_REFUSALS.baseTooFar;
  }
  clearBase(session);
  startSession(session);
  session.base = { ...point, isExtended: hit.isExtended, markDistanceM };
  return null;
}

function rateStructure(session: StructureSession, validSighting: Sighting | null): Confidence {
  return rateConfidence([
    ...listTrackingDeductions(session),
    ...(session.base ? listBaseDeductions(session.base) : []),
    ...(validSighting ? listSightingDeductions(validSighting) : []),
  ]);
}

/** Leaves the session unchanged, so the base stays marked for another sighting. */
export function markTop(session: StructureSession): ToolResult | Refusal {
  if (!session.base) return STRUCTURE_REFUSALS.noBase;
  if (session.state !== 'walking' || !getNormalPosition(session)) return TRACKING_NOT_READY;
  const sighting = getSteadySighting(session.sightings);
  if (!sighting) return PHONE_NOT_STEADY;
  const { heightM, distanceM, cameraHeightM } = sighting;
  return (
    validateSighting(sighting) ?? {
      kind: 'structureHeight',
      method: 'AR plane hit-test — height',
      durationS: session.elapsedMs / 1000,
      heightM,
      sighting: { distanceM, cameraHeightM },
      ...rateStructure(session, sighting),
    }
  );
}

function getLiveSighting({ state, sightings }: StructureSession): Sighting | null {
  if (state !== 'walking') return null;
  return getSteadySighting(sightings) ?? sightings.at(-1) ?? null;
}

export function getStructureStatus(session: StructureSession): StructureStatus {
  const sighting = getLiveSighting(session);
  const refusal = sighting && validateSighting(sighting);
  const validSighting = refusal ? null : sighting;
  return {
    step: session.base ? 'top' : 'base',
    canMark: getNormalPosition(session) !== null,
    heightM: refusal === STRUCTURE_REFUSALS.belowBase ? 0 : (validSighting?.heightM ?? null),
    distanceM: sighting?.distanceM ?? null,
    shouldStepBack: sighting !== null && shouldStepBack(sighting),
    message: session.isBaseLost ? STRUCTURE_REFUSALS.baseLost.error : null,
    ...rateStructure(session, validSighting),
  };
}
