import { SkiaPictureView } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

// Skia paints sRGB values but labels its canvas Display P3, which makes every colour too vivid.
function labelAsSrgb(canvas) {
  const gl = canvas.getContext('webgl2') ?? canvas.getContext('webgl');
  if (gl.drawingBufferColorSpace !== 'srgb') gl.drawingBufferColorSpace = 'srgb';
}

/** Shows the pictures given to `ref.show`. Each must live until the next replaces it. */
export function PictureView({ ref }) {
  const view = useRef(null);
  useImperativeHandle(
    ref,
    () => ({
      show(picture) {
        labelAsSrgb(view.current.canvasRef());
        view.current.setPicture(picture);
      },
    }),
    [],
  );
  return <SkiaPictureView ref={view} style={StyleSheet.absoluteFill} />;
}
