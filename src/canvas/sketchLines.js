import { BlendMode, PaintStyle, StrokeCap, StrokeJoin } from './skiaEnums';

/** Draws a sketch's lines over what is there. A shape's white hides the lines behind it, never paint. */
export function drawSketchLines(Skia, canvas, sketch) {
  const fills = { ink: Skia.Paint(), paper: Skia.Paint() };
  fills.paper.setBlendMode(BlendMode.Clear);
  const pen = Skia.Paint();
  pen.setStyle(PaintStyle.Stroke);
  pen.setStrokeCap(StrokeCap.Round);
  pen.setStrokeJoin(StrokeJoin.Round);

  canvas.saveLayer();
  for (const { d, width, fill } of sketch.shapes) {
    const path = Skia.Path.MakeFromSVGString(d);
    if (fill !== 'none') canvas.drawPath(path, fills[fill]);
    pen.setStrokeWidth(width);
    canvas.drawPath(path, pen);
    path.dispose();
  }
  canvas.restore();

  for (const paint of [fills.ink, fills.paper, pen]) paint.dispose();
}
