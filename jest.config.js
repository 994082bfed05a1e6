const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const commonOptions = {
  setupFilesAfterEnv: ['<rootDir>/test-support/failOnConsoleOutput.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
};

/** Screen tests (`.test.tsx`) and native adapter tests run once for each platform. */
function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/*.test.tsx', '<rootDir>/src/services/**/__tests__/*.test.ts'],
    testPathIgnorePatterns: [
      '/node_modules/',
      `\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test-support/mockNativeUi.ts',
    ],
    // The compiled builds of these libraries mix worklets and plain functions under Jest.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-reorderable-list$': 'react-native-reorderable-list/src/index.ts',
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['**/__tests__/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
