const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the entitlement that expo-notifications always adds. Local notifications do not need it,
 * and a personal Apple team cannot sign an app that has it. List this before expo-notifications,
 * because mods run in reverse order.
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
