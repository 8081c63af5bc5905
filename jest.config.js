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
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpAndroid.ts'],
      // Toasts and animations use JavaScript timers, which must not fire between a test's steps.
      fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
      moduleNameMapper,
    },
  ],
};
