import type { Sample } from '@/dev/simulation/poses';
import type { Random } from '@/dev/simulation/random';
import { createRandom } from '@/dev/simulation/random';
import type { Refusal } from '@/measure/vertical/refusal';
import { isRefusal } from '@/measure/vertical/refusal';
import type { Pose } from '@/types/arSession';
import type { ToolResult } from '@/types/measurement';

export const LOST: Partial<Pose> = { trackingState: 'notAvailable', hasPosition: false };
export const LIMITED: Partial<Pose> = { trackingState: 'limited', reason: 'excessiveMotion' };

export function requireResult(outcome: ToolResult | Refusal): ToolResult {
  if (isRefusal(outcome)) throw new Error(`expected a result, got the refusal "${outcome.error}"`);
  return outcome;
}

/** Applies `overrides` to the samples from `startIndex` up to, but excluding, `endIndex`. */
export function overrideSamples(
  samples: Sample[],
  overrides: Partial<Sample>,
  startIndex = 0,
  endIndex = Infinity,
): Sample[] {
  return samples.map((sample, index) =>
    index >= startIndex && index < endIndex ? { ...sample, ...overrides } : sample,
  );
}

/** Plays `parts` one after another. */
export function joinSamples(...parts: Sample[][]): Sample[] {
  return parts.flat().map((sample, index) => {
    const shiftMs = index * 100 - sample.tMs;
    const accelerations = sample.accelerations?.map((reading) => ({
      ...reading,
      tMs: reading.tMs + shiftMs,
    }));
    return { ...sample, tMs: sample.tMs + shiftMs, accelerations };
  });
}

/** Runs `getError` for the seeds 1 to `count`, and returns the absolute errors. */
export function listErrors(
  count: number,
  getError: (seed: number, random: Random) => number,
): number[] {
  const random = createRandom(count + 1);
  return Array.from({ length: count }, (_, index) => Math.abs(getError(index + 1, random)));
}
