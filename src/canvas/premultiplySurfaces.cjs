// CommonJS, because tests and benches load CanvasKit in plain Node too.

/**
 * Makes CanvasKit's CPU surfaces premultiplied, as a phone's are. Its own are not, which sends every
 * image and layer drawn on them down a path some twenty times slower.
 */
function premultiplySurfaces(CanvasKit) {
  CanvasKit.MakeSurface = (width, height) => {
    const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
    if (!pixels.byteOffset) return null;
    pixels.toTypedArray().fill(0);
    const format = {
      colorType: CanvasKit.ColorType.RGBA_8888,
      alphaType: CanvasKit.AlphaType.Premul,
      colorSpace: CanvasKit.ColorSpace.SRGB,
    };
    const surface = CanvasKit.MakeRasterDirectSurface({ width, height, ...format }, pixels, width * 4);
    if (!surface) {
      CanvasKit.Free(pixels);
      return null;
    }
    surface.dispose = () => {
      if (surface.isDeleted()) return;
      surface.delete();
      CanvasKit.Free(pixels);
    };
    return surface;
  };
  return CanvasKit;
}

module.exports = { premultiplySurfaces };
