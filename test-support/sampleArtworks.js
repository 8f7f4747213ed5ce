// Drawings as the app stores them, the same on every run.

const BRUSHES = ['pen', 'marker', 'pencil', 'spray'];
const COLORS = ['#E74C3C', '#3498DB', '#27AE60', '#F39C12', '#8E44AD'];

const scatter = (number, range) => (Math.imul(number, 2654435761) >>> 8) % range;
const tenths = (number) => Math.round(number * 10) / 10;

/** The `seq`th stroke of a drawing. Strokes of different `hand`s have different ids and places. */
function sampleStroke(seq, { hand = 0, pointCount = 60 } = {}) {
  const [x, y] = [1, 2].map((axis) => 200 + scatter((seq * 3 + axis) ** 2 + hand * 7919, 1650));
  return {
    id: `00000000-0000-4000-8${String(hand).padStart(3, '0')}-${String(seq).padStart(12, '0')}`,
    authorId: 'solo',
    tool: BRUSHES[seq % BRUSHES.length],
    color: COLORS[(seq + hand) % COLORS.length],
    size: 4 + scatter(seq, 28),
    points: Array.from({ length: pointCount }, (_, step) => [
      tenths(x + Math.cos(seq + step / 17) * 150),
      tenths(y + Math.sin(seq + step / 11) * 90),
      step * 16,
    ]),
    createdAt: '2027-01-01T12:00:00.000Z',
    seq,
  };
}

const contentOf = (strokes, more) => ({
  authorId: 'solo',
  strokes,
  undone: {},
  lastSeq: strokes.length,
  lastId: strokes.at(-1)?.id ?? null,
  unsent: [],
  ...more,
});

const sampleContent = (strokeCount, options) =>
  contentOf(Array.from({ length: strokeCount }, (_, index) => sampleStroke(index + 1, options)));

module.exports = { sampleStroke, contentOf, sampleContent };
