const resolveReactNativeModule = require('react-native/jest/resolver');

// These packages talk to the emulators from Node, so their React Native and browser builds cannot run here.
const NODE_PACKAGE_PATTERN = /^(firebase|@firebase\/|axios|jose|uuid|@google-cloud\/|@grpc\/)/;

module.exports = function resolveModule(request, options) {
  const conditions = NODE_PACKAGE_PATTERN.test(request) ? ['node', 'require', 'default'] : options.conditions;
  // react-native-worklets documents this for Jest: its .native files need the native runtime.
  const isWorklets = options.basedir.includes('react-native-worklets') || request.includes('react-native-worklets');
  const extensions = isWorklets
    ? options.extensions?.filter((extension) => !extension.includes('native'))
    : options.extensions;
  return resolveReactNativeModule(request, { ...options, conditions, extensions });
};
