const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const readline = require('node:readline');
const { satisfies } = require('../setup/packages');
const { ROOT } = require('../support/programs');

test('npm start steps around a busy port, serves the app, and leaves nothing running', async () => {
  const squatter = net.createServer().listen(0, '127.0.0.1');
  await once(squatter, 'listening');
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'shared-drawing-'));
  const child = spawn(process.execPath, ['scripts/start.js', '--localhost'], {
    cwd: ROOT,
    env: {
      PATH: process.env.PATH,
      PORT: squatter.address().port,
      DATA_DIR: dataDir,
      // Expo then downloads no debugger and announces nothing on the network.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let appUrl;
  let healthUrl;
  try {
    for await (const line of readline.createInterface({ input: child.stdout })) {
      if (line.includes('"Listening"')) healthUrl = `http://127.0.0.1:${JSON.parse(line).port}/health`;
      appUrl ??= line.match(/^In a browser: +(\S+)/)?.[1];
      if (appUrl && healthUrl) break;
    }
    expect((await fetch(healthUrl)).status).toBe(200);
    expect(await (await fetch(appUrl)).text()).toContain('<title>Shared Drawing</title>');
  } finally {
    child.kill('SIGINT');
    await exited;
    squatter.close();
    fs.rmSync(dataDir, { recursive: true });
  }
  for (const url of [appUrl, healthUrl]) await expect(fetch(url)).rejects.toThrow('fetch failed');
});

test('packages are installed again only when the lockfile wants something else', () => {
  const wanted = {
    '': { version: '1.0.0' },
    'node_modules/ws': { version: '8.1.0' },
    'node_modules/fsevents': { version: '2.0.0', optional: true },
  };
  expect(satisfies({ 'node_modules/ws': { version: '8.1.0' } }, wanted)).toBe(true);
  expect(satisfies({ 'node_modules/ws': { version: '8.0.0' } }, wanted)).toBe(false);
  expect(satisfies({}, wanted)).toBe(false);
});
