import { colors } from '../constants/theme';
import { recordPicture, unlessOutOfMemory } from './bitmap';
import { PAGE, toRect } from './boxes';
import { PaintStyle } from './skiaEnums';
import { scaleOf, toScreen, visibleBox } from './view';

// Painting time per frame: little while someone watches a line or the view move, more otherwise.
const SLICE_MS = { moving: 6, still: 20 };
const NOTICEABLE_MS = 300;

function drawScreen(Skia, canvas, renderer, { view, screen }) {
  const scale = scaleOf(view, screen);
  const corner = toScreen(view, screen, { x: 0, y: 0 });
  canvas.translate(corner.x, corner.y);
  canvas.scale(scale, scale);

  const outline = Skia.Paint();
  outline.setColor(Skia.Color(colors.outline));
  outline.setStyle(PaintStyle.Stroke);
  outline.setStrokeWidth(1 / scale);
  canvas.drawRect(toRect(PAGE), outline);
  outline.dispose();

  renderer.draw(canvas, visibleBox(view, screen));
}

/**
 * Gives the renderer a slice of each frame, and hands `host.show` a picture of the screen whenever
 * that differs from the last. It asks for no frames while nothing happens.
 */
export function createFrameLoop(Skia, { drawing, renderer, camera, host, isTouched, afterFrame }) {
  let request = null;
  let shown = [];
  let behindSince = null;
  let isReplaying = null;
  // The first frame also sets the GPU up.
  let hasJustShown = true;

  function requestFrame() {
    request ??= requestAnimationFrame(runFrame);
  }

  const work = (milliseconds) => unlessOutOfMemory(() => renderer.work(milliseconds), host.onError);

  function show(liveStrokes) {
    const { view, screen } = camera;
    const bounds = { x: 0, y: 0, width: screen.width, height: screen.height };
    host.show(recordPicture(Skia, bounds, (canvas) => drawScreen(Skia, canvas, renderer, camera)));
    const tip = liveStrokes.findLast(({ isMine }) => !isMine)?.points.at(-1);
    host.onPartnerTip(tip ? toScreen(view, screen, { x: tip[0], y: tip[1] }) : null);
  }

  function noteReplaying() {
    behindSince = renderer.isCurrent() ? null : (behindSince ?? performance.now());
    const isLong = behindSince !== null && performance.now() - behindSince > NOTICEABLE_MS;
    if (isLong !== isReplaying) host.onReplaying(isLong);
    isReplaying = isLong;
  }

  function runFrame() {
    request = null;
    if (!camera.screen) return;
    camera.advance();
    const liveStrokes = drawing.liveStrokes();
    renderer.setLiveStrokes(liveStrokes);
    const isMoving = liveStrokes.length > 0 || isTouched() || camera.isMoving();
    // New ink is shown before any other painting, which can wait a frame.
    const isInkWaiting = renderer.hasNewInk();
    // A picture goes to the GPU in the frame after it is shown, and that is work too.
    const hasMoreWork = isInkWaiting || work(isMoving || hasJustShown ? SLICE_MS.moving : SLICE_MS.still);
    hasJustShown = false;

    const livePoints = liveStrokes.reduce((sum, { points }) => sum + points.length, 0);
    const latest = [camera.view, livePoints, ...renderer.shown()];
    // Sending a whole replayed page to the GPU is a frame's work by itself.
    if (isReplaying && renderer.isCurrent()) requestFrame();
    else if (isInkWaiting || latest.some((part, index) => part !== shown[index])) {
      shown = latest;
      hasJustShown = true;
      show(liveStrokes);
    }

    noteReplaying();
    afterFrame({ isIdle: !hasMoreWork && !isMoving });
    // A partner's line is played back by the clock, so it grows between their messages.
    if (hasMoreWork || liveStrokes.length > 0) requestFrame();
  }

  return {
    requestFrame,
    /** Asks for a new picture of the screen. */
    invalidate() {
      shown = [];
      requestFrame();
    },
    catchUp: () => renderer.isCurrent() || work(SLICE_MS.still),
    dispose: () => cancelAnimationFrame(request),
  };
}
