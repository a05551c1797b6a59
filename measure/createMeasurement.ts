import { NOTICE } from '@/constants/wording';
import type { Figures, Measurement, MeasurementIdentity, ToolResult } from '@/types/measurement';

const EMPTY_FIGURES: Figures = {
  lengthM: null,
  perimeterM: null,
  areaM2: null,
  diameterM: null,
  radiusM: null,
  heightM: null,
  gainUpM: null,
  gainDownM: null,
  closureGapM: null,
};

export function createMeasurement(identity: MeasurementIdentity, result: ToolResult): Measurement {
  return {
    ...identity,
    name: identity.defaultName,
    notes: '',
    ...EMPTY_FIGURES,
    ...result,
    status: 'draft',
    notice: NOTICE,
    thumbnail: result.thumbnail ?? [],
  };
}
