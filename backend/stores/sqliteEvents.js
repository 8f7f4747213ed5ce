// The hot path uses prepared statements on knex's own connection: its query builder costs a third more CPU.
function prepare(sqlite) {
  const head = sqlite.prepare(
    'SELECT last_seq AS lastSeq, stroke_count AS strokeCount FROM sessions WHERE id = ?',
  );
  const ends = (order) =>
    sqlite.prepare(
      `SELECT seq, type, author_id AS authorId FROM stroke_events
       WHERE session_id = ? AND stroke_id = ? ORDER BY seq ${order} LIMIT 1`,
    );
  const [first, last] = [ends('ASC'), ends('DESC')];
  const insert = sqlite.prepare(
    'INSERT INTO stroke_events (session_id, seq, type, stroke_id, author_id, stroke) VALUES (?, ?, ?, ?, ?, ?)',
  );
  const advance = sqlite.prepare(
    'UPDATE sessions SET last_seq = ?, stroke_count = ?, updated_at = ? WHERE id = ?',
  );
  const page = sqlite.prepare(
    `SELECT seq, type, stroke_id AS strokeId, stroke FROM stroke_events
     WHERE session_id = ? AND seq > ? AND seq <= ? ORDER BY seq`,
  );

  const stored = {
    headOf: (sessionId) => head.get(sessionId),
    historyOf(sessionId, strokeId) {
      const commit = first.get(sessionId, strokeId);
      return commit && { commit, latest: last.get(sessionId, strokeId) };
    },
  };

  const append = sqlite.transaction((decide) => {
    const { outcomes, events, heads } = decide(stored);
    for (const { sessionId, seq, type, strokeId, authorId, stroke } of events) {
      insert.run(sessionId, seq, type, strokeId, authorId, stroke);
    }
    for (const [id, { lastSeq, strokeCount }] of heads) advance.run(lastSeq, strokeCount, Date.now(), id);
    return outcomes;
  });

  return { append: append.immediate, page };
}

function createSqliteEvents(db) {
  const prepared = new WeakMap();

  async function withStatements(use) {
    const sqlite = await db.client.acquireConnection();
    try {
      if (!prepared.has(sqlite)) prepared.set(sqlite, prepare(sqlite));
      return use(prepared.get(sqlite));
    } finally {
      await db.client.releaseConnection(sqlite);
    }
  }

  return {
    append: (_changes, decide) => withStatements(({ append }) => append(decide)),
    readEvents: (sessionId, after, upTo) => withStatements(({ page }) => page.all(sessionId, after, upTo)),
  };
}

module.exports = { createSqliteEvents };
