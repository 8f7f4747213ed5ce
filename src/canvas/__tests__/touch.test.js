import { createSoloDrawing } from '../../sync/drawing';
import { createCamera } from '../camera';
import { createMarks } from '../touch/marks';
import { createTouchMachine } from '../touch/touchMachine';
import { DEFAULT_VIEW } from '../view';

// At 1x a point on this screen is four canvas units, and the page begins at (4, 4).
const SCREEN = { width: 520, height: 520, pixelRatio: 1 };
const REGION = [[0, 0, 9, 0, 0, 9]];

let drawing, camera, machine, brush, steps;

beforeEach(() => {
  jest.useFakeTimers();
  let count = 0;
  drawing = createSoloDrawing({ newId: () => `stroke-${++count}` });
  camera = Object.assign(createCamera({ onMove: jest.fn(), onRest: jest.fn() }), { screen: SCREEN });
  brush = { tool: 'pen', color: '#FF0000', size: 10 };
  steps = [];
  machine = createTouchMachine({
    beginMark: createMarks({
      drawing,
      camera,
      getBrush: () => brush,
      sketchRegionAt: () => REGION,
      findFillRegion: (_point, onFound) => onFound(REGION),
    }),
    camera,
    onUndo: () => steps.push('undo'),
    onRedo: () => steps.push('redo'),
  });
});
afterEach(() => jest.useRealTimers());

function wait(milliseconds) {
  jest.advanceTimersByTime(milliseconds);
  camera.advance();
}

let lastId = 0;

function land(x, y, { isStylus = false } = {}) {
  let touch = { id: ++lastId, x, y, isStylus };
  const now = () => ({ ...touch, time: performance.now() });
  machine.down(now());
  const finger = {
    moveTo(toX, toY) {
      touch = { ...touch, x: toX, y: toY };
      machine.move([now()]);
      return finger;
    },
    lift: () => machine.up(now()),
    cancel: () => machine.cancel(now()),
  };
  return finger;
}

const tap = (x, y, options) => land(x, y, options).lift();
const lift = (fingers) => fingers.forEach((finger) => finger.lift());
const strokes = () => drawing.store.getState().strokes;
const paths = () => strokes().map(({ points }) => points.map(([x, y]) => `${x},${y}`).join(' '));
const zoomTo = (factor) => camera.move({ from: { x: 260, y: 260 }, to: { x: 260, y: 260 }, factor });

describe('one finger', () => {
  test('draws from the very point where it lands to where it lifts', () => {
    const finger = land(104, 104);
    expect(drawing.liveStrokes()).toHaveLength(1);
    finger.moveTo(107, 104).moveTo(108, 104).lift();
    expect(paths()).toEqual(['400,400 412,400 416,400']);
  });

  test('makes a dot at once with each tap at the default view', () => {
    tap(104, 104);
    tap(104, 104);
    expect(paths()).toEqual(['400,400', '400,400']);
  });

  test('that leaves the page and comes back makes one stroke, which follows the edge', () => {
    land(54, 54).moveTo(-46, 54).moveTo(-46, -46).moveTo(104, -46).moveTo(104, 54).lift();
    expect(paths()).toEqual(['200,200 0,200 0,0 400,0 400,200']);
  });

  test('marks nothing on the desk, and starts at the edge when it slides in', () => {
    land(1, 100).moveTo(1, 300).lift();
    land(0, 104).moveTo(104, 104).lift();
    expect(paths()).toEqual(['0,400 400,400']);
  });

  test('fills on release, where it landed', () => {
    brush = { ...brush, tool: 'fill' };
    const finger = land(104, 104).moveTo(108, 104);
    expect([...strokes(), ...drawing.liveStrokes()]).toEqual([]);
    finger.lift();
    expect(strokes()).toMatchObject([{ tool: 'fill', region: REGION, points: [[400, 400, 0]] }]);
  });

  test('carries its area along when staying inside', () => {
    brush = { ...brush, stayInside: true };
    tap(104, 104);
    expect(strokes()[0].region).toBe(REGION);
  });

  test('keeps its line when the system takes the touch, but not the speck of a palm', () => {
    land(104, 104).moveTo(204, 104).cancel();
    land(300, 300).cancel();
    expect(paths()).toEqual(['400,400 800,400']);
  });
});

describe('a second finger', () => {
  test.each(['pen', 'fill'])('60 ms late leaves no mark of the %s, and zooms', (tool) => {
    brush = { ...brush, tool };
    const first = land(240, 260).moveTo(210, 260);
    wait(60);
    lift([land(310, 260).moveTo(410, 260), first]);
    expect([...strokes(), ...drawing.liveStrokes(), ...steps]).toEqual([]);
    expect(camera.view.zoom).toBe(2);
  });

  test('that strays in two seconds into a line does not disturb it', () => {
    const first = land(104, 104).moveTo(204, 104);
    wait(2000);
    land(400, 400).moveTo(405, 400).lift();
    first.moveTo(304, 104).lift();
    expect(paths()).toEqual(['400,400 800,400 1200,400']);
    expect(camera.view).toBe(DEFAULT_VIEW);
  });

  test('that comes late and travels keeps the ink, and zooms', () => {
    const first = land(104, 104).moveTo(204, 104);
    wait(2000);
    lift([land(254, 104).moveTo(304, 104).moveTo(404, 104), first]);
    expect(paths()).toEqual(['400,400 800,400']);
    expect(camera.view.zoom).toBe(2);
  });

  test('left on the glass after a pinch neither draws nor drags the page', () => {
    const first = land(210, 260);
    land(310, 260).moveTo(410, 260).lift();
    const { view } = camera;
    first.moveTo(100, 100).lift();
    expect(strokes()).toEqual([]);
    expect(camera.view).toBe(view);
  });

  test('that pinches back to nearly 1x brings the page home', () => {
    lift([land(110, 260), land(410, 260).moveTo(470, 260).moveTo(414, 260)]);
    wait(300);
    expect(camera.view).toBe(DEFAULT_VIEW);
  });
});

describe('a tap with several fingers', () => {
  const hand = (count) => Array.from({ length: count }, (_, index) => land(100 + index * 60, 200));

  test.each([
    [2, ['undo']],
    [3, ['redo']],
    [4, []],
  ])('of %i asks for %j and leaves no mark', (count, expected) => {
    const fingers = hand(count);
    wait(120);
    fingers[0].moveTo(103, 202);
    lift(fingers);
    expect(steps).toEqual(expected);
    expect(strokes()).toEqual([]);
    expect(camera.view).toBe(DEFAULT_VIEW);
  });

  test.each([
    ['a resting hand', () => wait(800)],
    ['a quick pinch that returns', ([first]) => first.moveTo(60, 200).moveTo(100, 200)],
    ['a palm that the system rejects', ([first]) => first.cancel()],
  ])('is not made by %s', (_, act) => {
    const fingers = hand(2);
    act(fingers);
    lift(fingers);
    expect(steps).toEqual([]);
  });
});

describe('zoomed in', () => {
  beforeEach(() => zoomTo(4));

  test('a dot shows at once and is committed 250 ms later', () => {
    tap(200, 200);
    wait(249);
    expect([drawing.liveStrokes().length, strokes().length]).toEqual([1, 0]);
    wait(1);
    expect([drawing.liveStrokes().length, strokes().length]).toEqual([0, 1]);
  });

  test.each(['pen', 'fill'])('a double-tap with the %s resets the view and leaves no mark', (tool) => {
    brush = { ...brush, tool };
    tap(200, 200);
    wait(200);
    const second = land(206, 203);
    wait(100);
    second.lift();
    wait(1000);
    expect(camera.view).toBe(DEFAULT_VIEW);
    expect([...strokes(), ...drawing.liveStrokes()]).toEqual([]);
  });

  test.each([
    ["two eyes a finger's width apart", () => [tap(200, 200), tap(232, 200)]],
    ['two taps of a stylus', () => [1, 2].map(() => tap(200, 200, { isStylus: true }))],
    ['a dot and a line from it', () => [tap(200, 200), land(200, 200).moveTo(300, 200).lift()]],
  ])('%s are two strokes, and the zoom holds', (_, act) => {
    act();
    wait(1000);
    expect(strokes().map(({ id }) => id)).toEqual(['stroke-1', 'stroke-2']);
    expect(camera.view.zoom).toBe(4);
  });

  test('an interruption keeps a waiting dot and a line in progress', () => {
    tap(200, 200);
    land(200, 200).moveTo(300, 200);
    machine.interrupt();
    expect(strokes()).toHaveLength(2);
  });
});

describe('a stylus', () => {
  test('is not disturbed by the hand that holds it', () => {
    const stylus = land(104, 104, { isStylus: true });
    lift([land(400, 400).moveTo(300, 300), land(440, 400)]);
    stylus.moveTo(204, 104).lift();
    expect(paths()).toEqual(['400,400 800,400']);
    expect(steps).toEqual([]);
  });

  test.each([1, 2])('takes over from a hand that came down first on %i spots', (spots) => {
    const hand = Array.from({ length: spots }, (_, index) => land(400 + index * 30, 400));
    land(104, 104, { isStylus: true }).moveTo(204, 104).lift();
    lift(hand);
    expect(paths()).toEqual(['400,400 800,400']);
    expect(steps).toEqual([]);
  });
});
