import type { MeasurementIdentity, MeasurementKind } from '@/types/measurement';
import { createDefaultName } from '@/utils/names';

export function createReplayIdentity(kind: MeasurementKind): MeasurementIdentity {
  return {
    id: crypto.randomUUID(),
    defaultName: createDefaultName(kind, []),
    createdAt: new Date().toISOString(),
  };
}
