const { eventFrame } = require('./outgoingFrames');

const PAGE_EVENTS = 50;
const MOST_HELD = 64;

// One socket's place in its session's history. It sends events in rising seq with none skipped: from memory
// when the next one is at hand, otherwise from the database. So a sync, a slow reader and a message lost
// between servers are all the same case.
function createFeed(sessionId, transport, { store, waitToRead }) {
  let cursor = null;
  let newest = 0;
  const held = new Map();

  function passed(seq) {
    cursor = seq;
    held.delete(seq);
  }

  async function fetchPage(upTo) {
    const count = Math.min(upTo - cursor, PAGE_EVENTS);
    await waitToRead(count);
    const events = await store.readEvents(sessionId, cursor, cursor + count);
    if (events[0]?.seq !== cursor + 1) throw new Error(`Event ${cursor + 1} of session ${sessionId} is gone`);
    for (const event of events) held.set(event.seq, eventFrame(event));
  }

  async function sendUpTo(seq) {
    while (cursor !== null && cursor < seq && transport.isOpen()) {
      if (transport.isCongested()) await transport.drained();
      else if (!held.has(cursor + 1)) await fetchPage(seq);
      else {
        transport.send(held.get(cursor + 1));
        passed(cursor + 1);
      }
    }
  }

  async function agreesWithHistory(lastSeq, lastId) {
    if (lastSeq === 0 || !lastId) return true;
    const [event] = await store.readEvents(sessionId, lastSeq - 1, lastSeq);
    return event?.strokeId === lastId;
  }

  return {
    isBehind: () => cursor !== null && cursor < newest,
    catchUp: () => sendUpTo(newest),

    // The event at `seq` exists. Its frame, if given, saves reading it back.
    learn(seq, frame) {
      newest = Math.max(newest, seq);
      if (frame && cursor !== null && seq > cursor && held.size < MOST_HELD) held.set(seq, frame);
    },

    // Before the ack of the socket's own change. The ack of a new one stands in for its event.
    async makeWayForAck(seq, isNew) {
      await sendUpTo(isNew ? seq - 1 : seq);
      if (isNew && cursor !== null) passed(seq);
    },

    // Sends what came after `lastSeq` and gives the seq reached, or null if the client is ahead.
    async sync(lastSeq, lastId, storedSeq) {
      cursor = null;
      held.clear();
      if (lastSeq > storedSeq || !(await agreesWithHistory(lastSeq, lastId))) return null;
      cursor = lastSeq;
      await sendUpTo(storedSeq);
      return cursor;
    },
  };
}

module.exports = { createFeed };
