import type { Path64 } from 'clipper2-ts';

import type { PlanPoint } from '@/types/geometry';

/** Clipper works on integers, so `unitsPerMetre` sets the precision. */
export function convertToClipperPath(ring: readonly PlanPoint[], unitsPerMetre: number): Path64 {
  return ring.map(({ x, z }) => ({
    x: Math.round(x * unitsPerMetre),
    y: Math.round(z * unitsPerMetre),
  }));
}
