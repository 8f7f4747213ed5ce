import { createBitmap } from './bitmap';

/** A large picture that is pasted together from opaque blocks and then encoded. */
export function createPngSheet(Skia, size) {
  const { canvas, toPng, dispose } = createBitmap(Skia, size, size);
  return { paste: (image, x, y) => canvas.drawImage(image, x, y), toPng, dispose };
}
