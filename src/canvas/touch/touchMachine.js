import { createPinch } from './pinch';
import { createTapWaiter } from './tapWaiter';
import { distance, TAP_SLOP } from './touches';

// A second finger this soon after the first is part of the same gesture.
const TOGETHER_MS = 200;
// So is one that joins a first finger which has not drawn anything yet.
const HESITATION_MS = 600;
const TAP_MS = 300;
// A touch that came late is taken for a stray one until it travels this far.
const STRAY_SLOP = 32;

/**
 * Decides what touches mean. A touch is `{id, x, y, time, isStylus}` in screen points.
 *
 *   idle -> drawing    a touch lands; its mark begins at once
 *   drawing -> pinch   a second finger lands early (mark cancelled) or travels (mark kept)
 *   pinch -> idle      the last finger lifts, which may make a two- or three-finger tap
 *
 * `beginMark(touch)` gives `{extend(touch), finish(), cancel()}`. `camera` moves the view.
 */
export function createTouchMachine({ beginMark, camera, onUndo, onRedo }) {
  const taps = createTapWaiter({ onDoubleTap: camera.reset });
  // At most one of these is set. Touches that neither knows of are a resting hand, and are ignored.
  let drawing = null;
  let pinch = null;

  function startDrawing(touch) {
    camera.hold();
    taps.touchDown(touch);
    drawing = { first: touch, last: touch, mark: beginMark(touch), hasTravelled: false, strays: new Map() };
  }

  function stopDrawing({ keep }) {
    const { mark } = drawing;
    drawing = null;
    taps.flush();
    if (keep) mark.finish();
    else mark.cancel();
  }

  function startPinch(second, { keep }) {
    const { first, last } = drawing;
    const mayBeTap = !keep && !drawing.hasTravelled && second.time - first.time <= TOGETHER_MS;
    stopDrawing({ keep });
    pinch = createPinch({ camera, touches: [last, second], tapStart: mayBeTap ? first.time : null });
  }

  function stopPinch() {
    pinch.release();
    pinch = null;
  }

  function joinDrawing(touch) {
    if (drawing.first.isStylus) return;
    const delay = touch.time - drawing.first.time;
    if (delay <= (drawing.hasTravelled ? TOGETHER_MS : HESITATION_MS)) startPinch(touch, { keep: false });
    else drawing.strays.set(touch.id, touch);
  }

  function follow(touch) {
    drawing.last = touch;
    drawing.hasTravelled ||= distance(touch, drawing.first) > TAP_SLOP;
    drawing.mark.extend(touch);
  }

  function liftDrawing(touch) {
    follow(touch);
    const { first, mark, hasTravelled } = drawing;
    const isTap = !hasTravelled && touch.time - first.time <= TAP_MS;
    if (!isTap || first.isStylus || camera.isHome()) return stopDrawing({ keep: true });
    drawing = null;
    taps.tap(first, mark);
  }

  function liftPinch(touch) {
    const fingersTapped = pinch.lift(touch);
    if (pinch.isOver()) stopPinch();
    if (fingersTapped === 2) onUndo();
    if (fingersTapped === 3) onRedo();
  }

  /** Ends whatever is going on, and keeps the ink. */
  function interrupt() {
    if (drawing) stopDrawing({ keep: true });
    if (pinch) stopPinch();
    taps.flush();
  }

  return {
    interrupt,
    isActive: () => Boolean(drawing || pinch),

    down(touch) {
      // What touched before a stylus was the hand that holds it.
      if (touch.isStylus && drawing && !drawing.first.isStylus) stopDrawing({ keep: drawing.hasTravelled });
      if (touch.isStylus && pinch) stopPinch();

      if (pinch) pinch.add(touch);
      else if (drawing) joinDrawing(touch);
      else startDrawing(touch);
    },

    /** Takes all the touches that moved in one event, so that a pan is not read as two zooms. */
    move(touches) {
      for (const touch of touches) {
        const stray = drawing?.strays.get(touch.id);
        if (drawing?.first.id === touch.id) follow(touch);
        else if (stray && distance(touch, stray) > STRAY_SLOP) startPinch(touch, { keep: true });
      }
      pinch?.move(touches);
    },

    up(touch) {
      if (pinch) liftPinch(touch);
      else if (drawing?.first.id === touch.id) liftDrawing(touch);
      else drawing?.strays.delete(touch.id);
    },

    /** The system took a touch away: a palm, an edge swipe or a call. A real line is kept. */
    cancel({ id }) {
      pinch?.ruleOutTap();
      if (pinch) liftPinch({ id });
      else if (drawing?.first.id === id) stopDrawing({ keep: drawing.hasTravelled });
      else drawing?.strays.delete(id);
    },
  };
}
