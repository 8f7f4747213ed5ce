const { randomUUID } = require('node:crypto');
const { EVENTS, LIMITS } = require('@shared-drawing/protocol');
const { signUpPair } = require('../testing/apiClient');
const { makeStroke, openSocket, openSynced } = require('../testing/socketClient');
const { countTo, seqsSeenBy, sitDown, times } = require('./support/helpers');
const { breakWriteOf } = require('./support/storage');
const { useServer } = require('./support/testServer');

const server = useServer();

test('sync sends what was missed, each change at its own seq, and then its ack', async () => {
  const { host, guest, sessionId } = await signUpPair(server);
  const ann = await openSynced(server, sessionId, host.token);
  const [first, second] = [makeStroke(), makeStroke()];
  await Promise.all([ann.commit(first), ann.commit(second), ann.undo(first.id)]);

  const bob = await openSocket(server, sessionId, guest.token);
  await bob.sync(1, first.id);
  expect(bob.frames.filter(({ type }) => type !== EVENTS.presence)).toMatchObject([
    { type: EVENTS.commit, seq: 2, stroke: second },
    { type: EVENTS.undo, seq: 3, id: first.id },
    { type: EVENTS.ack, ok: true, lastSeq: 3 },
  ]);
});

test('a socket hears of no change before it has synced', async () => {
  const { guest, sessionId, ann } = await sitDown(server);
  const unsynced = await openSocket(server, sessionId, guest.token);
  await unsynced.heartbeat();
  await ann.commit();
  await ann.say('After the stroke');
  await unsynced.receive({ type: EVENTS.chatMessage });
  expect(seqsSeenBy(unsynced)).toEqual([]);
});

test('a client whose history the server does not share is told so, and can start from nothing', async () => {
  const { guest, sessionId, ann } = await sitDown(server);
  await ann.commit();
  const bob = await openSocket(server, sessionId, guest.token);
  expect(await bob.sync(2)).toMatchObject({ ok: false, error: 'ahead' });
  expect(await bob.sync(1, randomUUID())).toMatchObject({ ok: false, error: 'ahead' });
  expect(await bob.sync(0)).toMatchObject({ ok: true, lastSeq: 1 });
  expect(seqsSeenBy(bob)).toEqual([1]);
});

test('while both draw at once, each sees acks and events in one unbroken order', async () => {
  const { ann, bob } = await sitDown(server);
  async function draw(socket) {
    for (let round = 0; round < 10; round++) {
      const acks = await times(8, () => {
        const stroke = makeStroke();
        return Promise.all([socket.commit(stroke), socket.undo(stroke.id), socket.redo(stroke.id)]);
      });
      const seqs = acks.flat().map(({ seq }) => seq);
      expect(seqs).toEqual(seqs.toSorted((a, b) => a - b));
    }
  }
  await Promise.all([draw(ann), draw(bob)]);
  for (const socket of [ann, bob]) {
    await socket.receive({ seq: 480 });
    expect(seqsSeenBy(socket)).toEqual(countTo(480));
  }
});

test('a stroke that cannot be stored is not acknowledged, and nothing overtakes it', async () => {
  const { host, sessionId, ann, bob } = await sitDown(server);
  const queue = [makeStroke(), makeStroke()];
  const mend = await breakWriteOf(server.db, queue[0].id);
  const acks = await Promise.all([ann.commit(queue[0]), ann.heartbeat(), ann.commit(queue[1])]);
  expect(acks).toEqual(Array(3).fill({ ok: false, closed: 1011 }));
  expect(server.logs.join()).not.toContain('points');

  await mend();
  const again = await openSynced(server, sessionId, host.token);
  await Promise.all(queue.map((stroke) => again.commit(stroke)));
  await bob.receive({ seq: 2 });
  expect(bob.all(EVENTS.commit).map(({ stroke }) => stroke.id)).toEqual(queue.map(({ id }) => id));
});

test('a whole canvas drawn offline arrives at once, and the partner joins it while the last strokes are drawn', async () => {
  const { host, guest, sessionId } = await signUpPair(server);
  const full = LIMITS.strokesPerSession;
  const ann = await openSynced(server, sessionId, host.token);
  const first = makeStroke();
  await ann.commit(first);
  await times(full - 41, () => ann.commit(makeStroke({ length: 30 })));

  const bob = await openSocket(server, sessionId, guest.token);
  const joining = bob.sync();
  for (let count = 0; count < 40; count++) await ann.commit();
  expect((await joining).ok).toBe(true);
  await bob.receive({ seq: full });
  expect(seqsSeenBy(bob)).toEqual(countTo(full));

  expect(await bob.commit()).toMatchObject({ ok: false, error: 'session_full' });
  expect(await ann.commit(first)).toMatchObject({ ok: true, seq: 1 });
  expect(await ann.undo(first.id)).toMatchObject({ ok: true, seq: full + 1 });
});
