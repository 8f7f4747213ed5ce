import { colors } from '../constants/theme';
import { recordPicture } from './bitmap';
import { overlaps, PAGE, toRect } from './boxes';
import { extentOf } from './brushes/pieces';
import { createCamera } from './camera';
import { createAreaFinder } from './fill';
import { createRenderer } from './render/renderer';
import { PaintStyle } from './skiaEnums';
import { createMarks } from './touch/marks';
import { createTouchMachine } from './touch/touchMachine';
import { gridOf, scaleOf, toScreen, visibleBox } from './view';

// Painting time per frame: little while someone watches a line or the view move, more otherwise.
const SLICE_MS = { moving: 6, still: 30 };
const NOTICEABLE_MS = 300;
const PAGE_OUTLINE = 1;

/**
 * Everything behind the drawing surface but React: it follows a drawing, takes touches, and hands a
 * picture of the screen to `host.show` in each frame that differs from the last.
 */
export function createStage(Skia, { drawing, sketch, host }) {
  const renderer = createRenderer(Skia, { sketch });
  const areas = createAreaFinder(Skia, { sketch, drawPaint: renderer.drawPaint });
  const waitingFills = [];
  let frameRequest = null;
  let needsShowing = true;
  let shown = [];
  let picture = null;
  let behindSince = null;
  let isReplaying = null;

  function requestFrame() {
    frameRequest ??= requestAnimationFrame(runFrame);
  }

  function invalidate() {
    needsShowing = true;
    requestFrame();
  }

  function refocus() {
    renderer.lookAt(gridOf(camera.view, camera.screen));
    invalidate();
  }

  const camera = createCamera({
    onMove: invalidate,
    onRest() {
      refocus();
      host.onZoom(camera.view.zoom);
    },
  });

  // A fill is bounded by all the paint there is, so it waits for any that is still being replayed.
  function runWaitingFills() {
    while (waitingFills.length > 0 && renderer.isCurrent()) waitingFills.shift()();
  }

  function whenPainted(fill) {
    waitingFills.push(fill);
    runWaitingFills();
  }

  const touches = createTouchMachine({
    beginMark: createMarks({ drawing, camera, getBrush: host.getBrush, areas, whenPainted }),
    camera,
    onUndo: host.onUndo,
    onRedo: host.onRedo,
  });

  function drawScreen(canvas) {
    const { view, screen } = camera;
    const scale = scaleOf(view, screen);
    const corner = toScreen(view, screen, { x: 0, y: 0 });
    canvas.translate(corner.x, corner.y);
    canvas.scale(scale, scale);
    drawPageOutline(Skia, canvas, scale);
    renderer.draw(canvas, visibleBox(view, screen));
  }

  function show(liveStrokes) {
    const { view, screen } = camera;
    const previous = picture;
    picture = recordPicture(Skia, { x: 0, y: 0, width: screen.width, height: screen.height }, drawScreen);
    host.show(picture);
    previous?.dispose();
    const tip = liveStrokes.findLast(({ isMine }) => !isMine)?.points.at(-1);
    host.onPartnerTip(tip ? toScreen(view, screen, { x: tip[0], y: tip[1] }) : null);
  }

  function noteReplaying() {
    behindSince = renderer.isCurrent() ? null : (behindSince ?? performance.now());
    const isLong = behindSince !== null && performance.now() - behindSince > NOTICEABLE_MS;
    if (isLong !== isReplaying) host.onReplaying(isLong);
    isReplaying = isLong;
  }

  function paintFrame() {
    camera.advance();
    const liveStrokes = drawing.liveStrokes();
    const isPartnerDrawing = liveStrokes.some(({ isMine }) => !isMine);
    renderer.setLiveStrokes(liveStrokes);
    const isMoving = liveStrokes.length > 0 || touches.isActive();
    const hasMoreWork = renderer.work(isMoving ? SLICE_MS.moving : SLICE_MS.still);

    const latest = renderer.shown();
    if (needsShowing || isPartnerDrawing || latest.some((part, index) => part !== shown[index])) {
      needsShowing = false;
      shown = latest;
      show(liveStrokes);
    }
    noteReplaying();
    runWaitingFills();
    if (hasMoreWork || liveStrokes.length > 0) requestFrame();
  }

  function runFrame() {
    frameRequest = null;
    if (camera.screen) paintFrame();
  }

  function followStrokes({ strokes }) {
    renderer.setStrokes(strokes);
    invalidate();
  }

  function followLive() {
    // Noted at once, since a dot can begin and end between two frames.
    renderer.setLiveStrokes(drawing.liveStrokes());
    invalidate();
  }

  const subscriptions = [drawing.store.subscribe(followStrokes), drawing.onLive(followLive)];
  followStrokes(drawing.store.getState());

  return {
    touches,
    wheel: camera.wheel,
    resetView: camera.reset,

    resize(screen) {
      // The page moves under the finger, and the line must not jump after it.
      if (camera.screen) touches.interrupt();
      camera.screen = screen;
      refocus();
    },

    showPlaceholder(image) {
      renderer.setPlaceholder(image);
      invalidate();
    },

    isOnScreen(stroke) {
      const visible = camera.screen ? visibleBox(camera.view, camera.screen) : PAGE;
      return extentOf(stroke).pieces.some((piece) => overlaps(piece, visible));
    },

    thumbnailPng(size) {
      // The last stroke may be newer than the last frame, and none follows in the background.
      if (!renderer.isCurrent()) renderer.work(SLICE_MS.still);
      return renderer.thumbnailPng(size);
    },

    dispose() {
      touches.interrupt();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelAnimationFrame(frameRequest);
      [camera, areas, renderer, picture].forEach((part) => part?.dispose());
    },
  };
}

function drawPageOutline(Skia, canvas, scale) {
  const width = PAGE_OUTLINE / scale;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors.outline));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  canvas.drawRect(toRect(PAGE), paint);
  paint.dispose();
}
