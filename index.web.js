import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';
import { premultiplySurfaces } from './src/canvas/premultiplySurfaces.cjs';

// Skia binds to CanvasKit as it is imported, so the app is required only once that has loaded.
LoadSkiaWeb({ locateFile: (file) => `/${file}` })
  .then(() => premultiplySurfaces(globalThis.CanvasKit))
  .then(() => registerRootComponent(require('./App').default))
  .catch((error) => {
    document.getElementById('starting').textContent = 'Shared Drawing could not start. Reload to try again.';
    throw error;
  });
