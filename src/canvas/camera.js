import { DEFAULT_VIEW, isNearlyDefault, moveView, viewBetween } from './view';

const GLIDE_MS = 220;
// A wheel never says that it has stopped.
const WHEEL_REST_MS = 150;

/** Holds the view as it moves. `onMove` follows every change, `onRest` the last of a gesture. */
export function createCamera({ onMove, onRest }) {
  let glide = null;
  let wheelTimer;

  function move(change) {
    glide = null;
    camera.view = moveView(camera.view, camera.screen, change);
    onMove();
  }

  function reset() {
    clearTimeout(wheelTimer);
    glide = { from: camera.view, startedAt: performance.now() };
    onMove();
  }

  function arrive() {
    glide = null;
    camera.view = DEFAULT_VIEW;
    onMove();
    onRest();
  }

  const camera = {
    view: DEFAULT_VIEW,
    screen: null,
    move,
    reset,
    release: () => (isNearlyDefault(camera.view) ? reset() : onRest()),
    isHome: () => camera.view === DEFAULT_VIEW,

    wheel(change) {
      move(change);
      clearTimeout(wheelTimer);
      wheelTimer = setTimeout(onRest, WHEEL_REST_MS);
    },

    /** Ends a glide at once, so that a finger lands on a page that stands still. */
    hold: () => glide && arrive(),

    /** Moves a glide on; called for each frame. */
    advance() {
      if (!glide) return;
      const share = (performance.now() - glide.startedAt) / GLIDE_MS;
      if (share >= 1) return arrive();
      camera.view = viewBetween(glide.from, DEFAULT_VIEW, 1 - (1 - share) ** 3);
      onMove();
    },

    dispose: () => clearTimeout(wheelTimer),
  };
  return camera;
}
