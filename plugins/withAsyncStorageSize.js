const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises the size limit of AsyncStorage's Android database. The default of 6 MB is too small for
 * the offline cache of a large collection.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMegabytes: number }>}
 */
const withAsyncStorageSize = (config, { sizeInMegabytes }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });

module.exports = withAsyncStorageSize;
