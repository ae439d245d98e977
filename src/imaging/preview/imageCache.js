const MAX_IMAGE_COUNT = 12;
const MAX_PIXEL_COUNT = 24_000_000;
// One frame can need this many images, so they stay whatever their size.
const MIN_IMAGE_COUNT = 5;

/** A least-recently-used cache that owns its images. */
export function createImageCache() {
  // A Map iterates in insertion order, so the first entry is the least recently used.
  const imagesByKey = new Map();
  let pixelCount = 0;

  function removeImage(key) {
    const image = imagesByKey.get(key);
    pixelCount -= image.width() * image.height();
    image.dispose();
    imagesByKey.delete(key);
  }

  function isOverBudget() {
    const { size } = imagesByKey;
    return size > MAX_IMAGE_COUNT || (size > MIN_IMAGE_COUNT && pixelCount > MAX_PIXEL_COUNT);
  }

  return {
    hasImage: (key) => imagesByKey.has(key),

    /** The image may be disposed by later calls: use it, or make a layer of it, at once. */
    getImage(key, createImage) {
      let image = imagesByKey.get(key);
      if (!image) {
        image = createImage();
        pixelCount += image.width() * image.height();
      }
      imagesByKey.delete(key);
      imagesByKey.set(key, image);
      while (isOverBudget()) {
        removeImage(imagesByKey.keys().next().value);
      }
      return image;
    },

    clear() {
      [...imagesByKey.keys()].forEach(removeImage);
    },
  };
}
