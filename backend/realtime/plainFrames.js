// Nearly all frames are batches and brush strokes, written just as the app writes them. This recognises them
// without parsing. It accepts only what their schemas would, and anything else takes the usual way.
const { EVENTS, LIMITS, TOOLS } = require('@shared-drawing/protocol');
const { FRAME_SCHEMAS } = require('@shared-drawing/protocol/schemas');

const { id, color, size } = FRAME_SCHEMAS[EVENTS.batch].properties;

const unanchored = ({ pattern }) => pattern.slice(1, -1);
const sizes = Array.from({ length: size.maximum - size.minimum + 1 }, (_, index) => size.minimum + index);

// 0 to 2048, in tenths.
const COORDINATE = String.raw`(?:(?:1\d{3}|[1-9]\d{0,2}|20[0-3]\d|204[0-7]|0)(?:\.\d)?|2048)`;
const WHOLE = String.raw`(?:[1-9]\d{0,8}|0)`;
const POINT = String.raw`\[${COORDINATE},${COORDINATE},${WHOLE}\]`;
// A fill needs a region, which only the usual way checks.
const BRUSHES = TOOLS.filter((tool) => tool !== 'fill');

const typeField = (type) => `"type":"${type.replace('.', '\\.')}"`;
const strokeFields = (mostPoints) =>
  [
    `"id":"(${unanchored(id)})"`,
    `"tool":"(?:${BRUSHES.join('|')})"`,
    `"color":"${unanchored(color)}"`,
    `"size":(?:${sizes.join('|')})`,
    String.raw`"points":\[${POINT}(?:,${POINT}){0,${mostPoints - 1}}\]`,
  ].join(',');

const BATCH = new RegExp(String.raw`^\{${typeField(EVENTS.batch)},${strokeFields(LIMITS.pointsPerBatch)}\}$`);
const COMMIT = new RegExp(
  String.raw`^\{${typeField(EVENTS.commit)},"stroke":(\{${strokeFields(LIMITS.pointsPerStroke)}\}),"ref":(?<ref>${WHOLE})\}$`,
);

// The same request that the usual way would give, or nothing.
function readPlainFrame(text) {
  if (BATCH.test(text)) return { kind: 'live', json: text, size: text.length };
  const commit = COMMIT.exec(text);
  if (!commit) return undefined;
  const [, drawn, strokeId] = commit;
  return {
    kind: 'change',
    type: EVENTS.commit,
    strokeId,
    drawn,
    ref: Number(commit.groups.ref),
    size: text.length,
  };
}

module.exports = { readPlainFrame };
