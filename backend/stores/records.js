// Database rows as the protocol shows them.
const { CANVAS_SIZE } = require('@shared-drawing/protocol');

const isoTime = (ms) => new Date(ms).toISOString();

const toUser = (row) => ({ id: row.id, displayName: row.display_name, createdAt: isoTime(row.created_at) });

const toSession = (row, activeNumber = row.number) => ({
  id: row.id,
  pairId: row.pair_id,
  sketchId: row.sketch_id,
  width: CANVAS_SIZE,
  height: CANVAS_SIZE,
  status: row.number === activeNumber ? 'active' : 'closed',
  lastSeq: row.last_seq,
  updatedAt: isoTime(row.updated_at),
});

const toMessage = (row) => ({
  id: row.id,
  sessionId: row.session_id,
  authorId: row.author_id,
  text: row.text,
  sentAt: isoTime(row.sent_at),
});

module.exports = { isoTime, toUser, toSession, toMessage };
