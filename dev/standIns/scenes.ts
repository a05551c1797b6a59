import type { Sample } from '@/dev/simulation/poses';
import {
  createArcRoute,
  createCircleRoute,
  createRectangleRoute,
  createRoute,
} from '@/dev/simulation/routes';
import { addPressures, simulateLadder, simulateStairs } from '@/dev/simulation/vertical/climbs';
import {
  simulateHandLift,
  simulateJump,
  simulateRaiseAndHold,
} from '@/dev/simulation/vertical/jumps';
import { simulateSighting } from '@/dev/simulation/vertical/sighting';
import { simulateWalk } from '@/dev/simulation/walker';

function simulateTree(heightM: number): Sample[] {
  const { baseSamples, topSamples } = simulateSighting(heightM);
  return [...baseSamples.slice(-1), ...topSamples];
}

function simulateDriftingField(): Sample[] {
  const samples = simulateWalk(createRectangleRoute(60, 40));
  return samples.map((sample, index) => ({
    ...sample,
    x: sample.x - (2.5 * index) / samples.length,
  }));
}

/** The scripted person holds a scene's first pose until the screen tells them to move. */
export const SCENES = {
  'Line, 10 m': () => simulateWalk(createRoute([0, 0], [10, 0])),
  'Line, 0.5 m': () => simulateWalk(createRoute([0, 0], [0.5, 0])),
  'Line, 20 m up a 1 in 4 slope': () =>
    simulateWalk(createRoute([0, 0], [20, 0]), { getGroundHeight: (distanceM) => distanceM / 4 }),
  'Fence, 15 + 20 + 15 m': () => simulateWalk(createRoute([0, 0], [15, 0], [15, 20], [0, 20])),
  'Fence, 12 m with a detour round a shed': () =>
    simulateWalk(createRoute([0, 0], [4, 0], [4, 3], [8, 3], [8, 0], [12, 0])),
  'Rectangle, 5 × 4 m': () => simulateWalk(createRectangleRoute(5, 4)),
  'Rectangle, ending 3 m short': () =>
    simulateWalk(createRoute([0, 0], [8, 0], [8, 6], [0, 6], [0, 3.25])),
  'Round bed, walked at 2 m radius': () => simulateWalk(createCircleRoute(2)),
  'D-shaped patio': () =>
    simulateWalk([...createArcRoute({ x: 0, z: 4 }, 4, -Math.PI / 2, Math.PI / 2), { x: 0, z: 0 }]),
  'Warehouse, L-shaped': () =>
    simulateWalk(createRoute([0, 0], [30, 0], [30, 12], [18, 12], [18, 20], [0, 20], [0, 0])),
  'Field, 60 × 40 m with 2.5 m of drift': simulateDriftingField,
  'Tree, 8 m': () => simulateTree(8),
  'Phone raised to 1.9 m': () => simulateRaiseAndHold(0.6),
  'Jump, 0.3 m': () => simulateJump(0.3),
  'Phone lifted by hand': () => simulateHandLift(),
  'Stairs, 3 m': () => addPressures(simulateStairs(3)),
  'Ladder, 4 m': () => simulateLadder(4),
} satisfies Record<string, () => Sample[]>;

export type SceneName = keyof typeof SCENES;
