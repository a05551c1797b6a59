import { getHeading, wrapAngle } from '@/measure/geometry/planVectors';
import { getCumulativeLengths, getPointAtLength } from '@/measure/geometry/polyline';
import { getMean } from '@/measure/statistics';
import type { PlanPoint } from '@/types/geometry';

import { POSE_INTERVAL_MS } from './poses';

const STEP_S = POSE_INTERVAL_MS / 1000;
const ACCELERATION_MPS2 = 1.5;
const TURN_RATE_RAD_PER_S = 1.8;
const MIN_PIVOT_RAD = 0.3;
const LOOK_DURATION_S = 4;
const LOOK_ANGLE_RAD = 0.9;
const ROUNDING_SAMPLE_FRACTIONS = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];

export interface BodyOptions {
  speedMps: number;
  /** How far before a corner the turn begins. At 0 the walker stops and pivots. */
  cornerRoundingM: number;
  /** Distances along the route at which the walker stops and looks left and right. */
  lookAroundAtM: number[];
}

export interface BodyState extends PlanPoint {
  headingRad: number;
  distanceM: number;
}

function listPivotDistances(route: PlanPoint[], lengthsM: number[]): number[] {
  return lengthsM.filter((_, index) => {
    if (index === 0 || index === route.length - 1) return false;
    const turnRad =
      getHeading(route[index], route[index + 1]) - getHeading(route[index - 1], route[index]);
    return Math.abs(wrapAngle(turnRad)) > MIN_PIVOT_RAD;
  });
}

function turnInPlace(
  state: BodyState,
  durationS: number,
  getTurn: (fraction: number) => number,
): BodyState[] {
  const stepCount = Math.round(durationS / STEP_S);
  return Array.from({ length: stepCount }, (_, index) => ({
    ...state,
    headingRad: state.headingRad + getTurn((index + 1) / stepCount),
  }));
}

/** The walker's body at each pose interval along `route`. */
export function simulateBodyMotion(route: PlanPoint[], options: BodyOptions): BodyState[] {
  const lengthsM = getCumulativeLengths(route);
  const totalM = lengthsM[lengthsM.length - 1];

  function getPosition(distanceM: number): PlanPoint {
    const radiusM = Math.max(0, Math.min(options.cornerRoundingM, distanceM, totalM - distanceM));
    const points = ROUNDING_SAMPLE_FRACTIONS.map((fraction) =>
      getPointAtLength(route, lengthsM, distanceM + fraction * radiusM),
    );
    return { x: getMean(points.map(({ x }) => x)), z: getMean(points.map(({ z }) => z)) };
  }
  const getHeadingBetween = (fromM: number, toM: number): number =>
    getHeading(getPosition(fromM), getPosition(toM));

  const pivotsM = options.cornerRoundingM === 0 ? listPivotDistances(route, lengthsM) : [];
  const stopsM = [...pivotsM, ...options.lookAroundAtM, totalM].sort((a, b) => a - b);
  let state: BodyState = { ...route[0], headingRad: getHeading(route[0], route[1]), distanceM: 0 };
  const states = [state];

  for (const stopM of stopsM) {
    const departureM = state.distanceM;
    let speedMps = 0;
    while (state.distanceM < stopM) {
      const brakingSpeedMps = Math.sqrt(2 * ACCELERATION_MPS2 * (stopM - state.distanceM));
      speedMps = Math.min(options.speedMps, speedMps + ACCELERATION_MPS2 * STEP_S, brakingSpeedMps);
      const distanceM = Math.min(stopM, state.distanceM + speedMps * STEP_S);
      // Looking back past a pivot would snap the heading back to the previous side.
      const headingRad = getHeadingBetween(Math.max(departureM, distanceM - 0.1), distanceM);
      state = { ...getPosition(distanceM), headingRad, distanceM };
      states.push(state);
    }
    if (options.lookAroundAtM.includes(stopM)) {
      const getTurn = (fraction: number): number =>
        LOOK_ANGLE_RAD * Math.sin(2 * Math.PI * fraction);
      states.push(...turnInPlace(state, LOOK_DURATION_S, getTurn));
    } else if (stopM < totalM) {
      const turnRad = wrapAngle(getHeadingBetween(stopM, stopM + 0.01) - state.headingRad);
      const durationS = Math.abs(turnRad) / TURN_RATE_RAD_PER_S;
      states.push(...turnInPlace(state, durationS, (fraction) => turnRad * fraction));
    }
  }
  return states;
}
