const { withInfoPlist } = require('expo/config-plugins');

/** Prebuild applies the development client's plugin to every project in the workspace, but only dev/device links it. */
function withoutDevClientPermission(config) {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    delete plistConfig.modResults.NSBonjourServices;
    return plistConfig;
  });
}

module.exports = { withoutDevClientPermission };
