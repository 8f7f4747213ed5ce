// Stores changes on a thread of its own, so that no socket waits for the disk. Each message is a group of
// changes, and is answered with { outcomes } or { failure }.
const { parentPort, workerData } = require('node:worker_threads');
const Database = require('better-sqlite3');
const { setPragmas } = require('../config/sqlite');
const { decideChanges } = require('../realtime/changeRules');

const sqlite = new Database(workerData.filename);
setPragmas(sqlite);

const head = sqlite.prepare(
  'SELECT last_seq AS lastSeq, stroke_count AS strokeCount FROM sessions WHERE id = ?',
);
// Without the plus signs, SQLite plans the query again for each new pair of values.
const ends = (order) =>
  sqlite.prepare(
    `SELECT seq, type, author_id AS authorId FROM stroke_events
     WHERE session_id = +? AND stroke_id = +? ORDER BY seq ${order} LIMIT 1`,
  );
const [first, last] = [ends('ASC'), ends('DESC')];
const insert = sqlite.prepare(
  'INSERT INTO stroke_events (session_id, seq, type, stroke_id, author_id, stroke) VALUES (?, ?, ?, ?, ?, ?)',
);
const advance = sqlite.prepare(
  'UPDATE sessions SET last_seq = ?, stroke_count = ?, updated_at = ? WHERE id = ?',
);

const stored = {
  headOf: (sessionId) => head.get(sessionId),
  historyOf(sessionId, strokeId) {
    const commit = first.get(sessionId, strokeId);
    return commit && { commit, latest: last.get(sessionId, strokeId) };
  },
};

const append = sqlite.transaction(({ changes, strokeLimit, now }) => {
  const { outcomes, events, heads } = decideChanges(changes, stored, strokeLimit);
  for (const { sessionId, seq, type, strokeId, authorId, stroke } of events) {
    insert.run(sessionId, seq, type, strokeId, authorId, stroke);
  }
  for (const [id, { lastSeq, strokeCount }] of heads) advance.run(lastSeq, strokeCount, now, id);
  return outcomes;
});

parentPort.on('message', (group) => {
  try {
    parentPort.postMessage({ outcomes: append.immediate(group) });
  } catch ({ message, code, stack }) {
    // SQLite's errors lose their message on the way between threads.
    parentPort.postMessage({ failure: { message, code, stack } });
  }
});
