const fs = require('node:fs');
const path = require('node:path');
const knex = require('knex');
const { setPragmas } = require('./sqlite');

const WAIT_FOR_CONNECTION_MS = 5000;
const TRANSACTION_TRIES = 4;

const isMysql = (db) => db.client.dialect === 'mysql';

function sqliteOptions(dataDir) {
  fs.mkdirSync(dataDir, { recursive: true });
  return {
    client: 'better-sqlite3',
    connection: { filename: path.join(dataDir, 'shared-drawing.sqlite') },
    useNullAsDefault: true,
    // One connection, so that transactions take turns instead of meeting a locked file.
    pool: {
      min: 1,
      max: 1,
      afterCreate(sqlite, done) {
        setPragmas(sqlite);
        done();
      },
    },
  };
}

const mysqlOptions = (uri) => ({
  client: 'mysql2',
  connection: { uri, charset: 'utf8mb4', connectTimeout: WAIT_FOR_CONNECTION_MS },
  pool: {
    min: 0,
    max: 10,
    // Whoever waited for a row lock must then read what its holder wrote.
    afterCreate: (mysql, done) => mysql.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', done),
  },
});

async function migrate(db) {
  const latest = () => db.migrate.latest({ directory: path.join(__dirname, '../migrations') });
  if (!isMysql(db)) return latest();

  // Servers that start together take turns; knex's own lock would fail all but one.
  const lock = "LEFT(CONCAT('migrate:', DATABASE()), 64)";
  return db.transaction(async (holder) => {
    await holder.raw(`SELECT GET_LOCK(${lock}, 600)`);
    try {
      await latest();
    } finally {
      await holder.raw(`SELECT RELEASE_LOCK(${lock})`);
    }
  });
}

function connectDatabase({ databaseUrl, dataDir }, logger) {
  const warn = (message) => logger.warn(String(message));
  return knex({
    ...(databaseUrl ? mysqlOptions(databaseUrl) : sqliteOptions(dataDir)),
    acquireConnectionTimeout: WAIT_FOR_CONNECTION_MS,
    // Or an error's message would quote chat, addresses and codes.
    compileSqlOnError: false,
    log: { warn, error: warn, deprecate: warn },
  });
}

// A MySQL host that vanishes with its connections open would hold every write for as long as TCP keeps trying.
function dropSilentConnections(db, silenceMs) {
  if (!isMysql(db)) return;
  function drop() {
    this.destroy(new Error('The database did not answer in time'));
  }
  db.client.pool.on('acquireSuccess', (_id, { stream }) => stream.setTimeout(silenceMs, drop));
  db.client.pool.on('release', ({ stream }) => stream.setTimeout(0, drop));
}

// For a transaction that may rightly be silent for long, as when it deletes years of strokes.
async function waitPatiently(trx) {
  if (isMysql(trx)) (await trx.client.acquireConnection()).stream.setTimeout(0);
}

const LOST_A_RACE = ['ER_LOCK_DEADLOCK', 'ER_DUP_ENTRY'];

// MySQL settles some races by failing one side, which then succeeds when run again.
async function transact(db, work) {
  for (let tries = 1; ; tries++) {
    try {
      return await db.transaction(work);
    } catch (error) {
      if (tries === TRANSACTION_TRIES || !LOST_A_RACE.includes(error.code)) throw error;
    }
  }
}

const isDatabaseOutage = (error) =>
  error.fatal === true || error.name === 'KnexTimeoutError' || error.code === 'ECONNREFUSED';

module.exports = {
  connectDatabase,
  migrate,
  dropSilentConnections,
  transact,
  waitPatiently,
  isMysql,
  isDatabaseOutage,
};
