import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

// Skia paints sRGB values but labels its canvas Display P3, which makes every colour too vivid.
function labelAsSrgb(canvas) {
  const gl = canvas.getContext('webgl2') ?? canvas.getContext('webgl');
  if (gl.drawingBufferColorSpace !== 'srgb') gl.drawingBufferColorSpace = 'srgb';
}

/** Shows, and takes over, each picture given to `ref.show`. */
export function PictureView({ ref }) {
  const view = useRef(null);
  const shown = useRef(null);
  useEffect(() => () => shown.current?.dispose(), []);
  useImperativeHandle(
    ref,
    () => ({
      show(picture) {
        labelAsSrgb(view.current.canvasRef());
        view.current.setPicture(picture);
        shown.current?.dispose();
        shown.current = picture;
      },
    }),
    [],
  );
  return <SkiaPictureView ref={view} style={StyleSheet.absoluteFill} />;
}
