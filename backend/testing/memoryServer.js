const { CLOSE_CODES, EVENTS, LIMITS } = require('@shared-drawing/protocol');
const { SERVER_LIMITS } = require('../config/limits');
const { createHub } = require('../realtime/hub');
const { createLocalPresence } = require('../realtime/localPresence');
const { soloBus } = require('../realtime/soloBus');
const { createMemoryStore, newSession } = require('./memoryStore');

const LINK_LOST = 1006;

const copySession = ({ memberIds, events, histories, messages }) => ({
  memberIds,
  events: [...events],
  histories: new Map(histories),
  messages: [...messages],
});

// The real session logic with only the database and the network swapped, for fast tests of a client.
// It keeps no timer running, and calls `onFrame` and `onClose` from microtasks, never from within `send`.
function createMemoryServer({ strokeLimit = LIMITS.strokesPerSession } = {}) {
  const limits = { ...SERVER_LIMITS, strokesPerSession: strokeLimit };
  const sessions = new Map();
  const transports = new Set();
  const failures = [];
  let isOffline = false;
  let hub;

  function dropConnections() {
    for (const transport of transports) transport.close({ code: LINK_LOST });
  }

  function restart() {
    dropConnections();
    const started = createHub({
      store: createMemoryStore(sessions, () => hub === started),
      bus: soloBus,
      presence: createLocalPresence(limits),
      limits,
      logger: { error: ({ err }) => failures.push(err) },
    });
    hub = started;
  }
  restart();

  function connect({ sessionId, userId, onFrame, onClose }) {
    const later = (call, value) => Promise.resolve(value).then(call);
    const memberIds = sessions.get(sessionId)?.memberIds;
    if (isOffline || !memberIds?.includes(userId)) {
      later(onClose, isOffline ? LINK_LOST : CLOSE_CODES.noSession);
      return { send() {}, close() {} };
    }

    const send = (text) => transports.has(transport) && later(onFrame, text);
    const transport = {
      send,
      sendUnlessSwamped: send,
      isOpen: () => transports.has(transport),
      isCongested: () => false,
      pause() {},
      resume() {},
      close({ code }) {
        if (!transports.delete(transport)) return;
        later(disconnect);
        later(onClose, code);
      },
    };
    transports.add(transport);
    const access = { sessionId, pairId: sessionId, memberIds, userId, signInId: userId };
    const { connection, disconnect } = hub.connect(access, transport);
    return { send: (text) => connection.receive(text), close: () => transport.close({ code: 1000 }) };
  }

  return {
    connect,
    restart,
    // Errors that the session logic logged. A healthy run leaves it empty.
    failures,

    createSession(userIds) {
      const sessionId = `session-${sessions.size + 1}`;
      sessions.set(sessionId, newSession(userIds));
      return sessionId;
    },

    setOffline(offline) {
      isOffline = offline;
      if (offline) dropConnections();
    },

    // Gives a function that stops the server, puts today's sessions back as they are now, and starts it.
    backup() {
      const saved = [...sessions].map(([id, session]) => [id, copySession(session)]);
      return () => {
        restart();
        for (const [id, session] of saved) sessions.set(id, copySession(session));
      };
    },

    // Every stored stroke in seq order, undone ones included.
    strokes: (sessionId) =>
      [...sessions.get(sessionId).histories.values()].map(({ commit, latest }) => ({
        ...JSON.parse(commit.stroke),
        undone: latest.type === EVENTS.undo,
      })),
  };
}

module.exports = { createMemoryServer };
