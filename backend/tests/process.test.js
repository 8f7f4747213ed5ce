const { signUp } = require('../testing/apiClient');
const { spawnServer } = require('../testing/serverProcess');
const { sitDown } = require('./support/helpers');
const { storageSettings } = require('./support/storage');
const { expectNothingLost } = require('./support/studio');

describe('a running server', () => {
  let server;
  beforeAll(async () => {
    server = await spawnServer({ env: { TRUST_PROXY: '1', ...(await storageSettings()) } });
  });
  afterAll(() => server.stop());

  test('prints sign-in codes when it has no mail server', async () => {
    const { email } = await signUp(server);
    expect(server.output()).toMatch(new RegExp(`^Sign-in code for ${email}: \\d{6}$`, 'm'));
  });

  test('loses no acknowledged stroke to kill -9 under load, time after time', () =>
    expectNothingLost([server], async ({ drawOn }) => {
      await server.restart('SIGKILL');
      await drawOn();
      await server.restart('SIGKILL');
    }));

  test('on SIGTERM says goodbye to its sockets, exits cleanly and loses nothing', async () => {
    const { ann } = await sitDown(server);
    await expectNothingLost([server], async () => {
      expect(await server.kill('SIGTERM')).toBe(0);
      await server.start();
    });
    expect(await ann.closed).toBe(1012);
  });

  test('keeps its port from a second server, which says what to do', async () => {
    await expect(spawnServer({ env: { PORT: String(server.port) } })).rejects.toThrow('Set PORT to another');
  });
});

test.each([
  [{ NODE_ENV: 'production' }, 'Set SMTP_URL and TOKEN_SECRET to run in production.'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be a whole number.'],
  [{ DATABASE_URL: 'drawing.db' }, 'DATABASE_URL must start with mysql://'],
])('with the settings %j the server does not start, and says why', (env, message) =>
  expect(spawnServer({ env })).rejects.toThrow(message),
);
