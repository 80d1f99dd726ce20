const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
};
