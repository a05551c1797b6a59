import { IMPERIAL, METRIC } from '@/test/support/measurements';
import { createFormatter } from '@/utils/units/formatter';
import { parseQuantity } from '@/utils/units/parseQuantity';
import { BAG_VOLUME_RULE, PANEL_WIDTH_RULE } from '@/utils/units/quantityRules';

test.each([
  ['2.4', 2.4],
  ['0,5', 0.5],
  ['.5', 0.5],
  ['2,', 2],
  ['  2 , 4  m ', 2.4],
  ['0,125', 0.125],
  ['1.829', 1.829],
  ['240 CM', 2.4],
  ['1800mm', 1.8],
  ['6 ft.', 1.8288],
  ['２．４', 2.4],
])('in metric, "%s" is %d m', (text, expected) => {
  expect(parseQuantity(text, PANEL_WIDTH_RULE, METRIC)).toEqual({
    value: expect.closeTo(expected, 9),
  });
});

test.each([
  ['8', 96],
  ['7,5', 90],
  ['5 ft 6 in', 66],
  ['5ft6', 66],
  [`5'6"`, 66],
  [`5'-6"`, 66],
  ['5’ 6”', 66],
  ['5 feet, 6 inches', 66],
  [`5' 6 1/2"`, 66.5],
  ['6½', 78],
  ['7-1/2', 90],
  ['91-1/2"', 91.5],
  [`5' 6-1/2"`, 66.5],
  ['5 ft .5 in', 60.5],
  ['18 in', 18],
])('in imperial, "%s" is %d inches', (text, inches) => {
  expect(parseQuantity(text, PANEL_WIDTH_RULE, IMPERIAL)).toEqual({
    value: expect.closeTo(inches * 0.0254, 9),
  });
});

test.each([
  ['50', 0.05],
  ['0,6 m3', 0.6],
  ['2 cu ft', 0.0566],
])('a bag of "%s" is %d m³', (text, expected) => {
  expect(parseQuantity(text, BAG_VOLUME_RULE, METRIC)).toEqual({
    value: expect.closeTo(expected, 4),
  });
});

test.each([
  ['', 'Enter a number'],
  ['wide', 'Enter a number'],
  ['-2', "can't be negative"],
  ['2 kg', '“kg”'],
  ['1e3', '“e”'],
  ['1.2.3', 'one decimal mark'],
  ['5 6', 'space inside'],
  ['1,800', 'could mean 1800 or 1.800'],
  ['2 m 40', 'one number'],
  ['1-2', 'one number'],
  ['0', 'from 0.05 to 50 m'],
  ['1/0', 'from 0.05 to 50 m'],
])('"%s" is refused with "%s"', (text, cause) => {
  expect(parseQuantity(text, PANEL_WIDTH_RULE, METRIC)).toEqual({
    error: expect.stringContaining(cause),
  });
});

test.each(['de-DE', 'fr-FR', 'ar-EG', 'fa-IR', 'bn-BD'])(
  'a field reads back its own text in %s',
  (locale) => {
    const formatter = createFormatter(
      { unitSystem: 'metric', areaUnit: 'm2', decimals: 1 },
      locale,
    );
    expect(parseQuantity(formatter.formatPlainNumber(1.829), PANEL_WIDTH_RULE, formatter)).toEqual({
      value: 1.829,
    });
  },
);
