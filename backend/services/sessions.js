const { transact } = require('../config/database');
const { toSession } = require('../stores/records');
const { Refusal } = require('../utils/refusal');
const { addSession, pairsOf } = require('./pairs');

function createSessions({ db, store, hub, limits }) {
  // Nothing for a session that is someone else's, just as for one that does not exist.
  async function findMembership(sessionId, userId) {
    const row = await pairsOf(db, userId)
      .join('sessions', 'sessions.pair_id', 'pairs.id')
      .where('sessions.id', sessionId)
      .first('sessions.id', 'pair_id', 'user_a_id', 'user_b_id');
    return row && { sessionId: row.id, pairId: row.pair_id, memberIds: [row.user_a_id, row.user_b_id] };
  }

  async function requireAllowance(trx, pairId) {
    const { limit, windowMs } = limits.sessionsPerPair;
    const { count } = await trx('sessions')
      .where('pair_id', pairId)
      .where('created_at', '>', Date.now() - windowMs)
      .count({ count: '*' })
      .first();
    if (count < limit) return;
    throw new Refusal('rate_limited', {
      message: `You two have started ${limit} canvases in a day. Try again tomorrow.`,
    });
  }

  return {
    findMembership,

    async start(pairId, userId, sketchId) {
      const session = await transact(db, async (trx) => {
        const pair = await pairsOf(trx, userId).where('id', pairId).forUpdate().first();
        if (!pair) throw new Refusal('not_found');
        await requireAllowance(trx, pairId);
        return addSession(trx, pair, { startedBy: userId, sketchId });
      });
      await hub.recheck({ pairId });
      return session;
    },

    async listLatest(pairId, userId) {
      const rows = await pairsOf(db, userId)
        .join('sessions', 'sessions.pair_id', 'pairs.id')
        .where('pairs.id', pairId)
        .select('sessions.*', 'active_number')
        .orderBy('number', 'desc')
        .limit(limits.listedSessions);
      // A pair always has a session.
      if (rows.length === 0) throw new Refusal('not_found');
      return rows.map((row) => toSession(row, row.active_number));
    },

    async listMessages(sessionId, userId) {
      if (!(await findMembership(sessionId, userId))) throw new Refusal('not_found');
      return (await store.readMessages(sessionId, 0)).map(({ message }) => message);
    },
  };
}

module.exports = { createSessions };
