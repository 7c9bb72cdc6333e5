const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * AsyncStorage on Android stops at 6 MB, less than the maps and history of a few robots.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return gradle;
  });
