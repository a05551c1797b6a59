// World frame: metres, right-handed, +y up. Seen from above, +x is right and +z is down the page.

export interface PlanPoint {
  x: number;
  z: number;
}

export interface Vector3 extends PlanPoint {
  y: number;
}

export interface Quaternion extends Vector3 {
  w: number;
}

/** Origin at the top left, +y down. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}
