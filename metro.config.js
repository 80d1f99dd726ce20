const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// An optional dependency of react-native-paper, with a 1.3 MB font. The app gives Paper its own icon renderer.
config.resolver.blockList = [config.resolver.blockList, /@expo\/vector-icons\/MaterialCommunityIcons\.js$/].flat();

module.exports = config;
