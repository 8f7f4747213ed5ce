const { CLOSINGS } = require('./closings');
const { createFeed } = require('./feed');
const { createFloodGuard } = require('./floodGuard');
const { createInbox } = require('./inbox');
const { readFrame } = require('./incomingFrames');
const { ackFrame, eventFrame, liveFrame, refused } = require('./outgoingFrames');

// One socket on a session. Its requests and the events that it is owed are worked off by a single loop, so
// that nothing overtakes a write and each ack has its exact place among the events.
function createConnection({ access, transport, room, store, writeChanges, limits, logger }) {
  const { sessionId, userId } = access;
  const feed = createFeed({ sessionId, store, transport });
  const inbox = createInbox(transport);
  const mayAsk = createFloodGuard(limits);
  let working = null;

  function answer({ ref }, fields) {
    if (ref !== undefined) transport.send(ackFrame(ref, fields));
  }

  async function storeChanges(run) {
    const outcomes = await writeChanges(
      run.map(({ type, strokeId, drawn }) => ({ type, strokeId, drawn, sessionId, authorId: userId })),
    );
    for (const { event } of outcomes) {
      if (event) room.share({ kind: 'event', seq: event.seq, frame: eventFrame(event) }, connection);
    }
    for (const [index, { isGone, refusal, seq, event }] of outcomes.entries()) {
      if (isGone) return transport.close(CLOSINGS.noSession);
      if (!refusal) await feed.makeWayForAck(seq, Boolean(event));
      answer(run[index], refusal ? refused(refusal) : { seq });
    }
  }

  const handlers = {
    invalid: (request) => answer(request, refused('invalid', request.problem)),
    heartbeat: answer,

    live(request) {
      room.share({ kind: 'live', frame: liveFrame(request.json, userId) }, connection);
      answer(request);
    },

    async sync(request) {
      const head = (await store.readHeads([sessionId])).get(sessionId);
      if (!head) return transport.close(CLOSINGS.noSession);
      const lastSeq = await feed.sync(request.lastSeq, request.lastId, head.lastSeq);
      answer(request, lastSeq === null ? refused('ahead') : { lastSeq });
    },

    async chat(request) {
      const added = await store.addMessage(sessionId, userId, request.text);
      if (!added) return transport.close(CLOSINGS.noSession);
      room.share({ kind: 'chat', ...added }, connection);
      answer(request, { message: added.message });
    },
  };

  async function work(before) {
    try {
      await before;
      while (transport.isOpen() && (feed.isBehind() || !inbox.isEmpty())) {
        if (feed.isBehind()) await feed.catchUp();
        if (inbox.isEmpty() || !transport.isOpen()) continue;
        const run = inbox.takeRun();
        await (run[0].kind === 'change' ? storeChanges(run) : handlers[run[0].kind](run[0]));
      }
    } catch (err) {
      // Later frames must not overtake the failed one. The client reconnects and sends them all again.
      if (transport.isOpen()) logger.error({ err, sessionId }, 'A socket was closed by a failure');
      transport.close(CLOSINGS.failure);
    }
    working = null;
  }

  const connection = {
    access,
    transport,

    // Frames are taken from the start, and wait until `admission` resolves.
    start: (admission) => (working = work(admission)),
    finished: () => working,

    receive(text) {
      if (!transport.isOpen()) return;
      const request = readFrame(text);
      if (!mayAsk(request)) return transport.close(CLOSINGS.flood);
      // Nearly every frame is a batch that has nothing to wait for.
      if (!working && request.kind === 'live') return handlers.live(request);
      inbox.add(request);
      working ??= work();
    },

    learn(seq, frame) {
      feed.learn(seq, frame);
      if (feed.isBehind()) working ??= work();
    },
  };
  return connection;
}

module.exports = { createConnection };
