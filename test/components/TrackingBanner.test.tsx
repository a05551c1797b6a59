import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TrackingBanner } from '@/components/ar/TrackingBanner';

import { renderInApp } from './renderInApp';

test.each([
  ['tooFast', 'Too fast'],
  ['tooDark', 'Too dark'],
  ['lost', 'Tracking lost'],
])('%s is announced to screen readers', async (issue, expected) => {
  await renderInApp(<TrackingBanner tracking={{ state: 'walking', issue }} />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining(expected),
  );
});

test('a pause that cannot find its place offers to restart tracking', async () => {
  const restartTracking = jest.fn();
  await renderInApp(
    <TrackingBanner tracking={{ state: 'paused', issue: 'findingSurfaces', restartTracking }} />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Restart tracking' }));

  expect(restartTracking).toHaveBeenCalledTimes(1);
});
