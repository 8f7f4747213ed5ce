import { distance } from './touches';

const DOUBLE_TAP_MS = 250;
// Well under a finger's width, so that two eyes dotted side by side are two dots.
const SAME_SPOT = 20;

/** Holds back a tap's mark for as long as a second tap could turn it into a double-tap. */
export function createTapWaiter({ onDoubleTap }) {
  let waiting = null;

  function take() {
    const mark = waiting?.mark;
    clearTimeout(waiting?.timer);
    waiting = null;
    return mark;
  }

  const flush = () => take()?.finish();

  return {
    flush,

    touchDown(touch) {
      if (waiting && !touch.isStylus && distance(touch, waiting.touch) <= SAME_SPOT)
        clearTimeout(waiting.timer);
      else flush();
    },

    tap(touch, mark) {
      if (!waiting) {
        waiting = { touch, mark, timer: setTimeout(flush, DOUBLE_TAP_MS) };
        return;
      }
      take().cancel();
      mark.cancel();
      onDoubleTap();
    },
  };
}
