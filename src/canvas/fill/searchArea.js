import { STRIDE, WALL, shownChannel } from './grid';

/** 10% of a channel's range. */
export const TOLERANCE = 25;

function matcherFor(seed) {
  const red = shownChannel(seed, 0);
  const green = shownChannel(seed, 8);
  const blue = shownChannel(seed, 16);
  return (pixel) => {
    if (pixel > 0 && pixel <= WALL) return false;
    const paper = 255 - (pixel >>> 24);
    let gap = (pixel & 255) + paper - red;
    if (gap > TOLERANCE || gap < -TOLERANCE) return false;
    gap = ((pixel >> 8) & 255) + paper - green;
    if (gap > TOLERANCE || gap < -TOLERANCE) return false;
    gap = ((pixel >> 16) & 255) + paper - blue;
    return gap <= TOLERANCE && gap >= -TOLERANCE;
  };
}

// Phones interpret JavaScript, so the loop's own bookkeeping costs as much as its reads: hence unrolled.
function skipRight(grid, from, seed) {
  let i = from;
  // prettier-ignore
  while (
    grid[++i] === seed && grid[++i] === seed && grid[++i] === seed && grid[++i] === seed &&
    grid[++i] === seed && grid[++i] === seed && grid[++i] === seed && grid[++i] === seed &&
    grid[++i] === seed && grid[++i] === seed && grid[++i] === seed && grid[++i] === seed &&
    grid[++i] === seed && grid[++i] === seed && grid[++i] === seed && grid[++i] === seed
  );
  return i;
}

/**
 * Finds the pixels joined side to side with `start` that look like it on white paper. Each run that it
 * finds is overwritten with the index of its end: that marks it, and lets a later scan jump over it.
 *
 * Gives `runs`, as flat pairs of first index and end, and `rim`, the pixels that stopped the search.
 */
export function searchArea(grid, start) {
  const seed = grid[start];
  const matches = matcherFor(seed);
  const runs = [];
  const rim = [];

  function takeRun(at) {
    let first = at;
    while (grid[first - 1] === seed || matches(grid[first - 1])) first--;
    let end = skipRight(grid, at, seed);
    while (matches(grid[end])) end = skipRight(grid, end, seed);
    grid.fill(end, first, end);
    runs.push(first, end);
    rim.push(first - 1, end);
    return end;
  }

  function scan(from, end) {
    for (let i = from; i < end;) {
      const pixel = grid[i];
      if (pixel > 0 && pixel < WALL) i = pixel;
      else if (pixel === seed || matches(pixel)) i = takeRun(i) + 1;
      else rim.push(i++);
    }
  }

  takeRun(start);
  for (let next = 0; next < runs.length; next += 2) {
    scan(runs[next] - STRIDE, runs[next + 1] - STRIDE);
    scan(runs[next] + STRIDE, runs[next + 1] + STRIDE);
  }
  return { runs, rim };
}
