const { createHmac, randomInt, timingSafeEqual } = require('node:crypto');
const { transact } = require('../config/database');
const { Refusal } = require('../utils/refusal');

function createSignInCodes({ db, mailer, settings, limits }) {
  // Keyed, because a copy of the database would otherwise give up six digits in a moment.
  const digestOf = (email, code) =>
    createHmac('sha256', settings.tokenSecret).update(`${email}:${code}`).digest();

  return {
    // A new code replaces the address's last one.
    async send(email) {
      const code = String(randomInt(10 ** limits.signInCodeLength)).padStart(limits.signInCodeLength, '0');
      const digest = digestOf(email, code).toString('hex');
      await db('sign_in_codes')
        .insert({ email, digest, wrong_tries: 0, expires_at: Date.now() + limits.signInCodeLifeMs })
        .onConflict('email')
        .merge();
      await mailer.sendSignInCode(email, code);
    },

    async spend(email, code) {
      // Thrown only after the transaction, which must keep the count of wrong tries.
      const refusal = await transact(db, async (trx) => {
        const stored = () => trx('sign_in_codes').where({ email });
        const row = await stored().forUpdate().first();
        if (!row || row.expires_at <= Date.now() || row.wrong_tries >= limits.signInCodeTries)
          return 'expired_code';

        const isRight = timingSafeEqual(Buffer.from(row.digest, 'hex'), digestOf(email, code));
        await (isRight ? stored().delete() : stored().increment('wrong_tries'));
        return isRight ? null : 'wrong_code';
      });
      if (refusal) throw new Refusal(refusal);
    },

    sweep: () => db('sign_in_codes').where('expires_at', '<=', Date.now()).delete(),
  };
}

module.exports = { createSignInCodes };
