const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage caps its Android database at 6 MB, which ten years of data can exceed.
const DATABASE_SIZE_MB = 200;

module.exports = function withStorageCapacity(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
