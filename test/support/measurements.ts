import { replayWalk } from '@/dev/replay/replayWalk';
import { getDefaultSettings } from '@/storage/settingsStore';
import { createFormatter } from '@/utils/units/formatter';

import { tracePath } from './walks';

export const METRIC = createFormatter(getDefaultSettings('metric'), 'en-GB');
export const IMPERIAL = createFormatter(getDefaultSettings('imperial'), 'en-US');

const LINE = replayWalk(tracePath([0, 0], [3, 0], [3, 2]), 'line');

export function createLineDraft(id, changes = {}) {
  return {
    measurement: { ...LINE.measurement, id, ...changes },
    points: LINE.points.map((point) => ({ ...point, measurementId: id })),
  };
}
