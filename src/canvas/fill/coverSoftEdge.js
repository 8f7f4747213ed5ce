import { FOUND, STEPS, WALL, isFound, shownChannel } from './grid';

// A smoothed edge is at most this many pixels deep along a row or column.
const SOFT_DEPTH = 2;
const ROUNDING = 6;

const isPixel = (value) => value <= 0 || value > WALL;
const gapTo = (pixel, other, shift) => shownChannel(pixel, shift) - shownChannel(other, shift);

function isMixOf(pixel, one, other) {
  const span = [gapTo(other, one, 0), gapTo(other, one, 8), gapTo(other, one, 16)];
  const gone = [gapTo(pixel, one, 0), gapTo(pixel, one, 8), gapTo(pixel, one, 16)];
  const share =
    (gone[0] * span[0] + gone[1] * span[1] + gone[2] * span[2]) /
    (span[0] ** 2 + span[1] ** 2 + span[2] ** 2);
  return (
    share > 0 && share < 1 && gone.every((gap, channel) => Math.abs(gap - share * span[channel]) <= ROUNDING)
  );
}

// How many pixels from `at` on are a mix of the old colour and a solid neighbour. Solid means two equal
// pixels, so a line too thin to spare its edge keeps it.
function softDepth(grid, at, step, oldColor) {
  for (let depth = 0; depth <= SOFT_DEPTH; depth++) {
    const pixel = grid[at + depth * step];
    if (!isPixel(pixel)) return 0;
    if (pixel !== grid[at + (depth + 1) * step]) continue;
    for (let n = 0; n < depth; n++) if (!isMixOf(grid[at + n * step], oldColor, pixel)) return 0;
    return depth;
  }
  return 0;
}

/**
 * Adds to a found area the pixels around it in which its old colour is mixed with a neighbour's. They
 * would stay as a fringe, since paint cannot be slid under them as it can on bare paper. Gives those added.
 */
export function coverSoftEdge(grid, rim, oldColor) {
  const added = [];
  for (const at of rim) {
    if (grid[at] === WALL) continue;
    for (let side = 0; side < 4; side++) {
      const step = STEPS[side];
      if (!isFound(grid[at - step])) continue;
      for (let n = softDepth(grid, at, step, oldColor) - 1; n >= 0; n--) added.push(at + n * step);
    }
  }
  for (const at of added) grid[at] = FOUND;
  return added;
}
