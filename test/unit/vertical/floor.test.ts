import { findFloorY } from '@/measure/vertical/floor';
import type { PlaneReport } from '@/types/arTracker';

const CAMERA = { x: 0, y: 1.3, z: 0 };

function createPlane(overrides: Partial<PlaneReport>): PlaneReport {
  return { x: 1, y: 0, z: 0, widthM: 2, depthM: 2, classification: 'none', ...overrides };
}

const TABLE = createPlane({ y: 0.75, widthM: 1.6, depthM: 0.9 });

describe('findFloorY', () => {
  it('returns null without planes', () => {
    expect(findFloorY([], CAMERA)).toBeNull();
  });

  it('accepts an unclassified floor', () => {
    expect(findFloorY([createPlane({ y: -0.02 })], CAMERA)).toBe(-0.02);
  });

  it('accepts a small plane that is classified as floor', () => {
    const floor = createPlane({ widthM: 0.4, depthM: 0.4, classification: 'floor' });
    expect(findFloorY([floor], CAMERA)).toBe(0);
  });

  it('accepts a room-sized floor just below the phone', () => {
    expect(findFloorY([createPlane({ widthM: 3, depthM: 3 })], { ...CAMERA, y: 0.3 })).toBe(0);
  });

  it.each([1.3, 2.1])('rejects a lone table with the phone at %f m', (y) => {
    expect(findFloorY([TABLE], { ...CAMERA, y })).toBeNull();
  });

  it('rejects a lone boardroom table', () => {
    expect(findFloorY([{ ...TABLE, widthM: 4, depthM: 1.3 }], CAMERA)).toBeNull();
  });

  it('rejects a large plane that is classified as a table', () => {
    const table = createPlane({ widthM: 5, classification: 'table' });
    expect(findFloorY([table], CAMERA)).toBeNull();
  });

  it('prefers a patch of floor to the table above it', () => {
    expect(findFloorY([TABLE, createPlane({ widthM: 0.7, depthM: 0.7 })], CAMERA)).toBe(0);
  });

  it('prefers the floor to a bed under a raised phone', () => {
    const bed = createPlane({ x: 0, y: 0.55 });
    expect(findFloorY([bed, createPlane({ x: 2 })], { ...CAMERA, y: 2 })).toBe(0);
  });

  it('ignores a floor that is far to the side', () => {
    expect(findFloorY([createPlane({ x: 12, classification: 'floor' })], CAMERA)).toBeNull();
  });

  describe('with another storey in the map', () => {
    const storey = createPlane({ y: -2.8, widthM: 8, depthM: 8, classification: 'floor' });

    it('prefers the current floor to a lower one', () => {
      expect(findFloorY([storey, createPlane({ x: 2 })], CAMERA)).toBe(0);
    });

    it('ignores a higher one', () => {
      expect(findFloorY([{ ...storey, y: 2.8 }, createPlane({})], CAMERA)).toBe(0);
    });

    it('returns null while only furniture is known on the current one', () => {
      expect(findFloorY([storey, TABLE], CAMERA)).toBeNull();
    });
  });
});
