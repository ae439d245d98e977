import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_EDGE_PIXELS } from '../../shared/limits.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// Sizes are in pixels of a 3x screen: a feed card, a square grid cell and the profile's avatar.
const FEED_SIZE = { width: 1224, height: 640, fit: 'outside', withoutEnlargement: true };
const THUMBNAIL_EDGE = 520;
const AVATAR_EDGE = 384;
const THUMBHASH_SIZE = { width: 64, height: 64, fit: 'inside' };

// Above the quality of the app's export, so that encoding again adds no visible loss.
const ORIGINAL_QUALITY = 92;
const FEED_QUALITY = 80;
const THUMBNAIL_QUALITY = 70;
const AVATAR_QUALITY = 85;

function throwNotJpeg(cause) {
  throw new CodedError(ErrorCode.UPLOAD_NOT_JPEG, 'body is not a complete JPEG file', { cause });
}

/** Checks the limits from the header alone. sharp's output is sRGB and has no metadata. */
async function openJpeg(bytes) {
  if (bytes.length > MAX_UPLOAD_BYTES) {
    throw new CodedError(
      ErrorCode.UPLOAD_TOO_LARGE,
      `body has ${bytes.length} bytes; the maximum is ${MAX_UPLOAD_BYTES}`,
    );
  }
  // Checked first, so that sharp's other decoders never receive an upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throwNotJpeg();

  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(throwNotJpeg)).autoOrient;
  if (Math.max(width, height) > MAX_UPLOAD_EDGE_PIXELS) {
    throw new CodedError(
      ErrorCode.UPLOAD_EDGE_TOO_LONG,
      `image is ${width}x${height} px; the maximum edge is ${MAX_UPLOAD_EDGE_PIXELS} px`,
    );
  }
  return { image, width, height };
}

function cropToSquare({ image, width, height }, maxEdge) {
  const edge = Math.min(maxEdge, width, height);
  return image.clone().resize(edge, edge);
}

async function computeThumbhash(image) {
  const { data, info } = await image
    .clone()
    .resize(THUMBHASH_SIZE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Returns the bytes of each rendition as `images`, and the post's `width`, `height` and `thumbhash`. */
export async function encodePostImages(bytes) {
  const jpeg = await openJpeg(bytes);
  const { image, width, height } = jpeg;
  const [original, feed, thumbnail, thumbhash] = await Promise.all([
    image.clone().jpeg({ quality: ORIGINAL_QUALITY }).toBuffer(),
    image.clone().resize(FEED_SIZE).webp({ quality: FEED_QUALITY }).toBuffer(),
    cropToSquare(jpeg, THUMBNAIL_EDGE).webp({ quality: THUMBNAIL_QUALITY }).toBuffer(),
    computeThumbhash(image),
  ]).catch(throwNotJpeg);
  return { images: { original, feed, thumbnail }, width, height, thumbhash };
}

export async function encodeAvatar(bytes) {
  const avatar = cropToSquare(await openJpeg(bytes), AVATAR_EDGE);
  return avatar.jpeg({ quality: AVATAR_QUALITY }).toBuffer().catch(throwNotJpeg);
}
