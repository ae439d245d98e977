const FILE_NAMES = { original: 'original.jpg', feed: 'feed.webp', thumbnail: 'thumbnail.webp' };

export const RENDITIONS = Object.keys(FILE_NAMES);

const getRenditionBlobKey = (storageKey, rendition) => `${storageKey}/${FILE_NAMES[rendition]}`;

/** Returns the image bytes, or null. The original is a JPEG; the other renditions are WebP. */
export function readPostImage({ blobStore }, { storageKey }, rendition = 'original') {
  return blobStore.get(getRenditionBlobKey(storageKey, rendition));
}

/** `images` has the bytes of each rendition. */
export async function writePostImages({ blobStore }, storageKey, images) {
  await Promise.all(
    RENDITIONS.map((rendition) =>
      blobStore.put(getRenditionBlobKey(storageKey, rendition), images[rendition]),
    ),
  );
}

export async function deletePostImages({ blobStore }, storageKey) {
  await Promise.all(
    RENDITIONS.map((rendition) => blobStore.remove(getRenditionBlobKey(storageKey, rendition))),
  );
}
