const REPLY_WITHIN_MS = 1000;
const MOST_WAITING_COMMANDS = 50_000;

// While Redis is away commands fail at once: a queue of stale batches would help nobody.
async function connectRedis(url, logger) {
  // Loaded here, since it costs a server without Redis 18 MB.
  const client = require('redis').createClient({
    url,
    disableOfflineQueue: true,
    commandsQueueMaxLength: MOST_WAITING_COMMANDS,
    socket: { reconnectStrategy: (tries) => Math.min(100 * (tries + 1), 1000) },
  });
  let isReported = false;
  client.on('error', (err) => {
    if (!isReported) logger.error({ err }, 'Redis cannot be reached');
    isReported = true;
  });
  client.on('ready', () => {
    if (isReported) logger.info('Redis is back');
    isReported = false;
  });
  return client.connect();
}

// A Redis that hangs with its connection open must not hold up a request or a socket.
function withDeadline(reply) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Redis did not answer in time')), REPLY_WITHIN_MS);
    reply.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

module.exports = { connectRedis, withDeadline };
