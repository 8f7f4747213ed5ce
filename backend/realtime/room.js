const { CLOSINGS } = require('./closings');
const { chatFrame, presenceFrame, sessionStartedFrame } = require('./outgoingFrames');

// The sockets that this server has on one session. What they share also goes to the other servers.
function createRoom({ sessionId, pairId, memberIds }, { store, bus, presence }) {
  const topic = `session:${sessionId}`;
  // For each connection, what it was last told: { online, activeNumber }.
  const told = new Map();
  // Chat messages up to `chatChecked` are dealt with; of those after it, the ones in `chatSent`.
  let chatChecked = null;
  const chatSent = new Set();

  function sendChat({ number, message }, sender) {
    if (number <= chatChecked || chatSent.has(number)) return;
    chatSent.add(number);
    for (const connection of told.keys()) {
      if (connection !== sender) connection.transport.send(chatFrame(message));
    }
  }

  async function sendMissedChat(lastMessage) {
    chatChecked ??= lastMessage;
    if (lastMessage <= chatChecked) return;
    for (const stored of await store.readMessages(sessionId, chatChecked)) sendChat(stored);
    chatChecked = Math.max(chatChecked, lastMessage);
    for (const number of chatSent) if (number <= chatChecked) chatSent.delete(number);
  }

  async function sendPresence() {
    const whereabouts = await presence.find(memberIds);
    for (const [{ access, transport }, last] of told) {
      const partnerId = memberIds.find((id) => id !== access.userId);
      const online = whereabouts.get(partnerId)?.sessionIds.includes(sessionId) ?? false;
      if (online !== last.online) transport.send(presenceFrame(partnerId, online));
      last.online = online;
    }
  }

  async function sendNewSession({ number, activeNumber }) {
    const isUntold = (last) => (last.activeNumber ?? number) < activeNumber;
    if (![...told.values()].some(isUntold)) return;
    const start = await store.readSessionStart(pairId, activeNumber);
    for (const [{ transport }, last] of told) {
      if (!start || !isUntold(last)) continue;
      last.activeNumber = activeNumber;
      transport.send(sessionStartedFrame(start));
    }
  }

  function deliver(news, sender) {
    if (news.kind === 'presence') return sendPresence();
    if (news.kind === 'chat') return sendChat(news, sender);
    for (const connection of told.keys()) {
      if (connection === sender) continue;
      if (news.kind === 'event') connection.learn(news.seq, news.frame);
      else connection.transport.sendUnlessSwamped(news.frame);
    }
  }

  const subscribed = bus.subscribe(topic, deliver);

  return {
    sessionId,
    pairId,
    memberIds,
    subscribed,
    connections: () => [...told.keys()],
    add: (connection) => told.set(connection, {}),
    remove: (connection) => told.delete(connection),
    close: () => bus.unsubscribe(topic),

    share(news, sender) {
      deliver(news, sender);
      bus.publish(topic, news);
    },

    // Brings the sockets level with the database, whatever the bus did or did not carry.
    async reconcile(head) {
      if (!head) {
        for (const { transport } of told.keys()) transport.close(CLOSINGS.noSession);
        return;
      }
      for (const connection of told.keys()) connection.learn(head.lastSeq);
      await Promise.all([sendPresence(), sendNewSession(head), sendMissedChat(head.lastMessage)]);
    },
  };
}

module.exports = { createRoom };
