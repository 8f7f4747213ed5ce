import { createBitmap } from '../bitmap';

export const WHITE = [255, 255, 255, 255];
export const RED = [255, 0, 0, 255];

/** What `draw(canvas)` paints on a transparent bitmap. */
export function pixelsOf(Skia, { width, height = width }, draw) {
  const bitmap = createBitmap(Skia, width, height);
  draw(bitmap.canvas);
  const image = bitmap.snapshot();
  const bytes = image.readPixels();
  image.dispose();
  bitmap.dispose();
  const at = (x, y) => {
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...bytes.subarray(start, start + 4)];
  };
  return { bytes, at, alphaAt: (x, y) => at(x, y)[3] };
}

/** How many pixels differ by more than `tolerance` in some channel. */
export function countDifferences({ bytes: a }, { bytes: b }, tolerance = 0) {
  const { abs } = Math;
  const [wordsA, wordsB] = [a, b].map(
    (bytes) => new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4),
  );
  let count = 0;
  for (let pixel = 0; pixel < wordsA.length; pixel++) {
    if (wordsA[pixel] === wordsB[pixel]) continue;
    if ([0, 1, 2, 3].some((channel) => abs(a[pixel * 4 + channel] - b[pixel * 4 + channel]) > tolerance))
      count++;
  }
  return count;
}

export const strokeOf = (tool, points, more) => ({
  id: tool,
  tool,
  color: '#FF0000',
  size: 20,
  points: points.map(([x, y], index) => [x, y, index * 16]),
  ...more,
});

/** Loops that cross themselves, with enough points for many pieces. */
export const loops = (count, { x, y, radius }) =>
  Array.from({ length: count }, (_, step) => [
    x + step / 4 + Math.cos(step / 9) * radius,
    y + Math.sin(step / 9) * radius,
  ]);
