module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the react-native-paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
