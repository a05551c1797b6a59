import { sampleEvenly } from '@/measure/geometry/polyline';
import type { TimedPosition } from '@/measure/track/motionLimits';
import type { PathSession } from '@/measure/track/pathPoint';
import { countPointsUntil, createPathPoint } from '@/measure/track/pathPoint';
import {
  advanceSession,
  createTrackedSession,
  hasReachedTimeLimit,
  noteRelocalisation,
  resumeSession,
  startSession,
} from '@/measure/track/trackedSession';
import type { Pose } from '@/types/arSession';
import type { PathPoint } from '@/types/measurement';
import type { PressureReading } from '@/types/sensors';

import { getSpanMs } from '../timeSeries';
import type { Barometer } from './barometer';
import { correctGain, createBarometer, getDrift, updateBarometer } from './barometer';
import type { Gain, GainCounter } from './gainCounter';
import { advanceGainCounter, createGainCounter } from './gainCounter';
import type { ClimbSample } from './heightFilter';
import {
  createFirstSample,
  createNextSample,
  getSmoothedHeight,
  SMOOTHING_WINDOW_MS,
} from './heightFilter';

const NOISE_BAND_M = 0.1;
const MIN_POINT_INTERVAL_MS = 250;
const MAX_PROFILE_POINTS = 200;
/** More than the track's history, so that samples remain after any runaway is discarded. */
const MAX_SAMPLES = 200;

/** The `y` of `points` is the smoothed height above the start, less the drift known at the time. */
export interface ClimbSession extends PathSession {
  samples: ClimbSample[];
  /** The smoothed `y` of the first sample. */
  originY: number;
  /** Element `i` holds the AR totals up to `points[i]`, so that a runaway can be undone. */
  gains: GainCounter[];
  /** A bounded selection of `points`. Replaced, never mutated. */
  profile: readonly PathPoint[];
  barometer: Barometer;
  /** The sum of the height changes across losses and pauses. */
  bridgedM: number;
}

export function createClimbSession(measurementId: string): ClimbSession {
  return {
    ...createTrackedSession(),
    measurementId,
    points: [],
    samples: [],
    originY: 0,
    gains: [createGainCounter(0)],
    profile: [],
    barometer: createBarometer(),
    bridgedM: 0,
  };
}

function updateProfile(session: ClimbSession): void {
  session.profile = sampleEvenly(session.points, MAX_PROFILE_POINTS);
}

/** Returns false if the session is not ready. */
export function startClimb(session: ClimbSession): boolean {
  const point = startSession(session);
  if (!point) return false;
  session.samples.push(createFirstSample(point));
  session.originY = point.y;
  session.points.push(createPathPoint(session, { ...point, y: 0 }));
  updateProfile(session);
  return true;
}

/** The smoothed height and the AR totals at the time `tMs` of a sample after the last point. */
function measureAt(session: ClimbSession, tMs: number): { y: number; gain: GainCounter } {
  const y = getSmoothedHeight(session.samples, tMs) - session.originY;
  return { y, gain: advanceGainCounter(session.gains[session.gains.length - 1], y, NOISE_BAND_M) };
}

/** Adds points for the samples up to `settledMs`, whose smoothed heights can no longer change. */
function appendPoints(session: ClimbSession, settledMs: number): void {
  const { points, samples, startMs } = session;
  const isDue = ({ tMs }: ClimbSample): boolean =>
    tMs - startMs - points[points.length - 1].tMs >= MIN_POINT_INTERVAL_MS;
  const drift = getDrift(session.barometer);

  for (const sample of samples.slice(samples.findLastIndex((item) => !isDue(item)) + 1)) {
    if (sample.tMs > settledMs || !isDue(sample)) continue;
    const { y, gain } = measureAt(session, sample.tMs);
    session.gains.push(gain);
    points.push(createPathPoint(session, { ...sample, y: y - drift.upM + drift.downM }));
    updateProfile(session);
  }
}

function recordPosition(session: ClimbSession, point: TimedPosition, isBridged: boolean): void {
  const { samples } = session;
  const previous = samples[samples.length - 1];
  if (point.tMs <= previous.tMs) return;
  const sample = createNextSample(samples, point);
  if (sample.velocity === null) noteRelocalisation(session);
  if (isBridged) session.bridgedM += Math.abs(sample.y - previous.y);
  samples.push(sample);
  if (samples.length > MAX_SAMPLES) samples.shift();

  if (session.points.length === 1) session.originY = getSmoothedHeight(samples, samples[0].tMs);
  if (getSpanMs(samples) >= SMOOTHING_WINDOW_MS) {
    appendPoints(session, point.tMs - SMOOTHING_WINDOW_MS / 2);
  }
}

function discardAfter(session: ClimbSession, tMs: number): void {
  const sampleCount = Math.max(1, session.samples.findLastIndex((sample) => sample.tMs <= tMs) + 1);
  if (sampleCount === session.samples.length) return;
  session.samples.length = sampleCount;
  session.points.length = countPointsUntil(session, tMs);
  session.gains.length = session.points.length;
  updateProfile(session);
}

export function addClimbPose(session: ClimbSession, pose: Pose): void {
  const step = advanceSession(session, pose);
  if (step.type === 'record') recordPosition(session, step.point, step.isBridged);
  if (step.type === 'discardAfter') discardAfter(session, step.tMs);
}

export function addClimbPressure(session: ClimbSession, reading: PressureReading): void {
  if (session.state !== 'walking' || hasReachedTimeLimit(session)) return;
  updateBarometer(session.barometer, reading, session.samples, session.startMs);
}

/**
 * Returns false unless the session is paused and tracking is normal. A change of height during the
 * pause counts if the tracker kept its world. Otherwise the climb continues from its last height.
 */
export function resumeClimb(session: ClimbSession): boolean {
  const lastSample = session.samples.at(-1);
  const point = lastSample && resumeSession(session, lastSample.trackPoint);
  if (!point) return false;
  recordPosition(session, point, true);
  return true;
}

/** The totals up to the latest pose, with the barometer's correction. */
export function getClimbGain(session: ClimbSession): Gain {
  const lastSample = session.samples.at(-1);
  const gain = lastSample ? measureAt(session, lastSample.tMs).gain : session.gains[0];
  return correctGain(session.barometer, gain);
}
