import { CANVAS_SIZE } from '@shared-drawing/protocol';
import { createBitmap, PAPER, TRANSPARENT } from './bitmap';
import { overlaps } from './boxes';
import { paintStrokesInSteps } from './brushes';
import { recordSketch } from './render/sketchLayer';
import { finishInSlices } from './steps';

export { OutOfMemoryError } from './bitmap';

// Painting block by block keeps each step short, and spares a second bitmap of the full size.
const BLOCK = 1024;

function* paintBlock(Skia, canvas, { strokes, lines, scale, side, x, y }) {
  const box = { left: x / scale, top: y / scale, right: (x + side) / scale, bottom: (y + side) / scale };
  canvas.clear(TRANSPARENT);
  canvas.save();
  canvas.translate(-x, -y);
  canvas.scale(scale, scale);
  yield* paintStrokesInSteps(Skia, canvas, strokes, (piece) => overlaps(piece, box));
  if (lines) canvas.drawPicture(lines);
  canvas.restore();
}

function* pngSteps(Skia, { strokes, sketch, size }) {
  const side = Math.min(size, BLOCK);
  const scale = size / CANVAS_SIZE;
  let picture, block, lines;
  try {
    picture = createBitmap(Skia, size, size);
    block = createBitmap(Skia, side, side);
    lines = sketch && recordSketch(Skia, sketch);
    picture.canvas.clear(Skia.Color(PAPER));
    for (let y = 0; y < size; y += side) {
      for (let x = 0; x < size; x += side) {
        yield* paintBlock(Skia, block.canvas, { strokes, lines, scale, side, x, y });
        const image = block.snapshot();
        picture.canvas.drawImage(image, x, y);
        image.dispose();
        yield;
      }
    }
    return picture.toPng();
  } finally {
    [picture, block, lines].forEach((resource) => resource?.dispose());
  }
}

/** A PNG of `size` by `size` pixels, painted from vectors. Rejects once `signal` is aborted. */
export const renderPng = (Skia, { signal, ...artwork }) => finishInSlices(pngSteps(Skia, artwork), signal);
