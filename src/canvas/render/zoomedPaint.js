import { createChore } from '../steps';
import { createPaintLayer } from './paintLayer';

// Up to here the page's own bitmap is as sharp as the screen.
const SHARP_ENOUGH = 1.05;

/** When zoomed in: the strokes in view, painted again from vectors at the screen's resolution. */
export function createZoomedPaint(Skia, currentStrokes) {
  let layer = null;
  let wantedGrid = null;

  const followChore = createChore(
    () => layer && layer.strokes !== currentStrokes() && layer.update(currentStrokes()),
  );

  function show(next) {
    followChore.drop();
    layer?.tiles.dispose();
    layer = next;
  }

  function* sharpen() {
    const next = createPaintLayer(Skia, wantedGrid);
    try {
      while (next.strokes !== currentStrokes()) yield* next.update(currentStrokes());
      show(next);
    } finally {
      if (layer !== next) next.tiles.dispose();
    }
  }

  const sharpChore = createChore(() => wantedGrid && wantedGrid !== layer?.tiles.grid && sharpen());

  function lookAt(grid) {
    sharpChore.drop();
    wantedGrid = grid?.scale > SHARP_ENOUGH ? grid : null;
    if (!wantedGrid) show(null);
  }

  return { followChore, sharpChore, lookAt, layer: () => layer, dispose: () => lookAt(null) };
}
