const { once } = require('node:events');
const path = require('node:path');
const { Worker } = require('node:worker_threads');

// Prepared by hand, because knex's query builder costs a third more CPU. For the plus signs, see the writer.
const PAGE = `SELECT seq, type, stroke_id AS strokeId, stroke FROM stroke_events
  WHERE session_id = +? AND seq > +? AND seq <= +? ORDER BY seq`;

function createSqliteEvents(db) {
  const pages = new WeakMap();
  const writer = new Worker(path.join(__dirname, 'sqliteWriterThread.js'), {
    workerData: { filename: db.client.config.connection.filename },
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });

  async function withConnection(use) {
    const sqlite = await db.client.acquireConnection();
    try {
      return await use(sqlite);
    } finally {
      await db.client.releaseConnection(sqlite);
    }
  }

  return {
    // Holding knex's only connection keeps every other write from meeting a locked file.
    append: (changes, strokeLimit) =>
      withConnection(async () => {
        writer.postMessage({ changes, strokeLimit, now: Date.now() });
        const [{ outcomes, failure }] = await once(writer, 'message');
        if (failure) throw Object.assign(new Error(), failure);
        return outcomes;
      }),

    readEvents: (sessionId, after, upTo) =>
      withConnection((sqlite) => {
        if (!pages.has(sqlite)) pages.set(sqlite, sqlite.prepare(PAGE));
        return pages.get(sqlite).all(sessionId, after, upTo);
      }),

    close: () => writer.terminate(),
  };
}

module.exports = { createSqliteEvents };
