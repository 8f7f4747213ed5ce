// JSON Schemas of the frames that a client sends. The index leaves them out, so the app does not bundle them.
const { EVENTS, TOOLS } = require('./events');
const { CANVAS_SIZE, LIMITS } = require('./limits');

const whole = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
const list = (items, minItems, maxItems) => ({ type: 'array', items, minItems, maxItems });
const record = (required, optional) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
});

const id = { type: 'string', pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' };
const coordinate = { type: 'number', minimum: 0, maximum: CANVAS_SIZE };
const point = list([coordinate, coordinate, whole(0, 2 ** 31 - 1)], 3, 3);

// Half-pixels, with room for an outline that runs just outside the page.
const halfPixels = whole(-4 * CANVAS_SIZE, 4 * CANVAS_SIZE);
const region = { type: 'array', minItems: 1, items: { type: 'array', minItems: 2, items: halfPixels } };

const brush = {
  id,
  tool: { enum: TOOLS },
  color: { type: 'string', pattern: '^#[0-9a-fA-F]{6}$' },
  size: whole(LIMITS.minBrushSize, LIMITS.maxBrushSize),
};

const stroke = {
  ...record({ ...brush, points: list(point, 1, LIMITS.pointsPerStroke) }, { region }),
  if: { properties: { tool: { const: 'fill' } } },
  then: { required: ['region'] },
};

const FRAME_SCHEMAS = {
  [EVENTS.sync]: record(
    { lastSeq: whole(0, Number.MAX_SAFE_INTEGER) },
    { lastId: { ...id, nullable: true } },
  ),
  [EVENTS.batch]: record({ ...brush, points: list(point, 0, LIMITS.pointsPerBatch) }, { region }),
  [EVENTS.cancel]: record({ id }),
  [EVENTS.commit]: record({ stroke }),
  [EVENTS.undo]: record({ id }, { undone: { const: true } }),
  [EVENTS.redo]: record({ id }, { undone: { const: false } }),
  [EVENTS.chatSend]: record({ text: { type: 'string' } }),
  [EVENTS.heartbeat]: record({}),
};

module.exports = { FRAME_SCHEMAS };
