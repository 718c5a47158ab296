const SUPPORT_DIRECTORY = '<rootDir>/__tests__/support/jest';

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testEnvironment: `${SUPPORT_DIRECTORY}/environment.js`,
  setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setup.js`],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: `${SUPPORT_DIRECTORY}/globalSetup.mjs`,
  globalTeardown: `${SUPPORT_DIRECTORY}/globalTeardown.mjs`,
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
