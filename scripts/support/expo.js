const EXPO_CLI = require.resolve('expo/bin/cli');

// Expo's command line then asks Expo's servers nothing, and writes no TypeScript config.
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };

module.exports = { EXPO_CLI, EXPO_ENV };
