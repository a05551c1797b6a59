import { createThumbnail } from '@/measure/thumbnail';

import type { TimedHeight } from './timeSeries';
import { getHeightRange, getSpanMs } from './timeSeries';

const ASPECT_RATIO = 1.4;

/** Height against time. A range under `minRangeM` is not magnified, so level ground looks level. */
export function createProfileThumbnail(
  profile: readonly TimedHeight[],
  minRangeM: number,
): number[] {
  const spanMs = getSpanMs(profile);
  if (spanMs <= 0) return [];
  const widthM = ASPECT_RATIO * Math.max(minRangeM, getHeightRange(profile));
  return createThumbnail(profile.map(({ tMs, y }) => ({ x: (widthM * tMs) / spanMs, z: -y })));
}
