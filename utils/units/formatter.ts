import type { Settings, UnitSystem } from '@/types/settings';

import type { Unit } from './conversions';
import { AREA_UNITS, CENTIMETRE, INCH, LENGTH_UNITS, VOLUME_UNITS } from './conversions';

const MAX_DECIMALS = 8;
const VOLUME_DECIMALS = 2;
const INCHES_PER_FOOT = 12;

export type UnitSettings = Pick<Settings, 'unitSystem' | 'areaUnit' | 'decimals'>;

/** Converts stored SI values to text in the user's units and number format. */
export interface Formatter {
  unitSystem: UnitSystem;
  decimalSeparator: string;
  formatLength(lengthM: number): string;
  formatFeetAndInches(lengthM: number): string;
  /** In centimetres or inches. */
  formatShortLength(lengthM: number): string;
  formatArea(areaM2: number): string;
  formatVolume(volumeM3: number): string;
  /** Without grouping or trailing zeros, as a user would type it. */
  formatPlainNumber(value: number, maxDecimals?: number): string;
  formatPlainQuantity(value: number, unit: Unit): string;
  formatDate(isoDate: string): string;
}

function getDecimalsForTwoDigits(value: number): number {
  return Math.min(MAX_DECIMALS, 1 - Math.floor(Math.log10(Math.abs(value))));
}

export function formatDuration(durationS: number): string {
  const totalS = Math.floor(durationS);
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = padDigits(totalS % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function createFormatter(settings: UnitSettings, locale: string): Formatter {
  const { unitSystem, areaUnit, decimals } = settings;
  // Constructing an Intl formatter is slow, and the live screens format ten times a second.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  function formatNumber(value: number, maximumFractionDigits: number, isPlain = false): string {
    const key = `${maximumFractionDigits}:${isPlain}`;
    const numberFormat =
      numberFormats.get(key) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: isPlain ? 0 : maximumFractionDigits,
        maximumFractionDigits,
        useGrouping: !isPlain,
      });
    numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }

  /** A non-zero value below `smallValueLimit` gets two significant digits. */
  function formatQuantity(
    siValue: number,
    unit: Unit,
    unitDecimals: number,
    smallValueLimit = 0.5 / 10 ** unitDecimals,
  ): string {
    const value = siValue / unit.size;
    const isSmall = value !== 0 && Math.abs(value) <= smallValueLimit;
    const shownDecimals = Math.max(unitDecimals, isSmall ? getDecimalsForTwoDigits(value) : 0);
    return `${formatNumber(value, shownDecimals)} ${unit.symbol}`;
  }

  const formatPlainNumber = (value: number, maxDecimals = 3): string =>
    formatNumber(value, maxDecimals, true);

  return {
    unitSystem,
    decimalSeparator: formatNumber(0.5, 1).charAt(1),
    formatLength: (lengthM) => formatQuantity(lengthM, LENGTH_UNITS[unitSystem], decimals),
    formatFeetAndInches(lengthM) {
      const inchCount = Math.round(lengthM / INCH.size);
      if (inchCount < INCHES_PER_FOOT) return formatQuantity(lengthM, INCH, 0);
      const feet = formatNumber(Math.floor(inchCount / INCHES_PER_FOOT), 0);
      return `${feet} ft ${formatNumber(inchCount % INCHES_PER_FOOT, 0)} in`;
    },
    formatShortLength: (lengthM) =>
      unitSystem === 'metric'
        ? formatQuantity(lengthM, CENTIMETRE, 0)
        : formatQuantity(lengthM, INCH, 1),
    // One digit is too coarse for hectares and acres: 600 m² would read "0.1 ha".
    formatArea: (areaM2) => formatQuantity(areaM2, AREA_UNITS[areaUnit], decimals, 1),
    formatVolume: (volumeM3) => formatQuantity(volumeM3, VOLUME_UNITS[unitSystem], VOLUME_DECIMALS),
    formatPlainNumber,
    formatPlainQuantity: (value, unit) => `${formatPlainNumber(value / unit.size)} ${unit.symbol}`,
    formatDate: (isoDate) => dateFormat.format(new Date(isoDate)),
  };
}
