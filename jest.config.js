const ES_MODULE_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@notifee',
  'expo.*',
  'immer',
  'react-redux',
  'uuid',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/test/{core,store,i18n,native}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/services/**/*.test.{ts,tsx}'],
      transformIgnorePatterns,
    },
  ],
};
