const fs = require('node:fs');
const path = require('node:path');
const { EXPO_CLI, EXPO_ENV } = require('../../scripts/support/expo');
const { ROOT, run } = require('../../scripts/support/programs');

const DEFAULT_FOLDER = path.join(ROOT, '.expo/test-build');

// A developer's own server address and Sentry project stay out of the tests.
const NO_SETTINGS = { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SERVER_URL: '', EXPO_PUBLIC_SENTRY_DSN: '' };

/**
 * The folder of the exported browser app. It is built afresh, unless WEB_BUILD names a folder
 * that already holds a build. Child processes inherit the choice.
 */
function ensureWebBuild() {
  const named = process.env.WEB_BUILD;
  const folder = path.resolve(named || DEFAULT_FOLDER);
  if (!named || !fs.existsSync(path.join(folder, 'index.html'))) {
    run(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', folder], {
      env: { ...process.env, ...EXPO_ENV, ...NO_SETTINGS, NODE_ENV: 'production' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  process.env.WEB_BUILD = folder;
  return folder;
}

module.exports = { ensureWebBuild };
