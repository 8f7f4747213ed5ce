const { WebSocket } = require('ws');

const KIB = 1024;
// Above the first, stored events wait. Above the second, batches are dropped: the commit brings every point.
const CONGESTED_BYTES = 256 * KIB;
const SWAMPED_BYTES = 1024 * KIB;

// A WebSocket as the session logic sees it. `socket` is the TCP connection beneath it.
function createSocketTransport(ws, socket, holdForRound, { silenceMs, stallMs }) {
  let heardAt = Date.now();
  let wasHeard = true;
  let congestedSince = null;

  socket.on('data', () => (wasHeard = true));
  socket.on('drain', () => (congestedSince = null));

  const isOpen = () => ws.readyState === WebSocket.OPEN;
  const isCongested = () => socket.writableLength > CONGESTED_BYTES;

  function send(text) {
    if (!isOpen()) return;
    holdForRound(socket);
    ws.send(text);
  }

  return {
    isOpen,
    isCongested,
    send,
    pause: () => ws.pause(),
    resume: () => ws.isPaused && ws.resume(),

    sendUnlessSwamped(text) {
      if (socket.writableLength <= SWAMPED_BYTES) send(text);
    },

    drained: () =>
      new Promise((resolve) => {
        function done() {
          socket.off('drain', done).off('close', done);
          resolve();
        }
        socket.on('drain', done).on('close', done);
      }),

    close({ code, reason }) {
      // A paused socket would never read the client's half of the goodbye.
      ws.resume();
      ws.close(code, reason);
    },

    // Called several times in `silenceMs`. Drops a link that is half open, or whose reader has stopped.
    checkPulse(now) {
      if (wasHeard || ws.isPaused) heardAt = now;
      congestedSince = isCongested() ? (congestedSince ?? now) : null;
      if (now - heardAt >= silenceMs || now - (congestedSince ?? now) >= stallMs) ws.terminate();
      else if (!wasHeard && isOpen()) ws.ping();
      wasHeard = false;
    },
  };
}

module.exports = { createSocketTransport };
