const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement. List this before it, since later plugins run first. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
