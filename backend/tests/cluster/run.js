// `npm run test:cluster [jest arguments]`: the server's tests on MariaDB and Redis, and those for two servers.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { projects, testTimeout } = require('../../../jest.config');
const { startDaemons } = require('./daemons');

const config = {
  ...projects.find(({ displayName }) => displayName === 'server'),
  displayName: 'cluster',
  rootDir: path.join(__dirname, '../../..'),
  testMatch: ['<rootDir>/backend/tests/*.test.js', '<rootDir>/backend/tests/cluster/*.cluster.js'],
  testTimeout: 2 * testTimeout,
  maxWorkers: 2,
};

async function main() {
  // Ctrl-C reaches Jest too. Outliving it leaves time to clear up.
  process.on('SIGINT', () => (process.exitCode = 1));
  const { mariaDb, redis, stop } = await startDaemons();
  const args = [
    require.resolve('jest/bin/jest'),
    ...process.argv.slice(2),
    '--config',
    JSON.stringify(config),
  ];
  const env = { ...process.env, CLUSTER_MYSQL_URL: mariaDb.url, CLUSTER_REDIS_URL: redis.url };
  const [code] = await once(spawn(process.execPath, args, { env, stdio: 'inherit' }), 'close');
  await stop();
  process.exitCode = code ?? 1;
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
