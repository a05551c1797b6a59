import { getDistance } from '@/measure/geometry/planVectors';
import { clampValue } from '@/measure/statistics';
import type { TimedPosition } from '@/measure/track/motionLimits';
import type { PressureReading } from '@/types/sensors';

import type { TimedHeight } from '../timeSeries';
import {
  appendToWindow,
  getHeightBounds,
  getHeightRange,
  getMedianHeight,
  getSpanMs,
} from '../timeSeries';
import { getAltitude, isPlausiblePressure } from './atmosphere';
import type { Gain, GainCounter } from './gainCounter';
import { advanceGainCounter, createGainCounter, getTotalTravel } from './gainCounter';

const MEDIAN_WINDOW_MS = 3000;
/** The phone's own filter and the median together delay the altitude by less than this. */
const MAX_LAG_MS = 6000;

const BASE_ERROR_M = 2;
/** About 1.5 hPa an hour: a passing front. */
const WEATHER_ERROR_M_PER_MINUTE = 0.2;
/** Air that is 20 °C from the standard atmosphere. */
const SCALE_ERROR = 0.08;

const PRESSURE_STEP_WINDOW_MS = 3000;
const MIN_PRESSURE_STEP_M = 1.5;
const MAX_LEVEL_RANGE_M = 0.3;
const MIN_WALKED_DISTANCE_M = 2;

/** The state of the comparison after one reading. Immutable. `tMs` is the barometer's time. */
interface Comparison {
  tMs: number;
  /** Relative to the first comparison. */
  altitudeM: number;
  /** The largest magnitude of `altitudeM` so far. */
  extentM: number;
  altitudeGain: GainCounter;
  /** AR height minus altitude. Only its changes matter. */
  differenceM: number;
  /** The changes of `differenceM` that the barometer's own error cannot explain. */
  drift: GainCounter;
}

/** Estimates the vertical drift of AR from air pressure. Mutated in place. */
export interface Barometer {
  altitudes: TimedHeight[];
  /** The median altitude that corresponds to an `altitudeM` of 0. */
  originM: number;
  comparisons: Comparison[];
}

export function createBarometer(): Barometer {
  return { altitudes: [], originM: 0, comparisons: [] };
}

function createFirstComparison(tMs: number, differenceM: number): Comparison {
  return {
    tMs,
    altitudeM: 0,
    extentM: 0,
    altitudeGain: createGainCounter(0),
    differenceM,
    drift: createGainCounter(differenceM),
  };
}

function createNextComparison(
  previous: Comparison,
  { tMs, y: altitudeM }: TimedHeight,
  positions: readonly TimedPosition[],
  durationMs: number,
): Comparison {
  // The lag is unknown, so the difference changes only if no recent AR height fits the reading.
  const { minY, maxY } = getHeightBounds(positions);
  const differenceM = clampValue(previous.differenceM, minY - altitudeM, maxY - altitudeM);
  const extentM = Math.max(previous.extentM, Math.abs(altitudeM));
  const weatherErrorM = (WEATHER_ERROR_M_PER_MINUTE * durationMs) / 60_000;
  const errorM = Math.hypot(BASE_ERROR_M, weatherErrorM, SCALE_ERROR * extentM);
  return {
    tMs,
    altitudeM,
    extentM,
    altitudeGain: advanceGainCounter(previous.altitudeGain, altitudeM, errorM),
    differenceM,
    drift: advanceGainCounter(previous.drift, differenceM, errorM),
  };
}

function isLevelWalk(positions: readonly TimedPosition[]): boolean {
  return (
    getHeightRange(positions) <= MAX_LEVEL_RANGE_M &&
    getDistance(positions[0], positions[positions.length - 1]) >= MIN_WALKED_DISTANCE_M
  );
}

/** `history` holds the latest AR positions, and `startMs` is the pose time of the climb's start. */
export function updateBarometer(
  barometer: Barometer,
  { tMs, hPa }: PressureReading,
  history: readonly TimedPosition[],
  startMs: number,
): void {
  if (!Number.isFinite(tMs) || !isPlausiblePressure(hPa)) return;
  const { altitudes, comparisons } = barometer;
  appendToWindow(altitudes, { tMs, y: getAltitude(hPa) }, MEDIAN_WINDOW_MS);
  if (getSpanMs(altitudes) < MEDIAN_WINDOW_MS) return;

  const nowMs = history[history.length - 1].tMs;
  const positions = history.filter((position) => nowMs - position.tMs <= MAX_LAG_MS);
  const altitudeM = getMedianHeight(altitudes) - barometer.originM;
  const previous = comparisons.at(-1);
  if (!previous) {
    barometer.originM = altitudeM;
    comparisons.push(createFirstComparison(tMs, getMedianHeight(positions)));
    return;
  }

  // No lift moves a person who is walking on the level, so this is a door or ventilation.
  const stepM = altitudeM - comparisons[0].altitudeM;
  const isSudden =
    tMs - previous.tMs < PRESSURE_STEP_WINDOW_MS && Math.abs(stepM) > MIN_PRESSURE_STEP_M;
  if (isSudden && isLevelWalk(positions)) {
    barometer.originM += stepM;
    barometer.comparisons = [{ ...comparisons[0], tMs }];
    return;
  }
  const next = createNextComparison(previous, { tMs, y: altitudeM }, positions, nowMs - startMs);
  appendToWindow(comparisons, next, PRESSURE_STEP_WINDOW_MS);
}

/** How far AR has drifted up and down. Both are 0 while the two sensors agree. */
export function getDrift({ comparisons }: Barometer): Gain {
  return comparisons.at(-1)?.drift ?? { upM: 0, downM: 0 };
}

export function correctGain({ comparisons }: Barometer, gain: Gain): Gain {
  const latest = comparisons.at(-1);
  if (!latest || getTotalTravel(latest.drift) === 0) return gain;
  const upM = gain.upM - latest.drift.upM;
  const downM = gain.downM - latest.drift.downM;
  // Downward drift is either a false fall or a missed rise, as in a lift. It is the latter as far
  // as the totals would otherwise be less than what the barometer itself has measured.
  const missedM = Math.max(0, latest.altitudeGain.upM - upM, latest.altitudeGain.downM - downM);
  return { upM: upM + missedM, downM: downM + missedM };
}
