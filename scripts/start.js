// `npm start [-- options of expo start]`: the server on SQLite, and Expo's dev server for the app.
const { setTimeout: sleep } = require('node:timers/promises');
const qrcode = require('qrcode');
const { EXPO_CLI, EXPO_ENV } = require('./support/expo');
const { freePort } = require('./support/freePort');
const { supervise } = require('./support/programs');

const expoOptions = process.argv.slice(2);
const isPrivate = expoOptions.includes('--localhost');
// Only then does Expo show its own QR code and keys.
const isInteractive = process.stdout.isTTY && !process.env.CI;

/** The address that Expo gives to phones, once it is up. */
async function phoneAddress(appUrl) {
  for (;;) {
    await sleep(500, undefined, { ref: false });
    try {
      const response = await fetch(`${appUrl}/_expo/link?platform=android`, { redirect: 'manual' });
      if (response.headers.has('location')) return response.headers.get('location').split('?')[0];
    } catch (error) {
      if (!error.cause?.code) throw error;
    }
  }
}

async function describePhones(address, ports) {
  if (isPrivate) return 'Only this computer can connect.';
  const qrCode = isInteractive ? '' : await qrcode.toString(address, { type: 'terminal', small: true });
  return `${qrCode}
On a phone:    ${address} (scan the QR code above with Expo Go)
So that phones can connect, ports ${ports.join(' and ')} are open to your local network.
To keep them to this computer: npm start -- --localhost`;
}

async function start() {
  const serverPort = await freePort(Number(process.env.PORT || 3000));
  const appPort = await freePort(serverPort === 8081 ? 8082 : 8081);
  supervise([
    {
      args: ['backend/server.js'],
      env: { HOST: isPrivate ? '127.0.0.1' : '0.0.0.0', PORT: serverPort, WEB_APP_PORT: appPort },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
    {
      args: [EXPO_CLI, 'start', '--port', String(appPort), ...expoOptions],
      env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_PORT: serverPort },
    },
  ]);

  const appUrl = `http://localhost:${appPort}`;
  console.log(`
${await describePhones(await phoneAddress(appUrl), [serverPort, appPort])}

In a browser:  ${appUrl} (and in a private window, as your partner)
${process.env.SMTP_URL ? 'Sign-in codes go by e-mail' : 'Sign-in codes appear below'}. Ctrl-C stops everything.
`);
}

start();
