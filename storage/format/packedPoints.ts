import { decode, encode } from 'vlq';

import type { TrackingState } from '@/types/arSession';
import type { PathLink, PathPoint } from '@/types/measurement';

// A point is five Base64 VLQ integers: the changes in tMs, x, y and z (millimetres), then flags.
const VALUES_PER_POINT = 5;
const MM_PER_M = 1000;

// Flag bits 0-1 index TRACKING_STATES, bits 2-3 index LINKS, and bit 4 is isCorner.
const TRACKING_STATES: TrackingState[] = ['normal', 'limited', 'notAvailable'];
const LINKS: (PathLink | undefined)[] = [undefined, 'bridged', 'skipped'];
const TWO_BIT_MASK = 0b11;
const LINK_SHIFT = 2;
const CORNER_FLAG = 0b10000;

function getFlags({ trackingState, link, isCorner }: PathPoint): number {
  const linkBits = LINKS.indexOf(link) << LINK_SHIFT;
  return TRACKING_STATES.indexOf(trackingState) | linkBits | (isCorner ? CORNER_FLAG : 0);
}

export function packPoints(points: readonly PathPoint[]): string {
  const origin = { tMs: 0, x: 0, y: 0, z: 0 };
  const getChangeMm = (toM: number, fromM: number): number =>
    Math.round(toM * MM_PER_M) - Math.round(fromM * MM_PER_M);

  const packedPoints = points.map((point, index) => {
    const previous = index === 0 ? origin : points[index - 1];
    return encode([
      point.tMs - previous.tMs,
      getChangeMm(point.x, previous.x),
      getChangeMm(point.y, previous.y),
      getChangeMm(point.z, previous.z),
      getFlags(point),
    ]);
  });
  return packedPoints.join('');
}

/** Appends the points in `packed` to `points`. Throws if `packed` is malformed. */
export function unpackPoints(packed: string, measurementId: string, points: PathPoint[]): void {
  const values = decode(packed);
  if (values.length % VALUES_PER_POINT !== 0) {
    throw new Error(`packed has ${values.length} values, expected a multiple of 5`);
  }
  let [tMs, xMm, yMm, zMm] = [0, 0, 0, 0];
  for (let offset = 0; offset < values.length; offset += VALUES_PER_POINT) {
    tMs += values[offset];
    xMm += values[offset + 1];
    yMm += values[offset + 2];
    zMm += values[offset + 3];
    const flags = values[offset + 4];
    const point: PathPoint = {
      measurementId,
      seq: points.length,
      tMs,
      x: xMm / MM_PER_M,
      y: yMm / MM_PER_M,
      z: zMm / MM_PER_M,
      trackingState: TRACKING_STATES[flags & TWO_BIT_MASK],
    };
    const link = LINKS[(flags >> LINK_SHIFT) & TWO_BIT_MASK];
    if (link) point.link = link;
    if (flags & CORNER_FLAG) point.isCorner = true;
    points.push(point);
  }
}
