import type { PlanPoint } from '@/types/geometry';

import type { Lap } from './lap';
import { trimOvershoot } from './overshoot';
import { findRepeatedLap } from './repeatedLap';

/** The part of the path that goes round exactly once. */
export function findLap(points: readonly PlanPoint[], thresholdM: number): Lap {
  const lapFromStart = findRepeatedLap(points, points[0]);
  if (lapFromStart && lapFromStart.gapM <= thresholdM) return lapFromStart;

  // The end is the better anchor if the walk began off the loop, or stopped short of the start.
  const lapFromEnd = findRepeatedLap(points, points[points.length - 1]);
  const firstLap = trimOvershoot(points, thresholdM);
  const laps = [firstLap, lapFromEnd, lapFromStart].flatMap((lap) =>
    lap?.hasExtraLaps ? lap : [],
  );
  return laps.sort((a, b) => a.gapM - b.gapM)[0] ?? firstLap;
}
