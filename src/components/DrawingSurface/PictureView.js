import { SkiaPictureView } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

/** Shows, and takes over, each picture given to `ref.show`. */
export function PictureView({ ref }) {
  const view = useRef(null);
  useImperativeHandle(
    ref,
    () => ({
      show(picture) {
        globalThis.SkiaViewApi.setJsiProperty(view.current.nativeId, 'picture', picture);
        // The native view now holds a reference of its own.
        picture.dispose();
      },
    }),
    [],
  );
  return (
    <SkiaPictureView ref={view} testID="drawing-picture" colorSpace="srgb" style={StyleSheet.absoluteFill} />
  );
}
