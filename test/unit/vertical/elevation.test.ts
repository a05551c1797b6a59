import type { Sample } from '@/dev/simulation/poses';
import { simulateRaiseAndHold } from '@/dev/simulation/vertical/jumps';
import { addPoseJump } from '@/dev/simulation/walker';
import type { ElevationSession } from '@/measure/vertical/elevation/elevationSession';
import {
  addElevationPose,
  captureElevation,
  createElevationSession,
  getElevationStatus,
  NO_FLOOR,
  setFloorY,
} from '@/measure/vertical/elevation/elevationSession';
import { PHONE_NOT_STEADY, TRACKING_NOT_READY } from '@/measure/vertical/refusal';

import { LOST, overrideSamples } from './support';

const RAISE = simulateRaiseAndHold(0.6, { stillS: 9 });

/** Reports `floorY` twice a second, as the screen does. */
function runElevation(samples: Sample[], floorY: number | null = 0): ElevationSession {
  const session = createElevationSession();
  for (const sample of samples) {
    addElevationPose(session, sample);
    if (sample.tMs % 500 === 0) setFloorY(session, floorY);
  }
  return session;
}

describe('height above ground', () => {
  it('captures the steady height above the floor', () => {
    expect(captureElevation(runElevation(RAISE, -0.2))).toMatchObject({
      kind: 'heightAboveGround',
      heightM: expect.closeTo(2.1, 2),
      confidence: 100,
    });
  });

  it('follows a moving phone', () => {
    const samples = RAISE.slice(0, 99);
    expect(getElevationStatus(runElevation(samples))).toMatchObject({
      heightM: samples[98].y,
      isSteady: false,
    });
  });

  it.each([
    ['while the phone moves', runElevation(RAISE.slice(0, 99)), PHONE_NOT_STEADY],
    ['without a floor', runElevation(RAISE, null), NO_FLOOR],
    ['under the reported floor', runElevation(RAISE, 3), NO_FLOOR],
    ['while tracking is lost', runElevation(overrideSamples(RAISE, LOST, 115)), TRACKING_NOT_READY],
  ])('refuses a capture %s', (_, session, refusal) => {
    expect(captureElevation(session)).toBe(refusal);
  });

  it('keeps the height across a pose jump between two polls', () => {
    const samples = addPoseJump(RAISE.slice(0, 25), 22, { x: 0, y: 2, z: 0 });
    expect(getElevationStatus(runElevation(samples)).heightM).toBeCloseTo(1.3, 1);
  });

  it('forgets a floor that is no longer reported', () => {
    const session = runElevation(RAISE);
    setFloorY(session, null);
    expect(getElevationStatus(session).heightM).toBeNull();
  });

  it('keeps the floor while the phone is too low to recognise it', () => {
    const session = runElevation(simulateRaiseAndHold(-0.8));
    setFloorY(session, null);
    expect(getElevationStatus(session).heightM).toBeCloseTo(0.5, 2);
  });

  it('lowers the confidence when the floor is out of reach', () => {
    expect(captureElevation(runElevation(RAISE, -3))).toMatchObject({ confidence: 75 });
  });

  it.each([
    ['a brief loss', overrideSamples(RAISE, LOST, 10, 30)],
    ['a long loss', overrideSamples(RAISE, LOST, 10, 85)],
    ['an interruption', overrideSamples(RAISE, { ...LOST, reason: 'interrupted' }, 10, 30)],
    ['a world restart', overrideSamples(RAISE, { worldId: 1 }, 30)],
  ])('measures again after %s', (_, samples) => {
    expect(captureElevation(runElevation(samples))).toMatchObject({
      heightM: expect.closeTo(1.9, 2),
    });
  });
});
