import { BlendMode } from '../skiaEnums';
import { addGrain } from './grain';
import { drawLine } from './line';
import { drawSpray, dropletWidth, sprayRadius } from './spray';

const MARKER_OPACITY = 0.5;

// draw: paints a run of points. reach: how far paint lands from them. pieceLength: points per run.
// isSeeThrough: lays one even coat, even where the stroke crosses itself.
const line = { draw: drawLine, width: (size) => size, reach: (size) => size / 2, pieceLength: 64 };

export const BRUSHES = {
  pen: line,
  marker: { ...line, isSeeThrough: true, style: (Skia, paint) => paint.setAlphaf(MARKER_OPACITY) },
  pencil: { ...line, isSeeThrough: true, style: addGrain, pieceLength: 16 },
  eraser: { ...line, style: (Skia, paint) => paint.setBlendMode(BlendMode.Clear) },
  spray: {
    draw: drawSpray,
    width: dropletWidth,
    reach: (size) => sprayRadius(size) + dropletWidth(size),
    pieceLength: 8,
  },
};
