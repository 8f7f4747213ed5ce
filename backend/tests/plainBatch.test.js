const Ajv = require('ajv');
const { CANVAS_SIZE, EVENTS } = require('@shared-drawing/protocol');
const { FRAME_SCHEMAS } = require('@shared-drawing/protocol/schemas');
const { isPlainBatch } = require('../realtime/plainBatch');
const { makeStroke } = require('../testing/socketClient');

const batch = (fields) => JSON.stringify({ type: EVENTS.batch, ...makeStroke(fields) });

test('the shortcut takes every coordinate on the page, and none off it', () => {
  const stroke = makeStroke();
  const coordinates = Array.from({ length: 100_000 }, (_, index) => (index - 100) / 10);
  const taken = coordinates.filter((x) => isPlainBatch(batch({ ...stroke, length: 0, points: [[x, x, 0]] })));
  expect([taken[0], taken.at(-1), taken.length]).toEqual([0, CANVAS_SIZE, CANVAS_SIZE * 10 + 1]);
});

test('the shortcut takes up to 100 points', () => {
  expect([100, 101].map((length) => isPlainBatch(batch({ length })))).toEqual([true, false]);
});

test('no slip of one character gets past the shortcut but not the schema', () => {
  const fitsSchema = new Ajv().compile(FRAME_SCHEMAS[EVENTS.batch]);
  const text = batch({
    size: 60,
    points: [
      [2047.9, 0, 0],
      [2048, 204, 999_999_999],
    ],
  });
  const slips = [...text, ''].flatMap((_, at) =>
    ['', ...'0189.-e,"[]{}x\\\n'].flatMap((typed) =>
      [0, 1].map((lost) => text.slice(0, at) + typed + text.slice(at + lost)),
    ),
  );
  const taken = slips.filter(isPlainBatch);
  expect(taken).toContain(text);
  expect(taken.filter((slip) => !fitsSchema(JSON.parse(slip)))).toEqual([]);
});
