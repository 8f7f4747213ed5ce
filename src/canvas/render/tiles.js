import { createBitmap, recordPicture } from '../bitmap';
import { encloses, intersect, isEmpty, overlaps, toRect, unite } from '../boxes';
import { BlendMode, ClipOp, FilterMode, MipmapMode } from '../skiaEnums';

const TILE = 256;
const BYTES_PER_PIXEL = 4;

/** The part of the canvas that a grid covers. A grid is `{left, top, scale, width, height}`. */
const boxOfGrid = ({ left, top, scale, width, height }) => ({
  left,
  top,
  right: left + width / scale,
  bottom: top + height / scale,
});

/**
 * A bitmap kept as small immutable images, so that a change copies and uploads only what it touches.
 * `grid.scale` is pixels per canvas unit; `grid.isShownSmaller` asks for mipmaps.
 */
export function createTiles(Skia, grid) {
  const { left, top, scale, width, height } = grid;
  const columns = Math.ceil(width / TILE);
  const allPixels = { left: 0, top: 0, right: width, bottom: height };
  const images = new Map();
  let picture = null;

  const pixelsOf = (box) =>
    intersect(allPixels, {
      left: Math.floor((box.left - left) * scale),
      top: Math.floor((box.top - top) * scale),
      right: Math.ceil((box.right - left) * scale),
      bottom: Math.ceil((box.bottom - top) * scale),
    });

  function pixelsOfTile(index) {
    const x = (index % columns) * TILE;
    const y = Math.floor(index / columns) * TILE;
    return intersect(allPixels, { left: x, top: y, right: x + TILE, bottom: y + TILE });
  }

  function tilesUnder(pixels) {
    const indexes = [];
    if (isEmpty(pixels)) return indexes;
    for (let row = Math.floor(pixels.top / TILE); row * TILE < pixels.bottom; row++) {
      for (let column = Math.floor(pixels.left / TILE); column * TILE < pixels.right; column++) {
        indexes.push(row * columns + column);
      }
    }
    return indexes;
  }

  // Replacing pixels is ten times quicker than blending them. A tile with no image is transparent.
  function copyTile(canvas, index, image) {
    const pixels = pixelsOfTile(index);
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    paint.setBlendMode(image ? BlendMode.Src : BlendMode.Clear);
    if (image) canvas.drawImage(image, pixels.left, pixels.top, paint);
    else canvas.drawRect(toRect(pixels), paint);
    paint.dispose();
  }

  function* copyTiles(canvas, source, indexes) {
    for (const index of indexes) {
      copyTile(canvas, index, source?.get(index));
      yield;
    }
  }

  function replace(fresh) {
    for (const [index, image] of fresh) {
      images.get(index)?.dispose();
      images.set(index, image);
    }
    fresh.clear();
    picture?.dispose();
    picture = null;
  }

  /**
   * Repaints `boxes` in steps and shows the result all at once. `paint(canvas, isWanted)` gives the
   * steps that paint, in canvas coordinates, over `base`: these tiles, others on this grid, or null.
   */
  function* repaint({ boxes, base, paint }) {
    const areas = boxes.map(pixelsOf).filter((pixels) => !isEmpty(pixels));
    if (areas.length === 0) return;
    const dirty = new Set(areas.flatMap(tilesUnder));
    const clip = areas.reduce(unite);
    const span = [...dirty].map(pixelsOfTile).reduce(unite);
    const clipBox = boxOfGrid({
      ...toRect(clip),
      left: left + clip.left / scale,
      top: top + clip.top / scale,
      scale,
    });
    const isWanted = (box) =>
      overlaps(box, clipBox) && tilesUnder(pixelsOf(box)).some((index) => dirty.has(index));

    const scratch = createBitmap(Skia, span.right - span.left, span.bottom - span.top);
    const { canvas } = scratch;
    const fresh = new Map();
    try {
      canvas.translate(-span.left, -span.top);
      yield* copyTiles(canvas, images, dirty);
      canvas.clipRect(toRect(clip), ClipOp.Intersect, false);
      if (base?.images !== images) yield* copyTiles(canvas, base?.images, dirty);
      canvas.scale(scale, scale);
      canvas.translate(-left, -top);
      yield* paint(canvas, isWanted);
      for (const index of dirty) {
        const rect = toRect(pixelsOfTile(index));
        fresh.set(index, scratch.snapshot({ ...rect, x: rect.x - span.left, y: rect.y - span.top }));
        yield;
      }
      replace(fresh);
    } finally {
      fresh.forEach((image) => image.dispose());
      scratch.dispose();
    }
  }

  // Without anti-aliasing, neighbours share their edge exactly at any zoom.
  function drawImages(canvas) {
    const mipmaps = grid.isShownSmaller ? MipmapMode.Nearest : MipmapMode.None;
    canvas.translate(left, top);
    canvas.scale(1 / scale, 1 / scale);
    for (const [index, image] of images) {
      const pixels = pixelsOfTile(index);
      canvas.drawImageOptions(image, pixels.left, pixels.top, FilterMode.Linear, mipmaps);
    }
  }

  return {
    grid,
    box: boxOfGrid(grid),
    images,
    repaint,
    /** Copies the pixels one for one onto an empty canvas. */
    copyTo: (canvas) => images.forEach((image, index) => copyTile(canvas, index, image)),
    draw(canvas) {
      picture ??= recordPicture(Skia, toRect(boxOfGrid(grid)), drawImages);
      canvas.drawPicture(picture);
    },
    bytes: () =>
      [...images.values()].reduce((sum, image) => sum + image.width() * image.height() * BYTES_PER_PIXEL, 0),
    dispose() {
      images.forEach((image) => image.dispose());
      images.clear();
      picture?.dispose();
      picture = null;
    },
  };
}

/** Draws `sharp` where it reaches and `whole` around it, as happens while the view moves. */
export function drawSharpest(canvas, visible, whole, sharp) {
  sharp?.draw(canvas);
  if (sharp && encloses(sharp.box, visible)) return;
  canvas.save();
  if (sharp) canvas.clipRect(toRect(sharp.box), ClipOp.Difference, false);
  whole.draw(canvas);
  canvas.restore();
}
