import type { Deduction } from '@/measure/confidence';
import type { PlaneHit } from '@/types/arSession';

import type { Refusal } from '../refusal';
import type { Sighting } from './sighting';

export const STRUCTURE_REFUSALS = {
  noSurface: { error: "Can't find the base surface" },
  baseTooFar: { error: 'The base is too far away to place. Move closer and mark it again.' },
  noBase: { error: 'Aim at the base and mark it first.' },
  baseLost: { error: 'Tracking lost the base. Aim at it and mark it again.' },
  tooClose: { error: "You're too close to sight the top. Step back and aim again." },
  offAxis: { error: "That isn't above the base. Face the base, then tilt up to the top." },
  belowBase: { error: 'The top must be above the base. Tilt up to the top and tap again.' },
} satisfies Record<string, Refusal>;

/** An extended plane assumes level ground, and its error grows with the square of the distance. */
export const MAX_EXTENDED_HIT_DISTANCE_M = 3;
const EXTENDED_HIT_POINTS_PER_M = 10;
const DISTANT_HIT_M = 5;
const MIN_HEIGHT_M = 0.1;
const MIN_DISTANCE_M = 0.5;
const MIN_ADVISED_DISTANCE_M = 1.5;
const MAX_ADVISED_PITCH_DEG = 50;
const STEEP_PITCH_DEG = 60;
const MAX_PITCH_DEG = 80;
const OFF_AXIS_TOLERANCE_DEG = 8;
const MAX_OFF_AXIS_DEG = 25;
const POINTS_PER_DEGREE = 2;
/** Beyond this many heights away, an aim error of 0.2° exceeds 1.4% of the height. */
const MAX_DISTANCE_RATIO = 4;
const POINTS_PER_DISTANCE_RATIO = 5;
const MAX_DISTANCE_POINTS = 60;

/** A hit in the path frame, where pose jumps do not move it relative to the phone. */
export interface StructureBase extends PlaneHit {
  /** Horizontal distance from the phone when the base was marked. */
  markDistanceM: number;
}

export function validateSighting(sighting: Sighting): Refusal | null {
  if (sighting.distanceM < MIN_DISTANCE_M || sighting.pitchDeg > MAX_PITCH_DEG) {
    return STRUCTURE_REFUSALS.tooClose;
  }
  if (sighting.offAxisDeg > MAX_OFF_AXIS_DEG) return STRUCTURE_REFUSALS.offAxis;
  return sighting.heightM < MIN_HEIGHT_M ? STRUCTURE_REFUSALS.belowBase : null;
}

export function shouldStepBack({ distanceM, pitchDeg }: Sighting): boolean {
  return distanceM < MIN_ADVISED_DISTANCE_M || pitchDeg > MAX_ADVISED_PITCH_DEG;
}

export function listBaseDeductions({ isExtended, markDistanceM }: StructureBase): Deduction[] {
  if (isExtended) {
    const points = Math.ceil(EXTENDED_HIT_POINTS_PER_M * markDistanceM);
    return [{ reason: 'the ground was assumed level up to the base', points }];
  }
  return markDistanceM > DISTANT_HIT_M ? [{ reason: 'base marked from far away', points: 10 }] : [];
}

/** `sighting` must have passed `validateSighting`. */
export function listSightingDeductions(sighting: Sighting): Deduction[] {
  const excessRatio = sighting.distanceM / sighting.heightM - MAX_DISTANCE_RATIO;
  return [
    {
      reason: 'top sighted at a steep angle',
      points: Math.round(POINTS_PER_DEGREE * (sighting.pitchDeg - STEEP_PITCH_DEG)),
    },
    {
      reason: 'top not straight above the base',
      points: Math.round(POINTS_PER_DEGREE * (sighting.offAxisDeg - OFF_AXIS_TOLERANCE_DEG)),
    },
    {
      reason: 'sighted from far away for its height',
      points: Math.min(MAX_DISTANCE_POINTS, Math.round(POINTS_PER_DISTANCE_RATIO * excessRatio)),
    },
  ].filter(({ points }) => points > 0);
}
