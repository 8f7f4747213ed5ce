// Draws every sketch, a category to a row, into docs/images/sketches.png.
require('../bench/support/source');
const fs = require('node:fs');
const path = require('node:path');
const { PNG } = require('pngjs');
const { startSkia } = require('../test-support/skia');
const { buildSketches } = require('./build-sketches');

const OUTPUT = path.join(__dirname, '../docs/images/sketches.png');
const CELL = 256;
const GAP = 8;
const GREYSCALE = 0;
// Sixteen greys look as smooth as 256 at this size, and halve the file.
const GREY_STEP = 17;

async function drawContactSheet() {
  buildSketches();
  const { renderPng } = require('../src/canvas/renderPicture');
  const { CATEGORIES, sketches } = require('../src/sketches');
  const Skia = await startSkia();

  const rows = CATEGORIES.map((category) => sketches.filter((sketch) => sketch.category === category));
  const offsetOf = (index) => GAP + index * (CELL + GAP);
  const sheet = new PNG({
    width: offsetOf(Math.max(...rows.map((row) => row.length))),
    height: offsetOf(rows.length),
  });
  sheet.data.fill(Buffer.of(221, 221, 221, 255));

  for (const [row, inCategory] of rows.entries()) {
    for (const [column, sketch] of inCategory.entries()) {
      const cell = PNG.sync.read(Buffer.from(await renderPng(Skia, { strokes: [], sketch, size: CELL })));
      PNG.bitblt(cell, sheet, 0, 0, CELL, CELL, offsetOf(column), offsetOf(row));
    }
  }
  sheet.data = sheet.data.map((value) => Math.round(value / GREY_STEP) * GREY_STEP);
  fs.mkdirSync(path.dirname(OUTPUT), { recursive: true });
  fs.writeFileSync(
    OUTPUT,
    PNG.sync.write(sheet, { colorType: GREYSCALE, filterType: 0, deflateStrategy: 0 }),
  );
}

drawContactSheet();
