const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dev/.phones/', '<rootDir>/(dev/)?dist/'];

// On a phone these resolve to untranspiled sources or ES modules.
const PHONE_SOURCES = '@?react-native|@?expo|@react-navigation|standard-navigation|@reduxjs|react-redux|immer';

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: [require.resolve('./test/phone/support/importAsRequire')],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${PHONE_SOURCES})`, '/node_modules/@react-native/babel-preset/'],
  setupFiles: ['<rootDir>/dev/system/idleCallbackPolyfill.ts'],
  clearMocks: true,
  // Metro follows this package's "react-native" field, which Jest ignores.
  moduleNameMapper: { ...moduleNameMapper, '^react-native-pdf-renderer$': 'react-native-pdf-renderer/src' },
  modulePathIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  // The default is one worker on a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/phone/'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
