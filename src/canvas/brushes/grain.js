import { AlphaType, ColorType, FilterMode, MipmapMode, TileMode } from '../skiaEnums';
import { createRandom, seedOf } from './random';

// One texel to a canvas pixel, which Skia paints three times faster than any other ratio.
const SIDE = 160;
// Grain never thins to a hole, through which a fill would leak.
const FAINTEST = 0.3;
// A line this fine has no room for grain.
const FINE_LINE = { size: 2, opacity: 0.85 };
// Noise is averaged with itself at these offsets: into clumps, then along a slant as fibres lie.
const SMEARS = [1, SIDE, SIDE - 1, 2 * (SIDE - 1)];

// The tooth of the paper.
function toothPixels() {
  let heights = Float32Array.from({ length: SIDE * SIDE }, createRandom(SIDE));
  for (const offset of SMEARS) {
    heights = heights.map((height, index, all) => (height + all[(index + offset) % all.length]) / 2);
  }
  return Uint8Array.from(heights, (height) => 255 * Math.min(1, Math.max(FAINTEST, height * 4.4 - 1.52)));
}

// One small image serves every pencil stroke for as long as the app runs.
let tooth;

function makeTooth(Skia) {
  const data = Skia.Data.fromBytes(toothPixels());
  const format = { width: SIDE, height: SIDE, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(format, data, SIDE);
  data.dispose();
  return image;
}

/** Makes `paint` catch on the paper. Each stroke shifts the grain, so that shading builds up. */
export function addGrain(Skia, paint, { id, size }) {
  if (size <= FINE_LINE.size) {
    paint.setAlphaf(FINE_LINE.opacity);
    return;
  }
  tooth ??= makeTooth(Skia);
  const random = createRandom(seedOf(id));
  const shift = () => Math.floor(random() * SIDE);
  const placement = Skia.Matrix([1, 0, shift(), 0, 1, shift(), 0, 0, 1]);
  const { Repeat } = TileMode;
  const shader = tooth.makeShaderOptions(Repeat, Repeat, FilterMode.Linear, MipmapMode.None, placement);
  paint.setShader(shader);
  shader.dispose();
  placement.dispose();
}
