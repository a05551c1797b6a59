export type UnitSystem = 'metric' | 'imperial';
export type AreaUnit = 'm2' | 'ft2' | 'ha' | 'acre';

export interface Settings {
  unitSystem: UnitSystem;
  areaUnit: AreaUnit;
  decimals: number;
  closureThresholdM: number;
  haptics: boolean;
  /** The "Check my phone" correction for new lines and loops; 1 for none. */
  scaleFactor: number;
}
