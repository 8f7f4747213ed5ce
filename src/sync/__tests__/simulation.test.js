import { createMemoryServer } from '../../../backend/testing/memoryServer';
import { createRandom } from '../../canvas/brushes/random';
import { createReferenceHistory } from './referenceHistory';
import { createDevice } from './simulatedDevice';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 200);
const SEEDS_PER_TEST = 50;
const STEPS = 120;

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function createActions({ server, references, drawn }) {
  // A device that was killed may show an older picture until it has synced, and would undo an older stroke.
  const outOfDate = new Set();

  function step(device, direction) {
    if (device.state().status === 'online') outOfDate.delete(device);
    const reference = references.get(device);
    if (reference && outOfDate.has(device)) return;
    const id = device.drawing[direction]()?.id ?? null;
    if (reference) expect(id).toBe(reference[direction]());
  }

  function draw(device) {
    const id = device.draw();
    drawn.push(id);
    references.get(device)?.draw(id);
  }

  async function restartApp(device) {
    await device.kill();
    await device.launch();
    outOfDate.add(device);
  }

  const weighted = [
    [12, draw],
    [6, (device) => step(device, 'undo')],
    [4, (device) => step(device, 'redo')],
    [4, (device) => device.restoreNetwork()],
    [3, (device) => device.drawing.wake()],
    [2, (device) => device.autosave()],
    [1, (device) => device.cut()],
    [1, (device) => device.goSilent()],
    [1, (device) => device.loseAcks()],
    [1, (device) => (device.disk.skipsRemovals = true)],
    [2, restartApp],
    [1, () => server.restart()],
  ];
  return weighted.flatMap(([weight, action]) => Array(weight).fill(action));
}

async function simulate(seed) {
  const random = createRandom(seed);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  jest.spyOn(Math, 'random').mockImplementation(random);

  const server = createMemoryServer();
  const sessionId = await server.createSession(['ann', 'ben']);
  const devices = [];
  for (const userId of seed % 2 ? ['ann', 'ben'] : ['ann', 'ben', 'ben']) {
    devices.push(await createDevice({ server, sessionId, userId, latency: () => pick([1, 5, 30, 300]) }));
  }
  // Two devices of one account may rightly disagree while apart, so only a lone device has a reference.
  const alone = devices.filter(
    ({ userId }) => devices.filter((other) => other.userId === userId).length === 1,
  );
  const references = new Map(alone.map((device) => [device, createReferenceHistory()]));
  const drawn = [];
  const actions = createActions({ server, references, drawn });

  for (let step = 0; step < STEPS; step++) {
    await pick(actions)(pick(devices));
    await pass(pick([0, 0, 1, 10, 60, 400, 3000]));
  }
  devices.forEach((device) => device.restoreNetwork());
  await pass(70_000);

  const stored = await server.strokes(sessionId);
  expect(stored.map(({ id }) => id).sort()).toEqual([...drawn].sort());
  const essentials = ({ id, seq, authorId, points }) => ({ id, seq, authorId, points });
  for (const device of devices) {
    const { content, strokes } = device.state();
    expect(content.strokes.map(essentials)).toEqual(stored.map(essentials));
    expect(device.ids()).toEqual(stored.filter(({ undone }) => !undone).map(({ id }) => id));
    expect(content).toMatchObject({ lastSeq: devices[0].state().content.lastSeq, unsent: [] });
    expect(content.undone).toEqual(devices[0].state().content.undone);
    if (!device.disk.skipsRemovals) expect(device.disk.entries.size).toBe(0);
    const mine = strokes.filter(({ authorId }) => authorId === device.userId).map(({ id }) => id);
    if (references.has(device)) expect(mine).toEqual(references.get(device).visible());
  }
  jest.clearAllTimers();
}

const firstSeeds = Array.from(
  { length: Math.ceil(SEEDS / SEEDS_PER_TEST) },
  (_, index) => index * SEEDS_PER_TEST,
);

test.each(firstSeeds)(
  'every device ends with the same log, nothing lost or doubled: seeds from %i',
  async (first) => {
    for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) {
      await simulate(seed).catch((error) => {
        throw new Error(`Seed ${seed} failed`, { cause: error });
      });
    }
  },
);
