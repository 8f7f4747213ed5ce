const { CLOSINGS } = require('./closings');
const { chatFrame, presenceFrame, sessionStartedFrame } = require('./outgoingFrames');

// The sockets that this server has on one session. What they share also goes to the other servers.
class Room {
  #bus;
  #topic;
  #store;
  #presence;
  // For each connection, what it was last told: { online, activeNumber }.
  #told = new Map();
  // Chat messages up to `chatChecked` are dealt with; of those after it, the ones in `chatSent`.
  #chatChecked = null;
  #chatSent = new Set();

  constructor({ sessionId, pairId, memberIds }, { store, bus, presence }) {
    this.sessionId = sessionId;
    this.pairId = pairId;
    this.memberIds = memberIds;
    this.#bus = bus;
    this.#topic = `session:${sessionId}`;
    this.#store = store;
    this.#presence = presence;
    this.subscribed = bus.subscribe(this.#topic, (news) => this.#deliver(news));
  }

  connections() {
    return [...this.#told.keys()];
  }

  add(connection) {
    this.#told.set(connection, {});
  }

  remove(connection) {
    this.#told.delete(connection);
  }

  close() {
    this.#bus.unsubscribe(this.#topic);
  }

  share(news, sender) {
    this.#deliver(news, sender);
    this.#bus.publish(this.#topic, news);
  }

  // Brings the sockets level with the database, whatever the bus did or did not carry.
  async reconcile(head) {
    if (!head) {
      for (const { transport } of this.#told.keys()) transport.close(CLOSINGS.noSession);
      return;
    }
    for (const connection of this.#told.keys()) connection.learn(head.lastSeq);
    await Promise.all([this.#sendPresence(), this.#sendNewSession(head), this.#sendMissedChat(head)]);
  }

  #deliver(news, sender) {
    if (news.kind === 'presence') return this.#sendPresence();
    if (news.kind === 'chat') return this.#sendChat(news, sender);
    for (const connection of this.#told.keys()) {
      if (connection === sender) continue;
      if (news.kind === 'event') connection.learn(news.seq, news.frame);
      else connection.transport.sendUnlessSwamped(news.frame);
    }
  }

  #sendChat({ number, message }, sender) {
    if (number <= this.#chatChecked || this.#chatSent.has(number)) return;
    this.#chatSent.add(number);
    for (const connection of this.#told.keys()) {
      if (connection !== sender) connection.transport.send(chatFrame(message));
    }
  }

  async #sendMissedChat({ lastMessage }) {
    this.#chatChecked ??= lastMessage;
    if (lastMessage <= this.#chatChecked) return;
    const missed = await this.#store.readMessages(this.sessionId, this.#chatChecked);
    for (const stored of missed) this.#sendChat(stored);
    this.#chatChecked = Math.max(this.#chatChecked, lastMessage);
    for (const number of this.#chatSent) if (number <= this.#chatChecked) this.#chatSent.delete(number);
  }

  async #sendPresence() {
    const whereabouts = await this.#presence.find(this.memberIds);
    for (const [{ access, transport }, last] of this.#told) {
      const partnerId = this.memberIds.find((id) => id !== access.userId);
      const online = whereabouts.get(partnerId)?.sessionIds.includes(this.sessionId) ?? false;
      if (online !== last.online) transport.send(presenceFrame(partnerId, online));
      last.online = online;
    }
  }

  async #sendNewSession({ number, activeNumber }) {
    const isUntold = (last) => (last.activeNumber ?? number) < activeNumber;
    if (![...this.#told.values()].some(isUntold)) return;
    const start = await this.#store.readSessionStart(this.pairId, activeNumber);
    for (const [{ transport }, last] of this.#told) {
      if (!start || !isUntold(last)) continue;
      last.activeNumber = activeNumber;
      transport.send(sessionStartedFrame(start));
    }
  }
}

module.exports = { Room };
