export const BlendMode = { Clear: 0, DstOver: 4 };
export const PaintStyle = { Stroke: 1 };
export const StrokeCap = { Round: 1 };
export const StrokeJoin = { Round: 1, Bevel: 2 };
export const FillType = { EvenOdd: 1 };
export const ClipOp = { Intersect: 1 };
export const ColorType = { RGBA_8888: 4 };
export const AlphaType = { Premul: 2 };
