import { CLOSE_CODES, EVENTS } from '@shared-drawing/protocol';

const HEARTBEAT_MS = 5000;
const CONNECT_DEADLINE_MS = 8000;
const SILENCE_LIMIT_MS = 9000;
const WAKE_DEADLINE_MS = 3000;
const FIRST_RETRY_MS = 400;
const LONGEST_RETRY_MS = 8000;
const MOST_PATIENCE = 5;

// Keeps one socket alive: heartbeat, deadlines, and reconnecting with backoff and jitter.
// `openSocket({ onOpen, onText, onClose })` returns `{ send, close }`.
// `onDown` gets the close code if the server refused us for good, and nothing if we will try again.
export function createLink({ openSocket, onUp, onEvent, onDown }) {
  let connection = null;
  let retry = null;
  let failures = 0;
  let nextRef = 1;

  function expectFrameWithin(ms) {
    clearTimeout(connection.deadline);
    connection.deadline = setTimeout(lose, ms);
  }

  function send(frame) {
    if (connection?.isOpen) connection.socket.send(JSON.stringify(frame));
  }

  // Callbacks, not promises: an ack must take effect before the frame that follows it.
  function request(frame, onAck, onLost) {
    if (!connection?.isOpen) return onLost?.();
    const ref = nextRef++;
    connection.waiting.set(ref, { onAck, onLost });
    send({ ...frame, ref });
  }

  const beat = () => request({ type: EVENTS.heartbeat });

  function receive(text) {
    // Patience grows while tries keep failing, or a slow link could never carry one large stroke.
    expectFrameWithin(SILENCE_LIMIT_MS * Math.min(1 + failures, MOST_PATIENCE));
    const frame = JSON.parse(text);
    if (frame.type !== EVENTS.ack) return onEvent(frame);
    const asked = connection.waiting.get(frame.ref);
    connection.waiting.delete(frame.ref);
    asked?.onAck?.(frame);
  }

  function connect() {
    const current = { isOpen: false, waiting: new Map() };
    const whileCurrent = (handle) => (value) => connection === current && handle(value);
    retry = null;
    connection = current;
    expectFrameWithin(CONNECT_DEADLINE_MS);
    current.socket = openSocket({
      onOpen: whileCurrent(() => {
        current.isOpen = true;
        current.heartbeat = setInterval(beat, HEARTBEAT_MS);
        onUp();
      }),
      onText: whileCurrent(receive),
      onClose: whileCurrent(lose),
    });
  }

  function stop() {
    const ended = connection;
    clearTimeout(retry);
    retry = null;
    connection = null;
    if (!ended) return;
    clearTimeout(ended.deadline);
    clearInterval(ended.heartbeat);
    ended.socket.close();
    ended.waiting.forEach(({ onLost }) => onLost?.());
  }

  function lose(closeCode) {
    stop();
    if (Object.values(CLOSE_CODES).includes(closeCode)) return onDown(closeCode);
    const longest = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    failures += 1;
    retry = setTimeout(connect, longest * (0.5 + Math.random() / 2));
    onDown();
  }

  return {
    start: connect,
    stop,
    send,
    request,
    reconnect: () => lose(),
    markHealthy() {
      failures = 0;
    },
    // After sleep or a change of network, a socket may look open and be dead.
    wake() {
      if (!connection && !retry) return;
      failures = 0;
      if (connection?.isOpen) {
        expectFrameWithin(WAKE_DEADLINE_MS);
        beat();
      } else {
        stop();
        connect();
      }
    },
  };
}
