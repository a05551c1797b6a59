// The troposphere of the International Standard Atmosphere.
export const SEA_LEVEL_HPA = 1013.25;
export const ALTITUDE_SCALE_M = 44_330;
export const PRESSURE_EXPONENT = 5.255;

const MIN_HPA = 300;
const MAX_HPA = 1200;

/** Sensors report 0 while they start up. */
export function isPlausiblePressure(hPa: number): boolean {
  return hPa >= MIN_HPA && hPa <= MAX_HPA;
}

export function getAltitude(hPa: number): number {
  return ALTITUDE_SCALE_M * (1 - (hPa / SEA_LEVEL_HPA) ** (1 / PRESSURE_EXPONENT));
}
