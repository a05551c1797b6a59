import { addPoints, rotatePoint } from '@/measure/geometry/planVectors';
import type { PlaneHit } from '@/types/arSession';

import type { Sample } from '../poses';
import { createOrientation, createPose } from '../poses';
import type { Random } from '../random';
import { createRandom } from '../random';
import { CHEST_HEIGHT_M } from '../walker';
import type { NoiseOptions } from './motion';
import {
  addNoise,
  createEase,
  createHold,
  DEFAULT_NOISE,
  getValueAt,
  listPoseTimes,
} from './motion';

const RADIANS_PER_DEGREE = Math.PI / 180;
const AIM_S = 1.2;
const TILT_S = 1.5;
const BACKWARD_SPEED_MPS = 0.9;
/** A hand wanders, so the aim errors of consecutive poses are correlated. */
const TREMOR_CORRELATION = 0.5;

export interface SightingOptions extends NoiseOptions {
  /** Horizontal distance to the structure when its base is marked. */
  markDistanceM: number;
  /** Horizontal distance to the structure when its top is sighted. */
  sightDistanceM: number;
  /** Positive when the ground rises towards the structure. */
  slopeDeg: number;
  /** Standard deviation of the aim, in pitch and in heading. */
  tremorDeg: number;
}

export interface SimulatedSighting {
  /** Aiming at the base from close by. */
  baseSamples: Sample[];
  /** Where the last of `baseSamples` hits a level plane detected at the base. */
  hit: PlaneHit;
  /** Walking back, then tilting to the top. The times continue from `baseSamples`. */
  topSamples: Sample[];
}

function createTremor(random: Random, standardDeviationRad: number): () => number {
  const innovationRad = standardDeviationRad * Math.sqrt(1 - TREMOR_CORRELATION ** 2);
  let errorRad = random.getNormal(standardDeviationRad);
  return () => {
    errorRad = TREMOR_CORRELATION * errorRad + random.getNormal(innovationRad);
    return errorRad;
  };
}

/** The structure stands on the +x axis, `markDistanceM` from the origin. */
export function simulateSighting(
  heightM: number,
  options: Partial<SightingOptions> = {},
): SimulatedSighting {
  const { seed, noiseM } = { ...DEFAULT_NOISE, ...options };
  const {
    markDistanceM = 1.5,
    sightDistanceM = Math.max(3, heightM),
    slopeDeg = 0,
    tremorDeg = 0.2,
  } = options;
  const random = createRandom(seed);
  const getPitchError = createTremor(random, tremorDeg * RADIANS_PER_DEGREE);
  const getHeadingError = createTremor(random, tremorDeg * RADIANS_PER_DEGREE);
  const gradient = Math.tan(slopeDeg * RADIANS_PER_DEGREE);
  const baseY = gradient * markDistanceM;

  const walkS = Math.abs(sightDistanceM - markDistanceM) / BACKWARD_SPEED_MPS;
  const xMotion = [createHold(0, AIM_S), createEase(0, markDistanceM - sightDistanceM, walkS)];
  const targetMotion = [
    createHold(baseY, AIM_S + walkS),
    createEase(baseY, baseY + heightM, TILT_S),
    createHold(baseY + heightM, AIM_S),
  ];

  const aims = listPoseTimes(targetMotion).map((tMs) => {
    const x = getValueAt(xMotion, tMs);
    const position = { x, y: CHEST_HEIGHT_M + gradient * x, z: 0 };
    const pitchRad = Math.atan2(getValueAt(targetMotion, tMs) - position.y, markDistanceM - x);
    return { tMs, position, pitchRad: pitchRad + getPitchError(), headingRad: getHeadingError() };
  });
  const samples = aims.map(({ tMs, position, headingRad, pitchRad }) =>
    createPose(tMs, addNoise(position, random, noiseM), {
      orientation: createOrientation(headingRad, pitchRad),
    }),
  );

  const baseCount = aims.findIndex(({ tMs }) => tMs >= 1000 * AIM_S);
  const { position, pitchRad, headingRad } = aims[baseCount - 1];
  const reachM = (baseY - position.y) / Math.tan(pitchRad);
  const hitPoint = addPoints(position, rotatePoint({ x: reachM, z: 0 }, headingRad));
  return {
    baseSamples: samples.slice(0, baseCount),
    hit: { ...addNoise({ ...hitPoint, y: baseY }, random, noiseM), isExtended: false },
    topSamples: samples.slice(baseCount),
  };
}
