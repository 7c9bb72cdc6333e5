const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks for the push entitlement, but every notification here is local.
 * List this plugin before that one: the first one listed has the last word.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
