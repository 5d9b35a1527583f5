const ALL_TESTS = ['<rootDir>/test/**/*.test.js'];
const ACCEPTANCE_TESTS = ['<rootDir>/test/routes/acceptance.test.js'];
const TIME_TESTS = ['<rootDir>/test/routes/time.test.js'];
const NATIVE_TEST_DIRECTORY = '<rootDir>/test/native/';

function defineProject(platform, timeZone, testMatch) {
  return {
    displayName: `${platform} ${timeZone}`,
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    testMatch,
    testPathIgnorePatterns: [NATIVE_TEST_DIRECTORY],
  };
}

module.exports = {
  // The first route test of a run compiles the whole app.
  testTimeout: 180_000,
  projects: [
    defineProject('ios', 'America/Los_Angeles', ALL_TESTS),
    defineProject('android', 'Pacific/Guam', ALL_TESTS),
    defineProject('ios', 'Europe/Berlin', ACCEPTANCE_TESTS),
    defineProject('android', 'America/New_York', [...ACCEPTANCE_TESTS, ...TIME_TESTS]),
    { displayName: 'native', testMatch: [`${NATIVE_TEST_DIRECTORY}*.test.js`], transform: {} },
  ],
};
