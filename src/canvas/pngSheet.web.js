import { OutOfMemoryError } from './bitmap';
import { AlphaType, ColorType } from './skiaEnums';

/** The browser's own encoder is several times quicker than Skia's in WebAssembly, and does not freeze the page. */
export function createPngSheet(_Skia, size) {
  const sheet = new OffscreenCanvas(size, size);
  const context = sheet.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new OutOfMemoryError();

  return {
    paste(image, x, y) {
      const [width, height] = [image.width(), image.height()];
      const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
      const pixels = image.readPixels(0, 0, format);
      if (!pixels) throw new OutOfMemoryError();
      context.putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer), width, height), x, y);
    },
    async toPng() {
      // A canvas that is too large for the device fails only here.
      const blob = await sheet.convertToBlob().catch((cause) => {
        throw Object.assign(new OutOfMemoryError(), { cause });
      });
      return new Uint8Array(await blob.arrayBuffer());
    },
    dispose() {
      sheet.width = 0;
    },
  };
}
