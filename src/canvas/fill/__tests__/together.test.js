import { createMemoryServer } from '../../../../backend/testing/memoryServer';
import { startSkia } from '../../../../test-support/skia';
import { createDevice } from '../../../sync/__tests__/simulatedDevice';
import { AROUND_RING, circle, openPage, photograph } from './page';

const RED = '#FF0000';
const BLUE = '#0000FF';
const WHITE = '#FFFFFF';

const settle = () => jest.advanceTimersByTimeAsync(60_000);

let Skia;
let ann;
let ben;

beforeAll(async () => {
  Skia = await startSkia();
});

beforeEach(async () => {
  jest.useFakeTimers();
  const server = createMemoryServer();
  const sessionId = await server.createSession(['ann', 'ben']);
  ann = await createDevice({ server, sessionId, userId: 'ann' });
  ben = await createDevice({ server, sessionId, userId: 'ben' });
  const pen = ann.drawing.startStroke({ tool: 'pen', color: '#000000', size: 8 });
  circle(300, 300, 84).forEach(([x, y], index) => pen.addPoint(x, y, 8 * index));
  pen.finish();
  await settle();
});
afterEach(() => jest.clearAllTimers());

function fillRing(device, color) {
  const page = openPage(Skia);
  for (const stroke of device.state().strokes) page.draw(stroke.points, stroke);
  device.draw({ tool: 'fill', color, size: 8, region: page.areas.fillRegionAt(300, 300) });
  page.dispose();
}

function expectOnBothScreens({ inside, outside }) {
  const [hers, his] = [ann, ben].map((device) => photograph(Skia, device.state(), AROUND_RING));
  expect([hers.colorAt(300, 300), hers.colorAt(200, 200)]).toEqual([inside, outside]);
  expect(Buffer.compare(hers.rgba, his.rgba)).toBe(0);
}

test("of two fills of one area the later in the server's order wins, and undoing it shows the other", async () => {
  ann.cut();
  fillRing(ann, RED);
  fillRing(ben, BLUE);
  await settle();
  ann.restoreNetwork();
  await settle();
  expectOnBothScreens({ inside: RED, outside: WHITE });

  ann.drawing.undo();
  await settle();
  expectOnBothScreens({ inside: BLUE, outside: WHITE });
});

test('undoing the outline around a fill does not flood the page', async () => {
  fillRing(ben, BLUE);
  await settle();
  ann.drawing.undo();
  await settle();
  expect(ben.state().strokes).toHaveLength(1);
  expectOnBothScreens({ inside: BLUE, outside: WHITE });
});
