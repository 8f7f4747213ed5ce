import { CANVAS_SIZE } from '@shared-drawing/protocol';
import * as fc from 'fast-check';
import { startSkia } from '../../../../test-support/skia';
import { countDifferences, pixelsOf } from '../../__tests__/pixels';
import { createRenderer } from '../../render/renderer';
import { renderPng } from '../../renderPicture';
import { AROUND_RING, circle, openPage, through } from './page';

const RED = '#E74C3C';
const BLUE = '#3498DB';
const YELLOW = '#FFD93D';
const BLACK = '#000000';

let Skia;
let page;
beforeAll(async () => void (Skia = await startSkia()));
beforeEach(() => void (page = openPage(Skia)));
afterEach(() => page.dispose());

test.each(['pen', 'marker', 'pencil'])(
  'inside any %s outline, a refill is the first fill over again',
  (tool) => {
    const outline = fc.record({
      size: fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 5, max: 40 })),
      radius: fc.integer({ min: 40, max: 85 }),
      colors: fc.shuffledSubarray([RED, BLUE, YELLOW, '#FFFFFF'], { minLength: 3 }),
    });
    const property = fc.property(outline, ({ size, radius, colors }) => {
      page.dispose();
      page = openPage(Skia);
      page.draw(circle(300, 300, radius), { tool, size });
      const [first, ...later] = colors.map((color) => page.fill(300, 300, color).region);
      expect(later).toEqual(later.map(() => first));
    });
    fc.assert(property, { numRuns: 6, seed: 3, endOnFailure: true });
  },
);

test('the screen and the export keep nothing of the old colour, until the refill is undone', async () => {
  const ring = page.draw(circle(300, 300, 84), { tool: 'pencil' });
  const [red, blue] = [RED, BLUE].map((color) => page.fill(300, 300, color));
  const renderer = createRenderer(Skia, {});
  function show(strokes) {
    renderer.setStrokes(strokes);
    renderer.work(Infinity);
    return pixelsOf(Skia, { width: 400 }, renderer.drawPaint);
  }
  show([ring, red]);
  const [refilled, undone, onlyBlue, onlyRed] = [[red, blue], [red], [blue], [red]].map((fills) =>
    show([ring, ...fills]),
  );
  renderer.dispose();
  expect(countDifferences(refilled, onlyBlue)).toBe(0);
  expect(countDifferences(undone, onlyRed)).toBe(0);

  const exported = (strokes) => renderPng(Skia, { strokes, size: CANVAS_SIZE });
  expect(Buffer.compare(await exported([ring, red, blue]), await exported([ring, blue]))).toBe(0);
});

describe('an area that has changed since its fill is found afresh', () => {
  beforeEach(() => {
    page.draw(circle(300, 300, 84));
    page.draw([[330, 300]], { size: 6, color: RED });
    page.draw([[270, 300]], { size: 6, color: YELLOW });
  });

  test('a dot drawn on it is spared', () => {
    page.fill(300, 300, BLUE);
    page.draw([[300, 340]], { size: 3 });
    page.fill(300, 300, YELLOW);
    expect(page.look(AROUND_RING).colorAt(300, 340)).toBe(BLACK);
  });

  test('an island of the same colour is now part of it', () => {
    page.fill(300, 300, RED);
    page.fill(300, 300, BLUE);
    const shown = page.look(AROUND_RING);
    expect([shown.colorAt(330, 300), shown.colorAt(270, 300)]).toEqual([BLUE, YELLOW]);
  });

  test('so is a line of that colour which leads out of it', () => {
    page.fill(300, 300, BLUE);
    page.draw(through([300, 300], [300, 400]), { color: BLUE });
    page.fill(300, 300, RED);
    expect(page.look(AROUND_RING).colorAt(300, 398)).toBe(RED);
  });
});
