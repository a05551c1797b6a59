import { addPoints, rotatePoint } from '@/measure/geometry/planVectors';
import { addVectors } from '@/measure/geometry/spaceVectors';
import { getMean } from '@/measure/statistics';
import type { Pose } from '@/types/arSession';
import type { PlanPoint, Vector3 } from '@/types/geometry';

import type { BodyOptions } from './bodyMotion';
import { simulateBodyMotion } from './bodyMotion';
import { createOrientation, createPose, POSE_INTERVAL_MS, WALKING_PITCH_RAD } from './poses';
import type { Random } from './random';
import { createRandom } from './random';

export const CHEST_HEIGHT_M = 1.3;

export interface WalkerOptions extends BodyOptions {
  seed: number;
  /** How far ahead of the body the phone is held. */
  reachM: number;
  /** Amplitude of the sideways motion of each stride. */
  swayM: number;
  /** Amplitude of the vertical motion of each step. */
  bobM: number;
  /** The largest slow sideways deviation from the route. */
  wanderM: number;
  /** Standard deviation of the tracker's position noise. */
  noiseM: number;
  getGroundHeight(distanceM: number): number;
}

const DEFAULT_OPTIONS: WalkerOptions = {
  seed: 1,
  speedMps: 1.1,
  cornerRoundingM: 0.5,
  lookAroundAtM: [],
  reachM: 0.25,
  swayM: 0.02,
  bobM: 0.02,
  wanderM: 0.04,
  noiseM: 0.003,
  getGroundHeight: () => 0,
};

/** Returns a smooth function of distance with values from -1 to 1. */
function createWander(random: Random): (distanceM: number) => number {
  const waves = [random.getUniform(4, 8), random.getUniform(8, 20)].map((wavelengthM) => ({
    wavelengthM,
    phaseRad: random.getUniform(0, 2 * Math.PI),
  }));
  return (distanceM) =>
    getMean(
      waves.map((wave) => Math.sin((2 * Math.PI * distanceM) / wave.wavelengthM + wave.phaseRad)),
    );
}

/** The poses of a phone held at chest height by a person who walks along `route`. */
export function simulateWalk(route: PlanPoint[], overrides?: Partial<WalkerOptions>): Pose[] {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const random = createRandom(options.seed);
  const getWander = createWander(random);
  const stepLengthM = 0.35 + 0.28 * options.speedMps;
  const initialPhaseRad = random.getUniform(0, 2 * Math.PI);

  return simulateBodyMotion(route, options).map((body, index) => {
    const stridePhaseRad = initialPhaseRad + (Math.PI * body.distanceM) / stepLengthM;
    const sidewaysM =
      options.swayM * Math.sin(stridePhaseRad) + options.wanderM * getWander(body.distanceM);
    const phone = addPoints(
      body,
      rotatePoint({ x: options.reachM, z: sidewaysM }, body.headingRad),
    );
    const heightM = CHEST_HEIGHT_M + options.bobM * Math.cos(2 * stridePhaseRad);
    const position = {
      x: phone.x + random.getNormal(options.noiseM),
      y: options.getGroundHeight(body.distanceM) + heightM + random.getNormal(options.noiseM),
      z: phone.z + random.getNormal(options.noiseM),
    };
    return createPose(index * POSE_INTERVAL_MS, position, {
      orientation: createOrientation(body.headingRad, WALKING_PITCH_RAD),
    });
  });
}

/** Shifts every pose from `fromIndex` on by `jump`, as a tracker does when it corrects its map. */
export function addPoseJump<Item extends Pose>(
  poses: Item[],
  fromIndex: number,
  jump: Vector3,
): Item[] {
  return poses.map((pose, index) =>
    index < fromIndex ? pose : { ...pose, ...addVectors(pose, jump) },
  );
}
