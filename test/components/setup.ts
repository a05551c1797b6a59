jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// Icons would otherwise load their font, and render again, after a test has ended.
jest.mock('expo-font', () => ({ isLoaded: () => true }));
