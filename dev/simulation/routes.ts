import type { PlanPoint } from '@/types/geometry';

const ARC_STEP_RAD = Math.PI / 90;

export function createRoute(...coordinates: [x: number, z: number][]): PlanPoint[] {
  return coordinates.map(([x, z]) => ({ x, z }));
}

/** Starts and ends at the origin, and runs clockwise seen from above. */
export function createRectangleRoute(widthM: number, depthM: number): PlanPoint[] {
  return createRoute([0, 0], [widthM, 0], [widthM, depthM], [0, depthM], [0, 0]);
}

export function createArcRoute(
  centre: PlanPoint,
  radiusM: number,
  startRad: number,
  endRad: number,
): PlanPoint[] {
  const stepCount = Math.ceil(Math.abs(endRad - startRad) / ARC_STEP_RAD);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const angleRad = startRad + ((endRad - startRad) * index) / stepCount;
    return {
      x: centre.x + radiusM * Math.cos(angleRad),
      z: centre.z + radiusM * Math.sin(angleRad),
    };
  });
}

/** Starts at the origin, heading along +x. */
export function createCircleRoute(radiusM: number, lapCount = 1): PlanPoint[] {
  const startRad = -Math.PI / 2;
  return createArcRoute({ x: 0, z: radiusM }, radiusM, startRad, startRad + 2 * Math.PI * lapCount);
}
