// Values of the enums in @shopify/react-native-skia, whose entry point cannot load in plain Node.
export const AlphaType = { Premul: 2, Unpremul: 3 };
export const BlendMode = { Src: 1, SrcOver: 3, SrcIn: 5, DstIn: 6, DstOut: 8 };
export const ClipOp = { Intersect: 1 };
export const ColorType = { RGBA_8888: 4 };
export const FillType = { EvenOdd: 1 };
export const FilterMode = { Nearest: 0, Linear: 1 };
export const ImageFormat = { JPEG: 3, PNG: 4 };
export const MipmapMode = { None: 0, Linear: 2 };
export const PaintStyle = { Stroke: 1 };
export const StrokeCap = { Round: 1 };
export const StrokeJoin = { Round: 1 };
export const TextAlign = { Center: 2 };
export const TextDirection = { RTL: 0, LTR: 1 };
export const TileMode = { Clamp: 0 };
