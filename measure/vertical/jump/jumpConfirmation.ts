import type { AccelerationReading } from '@/types/sensors';

import { getLongestStepMs } from '../timeSeries';
import { hasJumpSignature } from './jumpAcceleration';

/** From the start of the push-off to the peak of the highest jump, plus the poses' lag. */
const LEAD_MS = 1200;
const MIN_LEAD_MS = 700;
const MAX_SILENCE_MS = 300;
/** A slower sensor could miss the weightless part of a flight. */
const MAX_READING_INTERVAL_MS = 80;

export interface ReceivedAcceleration extends AccelerationReading {
  /** The pose clock when the reading arrived. It is the only link between the two clocks. */
  receivedMs: number;
}

export type JumpConfirmation = 'confirmed' | 'contradicted' | 'unavailable';

/** What the accelerometer says of a flight that peaked at `topMs`. Both times are pose times. */
export function confirmJump(
  accelerations: readonly ReceivedAcceleration[],
  topMs: number,
  nowMs: number,
): JumpConfirmation {
  const readings = accelerations.filter(({ receivedMs }) => receivedMs >= topMs - LEAD_MS);
  if (hasJumpSignature(readings)) return 'confirmed';
  const coversFlight =
    readings.length > 0 &&
    readings[0].receivedMs <= topMs - MIN_LEAD_MS &&
    readings[readings.length - 1].receivedMs >= nowMs - MAX_SILENCE_MS &&
    getLongestStepMs(readings) <= MAX_READING_INTERVAL_MS;
  return coversFlight ? 'contradicted' : 'unavailable';
}
