import type { ConfidenceLevel, MeasurementKind } from '@/types/measurement';

export const APP_NAME = 'Paceout';
export const NOTICE = 'Estimate for planning only — not a legal survey.';
export const TOO_SHORT_MESSAGE = 'Too short to measure';

export const KIND_LABELS: Record<MeasurementKind, string> = {
  line: 'Line',
  loop: 'Loop',
  structureHeight: 'Structure height',
  heightAboveGround: 'Height above ground',
  jumpHeight: 'Jump height',
  climbGain: 'Climb gain',
};

export const CONFIDENCE_LABELS: Record<ConfidenceLevel, string> = {
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};
