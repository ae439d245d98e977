import sharp from 'sharp';

/** Resolves to the PNG bytes of a sample photo, scaled and cropped to fill the size. */
export function loadSamplePhoto(name, width, height) {
  return sharp(`dev/sample-photos/${name}.jpg`).resize(width, height).png().toBuffer();
}
