import type { PlanPoint } from '@/types/geometry';

const FILE_DECIMALS = 4;

export function roundForFile(value: number): number {
  return Number(value.toFixed(FILE_DECIMALS));
}

/** In files y runs up the page, while the world's z runs down it. */
export function convertToFilePoint({ x, z }: PlanPoint): { x: number; y: number } {
  return { x: roundForFile(x), y: roundForFile(-z) };
}
