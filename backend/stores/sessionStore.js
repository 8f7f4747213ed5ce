const { randomUUID } = require('node:crypto');
const { LIMITS } = require('@shared-drawing/protocol');
const { isMysql, transact } = require('../config/database');
const { createMysqlEvents } = require('./mysqlEvents');
const { toSession, toMessage } = require('./records');
const { createSqliteEvents } = require('./sqliteEvents');

// All that the realtime code asks of the database. testing/memoryStore.js answers the same calls.
const createSessionStore = (db) => ({
  // append(changes, strokeLimit) stores what changeRules makes of the changes, durably and as one, and gives
  // their outcomes. readEvents(sessionId, after, upTo) gives the events between, in seq order.
  // SQLite also has close(), which ends its writer's thread.
  ...(isMysql(db) ? createMysqlEvents(db) : createSqliteEvents(db)),

  // Sessions that are gone are left out.
  async readHeads(sessionIds) {
    const rows = await db('sessions')
      .join('pairs', 'pairs.id', 'sessions.pair_id')
      .select('sessions.id', 'number')
      .select({ lastSeq: 'last_seq', lastMessage: 'last_message', activeNumber: 'active_number' })
      .whereIn('sessions.id', sessionIds);
    return new Map(rows.map((row) => [row.id, row]));
  },

  async readLiveSignIns(ids) {
    return new Set(await db('sign_ins').whereIn('id', ids).where('expires_at', '>', Date.now()).pluck('id'));
  },

  async readSessionStart(pairId, number) {
    const row = await db('sessions').where({ pair_id: pairId, number }).first();
    return row && { session: toSession(row), by: row.started_by };
  },

  // Gives { number, message }, or nothing if the session is gone.
  addMessage: (sessionId, authorId, text) =>
    transact(db, async (trx) => {
      const session = await trx('sessions').where('id', sessionId).forUpdate().first('last_message');
      if (!session) return undefined;

      const number = session.last_message + 1;
      const now = Date.now();
      const row = {
        session_id: sessionId,
        number,
        id: randomUUID(),
        author_id: authorId,
        text,
        sent_at: now,
      };
      await trx('messages').insert(row);
      // Nothing can read further back than the history, so nothing older is kept.
      await trx('messages')
        .where({ session_id: sessionId, number: number - LIMITS.chatHistory })
        .delete();
      await trx('sessions').where('id', sessionId).update({ last_message: number, updated_at: now });
      return { number, message: toMessage(row) };
    }),

  async readMessages(sessionId, after) {
    const rows = await db('messages')
      .where('session_id', sessionId)
      .where('number', '>', after)
      .orderBy('number');
    return rows.map((row) => ({ number: row.number, message: toMessage(row) }));
  },
});

module.exports = { createSessionStore };
