import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';

const JPEG_COMPRESSION = 0.98;

async function saveDownsampledCopy(uri, { maxEdge, format, getCropRect }) {
  // Native bitmaps are released explicitly, because garbage collection may run much later.
  const sharedObjects = [];
  const trackObject = (sharedObject) => {
    sharedObjects.push(sharedObject);
    return sharedObject;
  };
  try {
    // ImageManipulator decodes a URI at full size; Image.loadAsync downsamples while it decodes.
    const source = trackObject(
      await Image.loadAsync({ uri }, { maxWidth: maxEdge, maxHeight: maxEdge }),
    );
    const context = trackObject(ImageManipulator.manipulate(source));
    let image = trackObject(await context.renderAsync());
    if (getCropRect) image = trackObject(await context.crop(getCropRect(image)).renderAsync());
    const savedImage = await image.saveAsync({ format, compress: JPEG_COMPRESSION });
    return savedImage.uri;
  } catch (cause) {
    throw new CodedError(ErrorCode.PHOTO_UNREADABLE, `transcoding failed for ${uri}`, { cause });
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
  }
}

function getCenteredSquare({ width, height }) {
  const edge = Math.min(width, height);
  const originX = Math.floor((width - edge) / 2);
  const originY = Math.floor((height - edge) / 2);
  return { originX, originY, width: edge, height: edge };
}

/** Writes an upright JPEG or PNG copy with the platform's decoders, and returns its URI. */
export function transcodePhoto(uri, { maxEdge, canHaveAlpha }) {
  const format = canHaveAlpha ? SaveFormat.PNG : SaveFormat.JPEG;
  return saveDownsampledCopy(uri, { maxEdge, format });
}

/** Writes the centered square of a photo as a PNG, and returns its URI. */
export function cropToSquare(uri, maxEdge) {
  return saveDownsampledCopy(uri, {
    maxEdge,
    format: SaveFormat.PNG,
    getCropRect: getCenteredSquare,
  });
}
