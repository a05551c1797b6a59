import type { ScreenPoint, Size } from '@/types/geometry';

import type { SketchSide } from './sketchModel';
import type { Viewport } from './viewport';
import { convertToScreen } from './viewport';

export const LABEL_FONT_SIZE = 13;
const CHARACTER_WIDTH = 0.58 * LABEL_FONT_SIZE;
const LABEL_PADDING = 3;
export const SIDE_NUMBER_RADIUS = 8;
const LINE_CLEARANCE = SIDE_NUMBER_RADIUS + 1;
/** A side drawn shorter than this gets its label after zooming in. */
const MIN_DRAWN_LENGTH = 6;
const MAX_LABEL_COUNT = 60;

/** `x` and `y` are the centre. */
export type Box = ScreenPoint & Size;

export interface SideLabel extends Box {
  side: SketchSide;
  text: string;
  /** The side's midpoint. */
  anchor: ScreenPoint;
  hasRoomForNumber: boolean;
}

export function doBoxesOverlap(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
}

function isBoxVisible({ x, y, width, height }: Box, viewport: Viewport): boolean {
  return (
    Math.abs(x - viewport.width / 2) <= (viewport.width - width) / 2 &&
    Math.abs(y - viewport.height / 2) <= (viewport.height - height) / 2
  );
}

function getNumberBox({ midpoint }: SketchSide, viewport: Viewport): Box {
  const diameter = 2 * SIDE_NUMBER_RADIUS;
  return { ...convertToScreen(viewport, midpoint), width: diameter, height: diameter };
}

/** The positions outside and then inside the side's midpoint. */
function listCandidates(side: SketchSide, text: string, viewport: Viewport): SideLabel[] {
  const anchor = convertToScreen(viewport, side.midpoint);
  const width = text.length * CHARACTER_WIDTH + 2 * LABEL_PADDING;
  const height = LABEL_FONT_SIZE + 2 * LABEL_PADDING;
  const { normal } = side;
  const distance = LINE_CLEARANCE + (Math.abs(normal.x) * width + Math.abs(normal.z) * height) / 2;
  return [distance, -distance].map((offset) => ({
    side,
    text,
    anchor,
    hasRoomForNumber: side.lengthM * viewport.pointsPerMetre > 3.5 * SIDE_NUMBER_RADIUS,
    width,
    height,
    x: anchor.x + normal.x * offset,
    y: anchor.y + normal.z * offset,
  }));
}

/** Labels gaps first and then the longest sides. A label that would overlap is omitted. */
export function layOutSideLabels(
  sides: readonly SketchSide[],
  viewport: Viewport,
  reservedBoxes: readonly Box[],
  getText: (side: SketchSide) => string,
): SideLabel[] {
  const prioritisedSides = sides
    .filter((side) => side.lengthM * viewport.pointsPerMetre >= MIN_DRAWN_LENGTH || side.isGap)
    .filter((side) => isBoxVisible(getNumberBox(side, viewport), viewport))
    .sort((a, b) => Number(b.isGap) - Number(a.isGap) || b.lengthM - a.lengthM)
    .slice(0, MAX_LABEL_COUNT);

  const labels: SideLabel[] = [];
  for (const side of prioritisedSides) {
    const otherNumbers = prioritisedSides
      .filter((other) => other !== side)
      .map((other) => getNumberBox(other, viewport));
    const occupiedBoxes = [...reservedBoxes, ...otherNumbers, ...labels];
    const label = listCandidates(side, getText(side), viewport).find(
      (box) =>
        isBoxVisible(box, viewport) && !occupiedBoxes.some((other) => doBoxesOverlap(box, other)),
    );
    if (label) labels.push(label);
  }
  return labels;
}
