const { availableParallelism } = require('node:os');

// These packages ship ES modules or Flow types, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@noble',
  '@reduxjs',
  '@scure',
  '@sentry',
  '@shopify',
  'gifted-charts-core',
  'immer',
  'node-pg-migrate',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];
const DEVICE_ADAPTER_TESTS = '<rootDir>/src/infrastructure/device/';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    // Metro bundles these sources. In the CommonJS builds a worklet captures all of React Native.
    moduleNameMapper: {
      '^(@gorhom/bottom-sheet|react-native-zoom-toolkit)$': '<rootDir>/node_modules/$1/src',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/removeApisMissingInHermes.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
    testMatch: ['<rootDir>/src/**/*.test.tsx', `${DEVICE_ADAPTER_TESTS}**/*.test.ts`],
  };
}

/** Runs the tests that depend on local time again in `timeZone`. */
function createTimeZoneProject(timeZone) {
  return {
    ...sharedOptions,
    displayName: timeZone,
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    testMatch: [
      '<rootDir>/src/domain/{calendar,reminders}/*.test.ts',
      '<rootDir>/src/domain/recognition/**/*Date*.test.ts',
      '<rootDir>/src/i18n/createLocalization.test.ts',
      '<rootDir>/test/support/TimeZoneEnvironment.test.ts',
    ],
  };
}

module.exports = {
  // Jest's default would leave one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,bench,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', DEVICE_ADAPTER_TESTS],
    },
    {
      ...sharedOptions,
      displayName: 'server',
      testMatch: ['<rootDir>/server/**/*.test.ts'],
    },
    ...['Pacific/Kiritimati', 'America/Los_Angeles', 'Europe/Paris'].map(createTimeZoneProject),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
