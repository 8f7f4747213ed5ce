const { Sender, WebSocket } = require('ws');

const KIB = 1024;
// Above this, a socket does not wait for its round.
const ROUND_BYTES = 64 * KIB;
// Above the first, stored events wait. Above the second, batches are dropped: the commit brings every point.
const CONGESTED_BYTES = 256 * KIB;
const SWAMPED_BYTES = 1024 * KIB;

const TEXT_FRAME = { fin: true, opcode: 1 };

// A WebSocket as the session logic sees it. `socket` is the TCP connection beneath it.
class SocketTransport {
  #ws;
  #socket;
  #rounds;
  #limits;
  #unsent = null;
  #unsentBytes = 0;
  #isBackedUp = false;
  #heardAt = Date.now();
  #bytesHeard = 0;
  #congestedSince = null;

  constructor({ ws, socket, rounds, limits }) {
    this.#ws = ws;
    this.#socket = socket;
    this.#rounds = rounds;
    this.#limits = limits;
    socket.on('drain', () => {
      this.#isBackedUp = false;
      this.#congestedSince = null;
    });
  }

  isOpen() {
    return this.#ws.readyState === WebSocket.OPEN;
  }

  #hasBacklogOver(bytes) {
    return this.#isBackedUp && this.#socket.writableLength > bytes;
  }

  isCongested() {
    return this.#hasBacklogOver(CONGESTED_BYTES);
  }

  send(text) {
    const parts = Sender.frame(text, TEXT_FRAME);
    if (this.#unsent) this.#unsent.push(...parts);
    else this.#unsent = parts;
    const isWaiting = this.#unsentBytes > 0;
    this.#unsentBytes += text.length;
    if (this.#unsentBytes > ROUND_BYTES) this.flush();
    else if (!isWaiting) this.#rounds.add(this);
  }

  sendUnlessSwamped(text) {
    if (!this.#hasBacklogOver(SWAMPED_BYTES)) this.send(text);
  }

  // One buffer for all that waits: `ws.send` writes each frame in two pieces, which costs Node far more.
  flush() {
    const parts = this.#unsent;
    this.#unsent = null;
    this.#unsentBytes = 0;
    if (parts && this.isOpen()) this.#isBackedUp = !this.#socket.write(Buffer.concat(parts));
  }

  pause() {
    this.#ws.pause();
  }

  resume() {
    if (this.#ws.isPaused) this.#ws.resume();
  }

  drained() {
    const socket = this.#socket;
    return new Promise((resolve) => {
      function done() {
        socket.off('drain', done).off('close', done);
        resolve();
      }
      socket.on('drain', done).on('close', done);
    });
  }

  close({ code, reason }) {
    this.flush();
    // A paused socket would never read the client's half of the goodbye.
    this.#ws.resume();
    this.#ws.close(code, reason);
  }

  // Called several times in `silenceMs`. Drops a link that is half open, or whose reader has stopped.
  checkPulse(now) {
    const { silenceMs, stallMs } = this.#limits;
    const wasHeard = this.#socket.bytesRead > this.#bytesHeard;
    this.#bytesHeard = this.#socket.bytesRead;
    if (wasHeard || this.#ws.isPaused) this.#heardAt = now;
    this.#congestedSince = this.isCongested() ? (this.#congestedSince ?? now) : null;
    const isStalled = now - (this.#congestedSince ?? now) >= stallMs;
    if (now - this.#heardAt >= silenceMs || isStalled) this.#ws.terminate();
    else if (!wasHeard && this.isOpen()) this.#ws.ping();
  }
}

module.exports = { SocketTransport };
