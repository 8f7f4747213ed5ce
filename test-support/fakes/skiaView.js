// The native half of Skia's views. Like it, this keeps its own reference to the picture it is given.
const pictures = new Map();

const SkiaViewApi = {
  setJsiProperty(nativeId, name, picture) {
    if (typeof nativeId !== 'number') throw new Error('setJsiProperty: First argument must be a number');
    pictures.get(nativeId)?.dispose();
    if (name === 'picture')
      pictures.set(nativeId, new picture.constructor(picture.CanvasKit, picture.ref.clone()));
  },
  requestRedraw() {},
};

module.exports = { SkiaViewApi, pictureIn: (nativeId) => pictures.get(Number(nativeId)) };
