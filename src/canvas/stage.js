import { unlessOutOfMemory } from './bitmap';
import { overlaps, PAGE } from './boxes';
import { extentOf } from './brushes/pieces';
import { createCamera } from './camera';
import { createAreaFinder } from './fill';
import { createFrameLoop } from './frameLoop';
import { createRenderer } from './render/renderer';
import { createMarks } from './touch/marks';
import { createTouchMachine } from './touch/touchMachine';
import { gridOf, visibleBox } from './view';

/**
 * Everything behind the drawing surface but React. It follows `drawing`, takes touches, and calls the
 * host's `getBrush`, `show`, `onPartnerTip`, `onReplaying`, `onUndo`, `onRedo`, `onZoom` and `onError`.
 */
export function createStage(Skia, { drawing, sketch, host }) {
  const renderer = createRenderer(Skia, { sketch });
  const areas = createAreaFinder(Skia, {
    sketch,
    drawPaint: renderer.drawPaint,
    getStrokes: () => drawing.store.getState().strokes,
  });
  const waitingFills = [];
  const attempt = (work) => unlessOutOfMemory(work, host.onError);

  const camera = createCamera({
    onMove: () => frames.invalidate(),
    onRest() {
      refocus();
      host.onZoom(camera.view.zoom);
    },
  });

  const touches = createTouchMachine({
    beginMark: createMarks({
      drawing,
      camera,
      getBrush: host.getBrush,
      sketchRegionAt: (point) => attempt(() => areas.sketchRegionAt(...point)),
      findFillRegion,
    }),
    camera,
    onUndo: host.onUndo,
    onRedo: host.onRedo,
  });

  const frames = createFrameLoop(Skia, {
    drawing,
    renderer,
    camera,
    host,
    isTouched: touches.isActive,
    afterFrame({ isIdle }) {
      runWaitingFills();
      if (isIdle && attempt(areas.prepare)) frames.requestFrameAfterPause();
    },
  });

  function refocus() {
    renderer.lookAt(gridOf(camera.view, camera.screen));
    frames.invalidate();
  }

  // A fill is bounded by all the paint there is, so it waits for any that is still being replayed.
  function runWaitingFills() {
    while (waitingFills.length > 0 && renderer.isCurrent()) waitingFills.shift()();
  }

  function findFillRegion(point, onFound) {
    waitingFills.push(() => onFound(attempt(() => areas.fillRegionAt(...point))));
    frames.catchUp();
    runWaitingFills();
  }

  function followStrokes({ strokes }) {
    renderer.setStrokes(strokes);
    frames.invalidate();
  }

  function followLive() {
    // Noted at once, since a dot can begin and end between two frames.
    renderer.setLiveStrokes(drawing.liveStrokes());
    frames.invalidate();
  }

  const subscriptions = [drawing.store.subscribe(followStrokes), drawing.onLive(followLive)];
  followStrokes(drawing.store.getState());

  return {
    touches,
    wheel: camera.wheel,
    resetView: camera.reset,

    resize(screen) {
      // The page moves under the finger, and the line must not jump after it.
      touches.interrupt();
      camera.screen = screen;
      refocus();
    },

    showPlaceholder(image) {
      renderer.setPlaceholder(image);
      frames.invalidate();
    },

    isOnScreen(stroke) {
      const visible = camera.screen ? visibleBox(camera.view, camera.screen) : PAGE;
      return extentOf(stroke).pieces.some((piece) => overlaps(piece, visible));
    },

    thumbnailPng(size) {
      // The last stroke may be newer than the last frame, and none follows in the background.
      frames.catchUp();
      return renderer.thumbnailPng(size);
    },

    dispose() {
      touches.interrupt();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      [frames, camera, areas, renderer].forEach((part) => part.dispose());
    },
  };
}
