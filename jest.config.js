const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// These packages ship only as ES modules, so Babel must transform them.
const esModulePackages = 'clipper2-ts|d3-random';
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${esModulePackages}|`),
);

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      moduleNameMapper,
      transformIgnorePatterns,
      // Global lookups are slow inside Jest's sandbox, and the geometry calls Math in tight loops.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      displayName: 'components',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/components/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/components/setup.ts'],
      moduleNameMapper: {
        ...moduleNameMapper,
        // Metro resolves this entry to its source. The compiled copy's worklets are not recognised.
        '^react-native-gesture-handler/(ReanimatedSwipeable)$':
          'react-native-gesture-handler/src/components/$1',
      },
      transformIgnorePatterns,
    },
  ],
};
