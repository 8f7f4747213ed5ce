import { CANVAS_SIZE } from '@shared-drawing/protocol';
import { FOUND, STEPS, WALL, columnAt, isFound, rowAt } from './grid';

const TRACED = FOUND + 1;
const UP = 3;

// Half-pixel moves for each of STEPS.
export const HEADING_X = [1, 0, -1, 0];
export const HEADING_Y = [0, 1, 0, -1];

export const PAGE_END = 2 * CANVAS_SIZE;

// Walks the pixel sides with the area on its right hand. Pixels that touch only at a corner stay apart.
function walk(grid, start, top) {
  const sides = [];
  let x = 2 * columnAt(start);
  let y = 2 * (rowAt(start) + top) + 1;
  let at = start;
  let heading = UP;
  do {
    sides.push(x, y, heading);
    if (heading === UP) grid[at] = TRACED;
    x += HEADING_X[heading];
    y += HEADING_Y[heading];
    const ahead = at + STEPS[heading];
    if (grid[ahead] > 0 && grid[ahead] < WALL) {
      const left = (heading + 3) & 3;
      const aheadLeft = ahead + STEPS[left];
      at = ahead;
      if (grid[aheadLeft] > 0 && grid[aheadLeft] < WALL) {
        at = aheadLeft;
        heading = left;
      }
    } else {
      heading = (heading + 1) & 3;
    }
    x += HEADING_X[heading];
    y += HEADING_Y[heading];
  } while (at !== start || heading !== UP);
  return sides;
}

/**
 * The borders of the found pixels of a grid that starts at page row `top`. `starts` must hold every found
 * pixel whose left neighbour is not found. A border lists the middle of each pixel side along it as flat
 * `x, y, heading` in half-pixels, clockwise around the area and anticlockwise around a hole.
 */
export function traceOutlines(grid, starts, top) {
  const leftEdges = starts.filter((start) => !isFound(grid[start - 1]));
  const borders = [];
  // In page order, so that an area gives the same borders wherever in it the search began.
  for (const start of Int32Array.from(leftEdges).sort()) {
    if (grid[start] !== TRACED) borders.push(walk(grid, start, top));
  }
  return borders;
}
