const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@noble',
  '@sayem314',
  'get-port',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
];

module.exports = {
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['src', 'test', 'dev'],
      testPathIgnorePatterns: ['<rootDir>/test/contract/'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./test/jestSetup.ts'],
      transformIgnorePatterns,
    },
    // Talks to the real server, so it needs real timers and the Node builds of axios and ws.
    {
      displayName: 'contract',
      roots: ['test/contract'],
      transformIgnorePatterns,
    },
  ],
  testTimeout: 60_000,
  // Each screen test loads the whole app, so a worker's heap grows until it is replaced.
  workerIdleMemoryLimit: '1GB',
};
