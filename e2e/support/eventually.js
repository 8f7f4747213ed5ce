const { setTimeout: sleep } = require('node:timers/promises');

const PATIENCE_MS = 20_000;

/** Repeats a check until it stops throwing, and gives what it returned. Its last error ends the wait. */
async function eventually(check, { timeout = PATIENCE_MS } = {}) {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await sleep(50);
  }
}

module.exports = { eventually, PATIENCE_MS };
