const fs = require('node:fs');
const path = require('node:path');
const { ROOT, findProgram, run } = require('../support/programs');

const [OLDEST_MAJOR, OLDEST_MINOR] = [22, 13];
const FOLDER = path.join(ROOT, '.node');
const OWN_NODE = path.join(FOLDER, process.platform === 'win32' ? 'node.exe' : 'bin/node');

function isRecent(version) {
  const [major, minor] = version.split('.').map(Number);
  return major > OLDEST_MAJOR || (major === OLDEST_MAJOR && minor >= OLDEST_MINOR);
}

/** The path of a Node that can run the project: this one, or one from conda-forge kept in .node/. */
function ensureNode() {
  if (isRecent(process.versions.node)) return process.execPath;
  if (fs.existsSync(OWN_NODE)) return OWN_NODE;

  const need = `Shared Drawing needs Node ${OLDEST_MAJOR}.${OLDEST_MINOR} or later, and this is ${process.version}.`;
  const conda = findProgram('micromamba', 'mamba', 'conda');
  if (!conda) throw new Error(`${need} Install it from https://nodejs.org and try again.`);

  console.log(`${need} Putting a newer one in .node/…`);
  fs.rmSync(FOLDER, { recursive: true, force: true });
  run(conda, ['create', '-qy', '-p', FOLDER, '--override-channels', '-c', 'conda-forge', 'nodejs=24']);
  return OWN_NODE;
}

module.exports = { ensureNode };
