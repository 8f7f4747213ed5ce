import { CANVAS_SIZE } from '@shared-drawing/protocol';

// A line that leaves the page stays one stroke: its way outside is recorded along the page's edge,
// and no brush paints a step that runs along an edge.

const isEdge = (value) => value === 0 || value === CANVAS_SIZE;
const onToPage = (value) => Math.min(CANVAS_SIZE, Math.max(0, value));

export const isOnPage = ([x, y]) => x === onToPage(x) && y === onToPage(y);

export const runsAlongEdge = (a, b) => (a[0] === b[0] && isEdge(a[0])) || (a[1] === b[1] && isEdge(a[1]));

/** The points of the page that stand for a move: each crossing of an edge's line, then its end. */
export function pointsOfMove(from, to) {
  const crossings = [];
  for (const axis of [0, 1]) {
    for (const edge of [0, CANVAS_SIZE]) {
      const share = (edge - from[axis]) / (to[axis] - from[axis]);
      if (!(share > 0 && share < 1)) continue;
      const point = from.map((start, index) => (index === axis ? edge : start + (to[index] - start) * share));
      crossings.push({ share, point });
    }
  }
  crossings.sort((a, b) => a.share - b.share);
  return [...crossings.map(({ point }) => point), to].map((point) => ({
    point: point.map(onToPage),
    isInside: isOnPage(point),
  }));
}
