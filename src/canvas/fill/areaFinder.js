import { CANVAS_SIZE } from '@shared-drawing/protocol';
import { createChore, finish } from '../steps';
import { coverSoftEdge } from './coverSoftEdge';
import { findFillAt, isAreaOf } from './earlierFill';
import { STRIDE, WALL, WHOLE_PAGE, blankGrid, columnAt, indexAt, readGrid, rowAt } from './grid';
import { bleeds, isSameRegion, regionFrom } from './region';
import { TOLERANCE, searchArea } from './searchArea';
import { createSketchAreas, readLinesInSteps } from './sketchAreas';
import { traceOutlines } from './traceOutlines';

// Large areas are slow to outline, and these points find them ahead of the first tap.
const PROBES = [0.02, 0.35, 0.65, 0.98].map((share) => share * CANVAS_SIZE);
const LARGE_AREA = CANVAS_SIZE ** 2 / 16;

const isOnPage = (x, y) => x >= 0 && y >= 0 && x <= CANVAS_SIZE && y <= CANVAS_SIZE;
const toPixel = (value) => Math.min(Math.floor(value), CANVAS_SIZE - 1);

/**
 * Turns taps into regions. `drawPaint(canvas)` draws `getStrokes()` in page coordinates.
 * A region is null off the page, or deep inside a sketch's solid black.
 */
export function createAreaFinder(Skia, { sketch, drawPaint, getStrokes }) {
  let sketchAreas = null;

  function* readSketch() {
    sketchAreas = createSketchAreas(yield* readLinesInSteps(Skia, sketch));
    for (const y of PROBES) {
      for (const x of PROBES) {
        yield;
        const spot = sketchSpotAt(x, y);
        if (!spot || spot.area.pixels <= LARGE_AREA) continue;
        yield;
        yield* wholeRegionOf(spot);
      }
    }
  }
  const preparation = createChore(() => sketch && !sketchAreas && readSketch());

  function sketchSpotAt(x, y) {
    if (!sketch || !isOnPage(x, y)) return null;
    while (!sketchAreas) preparation.step();
    return sketchAreas.nearestTo(toPixel(x), toPixel(y));
  }

  function* regionIn(grid, band, pageIndex) {
    const start = pageIndex - band.top * STRIDE;
    const oldColor = grid[start];
    const isBarePaper = oldColor >>> 24 <= TOLERANCE;
    const { runs, rim } = searchArea(grid, start);
    yield;
    const tap = { x: columnAt(pageIndex), y: rowAt(pageIndex), color: oldColor };
    const earlier = isBarePaper ? null : findFillAt(tap, getStrokes());
    // With the same region, this fill takes the earlier one's place behind the lines.
    if (earlier && bleeds(earlier.region) && isAreaOf(earlier, { grid, band, runs, rim }))
      return earlier.region;
    const bleed = isBarePaper && rim.some((at) => grid[at] !== WALL);
    const runStarts = runs.filter((_, i) => i % 2 === 0);
    const softEdge = isBarePaper ? [] : coverSoftEdge({ grid, band, rim }, { oldColor, earlier });
    const underLines = sketch ? sketchAreas.reachUnderLines(grid, band, rim) : [];
    yield;
    const borders = traceOutlines(grid, runStarts.concat(softEdge, underLines), band.top);
    yield;
    return regionFrom(borders, { bleed });
  }

  // Lines stop the search as walls, not as a colour, or a black fill would run along them.
  function* regionInSketch(grid, { area, index }) {
    const offset = area.band.top * STRIDE;
    for (const at of area.rim) grid[at - offset] = WALL;
    return yield* regionIn(grid, area.band, index);
  }

  function* wholeRegionOf(spot) {
    spot.area.region ??= yield* regionInSketch(blankGrid(spot.area.band), spot);
    return spot.area.region;
  }

  // Most colouring is fills alone. An area that is bare or was last filled whole has one colour.
  function isOneColor(spot) {
    const latest = getStrokes().findLast(
      ({ tool, points: [[x, y]] }) => tool !== 'fill' || sketchSpotAt(x, y)?.area === spot.area,
    );
    return !latest || (latest.tool === 'fill' && isSameRegion(latest.region, finish(wholeRegionOf(spot))));
  }

  return {
    /** Takes one short step of the work that a first tap would wait for; false if none was left. */
    prepare: preparation.step,

    /** The area of one colour around a point, bounded by sketch lines and paint. */
    fillRegionAt(x, y) {
      if (!sketch) {
        if (!isOnPage(x, y)) return null;
        const grid = readGrid(Skia, WHOLE_PAGE, drawPaint);
        return finish(regionIn(grid, WHOLE_PAGE, indexAt(toPixel(x), toPixel(y))));
      }
      const spot = sketchSpotAt(x, y);
      if (!spot) return null;
      if (isOneColor(spot)) return finish(wholeRegionOf(spot));
      return finish(regionInSketch(readGrid(Skia, spot.area.band, drawPaint), spot));
    },

    /** The area around a point bounded by sketch lines alone. */
    sketchRegionAt(x, y) {
      const spot = sketchSpotAt(x, y);
      return spot && finish(wholeRegionOf(spot));
    },

    dispose() {
      preparation.drop();
      sketchAreas = null;
    },
  };
}
