import fc from 'fast-check';

import { NO_ADJUSTMENTS, requireOutline } from '@/dev/bench/accuracy/methods';
import { createRandom } from '@/dev/simulation/random';
import { measureEnclosedArea } from '@/measure/geometry/enclosedArea';
import { addPoints, getDistance, PLAN_ORIGIN, rotatePoint } from '@/measure/geometry/planVectors';
import { analysePath } from '@/measure/outline/analysePath';
import { buildOutline } from '@/measure/outline/buildOutline';
import { selectLap } from '@/measure/walk/selectLap';
import { getSmoothedLength, smoothPath } from '@/measure/walk/smoothing';
import type { PathPoint } from '@/types/measurement';
import type { Outline } from '@/types/outline';

import { analyseLine, analyseLoop, convertToPath, fitOutline } from './paths';

/** From a nearly straight walk to waving on the spot, with corners, bridges and marks. */
function createScribble(seed: number, pointCount: number, markProbability: number): PathPoint[] {
  const random = createRandom(seed);
  const turnDeviationRad = 2 * random.getUniform(0, 1) ** 4;
  let position = PLAN_ORIGIN;
  let headingRad = 0;
  return convertToPath(new Array(pointCount).fill(PLAN_ORIGIN)).map((point) => {
    const isBridged = point.seq > 0 && random.getUniform(0, 1) < 0.005;
    headingRad += random.getNormal(random.getUniform(0, 1) < 0.03 ? 2 : turnDeviationRad);
    const stepM = random.getUniform(0.05, isBridged ? 6 : 0.15);
    position = addPoints(position, rotatePoint({ x: stepM, z: 0 }, headingRad));
    return {
      ...point,
      ...position,
      link: isBridged ? 'bridged' : undefined,
      isCorner: random.getUniform(0, 1) < markProbability || undefined,
    };
  });
}

function assertForScribbles(check: (path: PathPoint[]) => void): void {
  const parameters = fc.tuple(
    fc.integer({ min: 1, max: 1e6 }),
    fc.integer({ min: 2, max: 400 }),
    fc.constantFrom(0, 0, 0.01, 0.3),
  );
  const property = fc.property(parameters, (values) => check(createScribble(...values)));
  fc.assert(property, { seed: 1, numRuns: 100 });
}

function listOutlines(path: PathPoint[]): Outline[] {
  const choices = [false, true].flatMap((hasStraightSides) =>
    [0, 0.3, -0.3].map((edgeOffsetM) => ({ ...NO_ADJUSTMENTS, hasStraightSides, edgeOffsetM })),
  );
  return [analyseLine(path), analyseLoop(path)].flatMap((analysis) =>
    choices.flatMap((adjustments) => buildOutline(analysis, adjustments, 1) ?? []),
  );
}

test('an unadjusted line has the smoothed length', () => {
  assertForScribbles((path) => {
    expect(requireOutline(analyseLine(path)).lengthM).toBeCloseTo(getSmoothedLength(path), 9);
  });
});

test('an unadjusted loop has the perimeter and area of the smoothed lap', () => {
  assertForScribbles((path) => {
    const closure = {
      firstSeq: Math.floor(path.length / 4),
      lastSeq: path.length - 1,
      drift: { x: 0.4, z: -0.2 },
    };
    const lap = selectLap(path, closure);
    const closingM = getDistance(lap[0], lap[lap.length - 1]);
    expect(requireOutline(analysePath(path, closure))).toMatchObject({
      lengthM: expect.closeTo(getSmoothedLength(lap) + closingM, 9),
      areaM2: measureEnclosedArea(smoothPath(lap)).areaM2,
    });
  });
});

test('every figure is finite', () => {
  assertForScribbles((path) => {
    const figures = listOutlines(path).flatMap(({ lengthM, areaM2, slope }) => [
      lengthM,
      areaM2 ?? 0,
      slope?.groundLengthM ?? 0,
    ]);
    expect(figures.filter((figure) => !Number.isFinite(figure))).toEqual([]);
  });
});

test('consecutive sides share their end points', () => {
  assertForScribbles((path) => {
    for (const { sides, isClosed } of listOutlines(path)) {
      const nextSides = isClosed ? [...sides.slice(1), sides[0]] : sides.slice(1);
      const ends = nextSides.map((_, index) => sides[index].points.at(-1));
      expect(nextSides.map((side) => side.points[0])).toEqual(ends);
    }
  });
});

test('each anchor selects its own side and no other', () => {
  assertForScribbles((path) => {
    const analysis = analyseLoop(path);
    for (const { anchorSeq } of analysis.sides) {
      const { sides } = requireOutline(analysis, { gapAnchorSeqs: [anchorSeq] });
      expect(sides.filter((side) => side.isGap)).toMatchObject([{ anchorSeq }]);
    }
  });
});

test('moving, turning and mirroring a path does not change its fitted length', () => {
  assertForScribbles((path) => {
    const movedPath = path.map((point) => ({
      ...point,
      ...addPoints(rotatePoint({ x: point.x, z: -point.z }, 0.7), { x: 310, z: -45 }),
    }));
    for (const analyse of [analyseLine, analyseLoop]) {
      expect(fitOutline(analyse(movedPath)).lengthM).toBeCloseTo(
        fitOutline(analyse(path)).lengthM,
        3,
      );
    }
  });
});
