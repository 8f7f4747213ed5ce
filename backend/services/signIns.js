const { createSecretKey, randomUUID } = require('node:crypto');
const jwt = require('jsonwebtoken');

// A token is a signed pointer to a row, so deleting the row revokes it on every server.
function createSignIns({ db, hub, settings, limits }) {
  const key = createSecretKey(Buffer.from(settings.tokenSecret));

  return {
    async begin(userId) {
      const id = randomUUID();
      await db('sign_ins').insert({ id, user_id: userId, expires_at: Date.now() + limits.tokenLifeMs });
      return jwt.sign({}, key, { jwtid: id, subject: userId, expiresIn: limits.tokenLifeMs / 1000 });
    },

    // Gives { signInId, userId }, or nothing for a token that is missing, forged, expired or revoked.
    async find(token) {
      const claims = await new Promise((resolve) => {
        jwt.verify(token, key, { algorithms: ['HS256'] }, (error, verified) =>
          resolve(error ? null : verified),
        );
      });
      if (!claims) return undefined;
      return db('sign_ins')
        .where('id', claims.jti)
        .where('expires_at', '>', Date.now())
        .first({ signInId: 'id', userId: 'user_id' });
    },

    async end({ signInId, userId }) {
      await db('sign_ins').where('id', signInId).delete();
      await hub.recheck({ userId });
    },

    sweep: () => db('sign_ins').where('expires_at', '<=', Date.now()).delete(),
  };
}

module.exports = { createSignIns };
