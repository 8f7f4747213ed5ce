import { SkiaPictureView } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

/** Shows the pictures given to `ref.show`. The native view keeps its own reference to each. */
export function PictureView({ ref }) {
  const view = useRef(null);
  useImperativeHandle(
    ref,
    () => ({
      show: (picture) => globalThis.SkiaViewApi.setJsiProperty(view.current.nativeId, 'picture', picture),
    }),
    [],
  );
  return <SkiaPictureView ref={view} colorSpace="srgb" style={StyleSheet.absoluteFill} />;
}
