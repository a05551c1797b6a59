import type { ConfidenceLevel, MeasurementKind } from '@/types/measurement';
import type { UnitSystem } from '@/types/settings';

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

export const HEEL_RISE_NOTES: Record<UnitSystem, string> = {
  metric: 'Includes about 10 cm of heel rise, so a jump mat reads lower.',
  imperial: 'Includes about 4 in (10 cm) of heel rise, so a jump mat reads lower.',
};
