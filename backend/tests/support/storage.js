const { randomBytes } = require('node:crypto');
const mysql = require('mysql2/promise');

// Gives the URL of a new, empty database on that server.
async function createDatabase(mysqlUrl) {
  const name = `drawing_${randomBytes(6).toString('hex')}`;
  const connection = await mysql.createConnection(mysqlUrl);
  await connection.query(`CREATE DATABASE ${name}`);
  await connection.end();
  return `${mysqlUrl}/${name}`;
}

// The settings that put a test's server on the cluster run's MariaDB and Redis. None, and so SQLite, otherwise.
async function storageSettings() {
  const { CLUSTER_MYSQL_URL: mysqlUrl, CLUSTER_REDIS_URL: redisUrl } = process.env;
  return mysqlUrl ? { DATABASE_URL: await createDatabase(mysqlUrl), REDIS_URL: redisUrl } : {};
}

// Makes the database itself refuse to store this stroke. Gives a function that mends it.
async function breakWriteOf(db, strokeId) {
  const isStroke = db.raw('NEW.stroke_id = ?', [strokeId]).toString();
  const action =
    db.client.dialect === 'mysql'
      ? `IF ${isStroke} THEN SIGNAL SQLSTATE '45000'; END IF`
      : `WHEN ${isStroke} BEGIN SELECT RAISE(ABORT, 'disk full'); END`;
  await db.raw(`CREATE TRIGGER broken BEFORE INSERT ON stroke_events FOR EACH ROW ${action}`);
  return () => db.raw('DROP TRIGGER broken');
}

// Every row of every table, by table name.
async function readEverything(db) {
  const tables = await (db.client.dialect === 'mysql'
    ? db('information_schema.tables')
        .where('table_schema', db.raw('DATABASE()'))
        .select({ name: 'table_name' })
    : db('sqlite_master').where('type', 'table').select('name'));
  return Object.fromEntries(await Promise.all(tables.map(async ({ name }) => [name, await db(name)])));
}

module.exports = { createDatabase, storageSettings, breakWriteOf, readEverything };
