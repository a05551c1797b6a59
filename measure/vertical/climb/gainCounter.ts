export interface Gain {
  upM: number;
  downM: number;
}

/** Sums the rises and falls between the turning points of a signal. Immutable. */
export interface GainCounter extends Gain {
  direction: 'up' | 'down' | null;
  /** The extremes since the last counted value. */
  minY: number;
  maxY: number;
}

export function createGainCounter(y: number): GainCounter {
  return { upM: 0, downM: 0, direction: null, minY: y, maxY: y };
}

/** `bandM` is hysteresis: a reversal counts once it exceeds the band, and then counts in full. */
export function advanceGainCounter(counter: GainCounter, y: number, bandM: number): GainCounter {
  const { upM, downM, direction, minY, maxY } = counter;
  const riseM = y - (direction === 'up' ? maxY : minY);
  if (riseM > (direction === 'up' ? 0 : bandM)) {
    return { upM: upM + riseM, downM, direction: 'up', minY: y, maxY: y };
  }
  const fallM = (direction === 'down' ? minY : maxY) - y;
  if (fallM > (direction === 'down' ? 0 : bandM)) {
    return { upM, downM: downM + fallM, direction: 'down', minY: y, maxY: y };
  }
  return { ...counter, minY: Math.min(minY, y), maxY: Math.max(maxY, y) };
}

export function getTotalTravel({ upM, downM }: Gain): number {
  return upM + downM;
}
