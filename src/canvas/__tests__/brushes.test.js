import { PNG } from 'pngjs';
import { startSkia } from '../../../test-support/skia';
import { paintStroke } from '../brushes';
import { extentOf } from '../brushes/pieces';
import { OutOfMemoryError, renderPng } from '../renderPicture';
import { BlendMode } from '../skiaEnums';
import { countDifferences, loops, pixelsOf, RED, strokeOf } from './pixels';

const SIDE = 300;
const INKS = ['pen', 'marker', 'pencil', 'spray'];
// prettier-ignore
const ACROSS = [[20, 150], [150, 150], [280, 150]];
const LOOPS = loops(400, { x: 100, y: 150, radius: 50 });

let Skia;
beforeAll(async () => void (Skia = await startSkia()));

const painted = (...strokes) =>
  pixelsOf(Skia, { width: SIDE }, (canvas) => strokes.forEach((stroke) => paintStroke(Skia, canvas, stroke)));

function inkedPixels({ bytes }) {
  const inked = [];
  for (let pixel = 0; pixel < SIDE * SIDE; pixel++) {
    const alpha = bytes[pixel * 4 + 3];
    if (alpha > 0) inked.push({ x: pixel % SIDE, y: Math.floor(pixel / SIDE), alpha });
  }
  return inked;
}

function alphasAlong(tool) {
  const picture = painted(strokeOf(tool, ACROSS));
  return Array.from({ length: 200 }, (_, step) => picture.alphaAt(50 + step, 150));
}

describe.each(INKS)('the %s', (tool) => {
  test.each([1, 20, 60])('makes a dot from a tap at size %i', (size) => {
    const inked = inkedPixels(painted(strokeOf(tool, [[150, 150]], { size })));
    expect(inked.filter(({ alpha }) => alpha > 100).length).toBeGreaterThanOrEqual(4);
  });

  test.each([1, 60])('at size %i paints nothing outside the box that undo repaints', (size) => {
    const stroke = strokeOf(tool, LOOPS, { size });
    const { pieces } = extentOf(stroke);
    const isCovered = ({ x, y }) =>
      pieces.some((p) => x >= p.left && x < p.right && y >= p.top && y < p.bottom);
    expect(inkedPixels(painted(stroke)).filter((pixel) => !isCovered(pixel))).toEqual([]);
  });

  test('looks the same once it has been stored or sent', () => {
    const stroke = strokeOf(tool, LOOPS);
    expect(countDifferences(painted(stroke), painted(JSON.parse(JSON.stringify(stroke))))).toBe(0);
  });

  test('stays inside its region', () => {
    const region = [[200, 200, 200, 0, 0, 200, -200, 0]];
    const columns = inkedPixels(painted(strokeOf(tool, ACROSS, { region }))).map(({ x }) => x);
    expect([Math.min(...columns), Math.max(...columns)]).toEqual([100, 199]);
  });

  test('leaves no smear where a line went on outside the page', () => {
    // prettier-ignore
    const picture = painted(strokeOf(tool, [[100, 30], [0, 30], [0, 270], [100, 270]]));
    const rows = inkedPixels(picture).map(({ y }) => y);
    expect(rows.filter((y) => y > 60 && y < 240)).toEqual([]);
    expect(rows).toEqual(expect.arrayContaining([30, 270]));
  });
});

test('the pen is solid, the marker see-through, the pencil grainy and the spray speckled', () => {
  expect(new Set(alphasAlong('pen'))).toEqual(new Set([255]));
  expect(new Set(alphasAlong('marker'))).toEqual(new Set([128]));
  expect(new Set(alphasAlong('pencil')).size).toBeGreaterThan(50);
  expect(alphasAlong('pencil')).not.toContain(0);
  expect(alphasAlong('spray')).toEqual(expect.arrayContaining([0, 255]));
});

test('the pen keeps a sharp corner and rounds a gentle one', () => {
  const through = (...points) => painted(strokeOf('pen', points, { size: 4 }));
  expect(through([50, 250], [150, 50], [250, 250]).at(150, 50)).toEqual(RED);
  expect(through([20, 200], [150, 140], [280, 200]).alphaAt(150, 140)).toBe(0);
});

test('a marker stays even where it crosses itself, and deepens under a second stroke', () => {
  const deepest = (picture) => inkedPixels(picture).reduce((most, { alpha }) => Math.max(most, alpha), 0);
  const stroke = strokeOf('marker', LOOPS);
  expect(deepest(painted(stroke))).toBeLessThanOrEqual(129);
  expect(deepest(painted(stroke, stroke))).toBeGreaterThan(185);
});

test.each(['pencil', 'spray'])('two %s strokes along one path have different grain', (tool) => {
  const [one, other] = ['a', 'b'].map((id) => painted(strokeOf(tool, ACROSS, { id })));
  expect(countDifferences(one, other, 40)).toBeGreaterThan(500);
});

test('the eraser takes away paint, by a line or a tap', () => {
  const line = strokeOf('pen', ACROSS);
  const picture = painted(line, strokeOf('eraser', [[60, 150]]), strokeOf('eraser', ACROSS.slice(1)));
  expect([60, 100, 200].map((x) => picture.alphaAt(x, 150))).toEqual([0, 255, 0]);
});

describe('an exported picture', () => {
  const sketch = { shapes: [{ d: 'M0 1400H2048', width: 10, fill: 'none' }] };

  test('is the strokes on white under the sketch, with no seam between its blocks', async () => {
    const strokes = [...INKS, 'eraser'].map((tool, row) =>
      strokeOf(tool, loops(300, { x: 980, y: 900 + row * 120, radius: 80 })),
    );
    const { data } = PNG.sync.read(Buffer.from(await renderPng(Skia, { strokes, sketch, size: 2048 })));
    const expected = pixelsOf(Skia, { width: 2048 }, (canvas) => {
      strokes.forEach((stroke) => paintStroke(Skia, canvas, stroke));
      canvas.drawRect({ x: 0, y: 1395, width: 2048, height: 10 }, Skia.Paint());
      canvas.drawColor(Skia.Color('white'), BlendMode.DstOver);
    });
    expect(countDifferences({ bytes: new Uint8Array(data) }, expected, 80)).toBeLessThan(20);
  });

  test('says so when memory is short', async () => {
    const short = { ...Skia, Surface: { Make: () => null } };
    await expect(renderPng(short, { strokes: [], size: 64 })).rejects.toThrow(OutOfMemoryError);
  });

  test('stops when it is no longer wanted', async () => {
    const signal = AbortSignal.abort(new Error('Left the screen'));
    await expect(renderPng(Skia, { strokes: [], size: 64, signal })).rejects.toThrow('Left the screen');
  });
});
