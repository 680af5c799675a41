const expoPreset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = ['d3-', 'internmap', '@noble', '@scure'].join('|');

const commonConfig = {
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

const nodeConfig = {
  ...commonConfig,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  setupFiles: ['<rootDir>/tests/support/setupProperties.ts'],
};

/** Runs the UI tests (`*.spec.tsx`) and the adapter tests on one platform's preset. */
function createPlatformProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.spec.tsx', '<rootDir>/tests/services/**/*.spec.ts'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.spec\\.`],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupNativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '75%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/tests/**/*.spec.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/(services|firebase|browser)/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...nodeConfig,
      displayName: 'browser',
      globalSetup: '<rootDir>/scripts/preview/buildPreview.ts',
      testMatch: ['<rootDir>/tests/browser/**/*.spec.ts'],
    },
    {
      ...nodeConfig,
      displayName: 'firebase',
      testMatch: ['<rootDir>/tests/firebase/**/*.spec.ts'],
    },
  ],
};
