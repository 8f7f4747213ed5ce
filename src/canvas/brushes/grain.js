import { AlphaType, ColorType, FilterMode, MipmapMode, TileMode } from '../skiaEnums';
import { createRandom, seedOf } from './random';

const SIDE = 128;
// Canvas pixels per texel: coarse enough to show on a phone at 1x.
const COARSENESS = 2;
// Grain never thins to a hole, through which a fill would leak.
const FAINTEST = 0.3;

// The tooth of the paper: noise, clumped along a slant as fibres are, then given contrast.
function toothPixels() {
  const random = createRandom(SIDE);
  const noise = Float32Array.from({ length: SIDE * SIDE }, random);
  const at = (x, y) => noise[(y % SIDE) * SIDE + (x % SIDE)];
  return Uint8Array.from(noise, (_, index) => {
    const x = index % SIDE;
    const y = Math.floor(index / SIDE);
    const height = 0.4 * at(x + 1, y + 1) + 0.2 * (at(x, y + 2) + at(x + 2, y) + at(x + 1, y));
    return 255 * Math.min(1, Math.max(FAINTEST, 0.62 + (height - 0.5) * 2.6));
  });
}

// One 16 KB image serves every pencil stroke for as long as the app runs.
let tooth;

function makeTooth(Skia) {
  const data = Skia.Data.fromBytes(toothPixels());
  const format = { width: SIDE, height: SIDE, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(format, data, SIDE);
  data.dispose();
  return image;
}

/** Makes `paint` catch on the paper. Each stroke shifts the grain, so that shading builds up. */
export function addGrain(Skia, paint, { id }) {
  tooth ??= makeTooth(Skia);
  const random = createRandom(seedOf(id));
  const shift = () => Math.floor(random() * SIDE) * COARSENESS;
  const placement = Skia.Matrix([COARSENESS, 0, shift(), 0, COARSENESS, shift(), 0, 0, 1]);
  const { Repeat } = TileMode;
  const shader = tooth.makeShaderOptions(Repeat, Repeat, FilterMode.Linear, MipmapMode.None, placement);
  paint.setShader(shader);
  shader.dispose();
  placement.dispose();
}
