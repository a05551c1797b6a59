import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FiguresCard } from '@/components/result/FiguresCard';
import { createLineDraft } from '@/test/support/measurements';

import { renderInApp } from './renderInApp';

function renderLine(changes, settings?) {
  const { measurement } = createLineDraft('id', { lengthM: 10, ...changes });
  return renderInApp(<FiguresCard measurement={measurement} />, settings);
}

test('imperial adds feet and inches as a second line', async () => {
  await renderLine({}, { unitSystem: 'imperial' });
  expect(screen.getByLabelText('Length: 32.8 ft')).toBeOnTheScreen();
  expect(screen.getByText('32 ft 10 in')).toBeOnTheScreen();
});

test.each([
  ['low', 1],
  ['medium', 0],
])('a %s result recommends a re-walk %d times', async (confidenceLevel, expected) => {
  await renderLine({ confidenceLevel });
  expect(screen.queryAllByText('Re-walk recommended')).toHaveLength(expected);
});

test('the result is announced to screen readers', async () => {
  await renderLine({ lengthM: 12.3 });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Length 12.3 m. Confidence High (100/100).',
  );
});
