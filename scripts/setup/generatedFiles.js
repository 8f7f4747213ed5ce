// The files that the app needs and Git does not keep.
const fs = require('node:fs');
const path = require('node:path');
const { buildSketches } = require('../build-sketches');
const { ROOT } = require('../support/programs');

const source = require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm');
const copy = path.join(ROOT, 'public/canvaskit.wasm');

// A dev server may be sending the copy, so it is left alone while it is right.
if (!fs.existsSync(copy) || !fs.readFileSync(copy).equals(fs.readFileSync(source))) {
  fs.copyFileSync(source, copy);
}
buildSketches();
