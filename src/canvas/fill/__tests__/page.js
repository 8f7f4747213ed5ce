import { CANVAS_SIZE } from '@shared-drawing/protocol';
import { createAreaFinder, withoutReplacedFills } from '..';
import { PAPER, createBitmap } from '../../bitmap';
import { paintStroke } from '../../brushes';
import { PAGE_GRID } from '../../render/pagePaint';
import { createPaintLayer } from '../../render/paintLayer';
import { drawSketchLines } from '../../sketchLines';
import { AlphaType, BlendMode, ColorType } from '../../skiaEnums';
import { finish } from '../../steps';

export const WHOLE = { left: 0, top: 0, size: CANVAS_SIZE };
export const AROUND_RING = { left: 190, top: 190, size: 220 };

export const circle = (x, y, radius) =>
  Array.from({ length: 123 }, (_, i) => [
    x + radius * Math.cos((i * Math.PI) / 60),
    y + radius * Math.sin((i * Math.PI) / 60),
  ]);

/** Straight sides, with points close enough that the brush's smoothing keeps the corners. */
export const through = (...corners) =>
  corners.slice(1).flatMap(([toX, toY], index) => {
    const [x, y] = corners[index];
    return Array.from({ length: 101 }, (_, i) => [x + ((toX - x) * i) / 100, y + ((toY - y) * i) / 100]);
  });

/** A square of the page as it shows, `zoom` times enlarged from vectors: `{side, rgba, colorAt, count}`. */
export function photograph(Skia, { strokes, sketch }, { left, top, size, zoom = 1 }) {
  const side = size * zoom;
  const { canvas, dispose } = createBitmap(Skia, side, side);
  canvas.scale(zoom, zoom);
  canvas.translate(-left, -top);
  withoutReplacedFills(strokes).forEach((stroke) => paintStroke(Skia, canvas, stroke));
  if (sketch) drawSketchLines(Skia, canvas, sketch);
  canvas.drawColor(Skia.Color(PAPER), BlendMode.DstOver);
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const rgba = canvas.readPixels(0, 0, { width: side, height: side, ...format });
  dispose();

  const channelsAt = (index) => [rgba[4 * index], rgba[4 * index + 1], rgba[4 * index + 2]];
  return {
    side,
    rgba,
    colorAt(x, y) {
      const index = Math.floor((y - top) * zoom) * side + Math.floor((x - left) * zoom);
      return `#${Buffer.from(channelsAt(index)).toString('hex').toUpperCase()}`;
    },
    /** How many pixels pass `test(red, green, blue, x, y)`. */
    count(test) {
      let total = 0;
      for (let i = 0; i < side * side; i++) {
        const x = left + ((i % side) + 0.5) / zoom;
        const y = top + (Math.floor(i / side) + 0.5) / zoom;
        if (test(rgba[4 * i], rgba[4 * i + 1], rgba[4 * i + 2], x, y)) total++;
      }
      return total;
    },
  };
}

/** A page to draw and fill on with the app's own brushes. */
export function openPage(Skia, sketch) {
  const strokes = [];
  const paint = createPaintLayer(Skia, PAGE_GRID);
  const areas = createAreaFinder(Skia, {
    sketch,
    getStrokes: () => strokes,
    drawPaint: paint.tiles.copyTo,
  });

  function draw(path, brush) {
    const points = path.map(([x, y], index) => [x, y, 8 * index]);
    const stroke = {
      id: `stroke-${strokes.length}`,
      tool: 'pen',
      color: '#000000',
      size: 8,
      points,
      ...brush,
    };
    strokes.push(stroke);
    finish(paint.update(withoutReplacedFills([...strokes])));
    return stroke;
  }

  return {
    strokes,
    areas,
    draw,
    fill: (x, y, color) => draw([[x, y]], { tool: 'fill', color, region: areas.fillRegionAt(x, y) }),
    look: (square) => photograph(Skia, { strokes, sketch }, square),
    dispose: paint.tiles.dispose,
  };
}
