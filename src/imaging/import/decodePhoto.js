import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { MAX_PHOTO_EDGE } from '../limits.js';
import { recordPicture } from '../render/recordPicture.js';
import { requireResult } from '../runtime.js';
import { withScope } from '../scope.js';
import { getImageSize, limitLongEdge } from '../sizes.js';
import { BlendMode, FilterMode, ImageFormat, MipmapMode, TileMode } from '../skiaEnums.js';
import { inspectPhoto } from './inspectPhoto.js';

// Skia rasterizes a larger picture shader at a reduced resolution.
const TILE_EDGE = 2048;
// Higher than an export's quality, because the export compresses the photo again.
const JPEG_QUALITY = 96;

function requireDecoded(image) {
  if (!image) throw new CodedError(ErrorCode.PHOTO_UNREADABLE, 'photo has no decodable pixels');
  return image;
}

// Native Skia decodes lazily, which would repeat for every tile; the copy decodes once.
function decodePixels({ Skia, own }, bytes) {
  const data = own(Skia.Data.fromBytes(new Uint8Array(bytes)));
  const image = own(requireDecoded(Skia.Image.MakeImageFromEncoded(data)));
  let decodedCopy;
  try {
    decodedCopy = image.makeNonTextureImage();
  } catch {
    // CanvasKit cannot copy a grayscale image, but has already decoded it.
    return image;
  }
  return own(requireDecoded(decodedCopy));
}

// Native surfaces have no color space, so drawing an image directly ignores its ICC profile.
// A picture shader is rasterized in sRGB, which applies the profile.
function drawTileInSrgb(canvas, context, { image, size, x, y }) {
  const { Skia, own } = context;
  const tileSize = {
    width: Math.min(TILE_EDGE, size.width - x),
    height: Math.min(TILE_EDGE, size.height - y),
  };
  const sourceRect = { x: 0, y: 0, ...getImageSize(image) };
  const targetRect = { x: -x, y: -y, ...size };
  const picture = recordPicture(context, tileSize, (tileCanvas) => {
    tileCanvas.drawColor(Skia.Color('white'));
    tileCanvas.drawImageRectOptions(
      image,
      sourceRect,
      targetRect,
      FilterMode.Linear,
      MipmapMode.Linear,
    );
  });
  const paint = own(Skia.Paint());
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(own(own(picture).makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest)));
  canvas.save();
  canvas.translate(x, y);
  canvas.drawRect({ x: 0, y: 0, ...tileSize }, paint);
  canvas.restore();
}

function createNormalizedImage(Skia, bytes) {
  return withScope((own) => {
    const image = decodePixels({ Skia, own }, bytes);
    const imageSize = getImageSize(image);
    const size = limitLongEdge(imageSize, MAX_PHOTO_EDGE);
    const surface = own(
      requireResult(Skia.Surface.Make(size.width, size.height), 'create a surface'),
    );
    const canvas = surface.getCanvas();
    for (let y = 0; y < size.height; y += TILE_EDGE) {
      for (let x = 0; x < size.width; x += TILE_EDGE) {
        drawTileInSrgb(canvas, { Skia, own }, { image, size, x, y });
      }
    }
    return surface.makeImageSnapshot();
  });
}

/**
 * Validates a photo file and decodes it to an upright, opaque sRGB image within the maximum edge.
 * The caller disposes the image.
 */
export function decodePhoto(Skia, bytes) {
  inspectPhoto(bytes);
  return createNormalizedImage(Skia, bytes);
}

/** Converts a validated photo file to a JPEG with the pixels of `decodePhoto` and no metadata. */
export function convertToNormalizedJpeg(Skia, bytes) {
  return withScope((own) => {
    const image = own(createNormalizedImage(Skia, bytes));
    const jpegBytes = requireResult(
      image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
      'encode a jpeg',
    );
    return { jpegBytes, ...getImageSize(image) };
  });
}
