const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };

// The file extension selects the project: `.test.ts` runs in plain Node, `.test.tsx` with React Native.
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/browser/'],
      moduleNameMapper,
    },
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.tsx'],
      // The preset's list, plus the libraries whose React Native builds are ES modules.
      transformIgnorePatterns: [
        '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|immer)',
        '/node_modules/@react-native/babel-preset/',
      ],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpAndroid.ts'],
      // Toasts and animations use JavaScript timers, which must not fire between a test's steps.
      fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
      moduleNameMapper,
    },
  ],
};
