const { CLOSINGS } = require('./closings');
const { createFeed } = require('./feed');
const { FloodGuard } = require('./floodGuard');
const { createInbox } = require('./inbox');
const { readFrame } = require('./incomingFrames');
const { ackFrame, eventFrame, liveFrame, refused } = require('./outgoingFrames');

// One socket on a session. Its requests and the events that it is owed are worked off by a single loop, so
// that nothing overtakes a write and each ack has its exact place among the events.
class Connection {
  #room;
  #userId;
  #floodGuard;
  #working = null;
  #feed;
  #inbox;
  #shared;

  // `shared` is what all connections of a hub use: { store, writeChanges, waitToRead, limits, logger }.
  constructor({ access, transport, room }, shared) {
    this.access = access;
    this.transport = transport;
    this.#room = room;
    this.#userId = access.userId;
    this.#floodGuard = new FloodGuard(shared.limits);
    this.#feed = createFeed(access.sessionId, transport, shared);
    this.#inbox = createInbox(transport);
    this.#shared = shared;
  }

  // Frames are taken from the start, and wait until `admission` resolves.
  start(admission) {
    this.#working = this.#work(admission);
  }

  finished() {
    return this.#working;
  }

  receive(text) {
    if (!this.transport.isOpen()) return;
    const request = readFrame(text);
    if (!this.#floodGuard.allows(request)) return this.transport.close(CLOSINGS.flood);
    // Nearly every frame is a batch that has nothing to wait for.
    if (!this.#working && request.kind === 'live') return this.#relay(request);
    this.#inbox.add(request);
    this.#working ??= this.#work();
  }

  learn(seq, frame) {
    this.#feed.learn(seq, frame);
    if (this.#feed.isBehind()) this.#working ??= this.#work();
  }

  async #work(before) {
    const [feed, inbox, transport] = [this.#feed, this.#inbox, this.transport];
    try {
      await before;
      while (transport.isOpen() && (feed.isBehind() || !inbox.isEmpty())) {
        if (feed.isBehind()) await feed.catchUp();
        if (!inbox.isEmpty() && transport.isOpen()) await this.#handle(inbox.takeRun());
      }
    } catch (err) {
      // Later frames must not overtake the failed one. The client reconnects and sends them all again.
      const { sessionId } = this.access;
      if (transport.isOpen())
        this.#shared.logger.error({ err, sessionId }, 'A socket was closed by a failure');
      transport.close(CLOSINGS.failure);
    }
    this.#working = null;
  }

  #handle(run) {
    const [request] = run;
    switch (request.kind) {
      case 'change':
        return this.#storeChanges(run);
      case 'live':
        return this.#relay(request);
      case 'sync':
        return this.#sync(request);
      case 'chat':
        return this.#chat(request);
      case 'heartbeat':
        return this.#answer(request);
      default:
        return this.#answer(request, refused('invalid', request.problem));
    }
  }

  #answer({ ref }, fields) {
    if (ref !== undefined) this.transport.send(ackFrame(ref, fields));
  }

  #relay(request) {
    this.#room.share({ kind: 'live', frame: liveFrame(request.json, this.#userId) }, this);
    this.#answer(request);
  }

  async #storeChanges(run) {
    const { sessionId, userId: authorId } = this.access;
    const outcomes = await this.#shared.writeChanges(
      run.map(({ type, strokeId, drawn }) => ({ type, strokeId, drawn, sessionId, authorId })),
    );
    for (const { event } of outcomes) {
      if (event) this.#room.share({ kind: 'event', seq: event.seq, frame: eventFrame(event) }, this);
    }
    for (const [index, { isGone, refusal, seq, event }] of outcomes.entries()) {
      if (isGone) return this.transport.close(CLOSINGS.noSession);
      if (!refusal) await this.#feed.makeWayForAck(seq, Boolean(event));
      this.#answer(run[index], refusal ? refused(refusal) : { seq });
    }
  }

  async #sync(request) {
    const { sessionId } = this.access;
    const head = (await this.#shared.store.readHeads([sessionId])).get(sessionId);
    if (!head) return this.transport.close(CLOSINGS.noSession);
    const lastSeq = await this.#feed.sync(request.lastSeq, request.lastId, head.lastSeq);
    this.#answer(request, lastSeq === null ? refused('ahead') : { lastSeq });
  }

  async #chat(request) {
    const added = await this.#shared.store.addMessage(this.access.sessionId, this.#userId, request.text);
    if (!added) return this.transport.close(CLOSINGS.noSession);
    this.#room.share({ kind: 'chat', ...added }, this);
    this.#answer(request, { message: added.message });
  }
}

module.exports = { Connection };
