const { once } = require('node:events');
const http = require('node:http');
const { createApp } = require('./app');
const { connectDatabase, dropSilentConnections, migrate } = require('./config/database');
const { connectRedis } = require('./config/redis');
const { openGateway } = require('./realtime/gateway');
const { createHub } = require('./realtime/hub');
const { createLocalPresence } = require('./realtime/localPresence');
const { createRedisBus } = require('./realtime/redisBus');
const { createRedisPresence } = require('./realtime/redisPresence');
const { soloBus } = require('./realtime/soloBus');
const { createServices } = require('./services');
const { createSessionStore } = require('./stores/sessionStore');
const { repeat } = require('./utils/repeat');

// Longer than a proxy keeps an idle connection, so that it never reuses one that is just closing.
const KEEP_ALIVE_MS = 65_000;
const REQUEST_MS = 30_000;
const IDLE_CHECK_MS = 50;

async function joinOtherServers({ settings: { redisUrl }, limits, logger }) {
  if (!redisUrl) return { bus: soloBus, presence: createLocalPresence(limits), clients: [] };
  const clients = await Promise.all([connectRedis(redisUrl, logger), connectRedis(redisUrl, logger)]);
  const [redis, subscriber] = clients;
  return {
    redis,
    clients,
    bus: createRedisBus({ redis, subscriber, logger }),
    presence: createRedisPresence({ redis, limits, logger }),
  };
}

// Takes no new connection, and ends each open one as soon as its request is answered.
async function finishRequests(httpServer) {
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
}

// Puts the parts together and listens. Gives { port, stop }.
async function startServer(config) {
  const { settings, limits, logger } = config;
  const db = connectDatabase(settings, logger);
  await migrate(db);
  dropSilentConnections(db, limits.databaseSilenceMs);
  const store = createSessionStore(db);
  const { redis, clients, bus, presence } = await joinOtherServers(config);
  const hub = createHub({ store, bus, presence, limits, logger });
  const core = { ...config, db, store, redis, presence, hub };
  const parts = { ...core, ...createServices(core) };

  const httpServer = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_MS },
    createApp(parts),
  );
  const gateway = openGateway({ ...parts, httpServer });
  await once(httpServer.listen(settings.port, settings.host), 'listening');

  const stopChores = [
    repeat({ name: 'Renewing presence', everyMs: limits.auditEveryMs, logger }, presence.refresh),
    repeat({ name: 'Auditing sockets', everyMs: limits.auditEveryMs, logger }, hub.audit),
    repeat({ name: 'Sweeping', everyMs: limits.sweepEveryMs, logger }, () =>
      Promise.all([parts.signInCodes.sweep(), parts.signIns.sweep(), parts.invitations.sweep()]),
    ),
  ];

  return {
    port: httpServer.address().port,

    async stop() {
      await Promise.all([finishRequests(httpServer), gateway.close(), ...stopChores.map((stop) => stop())]);
      await store.close?.();
      await Promise.all([
        db.destroy(),
        ...clients.map((client) => (client.isReady ? client.close() : client.destroy())),
      ]);
    },
  };
}

module.exports = { startServer };
