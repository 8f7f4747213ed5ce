const { setTimeout: sleep } = require('node:timers/promises');
const { EVENTS } = require('@shared-drawing/protocol');
const { signUpPair } = require('../../testing/apiClient');
const { makeStroke, openSocket, openSynced } = require('../../testing/socketClient');
const { times, until } = require('./helpers');

const PAIRS = 4;
const STROKE_EVERY_MS = 25;
const MOST_UNSENT = 32;
const RECONNECT_MS = 100;
const STROKES_PER_STAGE = 15;

// Draws without a pause, as the app would: it reconnects, syncs, and sends again whatever has no ack.
function startArtist(server, sessionId, token) {
  const artist = { picture: [], acked: [], unsent: new Map(), faults: [] };
  let synced = null;
  let socket = null;
  let isOver = false;

  function place(seq, id) {
    if (seq === artist.picture.length + 1) artist.picture.push(id);
    else if (artist.picture[seq - 1] !== id) artist.faults.push(`${id} came at ${seq}, out of order`);
  }

  function hear({ type, ref, seq, stroke, error }) {
    if (error) artist.faults.push(error);
    else if (type === EVENTS.commit) place(seq, stroke.id);
    else if (artist.unsent.delete(ref)) {
      artist.acked.push(ref);
      place(seq, ref);
    }
  }

  const commit = (stroke) => synced?.send({ type: EVENTS.commit, ref: stroke.id, stroke });

  async function visit() {
    // A server that is down refuses the connection, which is what these tests are about.
    socket = await openSocket(server, sessionId, token).catch(() => null);
    if (!socket) return;
    socket.ws.on('message', (data) => hear(JSON.parse(data)));
    if ((await socket.sync(artist.picture.length, artist.picture.at(-1))).ok) synced = socket;
    artist.unsent.forEach(commit);
    if (isOver) socket.close();
    await socket.closed;
    synced = null;
  }

  const visiting = (async () => {
    while (!isOver) await visit().then(() => sleep(RECONNECT_MS));
  })();

  const pen = setInterval(() => {
    if (artist.unsent.size >= MOST_UNSENT) return;
    const stroke = makeStroke({ length: 20 });
    artist.unsent.set(stroke.id, stroke);
    synced?.send({ type: EVENTS.batch, ...stroke });
    commit(stroke);
  }, STROKE_EVERY_MS);

  return Object.assign(artist, {
    liftPen: () => clearInterval(pen),
    leave() {
      isOver = true;
      clearInterval(pen);
      socket?.close();
      return visiting;
    },
  });
}

async function startPair(hostServer, guestServer) {
  const { host, guest, sessionId } = await signUpPair(hostServer);
  return {
    artists: [
      startArtist(hostServer, sessionId, host.token),
      startArtist(guestServer, sessionId, guest.token),
    ],
    async readStored() {
      const socket = await openSynced(hostServer, sessionId, host.token);
      await socket.close();
      return socket.all(EVENTS.commit).map(({ stroke }) => stroke.id);
    },
  };
}

// Several pairs draw before, during and after `fault`. Then the database must hold exactly the strokes that
// were acknowledged, and both partners must have them in its order.
async function expectNothingLost([hostServer, guestServer = hostServer], fault) {
  const pairs = await times(PAIRS, () => startPair(hostServer, guestServer));
  const everyone = pairs.flatMap(({ artists }) => artists);
  const drawOn = () =>
    Promise.all(
      everyone.map(({ acked }) => {
        const goal = acked.length + STROKES_PER_STAGE;
        return until(() => acked.length >= goal);
      }),
    );

  try {
    await drawOn();
    await fault({ drawOn });
    await drawOn();
    for (const artist of everyone) artist.liftPen();
    await until(() => everyone.every(({ unsent }) => unsent.size === 0));

    for (const { artists, readStored } of pairs) {
      const stored = await readStored();
      expect(stored.toSorted()).toEqual(artists.flatMap(({ acked }) => acked).sort());
      for (const artist of artists) {
        await until(() => artist.picture.length >= stored.length || artist.faults.length > 0);
        expect(artist).toMatchObject({ faults: [], picture: stored });
      }
    }
  } finally {
    await Promise.all(everyone.map((artist) => artist.leave()));
  }
}

module.exports = { expectNothingLost };
