// Twenty frames in twenty-one are batches, written just as the app writes them. This recognises one without
// parsing it. It accepts only what the batch's schema would, and anything else takes the usual way.
const { EVENTS, LIMITS, TOOLS } = require('@shared-drawing/protocol');
const { FRAME_SCHEMAS } = require('@shared-drawing/protocol/schemas');

const { id, color, size } = FRAME_SCHEMAS[EVENTS.batch].properties;

const unanchored = ({ pattern }) => pattern.slice(1, -1);
const sizes = Array.from({ length: size.maximum - size.minimum + 1 }, (_, index) => size.minimum + index);

// 0 to 2048, in tenths.
const COORDINATE = String.raw`(?:(?:1\d{3}|[1-9]\d{0,2}|20[0-3]\d|204[0-7]|0)(?:\.\d)?|2048)`;
const POINT = String.raw`\[${COORDINATE},${COORDINATE},(?:[1-9]\d{0,8}|0)\]`;

const FIELDS = [
  `"type":"${EVENTS.batch.replace('.', '\\.')}"`,
  `"id":"${unanchored(id)}"`,
  `"tool":"(?:${TOOLS.join('|')})"`,
  `"color":"${unanchored(color)}"`,
  `"size":(?:${sizes.join('|')})`,
  String.raw`"points":\[${POINT}(?:,${POINT}){0,${LIMITS.pointsPerBatch - 1}}\]`,
];
const PLAIN_BATCH = new RegExp(String.raw`^\{${FIELDS.join(',')}\}$`);

const isPlainBatch = (text) => PLAIN_BATCH.test(text);

module.exports = { isPlainBatch };
