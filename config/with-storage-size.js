const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

/** Raises AsyncStorage's limit on Android. The default of 6 MB does not hold a collection of 2,000 recipes. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((item) => item.key !== SIZE_PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, SIZE_PROPERTY] };
  });
};
