import type { IconName } from '@/types/icon';
import type { MeasurementKind } from '@/types/measurement';

export const KIND_ICONS: Record<MeasurementKind, IconName> = {
  line: 'vector-line',
  loop: 'vector-square',
  structureHeight: 'pine-tree',
  heightAboveGround: 'arrow-expand-vertical',
  jumpHeight: 'human-handsup',
  climbGain: 'stairs-up',
};
