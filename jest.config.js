module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  // Whole-app tests render every screen on their path.
  testTimeout: 120000,
  // React Native's mocks record their arguments, which would keep every rendered tree alive.
  clearMocks: true,
  workerIdleMemoryLimit: '1GB',
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.(mp3|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|@react-navigation|react-native))',
  ],
};
