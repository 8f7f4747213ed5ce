import { bleeds } from './region';

const shapes = new WeakMap();

function bleedingShapeOf(region) {
  if (!shapes.has(region)) shapes.set(region, bleeds(region) && JSON.stringify(region));
  return shapes.get(region);
}

/**
 * The strokes to paint. A fill is left out once a later one has the same region: all that would show of
 * it is the colour that it slid behind the lines, as a fringe.
 */
export function withoutReplacedFills(strokes) {
  const latest = new Map();
  const replaced = new Set();
  for (const stroke of strokes) {
    const shape = stroke.tool === 'fill' && bleedingShapeOf(stroke.region);
    if (!shape) continue;
    if (latest.has(shape)) replaced.add(latest.get(shape));
    latest.set(shape, stroke);
  }
  return replaced.size > 0 ? strokes.filter((stroke) => !replaced.has(stroke)) : strokes;
}
