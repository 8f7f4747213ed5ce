const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
const { premultiplySurfaces } = require('../src/canvas/premultiplySurfaces.cjs');

let loading;

/** The app's `Skia` object for plain Node: real pixels, painted on the CPU. */
function startSkia() {
  loading ??= loadCanvasKit().then(premultiplySurfaces).then(JsiSkApi);
  return loading;
}

module.exports = { startSkia };
