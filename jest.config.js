// Screen tests and the tests of Expo adapters run under both presets; all others run on plain Node.
const PLATFORM_TESTS = ['**/*.test.tsx', '**/expo*.test.ts'];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
};

module.exports = {
  // The first test of a screen file includes compiling the app.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'Node',
      testMatch: ['**/*.test.ts', ...PLATFORM_TESTS.map((pattern) => `!${pattern}`)],
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      preset: `jest-expo/${platform}`,
      testMatch: PLATFORM_TESTS,
      setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, '<rootDir>/test/setup/native.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@gorhom|nativewind|standard-navigation))',
        '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
      ],
    })),
  ],
};
