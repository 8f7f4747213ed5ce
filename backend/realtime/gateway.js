const { WebSocketServer } = require('ws');
const { bearerToken } = require('../middleware/signedIn');
const { CLOSINGS } = require('./closings');
const { createRounds } = require('./rounds');
const { SocketTransport } = require('./socketTransport');

const SOCKET_PATH = /^\/sessions\/([^/?]+)\/socket(?:\?|$)/;
const BEARER = 'bearer';
const PULSES_PER_SILENCE = 6;
const GOODBYE_MS = 2000;

// Browsers cannot set a header, so they offer the subprotocols ["bearer", TOKEN].
function offeredToken({ headers }) {
  const [scheme, token] = (headers['sec-websocket-protocol'] ?? '').split(',').map((part) => part.trim());
  return scheme === BEARER ? token : undefined;
}

// Turns upgrade requests into connections of the hub.
function openGateway({ httpServer, hub, signIns, sessions, settings, limits, logger }) {
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: limits.frameBytes,
    closeTimeout: GOODBYE_MS,
    handleProtocols: (offered) => offered.has(BEARER) && BEARER,
  });
  // Each open transport, with a promise of its end.
  const transports = new Map();
  const rounds = createRounds({
    countSockets: () => transports.size,
    // Each trip to MySQL or Redis would wait for the sleep to end.
    maySleep: !settings.databaseUrl && !settings.redisUrl,
  });
  let isClosing = false;

  async function authorize(request, sessionId) {
    try {
      const signIn = await signIns.find(bearerToken(request) ?? offeredToken(request));
      if (!signIn) return { closing: CLOSINGS.signedOut };
      const membership = await sessions.findMembership(sessionId, signIn.userId);
      return membership ? { access: { ...membership, ...signIn } } : { closing: CLOSINGS.noSession };
    } catch (err) {
      logger.error({ err }, 'A socket could not be authorized');
      return { closing: CLOSINGS.failure };
    }
  }

  function attach(ws, socket, access) {
    const transport = new SocketTransport({ ws, socket, rounds, limits });
    const { connection, disconnect } = hub.connect(access, transport);
    ws.on('message', (data, isBinary) =>
      isBinary ? transport.close(CLOSINGS.notText) : connection.receive(data.toString()),
    );
    const ended = new Promise((resolve) => ws.once('close', resolve))
      .then(disconnect)
      .then(() => transports.delete(transport));
    transports.set(transport, ended);
  }

  // A client's broken link or bad frame ends its own socket, and is not the server's failure.
  const noteClientFault = (err) => logger.debug({ err }, 'A socket broke');

  httpServer.on('upgrade', async (request, socket, head) => {
    socket.on('error', noteClientFault);
    const sessionId = SOCKET_PATH.exec(request.url)?.[1];
    if (!sessionId)
      return socket.end('HTTP/1.1 404 Not Found\r\nConnection: close\r\n\r\n', () => socket.destroy());

    // Before the handshake, so that no frame arrives from a stranger.
    const { access, closing } = await authorize(request, sessionId);
    sockets.handleUpgrade(request, socket, head, (ws) => {
      ws.on('error', noteClientFault);
      // A refused socket is accepted and closed, because a browser cannot read why a handshake failed.
      const refusal = isClosing ? CLOSINGS.restart : closing;
      if (refusal) ws.close(refusal.code, refusal.reason);
      else attach(ws, socket, access);
    });
  });

  const pulse = setInterval(() => {
    const now = Date.now();
    for (const transport of transports.keys()) transport.checkPulse(now);
  }, limits.silenceMs / PULSES_PER_SILENCE);

  return {
    async close() {
      isClosing = true;
      clearInterval(pulse);
      for (const transport of transports.keys()) transport.close(CLOSINGS.restart);
      await Promise.all(transports.values());
    },
  };
}

module.exports = { openGateway };
