const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, which about 1,000 visits would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter((entry) => entry.key !== key),
      { type: 'property', key, value: '1024' },
    ],
  }));
