import { CANVAS_SIZE } from '@shared-drawing/protocol';
import { OutOfMemoryError, createBitmap } from '../bitmap';
import { AlphaType, ColorType } from '../skiaEnums';

// A grid is rows of the page as one Int32Array of premultiplied RGBA, alpha in the top byte, framed by
// walls so that no loop checks a bound. No real pixel has colour without alpha, which leaves those
// values free for walls and marks.

export const FRAME = 4;
export const STRIDE = CANVAS_SIZE + 2 * FRAME;

/** Values from 1 up to this one, exclusive, mark a pixel as found. */
export const WALL = 0xffffff;
export const FOUND = 1;

export const isFound = (value) => value > 0 && value < WALL;

/** From a pixel to its neighbour on the right, below, on the left and above. */
export const STEPS = [1, STRIDE, -1, -STRIDE];

/** `band` is `{top, bottom}`: the rows of the page that a grid holds. */
export const WHOLE_PAGE = { top: 0, bottom: CANVAS_SIZE };

export const indexAt = (x, y) => (y + FRAME) * STRIDE + x + FRAME;
export const columnAt = (index) => (index % STRIDE) - FRAME;
export const rowAt = (index) => Math.floor(index / STRIDE) - FRAME;

const heightOf = (band) => band.bottom - band.top + 2 * FRAME;

function frame(grid) {
  grid.fill(WALL, 0, FRAME * STRIDE);
  for (let rowStart = FRAME * STRIDE; rowStart < grid.length; rowStart += STRIDE) {
    grid.fill(WALL, rowStart - FRAME, rowStart + FRAME);
  }
  return grid.fill(WALL, grid.length - FRAME * STRIDE);
}

export const blankGrid = (band) => frame(new Int32Array(heightOf(band) * STRIDE));

/** The pixels that `draw(canvas)` paints in page coordinates. */
export function readGrid(Skia, band, draw) {
  const size = { width: STRIDE, height: heightOf(band) };
  const { canvas, dispose } = createBitmap(Skia, size.width, size.height);
  try {
    canvas.translate(FRAME, FRAME - band.top);
    draw(canvas);
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
    const bytes = canvas.readPixels(0, 0, { ...size, ...format });
    if (!bytes) throw new OutOfMemoryError();
    return frame(new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4));
  } finally {
    dispose();
  }
}

/** A channel (shift 0, 8 or 16) as it shows on white paper. */
export const shownChannel = (pixel, shift) => ((pixel >> shift) & 255) + 255 - (pixel >>> 24);

export const hexOf = (pixel) =>
  `#${[0, 8, 16].map((shift) => shownChannel(pixel, shift).toString(16).padStart(2, '0')).join('')}`;
