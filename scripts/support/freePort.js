const { once } = require('node:events');
const net = require('node:net');

// macOS lets a program listen on every address while another holds one, so each is tried.
const HOSTS = [undefined, '0.0.0.0', '127.0.0.1'];

async function isFree(port) {
  for (const host of HOSTS) {
    const trial = net.createServer().listen(port, host);
    try {
      await once(trial, 'listening');
    } catch (error) {
      if (error.code === 'EADDRINUSE') return false;
      throw error;
    }
    await once(trial.close(), 'close');
  }
  return true;
}

/** This port, or the next one that nothing listens on. */
const freePort = async (port) => ((await isFree(port)) ? port : freePort(port + 1));

module.exports = { freePort };
