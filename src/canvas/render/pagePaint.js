import { CANVAS_SIZE, LIMITS } from '@shared-drawing/protocol';
import { createPaintLayer } from './paintLayer';

export const PAGE_GRID = {
  left: 0,
  top: 0,
  scale: 1,
  width: CANVAS_SIZE,
  height: CANVAS_SIZE,
  isShownSmaller: true,
};

// The checkpoint stays below all that two people taking turns can undo.
const CHECKPOINT_LAG = 2 * LIMITS.undoSteps;
const CHECKPOINT_STRIDE = 8;

/** The whole page's committed paint, and an older copy of it from which undo repaints. */
export function createPagePaint(Skia) {
  const layer = createPaintLayer(Skia, PAGE_GRID);
  const checkpoint = createPaintLayer(Skia, PAGE_GRID);

  // After a change below the checkpoint: the start of `strokes` that is most like what it holds.
  function revisedCheckpoint(strokes) {
    const held = new Set(checkpoint.strokes.map(({ id }) => id));
    return strokes.slice(0, strokes.findLastIndex(({ id }) => held.has(id)) + 1);
  }

  return {
    layer,

    *update(strokes) {
      const settled = strokes.length - CHECKPOINT_LAG;
      // On opening, or in a big sync, the checkpoint lies on the way and so comes free.
      if (settled > layer.strokes.length) yield* checkpoint.update(strokes.slice(0, settled));
      else if (!checkpoint.leadsTo(strokes)) yield* checkpoint.update(revisedCheckpoint(strokes));
      yield* layer.update(strokes, checkpoint);
    },

    /** Steps that move the checkpoint on a little, if it has fallen behind. */
    planCheckpoint() {
      const next = checkpoint.strokes.length + CHECKPOINT_STRIDE;
      return next <= layer.strokes.length - CHECKPOINT_LAG && checkpoint.update(layer.strokes.slice(0, next));
    },

    bytes: () => layer.tiles.bytes() + checkpoint.tiles.bytes(),

    dispose() {
      layer.tiles.dispose();
      checkpoint.tiles.dispose();
    },
  };
}
