const { pairUp, signUp, succeed } = require('../../backend/testing/apiClient');
const { spawnServer } = require('../../backend/testing/serverProcess');

/** The real server, with short cuts past the screens for tests that are about something else. */
async function startServer(env) {
  const server = await spawnServer({ env });
  return {
    ...server,
    createAccount: (displayName) => signUp(server, { displayName }),

    /** Gives the pair's active session. */
    async createPair(host, guest, sketchId) {
      const pair = await pairUp(host, guest);
      return sketchId ? succeed(host.call('POST', `/pairs/${pair.id}/sessions`, { sketchId })) : pair.session;
    },

    async codeSentDuring(email, ask) {
      await ask();
      return server.signInCode(email);
    },
  };
}

module.exports = { startServer };
