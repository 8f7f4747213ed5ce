import { PAGE } from '../boxes';
import { paintStrokesInSteps } from '../brushes';
import { extentOf } from '../brushes/pieces';
import { changedStrokes, commonStart } from './strokeDiff';
import { createTiles } from './tiles';

// Past this many changed strokes, working out where they lie costs more than it saves.
const MOST_TRACKED = 200;

const boxesOf = (strokes) =>
  strokes.length > MOST_TRACKED ? [PAGE] : strokes.flatMap((stroke) => extentOf(stroke).pieces);

/** Tiles that show a list of strokes, and follow it by repainting only where it has changed. */
export function createPaintLayer(Skia, grid) {
  const tiles = createTiles(Skia, grid);

  const layer = {
    tiles,
    strokes: [],

    /** Whether `strokes` is this layer's strokes and then, perhaps, more. */
    leadsTo: (strokes) => commonStart(layer.strokes, strokes) === layer.strokes.length,

    /** `checkpoint`, if given, is a layer on the same grid that leads to `strokes`. */
    *update(strokes, checkpoint) {
      const isBestStart = layer.leadsTo(strokes) && layer.strokes.length >= (checkpoint?.strokes.length ?? 0);
      const start = isBestStart ? layer : checkpoint;
      const remaining = strokes.slice(start?.strokes.length ?? 0);
      yield* tiles.repaint({
        boxes: boxesOf(isBestStart ? remaining : changedStrokes(layer.strokes, strokes)),
        base: start?.tiles,
        paint: (canvas, isWanted) => paintStrokesInSteps(Skia, canvas, remaining, isWanted),
      });
      layer.strokes = strokes;
    },
  };
  return layer;
}
