const { CANVAS_SIZE } = require('@shared-drawing/protocol');
const { colord } = require('colord');
const { PNG } = require('pngjs');

// Per channel, of 255: enough for anti-aliasing to differ between two screens.
const TOLERANCE = 40;

const isAlike = (a, b) => a.every((channel, index) => Math.abs(channel - b[index]) <= TOLERANCE);

function channelsOf(color) {
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b];
}

/** A square of a PNG (all of it by default), read in canvas coordinates. */
function readPicture(pngBytes, square) {
  const png = PNG.sync.read(Buffer.from(pngBytes));
  const { left, top, size } = square ?? { left: 0, top: 0, size: png.width };
  const side = Math.floor(size);

  function pixel(column, row) {
    const start = ((Math.round(top) + row) * png.width + Math.round(left) + column) * 4;
    return png.data.subarray(start, start + 3);
  }

  const toPixels = (coordinate) => Math.min(side - 1, Math.floor((coordinate / CANVAS_SIZE) * size));
  const pixelAt = (x, y) => pixel(toPixels(x), toPixels(y));

  // The outermost pixels blend with the desk, so they are left out.
  function shareWhere(matches) {
    let count = 0;
    for (let row = 1; row < side - 1; row++) {
      for (let column = 1; column < side - 1; column++) if (matches(column, row)) count++;
    }
    return count / (side - 2) ** 2;
  }

  function shareOf(color) {
    const channels = channelsOf(color);
    return shareWhere((column, row) => isAlike(channels, pixel(column, row)));
  }

  return {
    pixel,
    colorAt: (x, y) => `#${pixelAt(x, y).toString('hex').toUpperCase()}`,
    isColorAt: (x, y, color) => isAlike(channelsOf(color), pixelAt(x, y)),
    isInkedAt: (x, y) => !isAlike(channelsOf('#FFFFFF'), pixelAt(x, y)),
    /** How much of the page has this colour, from 0 to 1. */
    shareOf,
    inkedShare: () => 1 - shareOf('#FFFFFF'),
    /** How much of the page differs from another picture of the same size, from 0 to 1. */
    differenceFrom: (other) =>
      shareWhere((column, row) => !isAlike(pixel(column, row), other.pixel(column, row))),
  };
}

module.exports = { readPicture };
