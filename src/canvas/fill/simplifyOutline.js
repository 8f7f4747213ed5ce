import { HEADING_X, HEADING_Y, PAGE_END } from './traceOutlines';

// Sums are in sixteenths of a pixel, to stay whole numbers.
const PER_HALF_PIXEL = 8;

// Just short of the pixel centres on either side, so an outline holds exactly the pixels it was traced from.
const SLACK = 7;

// The last side that a straight line from `from` can end on while it crosses every side before within
// SLACK of its middle. The lines that still can form a cone, which each side narrows.
function farthestReach(sides, from) {
  const originX = sides[from];
  const originY = sides[from + 1];
  let reach = from + 3;
  let leftX = 0;
  let leftY = 0;
  let rightX = 0;
  let rightY = 0;
  for (let i = reach; i < sides.length; i += 3) {
    const sideX = sides[i];
    const sideY = sides[i + 1];
    const x = (sideX - originX) * PER_HALF_PIXEL;
    const y = (sideY - originY) * PER_HALF_PIXEL;
    if (leftX * y >= leftY * x && rightX * y <= rightY * x) reach = i;

    const onPageEdge = sideX === 0 || sideY === 0 || sideX === PAGE_END || sideY === PAGE_END;
    const outX = onPageEdge ? 0 : HEADING_Y[sides[i + 2]] * SLACK;
    const outY = onPageEdge ? 0 : -HEADING_X[sides[i + 2]] * SLACK;
    if (leftX * (y + outY) >= leftY * (x + outX)) {
      leftX = x + outX;
      leftY = y + outY;
    }
    if (rightX * (y - outY) <= rightY * (x - outX)) {
      rightX = x - outX;
      rightY = y - outY;
    }
    if (leftX * rightY < leftY * rightX) break;
  }
  return reach;
}

const isNearEnd = (value) => value <= 1 || value >= PAGE_END - 1;
const nearestEnd = (value) => (value <= 1 ? 0 : PAGE_END);

/** A traced border as few straight lines: flat `x, y` corners in half-pixels. */
export function simplifyOutline(border) {
  const sides = border.concat(border[0], border[1], border[2]);
  const corners = [];
  for (let i = 0; i < border.length; i = farthestReach(sides, i)) {
    const x = sides[i];
    const y = sides[i + 1];
    corners.push(x, y);
    // Middles of sides alone would cut the tip off the page's own corners.
    const turnsAtPageCorner =
      isNearEnd(x) && isNearEnd(y) && isNearEnd(sides[i + 3]) && isNearEnd(sides[i + 4]);
    if (turnsAtPageCorner) corners.push(nearestEnd(x), nearestEnd(y));
  }
  return corners;
}

/** Leaves out each corner that is within `gap` half-pixels of the last one kept. */
export function coarsenOutline(corners, gap) {
  const kept = [corners[0], corners[1]];
  for (let i = 2; i < corners.length; i += 2) {
    const distance = Math.hypot(corners[i] - kept[kept.length - 2], corners[i + 1] - kept[kept.length - 1]);
    if (distance > gap) kept.push(corners[i], corners[i + 1]);
  }
  return kept;
}
