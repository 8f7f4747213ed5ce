import { CANVAS_SIZE } from '@shared-drawing/protocol';
import { PAGE, toRect } from '../boxes';
import { ClipOp, FilterMode, MipmapMode } from '../skiaEnums';

const BAND = CANVAS_SIZE / 4;

/**
 * The saved picture of a page, shown until its strokes are painted. It gives way a band at a time,
 * because sending the whole page to the GPU in one frame would freeze the screen.
 */
export function createPlaceholder() {
  let image = null;
  let top = 0;

  function set(latest) {
    image?.dispose();
    image = latest;
  }

  function drawImage(canvas) {
    const scale = CANVAS_SIZE / image.width();
    canvas.scale(scale, scale);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  }

  function drawClipped(canvas, clipOp, draw) {
    canvas.save();
    canvas.clipRect(toRect({ ...PAGE, top }), clipOp, false);
    draw(canvas);
    canvas.restore();
  }

  return {
    set,
    isShown: () => Boolean(image),

    giveWay({ atOnce }) {
      top = atOnce ? CANVAS_SIZE : top + BAND;
      if (top >= CANVAS_SIZE) set(null);
    },

    /** Draws what is left of the picture, and has `drawPaint` draw the rest of the page. */
    draw(canvas, drawPaint) {
      if (!image) return drawPaint();
      drawClipped(canvas, ClipOp.Intersect, drawImage);
      drawClipped(canvas, ClipOp.Difference, drawPaint);
    },

    dispose: () => set(null),
  };
}
