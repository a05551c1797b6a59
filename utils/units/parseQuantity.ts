import type { Unit } from './conversions';
import { FOOT, INCH } from './conversions';
import type { Formatter } from './formatter';
import type { QuantityRule } from './quantityRules';

export type ParsedQuantity = { value: number } | { error: string };

/** A fraction such as "6 1/2", or a decimal, followed by an optional unit. */
const TERM_PATTERN = /((?:\d+ )?\d+\/\d+|[\d.,]*\d[.,]?) ?(.*?)(?=\d| [.,]\d|$)/g;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+)\/(\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** The keypad of a locale such as Arabic types that locale's own digits and decimal mark. */
function convertToLatinDigits(text: string, formatter: Formatter): string {
  let latinText = text.replaceAll('٫', '.');
  for (let digit = 0; digit <= 9; digit++) {
    latinText = latinText.replaceAll(formatter.formatPlainNumber(digit), String(digit));
  }
  return latinText;
}

function normaliseText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC').replace('⁄', '/')}`)
    .replace(/[！-～]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .toLowerCase()
    .replace(/(\d)-(?=\d+\/)/g, '$1 ')
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?([.,/]) ?(?=\d)/g, '$1$2')
    .trim()
    .replace(/(m|ft|yd)3$/, '$1³');
}

function parseNumber(text: string, decimalSeparator: string): ParsedQuantity {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    return { value: Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]) };
  }
  const separator = THOUSANDS_PATTERN.exec(text)?.[1];
  if (separator && separator !== decimalSeparator) {
    const whole = text.replace(separator, '');
    const decimal = text.replace(separator, decimalSeparator);
    return { error: `${text} could mean ${whole} or ${decimal}. Type one of those.` };
  }
  const value = Number(text.replace(',', '.'));
  return Number.isNaN(value)
    ? { error: 'Use one decimal mark and no thousands marks.' }
    : { value };
}

function sumTerms(text: string, rule: QuantityRule, formatter: Formatter): ParsedQuantity {
  let total = 0;
  let previousUnit: Unit | undefined;
  for (const [, numberText, suffix] of text.matchAll(TERM_PATTERN)) {
    const unitText = suffix.replace(/[ .,-]+$/, '');
    const impliedUnit = previousUnit ? INCH : rule.defaultUnits[formatter.unitSystem];
    const unit = unitText
      ? rule.spellings.find(([pattern]) => pattern.test(unitText))?.[1]
      : impliedUnit;
    if (!unit) return { error: `“${unitText}” isn't a unit that works here.` };
    if (previousUnit && !(previousUnit === FOOT && unit === INCH)) {
      return { error: 'Enter one number, or feet and then inches.' };
    }
    const number = parseNumber(numberText, formatter.decimalSeparator === ',' ? ',' : '.');
    if ('error' in number) return number;
    total += number.value * unit.size;
    previousUnit = unit;
  }
  return { value: total };
}

/** Parses text such as "0,5", "75 mm" or "5 ft 6 in" to SI units. Errors are for the user. */
export function parseQuantity(
  typedText: string,
  rule: QuantityRule,
  formatter: Formatter,
): ParsedQuantity {
  const text = normaliseText(convertToLatinDigits(typedText, formatter));
  if (/^[-−]/.test(text)) return { error: "It can't be negative." };
  if (!/^[.,]?\d/.test(text)) return { error: 'Enter a number.' };
  if (/\d \d+(?![\d/])/.test(text)) return { error: 'There is a space inside the number.' };

  const parsed = sumTerms(text, rule, formatter);
  if ('error' in parsed || (parsed.value >= rule.min && parsed.value <= rule.max)) return parsed;

  // The limits are rounded inwards, so that typing a displayed limit is accepted.
  const { size, symbol } = rule.defaultUnits[formatter.unitSystem];
  const min = formatter.formatPlainNumber(Math.ceil((rule.min / size) * 100) / 100);
  const max = formatter.formatPlainNumber(Math.floor(rule.max / size));
  return { error: `It must be from ${min} to ${max} ${symbol}.` };
}
