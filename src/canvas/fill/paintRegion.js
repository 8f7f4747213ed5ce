import { BLEED, bleeds } from './region';
import { BlendMode, ClipOp, FillType, PaintStyle, StrokeJoin } from './skiaEnums';

// As SVG text, a region of any size crosses to Skia in one call.
const toSvg = (outline) => `M${outline[0]} ${outline[1]}l${outline.slice(2).join(' ')}z`;

function halfPixelPath(Skia, region) {
  const parsed = Skia.Path.MakeFromSVGString(region.map(toSvg).join(''));
  const builder = Skia.PathBuilder.Make();
  const path = builder.addPath(parsed).setFillType(FillType.EvenOdd).detach();
  parsed.dispose();
  builder.dispose();
  return path;
}

/** Paints a fill on the transparent paint layer. */
export function paintFill(Skia, canvas, { region, color }) {
  const path = halfPixelPath(Skia, region);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  // A hard edge leaves no mixed pixels, so the next fill here finds the very same outline and hides this one.
  paint.setAntiAlias(false);
  canvas.save();
  canvas.scale(0.5, 0.5);
  canvas.drawPath(path, paint);
  if (bleeds(region)) {
    paint.setAntiAlias(true);
    paint.setBlendMode(BlendMode.DstOver);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeJoin(StrokeJoin.Bevel);
    paint.setStrokeWidth(4 * BLEED);
    canvas.drawPath(path, paint);
  }
  canvas.restore();
  paint.dispose();
  path.dispose();
}

/** Keeps what is drawn next inside a region, until the caller's `restore`. */
export function clipToRegion(Skia, canvas, region) {
  const path = halfPixelPath(Skia, region);
  canvas.scale(0.5, 0.5);
  // The edge is hidden under a sketch line, so it needs no smoothing.
  canvas.clipPath(path, ClipOp.Intersect, false);
  canvas.scale(2, 2);
  path.dispose();
}
