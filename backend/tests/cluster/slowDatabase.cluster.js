const { setTimeout: sleep } = require('node:timers/promises');
const { signUpPair } = require('../../testing/apiClient');
const { refusal } = require('../support/helpers');
const { useServer } = require('../support/testServer');

const SILENCE_MS = 2000;

const server = useServer({ limits: { databaseSilenceMs: SILENCE_MS } });

test('a call that the database keeps waiting is given up, but a deletion may take its time', async () => {
  const [renaming, unpairing, leaving] = await Promise.all([1, 2, 3].map(() => signUpPair(server)));
  const lock = await server.db.transaction();
  await lock('users').where('id', renaming.host.user.id).forUpdate();
  await lock('sessions').whereIn('id', [unpairing.sessionId, leaving.sessionId]).forUpdate();

  const deletions = Promise.all([
    unpairing.host.call('DELETE', `/pairs/${unpairing.pair.id}`),
    leaving.host.call('DELETE', '/account'),
  ]);
  const renamed = await renaming.host.call('PATCH', '/account', { displayName: 'Ann' });
  await sleep(SILENCE_MS / 2);
  await lock.rollback();

  expect(renamed).toEqual(refusal(503, 'unavailable'));
  expect(await deletions).toMatchObject([{ status: 204 }, { status: 204 }]);
});
