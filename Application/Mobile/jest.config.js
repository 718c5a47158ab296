const expoPreset = require('jest-expo/jest-preset');

const SUPPORT_DIRECTORY = '<rootDir>/__tests__/support/jest';

// modern-tar ships only ES modules, so it joins the packages that the preset transforms.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('/node_modules/', '/node_modules/(?!modern-tar/)'),
);

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testEnvironment: `${SUPPORT_DIRECTORY}/environment.js`,
  setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setup.js`],
  transformIgnorePatterns,
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: `${SUPPORT_DIRECTORY}/globalSetup.mjs`,
  globalTeardown: `${SUPPORT_DIRECTORY}/globalTeardown.mjs`,
  // With an empty cache, the first test also pays for transforming React Native.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
};
