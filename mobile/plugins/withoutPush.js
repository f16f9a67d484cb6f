const { withEntitlementsPlist } = require('expo/config-plugins')

/**
 * expo-notifications always claims Apple's push service, which local reminders do not need.
 * Plugins make their changes last to first, so app.json lists this one before it.
 */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment']
    return entitled
  })
}
