import { CANVAS_SIZE } from '@shared-drawing/protocol';
import { coverSoftEdge } from './coverSoftEdge';
import { STRIDE, WALL, WHOLE_PAGE, blankGrid, indexAt, readGrid } from './grid';
import { regionFrom } from './region';
import { TOLERANCE, searchArea } from './searchArea';
import { readSketchAreas } from './sketchAreas';
import { traceOutlines } from './traceOutlines';

const isOnPage = (x, y) => x >= 0 && y >= 0 && x <= CANVAS_SIZE && y <= CANVAS_SIZE;
const toPixel = (value) => Math.min(Math.floor(value), CANVAS_SIZE - 1);

/**
 * Turns taps into regions. `drawPaint(canvas)` draws `getStrokes()` in page coordinates.
 * A region is null off the page, or deep inside a sketch's solid black.
 */
export function createAreaFinder(Skia, { sketch, drawPaint, getStrokes }) {
  let sketchAreas = null;

  function loadSketchAreas() {
    if (sketch) sketchAreas ??= readSketchAreas(Skia, sketch);
    return sketchAreas;
  }

  const sketchAreaAt = (x, y) =>
    (isOnPage(x, y) && loadSketchAreas()?.nearestTo(toPixel(x), toPixel(y))) || null;

  function regionIn(grid, band, pageIndex) {
    const start = pageIndex - band.top * STRIDE;
    const oldColor = grid[start];
    const isBarePaper = oldColor >>> 24 <= TOLERANCE;
    const { runs, rim } = searchArea(grid, start);
    const bleed = isBarePaper && rim.some((at) => grid[at] !== WALL);
    const starts = runs
      .filter((_, i) => i % 2 === 0)
      .concat(
        isBarePaper ? [] : coverSoftEdge({ grid, band, rim }, { oldColor, start, strokes: getStrokes() }),
        sketch ? sketchAreas.reachUnderLines(grid, band, rim) : [],
      );
    return regionFrom(traceOutlines(grid, starts, band.top), { bleed });
  }

  // Lines stop the search as walls, not as a colour, or a black fill would run along them.
  function regionInSketch(grid, { area, index }) {
    const offset = area.band.top * STRIDE;
    for (const at of area.rim) grid[at - offset] = WALL;
    return regionIn(grid, area.band, index);
  }

  return {
    /** Does ahead of time the part of the first tap that does not depend on it. */
    prepare() {
      loadSketchAreas();
    },

    /** The area of one colour around a point, bounded by sketch lines and paint. */
    fillRegionAt(x, y) {
      if (!sketch) {
        if (!isOnPage(x, y)) return null;
        return regionIn(readGrid(Skia, WHOLE_PAGE, drawPaint), WHOLE_PAGE, indexAt(toPixel(x), toPixel(y)));
      }
      const spot = sketchAreaAt(x, y);
      return spot && regionInSketch(readGrid(Skia, spot.area.band, drawPaint), spot);
    },

    /** The area around a point bounded by sketch lines alone. */
    sketchRegionAt(x, y) {
      const spot = sketchAreaAt(x, y);
      if (!spot) return null;
      spot.area.region ??= regionInSketch(blankGrid(spot.area.band), spot);
      return spot.area.region;
    },

    dispose() {
      sketchAreas = null;
    },
  };
}
