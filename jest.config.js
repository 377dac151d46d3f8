const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/phone/'],
      moduleNameMapper,
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
