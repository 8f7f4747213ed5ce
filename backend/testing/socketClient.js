const { randomUUID } = require('node:crypto');
const { EventEmitter, once } = require('node:events');
const { WebSocket } = require('ws');
const { EVENTS } = require('@shared-drawing/protocol');

const socketUrl = (server, sessionId) => `${server.url.replace('http', 'ws')}/sessions/${sessionId}/socket`;

function makeStroke({ length = 3, ...fields } = {}) {
  const points = Array.from({ length }, (_, index) => [
    (1000 + index * 7) % 2048,
    ((5003 + index * 31) % 20480) / 10,
    index * 8,
  ]);
  return { id: randomUUID(), tool: 'pen', color: '#E74C3C', size: 8, points, ...fields };
}

// A socket that remembers every frame it got. `closed` resolves with the close code.
async function openSocket(server, sessionId, token, { asBrowser = false, ...options } = {}) {
  const ws = asBrowser
    ? new WebSocket(socketUrl(server, sessionId), ['bearer', token], options)
    : new WebSocket(socketUrl(server, sessionId), {
        headers: { authorization: `Bearer ${token}` },
        ...options,
      });
  const frames = [];
  const changes = new EventEmitter().setMaxListeners(0);
  const asked = new Map();
  let lastRef = 0;

  ws.on('message', (data) => {
    const frame = JSON.parse(data);
    frames.push(frame);
    asked.get(frame.ref)?.(frame);
    asked.delete(frame.ref);
    changes.emit('change');
  });
  // A broken link also closes the socket, which is what callers watch.
  ws.on('error', () => ws.terminate());
  const closed = new Promise((resolve) => ws.once('close', resolve));
  closed.then((code) => {
    for (const answer of asked.values()) answer({ ok: false, closed: code });
    changes.emit('change');
  });
  await once(ws, 'open');

  const send = (frame) => ws.send(JSON.stringify(frame));

  // Gives the ack, or { ok: false, closed } if the socket ends first.
  function ask(frame) {
    if (ws.readyState !== WebSocket.OPEN) return closed.then((code) => ({ ok: false, closed: code }));
    const ref = ++lastRef;
    send({ ...frame, ref });
    return new Promise((resolve) => asked.set(ref, resolve));
  }

  return {
    ws,
    frames,
    closed,
    send,
    ask,
    sync: (lastSeq = 0, lastId) => ask({ type: EVENTS.sync, lastSeq, lastId }),
    commit: (stroke = makeStroke()) => ask({ type: EVENTS.commit, stroke }),
    undo: (id) => ask({ type: EVENTS.undo, id, undone: true }),
    redo: (id) => ask({ type: EVENTS.redo, id, undone: false }),
    say: (text) => ask({ type: EVENTS.chatSend, text }),
    heartbeat: () => ask({ type: EVENTS.heartbeat }),
    all: (type) => frames.filter((frame) => frame.type === type),

    // The first frame, past or to come, that has these fields.
    async receive(fields) {
      const matches = (frame) => Object.entries(fields).every(([name, value]) => frame[name] === value);
      for (let index = 0; ; index++) {
        while (index === frames.length) {
          if (ws.readyState === WebSocket.CLOSED)
            throw new Error(`Closed before ${JSON.stringify(fields)} came`);
          await once(changes, 'change');
        }
        if (matches(frames[index])) return frames[index];
      }
    },

    close() {
      ws.close();
      return closed;
    },
  };
}

async function openSynced(...where) {
  const socket = await openSocket(...where);
  await socket.sync();
  return socket;
}

module.exports = { socketUrl, makeStroke, openSocket, openSynced };
