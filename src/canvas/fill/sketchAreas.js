import { CANVAS_SIZE } from '@shared-drawing/protocol';
import { drawSketchLines } from '../sketchLines';
import { FOUND, STEPS, STRIDE, WALL, WHOLE_PAGE, indexAt, isFound, readGrid, rowAt } from './grid';
import { TOLERANCE, searchArea } from './searchArea';

// Lines are at least 5 pixels wide, so two areas can each reach this far under one and not meet.
const UNDER_LINE = 2;
const LONGEST_TIP = 64;
const TIP_WIDTH = 3;
const SOLID = 250;

const FARTHEST_TAP = 48;
const SLIVER_PIXELS = 24;

// The square of pixels `radius` away from a point, as far as it is on the page.
function* ringAround(x, y, radius) {
  for (let dy = -radius; dy <= radius; dy++) {
    const step = Math.abs(dy) === radius ? 1 : 2 * radius;
    for (let dx = -radius; dx <= radius; dx += step) {
      const onPage = Math.min(x + dx, y + dy) >= 0 && Math.max(x + dx, y + dy) < CANVAS_SIZE;
      if (onPage) yield { index: indexAt(x + dx, y + dy), distance: Math.hypot(dx, dy) };
    }
  }
}

function describeArea(runs) {
  const pairs = [];
  let pixels = 0;
  for (let i = 0; i < runs.length; i += 2) {
    pairs.push(runs[i]);
    pixels += runs[i + 1] - runs[i];
  }
  const firsts = Int32Array.from(pairs).sort();
  const reach = LONGEST_TIP + UNDER_LINE;
  const top = Math.max(0, rowAt(firsts[0]) - reach);
  const bottom = Math.min(CANVAS_SIZE, rowAt(firsts[firsts.length - 1]) + 1 + reach);
  return { runs, pixels, band: { top, bottom } };
}

/** The closed areas of a sketch, each searched when first touched. */
export function readSketchAreas(Skia, sketch) {
  const lines = readGrid(Skia, WHOLE_PAGE, (canvas) => drawSketchLines(Skia, canvas, sketch));
  // Once searched, an area's pixels in `lines` hold its number.
  const areas = [null];

  function areaHolding(index) {
    if (isFound(lines[index])) return areas[lines[index]];
    // The faint edge of a line counts as paper, and must not shift the colour that is searched for.
    lines[index] = 0;
    const { runs, rim } = searchArea(lines, index);
    for (let i = 0; i < runs.length; i += 2) lines.fill(areas.length, runs[i], runs[i + 1]);
    areas.push({ ...describeArea(runs), rim });
    return areas[areas.length - 1];
  }

  /** The pixel's own area or, from on a line, the nearest that is more than a sliver: `{area, index}`. */
  function nearestTo(x, y) {
    let best = null;
    for (let radius = 0; radius <= (best?.distance ?? FARTHEST_TAP); radius++) {
      for (const { index, distance } of ringAround(x, y, radius)) {
        if (lines[index] >>> 24 > TOLERANCE || distance >= (best?.distance ?? Infinity)) continue;
        const area = areaHolding(index);
        if (area.pixels > SLIVER_PIXELS) best = { area, index, distance };
      }
    }
    return best;
  }

  const isSolid = (index) => lines[index] >>> 24 >= SOLID;
  const isBetweenLines = (index, step) =>
    isSolid(index - TIP_WIDTH * step) && isSolid(index + TIP_WIDTH * step);
  const isUnderLine = (index) => lines[index] >>> 24 > TOLERANCE;

  // Soft edges break a tip into slivers of open paper, which belong to it. A larger area does not.
  function isInTip(index) {
    if (lines[index] === WALL || isSolid(index)) return false;
    if (!isBetweenLines(index, 1) && !isBetweenLines(index, STRIDE)) return false;
    return isUnderLine(index) || areaHolding(index).pixels <= SLIVER_PIXELS;
  }

  /**
   * Grows the found pixels of a band's grid to the ends of narrow tips, where the lines' soft edges stop
   * a search early, and then under the lines. Gives the pixels added.
   */
  function reachUnderLines(grid, band, rim) {
    const offset = band.top * STRIDE;
    const added = [];
    function grow(frontier, steps, allows) {
      const met = [];
      for (let step = 0, ring = frontier; step < steps && ring.length > 0; step++) {
        const next = [];
        for (const at of ring) {
          if (isFound(grid[at]) || !allows(at + offset)) continue;
          grid[at] = FOUND;
          added.push(at);
          next.push(at + STEPS[0], at + STEPS[1], at + STEPS[2], at + STEPS[3]);
        }
        met.push(next);
        ring = next;
      }
      return met;
    }
    const aroundTips = grow(rim, LONGEST_TIP, isInTip);
    grow(rim.concat(...aroundTips), UNDER_LINE, isUnderLine);
    return added;
  }

  return { nearestTo, reachUnderLines };
}
