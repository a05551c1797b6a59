// Each sensor has its own clock, so `tMs` compares only with readings of the same sensor.

export interface AccelerationReading {
  tMs: number;
  /** Gravity included: 1 at rest, 0 in free fall. */
  magnitudeG: number;
}

export interface PressureReading {
  tMs: number;
  hPa: number;
}
