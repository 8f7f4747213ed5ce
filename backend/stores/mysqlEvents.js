const { transact } = require('../config/database');
const { decideChanges, strokeKey } = require('../realtime/changeRules');

// Locking a session's row is what makes servers take turns at its next seq.
async function lockHeads(trx, changes) {
  const rows = await trx('sessions')
    .select('id', { lastSeq: 'last_seq', strokeCount: 'stroke_count' })
    .whereIn('id', [...new Set(changes.map((change) => change.sessionId))])
    .orderBy('id')
    .forUpdate();
  return new Map(rows.map((row) => [row.id, row]));
}

async function readHistories(trx, changes) {
  const rows = await trx('stroke_events')
    .select('seq', 'type', { sessionId: 'session_id', strokeId: 'stroke_id', authorId: 'author_id' })
    .where((any) => {
      for (const { sessionId, strokeId } of changes)
        any.orWhere({ session_id: sessionId, stroke_id: strokeId });
    })
    .orderBy('seq');

  const histories = new Map();
  for (const row of rows) {
    const key = strokeKey(row.sessionId, row.strokeId);
    histories.set(key, { commit: histories.get(key)?.commit ?? row, latest: row });
  }
  return histories;
}

async function write(trx, events, heads) {
  await trx('stroke_events').insert(
    events.map(({ sessionId, seq, type, strokeId, authorId, stroke }) => ({
      session_id: sessionId,
      seq,
      type,
      stroke_id: strokeId,
      author_id: authorId,
      stroke,
    })),
  );

  // One statement for all the sessions, since each round trip is made holding their locks.
  const bySession = (field) =>
    trx.raw(
      `CASE id ${'WHEN ? THEN ? '.repeat(heads.size)}END`,
      [...heads].flatMap(([id, head]) => [id, head[field]]),
    );
  await trx('sessions')
    .whereIn('id', [...heads.keys()])
    .update({
      last_seq: bySession('lastSeq'),
      stroke_count: bySession('strokeCount'),
      updated_at: Date.now(),
    });
}

const createMysqlEvents = (db) => ({
  append: (changes, strokeLimit) =>
    transact(db, async (trx) => {
      const locked = await lockHeads(trx, changes);
      const histories = await readHistories(trx, changes);
      const stored = {
        headOf: (sessionId) => locked.get(sessionId),
        historyOf: (sessionId, strokeId) => histories.get(strokeKey(sessionId, strokeId)),
      };
      const { outcomes, events, heads } = decideChanges(changes, stored, strokeLimit);
      if (events.length > 0) await write(trx, events, heads);
      return outcomes;
    }),

  readEvents: (sessionId, after, upTo) =>
    db('stroke_events')
      .select('seq', 'type', 'stroke', { strokeId: 'stroke_id' })
      .where('session_id', sessionId)
      .whereBetween('seq', [after + 1, upTo])
      .orderBy('seq'),
});

module.exports = { createMysqlEvents };
