const os = require('node:os');
const { run } = require('./programs');

const EXPO_CLI = require.resolve('expo/bin/cli');

// Expo's command line then asks Expo's servers nothing, and writes no TypeScript config.
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };

/** Runs `expo export` for production. Only its warnings and errors are shown. */
function exportApp(args, env) {
  // Left to itself, Metro uses one core of two.
  const workers = ['--max-workers', String(os.availableParallelism())];
  run(process.execPath, [EXPO_CLI, 'export', ...workers, ...args], {
    env: { ...process.env, ...EXPO_ENV, ...env, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

module.exports = { EXPO_CLI, EXPO_ENV, exportApp };
