/** Creates a MediaStore that keeps uploads in `files`, a map from key to bytes. */
export function createFakeMediaStore({ fileStore }) {
  const files = new Map();
  let interceptUpload = null;

  return {
    files,

    /** `interceptor(key)` is awaited halfway through each upload, so it can stall or fail it. */
    setUploadInterceptor(interceptor) {
      interceptUpload = interceptor;
    },

    async upload(localUri, key, onProgress, signal) {
      const bytes = await fileStore.readBytes(localUri);
      onProgress?.(0.5);
      await interceptUpload?.(key);
      if (signal?.aborted) throw new Error(`the upload of ${key} was aborted`);
      files.set(key, bytes);
      onProgress?.(1);
    },

    urlFor: (key, rendition = 'original') => `memory://media/${key}?rendition=${rendition}`,

    download: async (key) => files.get(key),

    async remove(key) {
      files.delete(key);
    },
  };
}
