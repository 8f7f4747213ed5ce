const { randomUUID } = require('node:crypto');
const { transact, waitPatiently } = require('../config/database');
const { isoTime, toSession } = require('../stores/records');
const { Refusal } = require('../utils/refusal');

const pairsOf = (db, userId) =>
  db('pairs').where((either) => either.where('user_a_id', userId).orWhere('user_b_id', userId));

// The caller holds the pair's row. The session before this one is closed by no longer being the active one.
async function addSession(trx, pair, { startedBy, sketchId = null }) {
  const now = Date.now();
  const row = {
    id: randomUUID(),
    pair_id: pair.id,
    number: pair.active_number + 1,
    sketch_id: sketchId,
    started_by: startedBy,
    last_seq: 0,
    created_at: now,
    updated_at: now,
  };
  await trx('sessions').insert(row);
  await trx('pairs').where('id', pair.id).update({ active_number: row.number });
  return toSession(row);
}

function createPairs({ db, hub, presence, limits }) {
  async function list(userId, only = {}) {
    const lastActive = db({ each: 'sessions' })
      .max('each.updated_at')
      .where('each.pair_id', db.ref('pairs.id'));
    const partnerId = db.raw('CASE WHEN user_a_id = ? THEN user_b_id ELSE user_a_id END', [userId]);
    const rows = await pairsOf(db, userId)
      .where(only)
      .join('sessions', { 'sessions.pair_id': 'pairs.id', 'sessions.number': 'pairs.active_number' })
      .join('users', 'users.id', partnerId)
      .select('sessions.*', 'user_a_id', 'user_b_id', 'display_name')
      .select({ partner_id: 'users.id', paired_at: 'pairs.created_at', active_at: lastActive })
      .orderBy('active_at', 'desc');
    const whereabouts = await presence.find(rows.map((row) => row.partner_id));

    return rows.map((row) => ({
      id: row.pair_id,
      userAId: row.user_a_id,
      userBId: row.user_b_id,
      createdAt: isoTime(row.paired_at),
      lastActiveAt: isoTime(row.active_at),
      partner: {
        id: row.partner_id,
        displayName: row.display_name,
        online: whereabouts.get(row.partner_id).online,
      },
      session: toSession(row),
    }));
  }

  // `whose` is how the caller sees this user: 'yours' or 'partner'.
  async function requireRoom(trx, userId, whose) {
    const { count } = await pairsOf(trx, userId).count({ count: '*' }).first();
    if (count < limits.pairsPerUser) return;
    const message = `The person who invited you already has ${limits.pairsPerUser} partners. Ask them to unpair from one.`;
    throw new Refusal('pair_limit', whose === 'yours' ? { whose } : { whose, message });
  }

  return {
    list,
    requireRoom,

    // The pair as this user sees it, or nothing if it is not theirs.
    find: async (pairId, userId) => (await list(userId, { 'pairs.id': pairId }))[0],

    // Gives the id of the pair of these two, made if need be. The caller holds both users' rows.
    async unite(trx, hostId, guestId) {
      const members = [hostId, guestId].sort().join(' ');
      const existing = await trx('pairs').where({ members }).forUpdate().first('id');
      if (existing) return existing.id;

      await requireRoom(trx, guestId, 'yours');
      await requireRoom(trx, hostId, 'partner');
      const pair = { id: randomUUID(), user_a_id: hostId, user_b_id: guestId, members, active_number: 0 };
      await trx('pairs').insert({ ...pair, created_at: Date.now() });
      await addSession(trx, pair, { startedBy: guestId });
      return pair.id;
    },

    async remove(pairId, userId) {
      const removed = await transact(db, async (trx) => {
        await waitPatiently(trx);
        return pairsOf(trx, userId).where('id', pairId).delete();
      });
      if (removed === 0) throw new Refusal('not_found');
      await hub.recheck({ pairId });
    },
  };
}

module.exports = { createPairs, pairsOf, addSession };
