const { createChangeWriter } = require('./changeWriter');
const { CLOSINGS } = require('./closings');
const { Connection } = require('./connection');
const { createReadingTurns } = require('./readingTurns');
const { Room } = require('./room');

const RECHECK_TOPIC = 'recheck';
const ROOMS_PER_AUDIT_STEP = 100;

// A busy server lets a commit wait a little, to share a disk write. A quiet one writes at once.
const ROOMS_PER_GATHER_MS = 2;
const LONGEST_GATHER_MS = 40;

// Every session that has a socket on this server. The database is the truth: the bus only makes news travel
// fast, and an audit finds whatever it dropped.
function createHub({ store, bus, presence, limits, logger }) {
  const rooms = new Map();
  const writeChanges = createChangeWriter({
    store,
    strokeLimit: limits.strokesPerSession,
    gatherMs: () => Math.min(LONGEST_GATHER_MS, Math.floor(rooms.size / ROOMS_PER_GATHER_MS)),
  });
  const shared = { store, writeChanges, waitToRead: createReadingTurns(), limits, logger };

  async function auditStep(some) {
    const connections = some.flatMap((room) => room.connections());
    // Heads first: whoever deleted their account must hear "signed out", not "no session".
    const heads = await store.readHeads(some.map((room) => room.sessionId));
    const signIns = await store.readLiveSignIns(connections.map(({ access }) => access.signInId));
    for (const { access, transport } of connections) {
      if (!signIns.has(access.signInId)) transport.close(CLOSINGS.signedOut);
    }
    await Promise.all(some.map((room) => room.reconcile(heads.get(room.sessionId))));
  }

  async function audit(chosen = [...rooms.values()]) {
    for (let from = 0; from < chosen.length; from += ROOMS_PER_AUDIT_STEP) {
      await auditStep(chosen.slice(from, from + ROOMS_PER_AUDIT_STEP));
    }
  }

  // The next periodic audit makes up for one that fails here.
  const auditSoon = (chosen) =>
    audit(chosen).catch((err) => logger.error({ err }, 'Auditing sockets failed'));

  const auditAbout = ({ pairId, userId }) =>
    auditSoon(
      [...rooms.values()].filter((room) => room.pairId === pairId || room.memberIds.includes(userId)),
    );

  bus.subscribe(RECHECK_TOPIC, auditAbout);
  bus.onRecovered(() => auditSoon());

  async function admit(room, { access, transport }, place) {
    const { sessionIds } = (await presence.find([access.userId])).get(access.userId);
    if (sessionIds.length >= limits.socketsPerUser) transport.close(CLOSINGS.tooManySockets);
    if (!transport.isOpen()) return;
    await Promise.all([room.subscribed, place.enter()]);
    await audit([room]);
    room.share({ kind: 'presence' });
  }

  return {
    audit,

    // `access` is { sessionId, pairId, memberIds, userId, signInId }, already checked.
    // The socket's frames go to `connection.receive`.
    connect(access, transport) {
      if (!rooms.has(access.sessionId))
        rooms.set(access.sessionId, new Room(access, { store, bus, presence }));
      const room = rooms.get(access.sessionId);
      const connection = new Connection({ access, transport, room }, shared);
      const place = presence.place(access.userId, access.sessionId);
      room.add(connection);
      connection.start(admit(room, connection, place));

      return {
        connection,

        // To be called once, when the transport has ended. Resolves when its last write has been shared.
        async disconnect() {
          await place.leave();
          room.share({ kind: 'presence' });
          await connection.finished();
          room.remove(connection);
          if (room.connections().length > 0) return;
          rooms.delete(access.sessionId);
          room.close();
        },
      };
    },

    // After a change to { pairId } or { userId }: every server closes or informs the sockets concerned.
    recheck(subject) {
      bus.publish(RECHECK_TOPIC, subject);
      return auditAbout(subject);
    },
  };
}

module.exports = { createHub };
