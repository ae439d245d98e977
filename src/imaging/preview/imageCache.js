const MAX_IMAGE_COUNT = 12;
const MAX_PIXEL_COUNT = 24_000_000;

/** A least-recently-used cache that owns its images. It always retains those of the latest frame. */
export function createImageCache() {
  // A Map iterates in insertion order, so the first entry is the least recently used.
  const imagesByKey = new Map();
  const frameKeys = new Set();
  let pixelCount = 0;
  // Above 0 while an image is created: its inputs are not part of the frame.
  let creationDepth = 0;

  function createEntry(createImage) {
    creationDepth++;
    try {
      const image = createImage();
      pixelCount += image.width() * image.height();
      return image;
    } finally {
      creationDepth--;
    }
  }

  function removeEntry(key) {
    const image = imagesByKey.get(key);
    pixelCount -= image.width() * image.height();
    image.dispose();
    imagesByKey.delete(key);
  }

  function evictEntries() {
    for (const key of [...imagesByKey.keys()]) {
      const isFull = imagesByKey.size >= MAX_IMAGE_COUNT || pixelCount > MAX_PIXEL_COUNT;
      if (isFull && !frameKeys.has(key)) {
        removeEntry(key);
      }
    }
  }

  return {
    beginFrame: () => frameKeys.clear(),
    hasImage: (key) => imagesByKey.has(key),

    /** The image may be disposed by later calls: use it, or make a layer of it, at once. */
    getImage(key, createImage) {
      let image = imagesByKey.get(key);
      if (!image) {
        image = createEntry(createImage);
        evictEntries();
      }
      imagesByKey.delete(key);
      imagesByKey.set(key, image);
      if (creationDepth === 0) {
        frameKeys.add(key);
      }
      return image;
    },

    clear() {
      [...imagesByKey.keys()].forEach(removeEntry);
    },
  };
}
