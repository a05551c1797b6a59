import { createMeasurement } from '@/measure/createMeasurement';
import { buildOutline } from '@/measure/outline/buildOutline';
import type { Refusal } from '@/measure/vertical/refusal';
import { isRefusal } from '@/measure/vertical/refusal';
import { getPathAnalysis } from '@/measure/walk/analysisCache';
import { computeWalkFigures, explainOffsetRefusal } from '@/measure/walk/walkFigures';
import type { Measurement } from '@/types/measurement';
import type { Outline } from '@/types/outline';

import type { Sample } from '@/dev/simulation/poses';

import { replayClimb } from './replayClimb';
import { createReplayIdentity } from './replayIdentity';
import { replayJump } from './replayJump';
import type { ReplayOptions } from './replayOptions';
import type { ReplayedWalk } from './replayWalk';
import { replayWalk } from './replayWalk';

export interface Replay {
  measurement: Measurement & { sidesM?: number[] };
  outline?: Outline;
}

function adjustWalk(
  { measurement, points }: ReplayedWalk,
  { hasStraightSides = false, edgeOffsetM = 0 }: ReplayOptions,
): Replay | Refusal {
  const { walk } = measurement;
  if (!walk) return { measurement };
  const analysis = getPathAnalysis(points, walk.closure);
  const adjustments = { ...walk.adjustments, hasStraightSides, edgeOffsetM };
  const outline = buildOutline(analysis, adjustments, walk.scaleFactor);
  if (!outline) return { error: explainOffsetRefusal(analysis) };

  const figures = computeWalkFigures(analysis, { ...walk, adjustments });
  const straightSides = outline.sides.filter((side) => side.shape === 'straight');
  const sidesM = hasStraightSides ? straightSides.map((side) => side.lengthM) : undefined;
  return { measurement: { ...measurement, ...figures, sidesM }, outline };
}

export function replayRecording(samples: Sample[], options: ReplayOptions): Replay | Refusal {
  const { kind } = options;
  if (kind === 'line' || kind === 'loop') {
    const walk = replayWalk(samples, kind);
    return isRefusal(walk) ? walk : adjustWalk(walk, options);
  }
  const result = kind === 'jumpHeight' ? replayJump(samples) : replayClimb(samples);
  if (isRefusal(result)) return result;
  return { measurement: createMeasurement(createReplayIdentity(kind), result) };
}
