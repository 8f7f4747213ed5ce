import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const MAIN_BUTTON = 0;
const WHEEL = { pixelsPerLine: 16, zoomPerPixel: 0.01, mostPixels: 30 };

// The browser's own pointer events carry true timestamps and the points between frames.
function listenersFor(element, stage) {
  // A drag with the middle or right mouse button pans.
  let dragged = null;

  function touchOf({ pointerId, clientX, clientY, timeStamp, pointerType }) {
    const { left, top } = element.getBoundingClientRect();
    const isStylus = pointerType === 'pen';
    return { id: pointerId, x: clientX - left, y: clientY - top, time: timeStamp, isStylus };
  }

  const ending = (action) => (event) => {
    dragged = null;
    stage.current.touches[action](touchOf(event));
  };

  return {
    pointerdown(event) {
      element.setPointerCapture(event.pointerId);
      if (event.button === MAIN_BUTTON) stage.current.touches.down(touchOf(event));
      else dragged = touchOf(event);
    },
    pointermove(event) {
      if (dragged?.id === event.pointerId) {
        const from = dragged;
        dragged = touchOf(event);
        stage.current.wheel({ from, to: dragged, factor: 1 });
        return;
      }
      const between = event.getCoalescedEvents?.() ?? [];
      stage.current.touches.move((between.length > 0 ? between : [event]).map(touchOf));
    },
    pointerup: ending('up'),
    pointercancel: ending('cancel'),
    // Or the browser takes a quick line for a fling, and swallows the next tap on the toolbar to stop it.
    touchmove: (event) => event.preventDefault(),
    contextmenu: (event) => event.preventDefault(),

    // Scrolling pans. With Ctrl or Cmd it zooms, which is also how a trackpad reports a pinch.
    wheel(event) {
      event.preventDefault();
      const unit = event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : WHEEL.pixelsPerLine;
      const from = touchOf(event);
      if (event.ctrlKey || event.metaKey) {
        const pixels = Math.max(-WHEEL.mostPixels, Math.min(WHEEL.mostPixels, event.deltaY * unit));
        stage.current.wheel({ from, to: from, factor: Math.exp(-pixels * WHEEL.zoomPerPixel) });
      } else {
        const to = { x: from.x - event.deltaX * unit, y: from.y - event.deltaY * unit };
        stage.current.wheel({ from, to, factor: 1 });
      }
    },
  };
}

/** Feeds the stage fingers, stylus, mouse and wheel. */
export function TouchArea({ stage, ...viewProps }) {
  const view = useRef(null);

  useEffect(() => {
    const element = view.current;
    const listening = new AbortController();
    for (const [name, listener] of Object.entries(listenersFor(element, stage))) {
      element.addEventListener(name, listener, { passive: false, signal: listening.signal });
    }
    return () => listening.abort();
  }, [stage]);

  return <View ref={view} style={[StyleSheet.absoluteFill, styles.area]} {...viewProps} />;
}

const styles = StyleSheet.create({
  area: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' },
});
