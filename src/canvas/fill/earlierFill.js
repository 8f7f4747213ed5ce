import { overlaps } from '../boxes';
import { WALL, columnAt, hexOf, rowAt } from './grid';
import { regionBounds, spanFinder } from './region';

const NEIGHBORS = [-1, 0, 1].flatMap((dx) => [-1, 0, 1].map((dy) => [dx, dy]));

/** The fill that gave the pixel at `x, y` its colour, as `{region, spanEndAt}`, or null. */
export function findFillAt({ x, y, color }, strokes) {
  const hex = hexOf(color);
  const pixel = { left: x, top: y, right: x + 1, bottom: y + 1 };
  for (let i = strokes.length - 1; i >= 0; i--) {
    const { tool, color: filled, region } = strokes[i];
    if (tool !== 'fill' || filled.toLowerCase() !== hex) continue;
    if (!overlaps(regionBounds(region), pixel)) continue;
    const spanEndAt = spanFinder(region);
    if (spanEndAt(x, y)) return { region, spanEndAt };
  }
  return null;
}

/** Whether a search found just what that fill covers, but for the pixel that it bleeds. */
export function isAreaOf({ spanEndAt }, { grid, band, runs, rim }) {
  const isPaintedOver = (at) => grid[at] !== WALL && spanEndAt(columnAt(at), rowAt(at) + band.top);
  if (rim.some(isPaintedOver)) return false;

  const isBeside = (x, y) => NEIGHBORS.some(([dx, dy]) => spanEndAt(x + dx, y + dy));
  for (let i = 0; i < runs.length; i += 2) {
    const y = rowAt(runs[i]) + band.top;
    const end = columnAt(runs[i + 1]);
    for (let x = columnAt(runs[i]); x < end;) {
      const spanEnd = spanEndAt(x, y);
      if (!spanEnd && !isBeside(x, y)) return false;
      x = spanEnd || x + 1;
    }
  }
  return true;
}
