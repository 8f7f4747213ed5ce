import { Skia } from '@shopify/react-native-skia';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { createStage } from '../../canvas/stage';
import { reportError } from '../../services/crashReports';

async function loadImage(uri) {
  const data = await Skia.Data.fromURI(uri);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/** Keeps a stage alive for `drawing`, in the ref `stage`, and in step with the layout and the app. */
export function useStage({ drawing, sketch, placeholderUri, ...callbacks }) {
  const stage = useRef(null);
  const latest = useRef(null);
  const [screen, setScreen] = useState(null);
  const [isReplaying, setIsReplaying] = useState(false);
  const { scale: pixelRatio } = useWindowDimensions();

  useLayoutEffect(() => {
    latest.current = { ...callbacks, placeholderUri };
  });

  // A layout effect, so that on leaving the last stroke is finished before the screen saves.
  useLayoutEffect(() => {
    const forward = (name) => (value) => latest.current[name]?.(value);
    const created = createStage(Skia, {
      drawing,
      sketch,
      host: {
        getBrush: forward('getBrush'),
        show: forward('show'),
        onPartnerTip: forward('onPartnerTip'),
        onUndo: forward('onUndo'),
        onRedo: forward('onRedo'),
        onZoom: forward('onZoom'),
        onReplaying: setIsReplaying,
        onError: reportError,
      },
    });
    stage.current = created;
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') created.touches.interrupt();
    });
    return () => {
      appState.remove();
      stage.current = null;
      created.dispose();
    };
  }, [drawing, sketch]);

  useLayoutEffect(() => {
    if (screen) stage.current.resize({ ...screen, pixelRatio });
  }, [drawing, sketch, screen, pixelRatio]);

  // Only the picture saved before opening is of use; each autosave makes a new one.
  useEffect(() => {
    const opened = stage.current;
    if (!latest.current.placeholderUri) return;
    loadImage(latest.current.placeholderUri)
      .then((image) => (stage.current === opened ? opened.showPlaceholder(image) : image?.dispose()))
      .catch(reportError);
  }, [drawing, sketch]);

  function onLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen covered by another measures nothing in the browser.
    if (width === 0 || height === 0 || (width === screen?.width && height === screen?.height)) return;
    setScreen({ width, height });
  }

  return { stage, screen, onLayout, isReplaying };
}
