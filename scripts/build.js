// `npm run build`: the browser app, for the server to serve from dist/.
const fs = require('node:fs');
const path = require('node:path');
const { exportApp } = require('./support/expo');
const { ROOT } = require('./support/programs');

const WEB_DIR = path.join(ROOT, 'dist');
const SOURCES = ['*.js', '*.json', '.env*', '{src,packages}/**/*.{js,cjs}', '{assets,public}/**'];

const changedAt = (file) => fs.statSync(path.resolve(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

function isBuildCurrent() {
  const builtAt = changedAt(path.join(WEB_DIR, 'index.html'));
  return fs.globSync(SOURCES, { cwd: ROOT }).every((file) => changedAt(file) < builtAt);
}

function build() {
  console.log('Building the browser app into dist/…');
  exportApp(['--platform', 'web', '--output-dir', WEB_DIR]);
}

if (require.main === module) build();

module.exports = { WEB_DIR, build, isBuildCurrent };
