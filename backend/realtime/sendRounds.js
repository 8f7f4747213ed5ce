const SOCKETS_PER_MS = 25;
const LONGEST_ROUND_MS = 8;

// A busy server writes to its sockets in rounds a few milliseconds apart: many writes in a row cost far less
// than each on its own. A quiet one writes at once. Gives a function to call before writing to a socket.
function createSendRounds(countSockets) {
  let held = new Set();

  function release() {
    const sockets = held;
    held = new Set();
    for (const socket of sockets) socket.uncork();
  }

  return (socket) => {
    const roundMs = Math.min(LONGEST_ROUND_MS, Math.floor(countSockets() / SOCKETS_PER_MS));
    if (roundMs === 0 || held.has(socket)) return;
    if (held.size === 0) setTimeout(release, roundMs);
    held.add(socket);
    socket.cork();
  };
}

module.exports = { createSendRounds };
