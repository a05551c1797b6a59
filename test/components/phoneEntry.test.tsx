import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createApp } from '@/app/createApp';
import { deviceServices } from '@/device/deviceServices';
import { arTracker } from '@/modules/ar-session';
import { tracePath } from '@/test/support/walks';

// The app on the phone's own services and React Native's native components, with only the native
// modules replaced. The browser tests cover neither.
jest.mock('@/modules/ar-session', () => ({
  ArCameraView: 'ArCameraView',
  arTracker: {
    ...jest.requireActual('@/utils/createEmitter').createEmitter(),
    getAvailability: async () => 'available',
    getPlanes: async () => [],
    start: jest.fn(),
    stop: jest.fn(),
  },
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function emitFrames(poses) {
  const projection = { scaleX: 2, scaleY: 1.5, offsetX: 0, offsetY: 0 };
  return act(async () => {
    for (const { tMs, x, y, z, orientation } of poses) {
      const tracking = { state: 'normal', reason: 'none', runId: 1 };
      arTracker.emit('onFrame', {
        ...tracking,
        timestampMs: 1000 + tMs,
        position: { x, y, z },
        orientation,
        projection,
      });
    }
  });
}

async function pressButton(name) {
  const button = (await screen.findAllByRole('button', { name, disabled: false })).at(-1);
  await act(async () => fireEvent.press(button));
}

test('a line goes from native frames to the share sheet and AsyncStorage', async () => {
  jest.useFakeTimers();
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const App = createApp(deviceServices);
  const [firstPose, ...laterPoses] = tracePath([0, 0], [4, 0]);
  render(<App />);

  await pressButton('Measure a line');
  await emitFrames([firstPose]);
  await pressButton('Start');
  await emitFrames(laterPoses);
  for (const name of ['Finish', 'Share', 'Share as text', 'Back', 'Save']) await pressButton(name);

  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining('Length: 13.1 ft') });
  expect(JSON.parse(await AsyncStorage.getItem('paceout:measurements')).measurements).toMatchObject(
    [{ name: 'Line 1', lengthM: expect.closeTo(4, 6) }],
  );
  expect(arTracker.stop).toHaveBeenCalledTimes(1);
});
