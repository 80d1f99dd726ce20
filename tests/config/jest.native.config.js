const { createNodeProject } = require('./jest-projects');

module.exports = {
  ...createNodeProject('native', ['<rootDir>/tests/native/*.test.ts']),
  maxWorkers: 1,
  testTimeout: 900_000,
};
