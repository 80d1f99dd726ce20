const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const sharedOptions = {
  rootDir,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/browser/dist', '<rootDir>/dist'],
};

// Packages that are published only as ES modules.
const ESM_PACKAGES = '@noble|@scure|p-limit|yocto-queue';
const REACT_NATIVE_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|@notifee|color';

function createNodeProject(displayName, testMatch, setupFilesAfterEnv = []) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    setupFilesAfterEnv,
    testEnvironment: 'node',
    transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
  };
}

function createPlatformProject(platform, testMatch, setupFilesAfterEnv = []) {
  return {
    ...sharedOptions,
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/tests/config/jest-resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/config/mock-native-modules.ts', ...setupFilesAfterEnv],
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES}|${REACT_NATIVE_PACKAGES})`],
  };
}

module.exports = { createNodeProject, createPlatformProject, rootDir };
