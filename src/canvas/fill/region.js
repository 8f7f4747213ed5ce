import { LIMITS } from '@shared-drawing/protocol';
import { EXACT_SLACK, simplifyOutline } from './simplifyOutline';

// A region is a list of closed outlines, even-odd, each [x0, y0, dx1, dy1, …] in half-pixels. Even-odd
// ignores which way an outline runs, so the first one's direction is free to say how the edge is painted.

/** How far, in pixels, a clockwise region reaches under the paint around it. */
export const BLEED = 1;

/** In square half-pixels; positive when the outline runs clockwise. */
function signedArea(outline) {
  let doubled = 0;
  for (let i = 2, x = 0, y = 0; i < outline.length; x += outline[i], y += outline[i + 1], i += 2) {
    doubled += x * outline[i + 1] - y * outline[i];
  }
  return doubled / 2;
}

export const bleeds = (region) => signedArea(region[0]) > 0;

function toOutline(corners, reversed) {
  const outline = [];
  for (let n = 0, x = 0, y = 0; n < corners.length; n += 2) {
    const i = reversed ? corners.length - 2 - n : n;
    outline.push(corners[i] - x, corners[i + 1] - y);
    x = corners[i];
    y = corners[i + 1];
  }
  return outline;
}

// Largest first while they fit. Null if that leaves out more than specks, which get painted over.
function fitWithinCap(outlines, speckArea) {
  const bySize = outlines
    .map((outline) => ({ outline, area: Math.abs(signedArea(outline)) }))
    .filter(({ area }) => area > 0)
    .sort((a, b) => b.area - a.area);
  const region = [];
  let bytes = 1;
  for (const { outline, area } of bySize) {
    bytes += JSON.stringify(outline).length + 1;
    if (bytes > LIMITS.regionBytes) return area > speckArea ? null : region;
    region.push(outline);
  }
  return region;
}

const LARGEST_SPECK = 32 * 32;

/** The region for traced borders: exact if that fits the protocol's cap, else as near as does. */
export function regionFrom(borders, { bleed }) {
  for (let looseness = 1; ; looseness *= 2) {
    const outlines = borders.map((border) =>
      toOutline(simplifyOutline(border, EXACT_SLACK * looseness), !bleed),
    );
    const region = fitWithinCap(outlines, LARGEST_SPECK * looseness ** 2);
    if (region) return region;
  }
}

/** The box, in pixels, outside which a region paints nothing. */
export function regionBounds(region) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const outline of region) {
    for (let i = 0, x = 0, y = 0; i < outline.length; i += 2) {
      x += outline[i];
      y += outline[i + 1];
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
  }
  const margin = BLEED + 1;
  return {
    left: left / 2 - margin,
    top: top / 2 - margin,
    right: right / 2 + margin,
    bottom: bottom / 2 + margin,
  };
}
