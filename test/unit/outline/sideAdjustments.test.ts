import { NO_ADJUSTMENTS, requireOutline } from '@/dev/bench/accuracy/methods';
import { createRoute } from '@/dev/simulation/routes';
import { setSideGap, setSideOffset } from '@/measure/outline/sideAdjustments';

import { analyseLoop, fitOutline, tracePath } from './paths';

const path = tracePath(createRoute([3, 0], [8, 0], [8, 5], [0, 5], [0, 0], [3, 0]));
const analysis = analyseLoop(path);
const { anchorSeq } = analysis.sides[1];

test('a gap leaves its side out of the length', () => {
  const adjustments = setSideGap(analysis, NO_ADJUSTMENTS, anchorSeq, true);
  expect(fitOutline(analysis, adjustments).lengthM).toBeCloseTo(21);
});

test('a gap does not change the area', () => {
  const adjustments = setSideGap(analysis, NO_ADJUSTMENTS, anchorSeq, true);
  expect(fitOutline(analysis, adjustments).areaM2).toBeCloseTo(40);
});

test.each([0, 5, path.length - 5])('anchor %d selects the side that spans the start', (seq) => {
  const { sides } = requireOutline(analysis, { gapAnchorSeqs: [seq] });
  expect(sides.map((side) => side.isGap)).toEqual([true, false, false, false]);
});

test('clearing a gap removes every anchor on that side and no other', () => {
  const adjustments = { ...NO_ADJUSTMENTS, gapAnchorSeqs: [anchorSeq - 3, 5, anchorSeq + 3] };
  expect(setSideGap(analysis, adjustments, anchorSeq, false).gapAnchorSeqs).toEqual([5]);
});

test('a side offset replaces an earlier one on the same side', () => {
  const adjustments = {
    ...NO_ADJUSTMENTS,
    sideOffsets: [{ anchorSeq: anchorSeq + 3, offsetM: 1 }],
  };
  expect(setSideOffset(analysis, adjustments, anchorSeq, 2).sideOffsets).toEqual([
    { anchorSeq, offsetM: 2 },
  ]);
});

test('a side offset of 0 overrides the edge offset', () => {
  const adjustments = setSideOffset(analysis, { ...NO_ADJUSTMENTS, edgeOffsetM: 1 }, anchorSeq, 0);
  expect(fitOutline(analysis, adjustments).sides.map((side) => side.offsetM)).toEqual([1, 0, 1, 1]);
});

test('a null side offset removes the override', () => {
  const adjustments = setSideOffset(analysis, NO_ADJUSTMENTS, anchorSeq, 1);
  expect(setSideOffset(analysis, adjustments, anchorSeq, null)).toEqual(NO_ADJUSTMENTS);
});
