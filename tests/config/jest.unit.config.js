const { createNodeProject, createPlatformProject, rootDir } = require('./jest-projects');

const SOURCE_DIRECTORIES =
  '<rootDir>/{components,constants,contexts,dev,domain,functions,hooks,locales,scripts,services,stores,utils}';

// A .test.ts file runs in Node. A .test.tsx file needs React Native or Expo modules, and runs on both presets.
module.exports = {
  rootDir,
  testTimeout: 30_000,
  projects: [
    createNodeProject('node', [`${SOURCE_DIRECTORIES}/**/*.test.ts`]),
    ...['ios', 'android'].map((platform) => createPlatformProject(platform, [`${SOURCE_DIRECTORIES}/**/*.test.tsx`])),
  ],
};
