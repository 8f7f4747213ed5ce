const { CANVAS_SIZE, EVENTS } = require('@shared-drawing/protocol');
const { readFrame } = require('../realtime/incomingFrames');
const { readPlainFrame } = require('../realtime/plainFrames');
const { makeStroke } = require('../testing/socketClient');

const batch = (fields) => JSON.stringify({ type: EVENTS.batch, ...makeStroke(fields) });
const commit = (fields) => JSON.stringify({ type: EVENTS.commit, stroke: makeStroke(fields), ref: 7 });
const isPlain = (text) => Boolean(readPlainFrame(text));

test('the shortcut takes every coordinate on the page, and none off it', () => {
  const stroke = makeStroke();
  const coordinates = Array.from({ length: 100_000 }, (_, index) => (index - 100) / 10);
  const taken = coordinates.filter((x) => isPlain(batch({ ...stroke, length: 0, points: [[x, x, 0]] })));
  expect([taken[0], taken.at(-1), taken.length]).toEqual([0, CANVAS_SIZE, CANVAS_SIZE * 10 + 1]);
});

test('the shortcut takes up to 100 points in a batch and 10,000 in a stroke, and no fill', () => {
  expect([100, 101].map((length) => isPlain(batch({ length })))).toEqual([true, false]);
  expect([10_000, 10_001].map((length) => isPlain(commit({ length })))).toEqual([true, false]);
  expect(isPlain(commit({ tool: 'fill' }))).toBe(false);
});

test.each([batch, commit])(
  'after any slip of one character, the shortcut reads what the schema does: %p',
  (frame) => {
    const text = frame({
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
    const taken = slips.filter(isPlain);
    expect(taken).toContain(text);
    const meaningOf = ({ size: _size, json, drawn, ...request }) => ({
      ...request,
      data: JSON.parse(json ?? drawn),
    });
    // A leading space sends the same frame the usual way.
    for (const slip of taken) expect(meaningOf(readFrame(slip))).toEqual(meaningOf(readFrame(` ${slip}`)));
  },
);
