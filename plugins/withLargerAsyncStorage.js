const { AndroidConfig } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB, less than the strokes queued in a long spell offline.
const SIZE_IN_MB = '200';

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => SIZE_IN_MB }],
  'withLargerAsyncStorage',
);
