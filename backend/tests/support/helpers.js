const { setTimeout: sleep } = require('node:timers/promises');
const { signUpPair } = require('../../testing/apiClient');
const { openSynced } = require('../../testing/socketClient');

const POLL_MS = 10;
const GIVE_UP_MS = 40_000;

// Waits until `check` gives something true, and gives that.
async function until(check) {
  const deadline = performance.now() + GIVE_UP_MS;
  while (performance.now() < deadline) {
    const result = await check();
    if (result) return result;
    await sleep(POLL_MS);
  }
  throw new Error(`Never came true: ${check}`);
}

// Runs `make(index)` so many times at once.
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

// Matches a REST refusal, which always carries a sentence for the user.
const refusal = (status, error, details) => ({
  status,
  body: { error, message: expect.stringMatching(/^[A-Z].+\.$/), ...details },
});

const countStatus = (replies, status) => replies.filter((reply) => reply.status === status).length;

// A new pair with a synced socket each: `ann` is the host's and `bob` the guest's.
async function sitDown(server, guestServer = server) {
  const table = await signUpPair(server);
  const ann = await openSynced(server, table.sessionId, table.host.token);
  const bob = await openSynced(guestServer, table.sessionId, table.guest.token);
  return { ...table, ann, bob };
}

// The seq of each event and each ack of a change, in the order that the socket got them.
const seqsSeenBy = (socket) => socket.frames.filter((frame) => frame.seq).map((frame) => frame.seq);

const countTo = (last, first = 1) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

module.exports = { until, times, refusal, countStatus, sitDown, seqsSeenBy, countTo };
