const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

const REMOTE_PUSH_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';

/**
 * Removes the remote push capability that expo-notifications declares.
 * Mods run in reverse order, so app.json lists this before expo-notifications.
 */
const withLocalNotificationsOnly = (config) =>
  withEntitlementsPlist(
    AndroidConfig.Permissions.withBlockedPermissions(config, [
      REMOTE_PUSH_PERMISSION,
    ]),
    (iosConfig) => {
      delete iosConfig.modResults['aps-environment'];
      return iosConfig;
    },
  );

module.exports = withLocalNotificationsOnly;
