const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  // Timers then fire only inside `settle`, so no animation ends outside act().
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  // Metro takes the source too. In the compiled copy, Babel cannot find the gesture's worklets.
  moduleNameMapper: { '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2' },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = { testTimeout: 60_000, projects: [project('ios'), project('android')] };
