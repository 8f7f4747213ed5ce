const SOCKETS_PER_MS = 25;
const LONGEST_ROUND_MS = 12;

const neverChanged = new Int32Array(new SharedArrayBuffer(4));
const sleepThread = (ms) => Atomics.wait(neverChanged, 0, 0, ms);

// Waking for each frame costs nearly as much as relaying it. So a busy server works in rounds: it reads all
// that has arrived, writes all that is due, and sleeps for the rest of the round. A quiet one writes at once.
// Without `maySleep` only the writes keep to rounds.
function createRounds({ countSockets, maySleep }) {
  let waiting = [];
  let wokeAt = 0;

  function flushAll() {
    const transports = waiting;
    waiting = [];
    for (const transport of transports) transport.flush();
  }

  function endRound(roundMs) {
    flushAll();
    sleepThread(wokeAt + roundMs - performance.now());
    wokeAt = performance.now();
  }

  return {
    // Has the transport flushed at the end of this round.
    add(transport) {
      if (waiting.push(transport) > 1) return;
      const roundMs = Math.min(LONGEST_ROUND_MS, Math.floor(countSockets() / SOCKETS_PER_MS));
      if (roundMs === 0) flushAll();
      else if (maySleep) setImmediate(endRound, roundMs);
      else setTimeout(flushAll, roundMs);
    },
  };
}

module.exports = { createRounds };
