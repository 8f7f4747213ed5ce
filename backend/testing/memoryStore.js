const { randomUUID } = require('node:crypto');
const { decideChanges } = require('../realtime/changeRules');

const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

const newSession = (memberIds) => ({ memberIds, events: [], histories: new Map(), messages: [] });

// The calls of stores/sessionStore.js, over a Map of newSession()s. Once `isRunning()` is false nothing more
// is stored, as when a process has died.
function createMemoryStore(sessions, isRunning) {
  const stored = {
    headOf(sessionId) {
      const session = sessions.get(sessionId);
      return session && { lastSeq: session.events.length, strokeCount: session.histories.size };
    },
    historyOf: (sessionId, strokeId) => sessions.get(sessionId).histories.get(strokeId),
  };

  // A crash can fall before a write, or between the write and the news of it.
  async function durably(write) {
    await nextTurn();
    if (!isRunning()) throw new Error('The server has stopped');
    const result = write();
    await nextTurn();
    return result;
  }

  return {
    append: (changes, strokeLimit) =>
      durably(() => {
        const { outcomes, events } = decideChanges(changes, stored, strokeLimit);
        for (const event of events) {
          const { events: log, histories } = sessions.get(event.sessionId);
          log.push(event);
          histories.set(event.strokeId, {
            commit: histories.get(event.strokeId)?.commit ?? event,
            latest: event,
          });
        }
        return outcomes;
      }),

    addMessage: (sessionId, authorId, text) =>
      durably(() => {
        const { messages } = sessions.get(sessionId);
        const message = { id: randomUUID(), sessionId, authorId, text, sentAt: new Date().toISOString() };
        messages.push({ number: messages.length + 1, message });
        return messages.at(-1);
      }),

    readEvents: async (sessionId, after, upTo) => sessions.get(sessionId)?.events.slice(after, upTo) ?? [],
    readMessages: async (sessionId, after) => sessions.get(sessionId).messages.slice(after),
    readLiveSignIns: async (ids) => new Set(ids),

    // Each session is its pair's only one.
    async readHeads(sessionIds) {
      const toHead = ({ events, messages }) => ({
        lastSeq: events.length,
        lastMessage: messages.length,
        number: 1,
        activeNumber: 1,
      });
      return new Map(sessionIds.filter((id) => sessions.has(id)).map((id) => [id, toHead(sessions.get(id))]));
    },
  };
}

module.exports = { createMemoryStore, newSession };
