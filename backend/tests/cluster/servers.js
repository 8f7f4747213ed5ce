const { createCaller } = require('../../testing/apiClient');
const { spawnServer } = require('../../testing/serverProcess');
const { times } = require('../support/helpers');

// Both start at the same moment on an empty database, as a first deployment's would.
const spawnTwoServers = (storage) =>
  times(2, () => spawnServer({ env: { ...storage, TOKEN_SECRET: 'the same on both', TRUST_PROXY: '1' } }));

// The same person, calling another server.
const via = (server, person) => ({ ...person, call: createCaller(server.url, person) });

module.exports = { spawnTwoServers, via };
