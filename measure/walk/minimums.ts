import type { WalkMode } from '@/types/measurement';

export const MIN_LENGTHS_M: Record<WalkMode, number> = { line: 1, loop: 2 };
const MIN_LOOP_POINT_COUNT = 20;
/** Points are rounded to the millimetre, which must not reject a path of exactly the minimum. */
const ROUNDING_TOLERANCE_M = 0.002;

export function meetsMinimums(mode: WalkMode, lengthM: number, pointCount: number): boolean {
  if (mode === 'loop' && pointCount < MIN_LOOP_POINT_COUNT) return false;
  return lengthM >= MIN_LENGTHS_M[mode] - ROUNDING_TOLERANCE_M;
}
