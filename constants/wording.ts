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

export const SHARE_FAILED_MESSAGE = "Couldn't share that. Free some space and try again.";
export const UNREADABLE_PATH_MESSAGE =
  "The recorded path couldn't be read, so there is no sketch. The figures are unchanged.";
