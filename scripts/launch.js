// Every npm script starts here. `node scripts/launch.js FILE [args]` sets up whatever a fresh copy
// lacks and then runs FILE. Keep this file and scripts/setup/{node,packages}.js working on old Nodes.
const path = require('node:path');
const { ensureNode } = require('./setup/node');
const { ensurePackages } = require('./setup/packages');
const { ROOT, run, supervise } = require('./support/programs');

try {
  const node = ensureNode();
  process.env.PATH = path.dirname(node) + path.delimiter + process.env.PATH;
  ensurePackages();
  run(node, [path.join(ROOT, 'scripts/setup/generatedFiles.js')]);
  supervise([{ program: node, args: process.argv.slice(2) }]);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
