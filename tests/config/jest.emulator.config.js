const { createNodeProject, createPlatformProject, rootDir } = require('./jest-projects');

const setupFiles = ['<rootDir>/tests/config/set-up-emulator-tests.ts'];

module.exports = {
  rootDir,
  // The tests share the emulators' clock, so they run one file at a time.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 90_000,
  projects: [
    createNodeProject('backend', ['<rootDir>/tests/{rules,functions,contracts}/**/*.test.ts'], setupFiles),
    ...['ios', 'android'].map((platform) =>
      createPlatformProject(platform, ['<rootDir>/tests/screens/**/*.test.tsx'], setupFiles),
    ),
  ],
};
