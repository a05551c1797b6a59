import { getFallDurationMs, GRAVITY_MPS2 } from '@/measure/vertical/jump/flight';

import type { Sample } from '../poses';
import type { NoiseOptions, Segment } from './motion';
import { createEase, createHold, simulateVerticalMotion } from './motion';

const HEEL_RISE_M = 0.1;
const LANDING_DEPTH_M = 0.18;
const DEFAULT_CROUCH_DEPTH_M = 0.3;

export interface StandingOptions extends NoiseOptions {
  /** How long the user stands still before moving. */
  stillS: number;
}

export interface JumpOptions extends StandingOptions {
  /** The depth of the countermovement; 0 for none. */
  crouchDepthM: number;
  /** How long the crouch is held, as in a squat jump. */
  crouchHoldS: number;
}

function simulateFromStanding(segments: Segment[], options: Partial<StandingOptions>): Sample[] {
  const endY = segments[segments.length - 1].getValue(1);
  const motion = [createHold(0, options.stillS ?? 2), ...segments, createHold(endY, 1.5)];
  return simulateVerticalMotion(motion, options);
}

/** `riseM` is the peak above standing, and must exceed the 0.1 m of heel rise. */
export function simulateJump(riseM: number, options: Partial<JumpOptions> = {}): Sample[] {
  if (riseM <= HEEL_RISE_M) throw new RangeError(`riseM must exceed ${HEEL_RISE_M}, got ${riseM}`);
  const { crouchDepthM = DEFAULT_CROUCH_DEPTH_M, crouchHoldS = 0 } = options;
  const flightM = riseM - HEEL_RISE_M;
  const fallS = getFallDurationMs(flightM) / 1000;
  const takeOffSpeedMps = GRAVITY_MPS2 * fallS;
  const pushM = crouchDepthM + HEEL_RISE_M;
  const brakeM = LANDING_DEPTH_M + HEEL_RISE_M;

  const pushOff: Segment = {
    durationS: (2 * pushM) / takeOffSpeedMps,
    getValue: (fraction) => pushM * fraction ** 2 - crouchDepthM,
  };
  const flight: Segment = {
    durationS: 2 * fallS,
    getValue: (fraction) => riseM - flightM * (2 * fraction - 1) ** 2,
  };
  const landing: Segment = {
    durationS: (2 * brakeM) / takeOffSpeedMps,
    getValue: (fraction) => brakeM * (1 - fraction) ** 2 - LANDING_DEPTH_M,
  };
  const crouch = [createEase(0, -crouchDepthM, 0.5), createHold(-crouchDepthM, crouchHoldS)];
  const recovery = createEase(-LANDING_DEPTH_M, 0, 0.5);
  return simulateFromStanding([...crouch, pushOff, flight, landing, recovery], options);
}

export function simulateSquat(depthM = 0.45, options: Partial<StandingOptions> = {}): Sample[] {
  return simulateFromStanding([createEase(0, -depthM, 0.8), createEase(-depthM, 0, 0.7)], options);
}

/** The phone is lifted by hand and lowered again, in `durationS` altogether. */
export function simulateHandLift(
  riseM = 0.4,
  durationS = 1.4,
  options: Partial<StandingOptions> = {},
): Sample[] {
  const segments = [createEase(0, riseM, durationS / 2), createEase(riseM, 0, durationS / 2)];
  return simulateFromStanding(segments, options);
}

/** The phone is raised by `riseM` from chest height, and held there. */
export function simulateRaiseAndHold(
  riseM: number,
  options: Partial<StandingOptions> = {},
): Sample[] {
  return simulateFromStanding([createEase(0, riseM, 1.5)], options);
}
