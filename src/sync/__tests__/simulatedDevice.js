import { randomUUID } from 'node:crypto';
import { createChangeQueue } from '../changeQueue';
import { resumeContent } from '../recovery';
import { createSharedDrawing } from '../sharedDrawing';

export const PEN = { tool: 'pen', color: '#E74C3C', size: 8 };

export function drawLine(drawing, brush = PEN) {
  const pen = drawing.startStroke(brush);
  pen.addPoint(10, 10, 0);
  pen.addPoint(200, 300, 40);
  pen.finish();
  return drawing.store.getState().strokes.at(-1).id;
}

export const idsOf = (drawing) => drawing.store.getState().strokes.map(({ id }) => id);

function createDisk() {
  const entries = new Map();
  const disk = {
    entries,
    isFull: false,
    // As when the app dies before its removals reach the disk.
    skipsRemovals: false,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiRemove: async (keys) => disk.skipsRemovals || keys.forEach((key) => entries.delete(key)),
    async setItem(key, value) {
      if (disk.isFull) throw new Error('database or disk is full');
      entries.set(key, value);
    },
  };
  return disk;
}

// Each direction keeps its order, as TCP does, and may go silent with neither end told.
function createWire(latency) {
  const lane = () => {
    let lastArrival = 0;
    const self = {
      isSilent: false,
      carry(deliver) {
        lastArrival = Math.max(lastArrival, Date.now() + latency());
        setTimeout(() => self.isSilent || deliver(), lastArrival - Date.now());
      },
    };
    return self;
  };
  return { up: lane(), down: lane() };
}

// One phone: the real client on a disk and a network that can fail, under Jest's fake timers.
export async function createDevice({ server, sessionId, userId, latency = () => 5 }) {
  const disk = createDisk();
  let saved;
  let current = null;
  let network = 'up';

  function openSocket({ onOpen, onText, onClose }) {
    const wire = createWire(latency);
    let serverEnd = null;
    wire.up.isSilent = network === 'silent';
    wire.up.carry(() => {
      if (network === 'cut') return onClose(1006);
      wire.down.carry(onOpen);
      serverEnd = server.connect({
        sessionId,
        userId,
        onFrame: (text) => wire.down.carry(() => onText(text)),
        onClose: (code) => wire.down.carry(() => onClose(code)),
      });
    });
    current = {
      wire,
      reset() {
        wire.up.isSilent = wire.down.isSilent = true;
        serverEnd?.close();
        onClose(1006);
      },
    };
    return {
      send(text) {
        device.sent.push(JSON.parse(text));
        wire.up.carry(() => serverEnd?.send(text));
      },
      close: () => wire.up.carry(() => serverEnd?.close()),
    };
  }

  const device = {
    userId,
    disk,
    sent: [],
    copies: new Map(),
    storageErrors: [],
    state: () => device.drawing.store.getState(),
    ids: () => idsOf(device.drawing),
    draw: (brush) => drawLine(device.drawing, brush),
    autosave() {
      saved = JSON.parse(JSON.stringify(device.state().content));
    },
    async launch() {
      disk.skipsRemovals = false;
      const queue = createChangeQueue({ storage: disk, userId, session: { id: sessionId } });
      device.drawing = createSharedDrawing({
        content: resumeContent({ userId, saved, queued: await queue.load() }),
        queue,
        openSocket,
        newId: randomUUID,
        async keepCopy(content, id) {
          if (disk.isFull) throw new Error('No space left on device');
          device.copies.set(id, content);
        },
        onStorageError: (error) => device.storageErrors.push(error),
      });
    },
    async kill() {
      current.wire.up.isSilent = true;
      await device.drawing.close();
    },
    cut() {
      network = 'cut';
      current.reset();
    },
    goSilent() {
      network = 'silent';
      current.wire.up.isSilent = current.wire.down.isSilent = true;
    },
    loseAcks() {
      current.wire.down.isSilent = true;
    },
    restoreNetwork() {
      network = 'up';
    },
  };
  await device.launch();
  return device;
}
