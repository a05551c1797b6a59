import { addWaste, countBags, countFence } from '@/measure/quantities';
import type { MaterialInputs } from '@/types/materials';
import type { Outline } from '@/types/outline';
import { LENGTH_UNITS } from '@/utils/units/conversions';
import type { Formatter } from '@/utils/units/formatter';
import { BAG_VOLUME_RULE, FILL_DEPTH_RULE } from '@/utils/units/quantityRules';

import { formatCount } from './count';

const LENGTH_ERROR = 0.03;

export type Material = keyof MaterialInputs;

export const MATERIAL_LABELS: Record<Material, string> = {
  fence: 'Fence',
  fill: 'Fill',
  cover: 'Cover',
  edging: 'Edging',
};

export interface QuantityText {
  material: Material;
  amount: string;
  /** The inputs, such as "2.4 m panels". */
  basis: string;
  arithmetic: string[];
  /** The amount if lengths are 3% shorter, and 3% longer. */
  range: [string, string];
}

function describeAmounts(
  formatAmount: (lengthScale: number) => string,
): Pick<QuantityText, 'amount' | 'range'> {
  return {
    amount: formatAmount(1),
    range: [formatAmount(1 - LENGTH_ERROR), formatAmount(1 + LENGTH_ERROR)],
  };
}

function formatFence(counts: { panelCount: number; postCount: number }): string {
  return `${formatCount(counts.panelCount, 'panel')}, ${formatCount(counts.postCount, 'post')}`;
}

function describeFence(
  { sides }: Outline,
  panelWidthM: number,
  formatter: Formatter,
): QuantityText {
  const unit = LENGTH_UNITS[formatter.unitSystem];
  const width = formatter.formatPlainQuantity(panelWidthM, unit);
  return {
    material: 'fence',
    ...describeAmounts((scale) => formatFence(countFence(sides, panelWidthM, scale))),
    basis: `${width} panels`,
    arithmetic: countFence(sides, panelWidthM).runs.map((run) => {
      const length = `${formatter.formatPlainNumber(run.lengthM / unit.size, 2)} ${unit.symbol}`;
      return `Side ${run.sideIndex + 1}: ${length} ÷ ${width} → ${formatFence(run)}`;
    }),
  };
}

function describeFill(
  areaM2: number,
  { depthM, bagVolumeM3 }: NonNullable<MaterialInputs['fill']>,
  { unitSystem, formatPlainQuantity, formatArea, formatVolume }: Formatter,
): QuantityText {
  const getVolume = (scale: number): number => areaM2 * scale ** 2 * depthM;
  const depth = formatPlainQuantity(depthM, FILL_DEPTH_RULE.defaultUnits[unitSystem]);
  const loose: QuantityText = {
    material: 'fill',
    ...describeAmounts((scale) => formatVolume(getVolume(scale))),
    basis: `${depth} deep`,
    arithmetic: [`${formatArea(areaM2)} × ${depth} = ${formatVolume(getVolume(1))}`],
  };
  if (bagVolumeM3 === null) return loose;

  const bagSize = formatPlainQuantity(bagVolumeM3, BAG_VOLUME_RULE.defaultUnits[unitSystem]);
  const formatBags = (scale: number): string =>
    formatCount(countBags(getVolume(scale), bagVolumeM3), 'bag');
  return {
    material: 'fill',
    ...describeAmounts((scale) => `${formatVolume(getVolume(scale))}, ${formatBags(scale)}`),
    basis: `${loose.basis}, ${bagSize} bags`,
    arithmetic: [...loose.arithmetic, `${loose.amount} ÷ ${bagSize} → ${formatBags(1)}`],
  };
}

function describeAllowance(
  material: 'cover' | 'edging',
  measuredAmount: number,
  wastePercent: number,
  formatter: Formatter,
): QuantityText {
  const formatAmount = material === 'cover' ? formatter.formatArea : formatter.formatLength;
  const dimensionCount = material === 'cover' ? 2 : 1;
  const total = addWaste(measuredAmount, wastePercent);
  const waste = `${formatter.formatPlainNumber(wastePercent)}%`;
  return {
    material,
    ...describeAmounts((scale) => formatAmount(total * scale ** dimensionCount)),
    basis: `${waste} waste`,
    arithmetic: [`${formatAmount(measuredAmount)} + ${waste} = ${formatAmount(total)}`],
  };
}

export function describeQuantities(
  outline: Outline,
  { fence, fill, cover, edging }: MaterialInputs,
  formatter: Formatter,
): QuantityText[] {
  const { lengthM, areaM2 } = outline;
  const quantities: QuantityText[] = [];
  if (fence) quantities.push(describeFence(outline, fence.panelWidthM, formatter));
  if (fill && areaM2 !== null) quantities.push(describeFill(areaM2, fill, formatter));
  if (cover && areaM2 !== null) {
    quantities.push(describeAllowance('cover', areaM2, cover.wastePercent, formatter));
  }
  if (edging) quantities.push(describeAllowance('edging', lengthM, edging.wastePercent, formatter));
  return quantities;
}

export function summariseQuantity({ material, amount, basis }: QuantityText): string {
  return `${MATERIAL_LABELS[material]}: ${amount} (${basis})`;
}
