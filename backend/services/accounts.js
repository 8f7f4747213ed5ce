const { randomUUID } = require('node:crypto');
const { transact, waitPatiently } = require('../config/database');
const { toUser } = require('../stores/records');
const { Refusal } = require('../utils/refusal');

const FIRST_NAME = 'Artist';

// Whatever counts or changes a user's pairs or invitations holds their row first, always in id order.
async function lockUsers(trx, callerId, ...otherIds) {
  const rows = await trx('users')
    .whereIn('id', [callerId, ...otherIds])
    .orderBy('id')
    .forUpdate();
  const caller = rows.find((row) => row.id === callerId);
  if (!caller) throw new Refusal('signed_out');
  return caller;
}

const createAccounts = ({ db, hub }) => ({
  findOrCreate: (email) =>
    transact(db, async (trx) => {
      const known = await trx('users').where({ email }).first();
      if (known) return { user: toUser(known), isNew: false };
      const row = { id: randomUUID(), email, display_name: FIRST_NAME, created_at: Date.now() };
      await trx('users').insert(row);
      return { user: toUser(row), isNew: true };
    }),

  rename: (userId, displayName) =>
    transact(db, async (trx) => {
      const row = await lockUsers(trx, userId);
      await trx('users').where('id', userId).update({ display_name: displayName });
      return toUser({ ...row, display_name: displayName });
    }),

  async remove(userId) {
    await transact(db, async (trx) => {
      const { email } = await lockUsers(trx, userId);
      await trx('sign_in_codes').where({ email }).delete();
      await waitPatiently(trx);
      // Foreign keys take the sign-ins, invitations and pairs, and with those the sessions, strokes and chat.
      await trx('users').where('id', userId).delete();
    });
    await hub.recheck({ userId });
  },
});

module.exports = { createAccounts, lockUsers };
