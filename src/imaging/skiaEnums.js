// Values of the enums in @shopify/react-native-skia, whose entry point cannot load in plain Node.
export const AlphaType = { Opaque: 1, Premul: 2, Unpremul: 3 };
export const BlendMode = { Clear: 0, Src: 1, SrcOver: 3, SrcIn: 5, DstIn: 6, DstOut: 8 };
export const ClipOp = { Difference: 0, Intersect: 1 };
export const ColorType = { RGBA_8888: 4 };
export const FillType = { Winding: 0, EvenOdd: 1 };
export const FilterMode = { Nearest: 0, Linear: 1 };
export const ImageFormat = { JPEG: 3, PNG: 4 };
export const MipmapMode = { None: 0, Nearest: 1, Linear: 2 };
export const PaintStyle = { Fill: 0, Stroke: 1 };
export const StrokeCap = { Butt: 0, Round: 1, Square: 2 };
export const StrokeJoin = { Miter: 0, Round: 1, Bevel: 2 };
export const TextAlign = { Left: 0, Right: 1, Center: 2 };
export const TextDirection = { RTL: 0, LTR: 1 };
export const TileMode = { Clamp: 0, Repeat: 1, Mirror: 2, Decal: 3 };
