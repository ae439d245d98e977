import { CodedError, ErrorCode } from '../functions/shared/errorCodes.js';

/** The fileStore service over a Map, for the preview and for tests. */
export function createMemoryFileStore({
  initialFiles = [],
  documentUri = 'file:///documents',
  createUri = (path) => `${documentUri}/${path}`,
  readExternalUri,
  onWrite,
  onRemove,
} = {}) {
  const files = new Map(initialFiles);
  const uris = new Map([...files].map(([path, bytes]) => [path, createUri(path, bytes)]));
  let isDiskFull = false;

  async function readBytes(uri) {
    const path = [...uris.keys()].find((candidatePath) => uris.get(candidatePath) === uri);
    if (path) return files.get(path);
    if (readExternalUri && !uri.startsWith(documentUri)) return readExternalUri(uri);
    throw new CodedError(ErrorCode.LOCAL_FILE_MISSING, `no file at uri ${uri}`);
  }

  async function writeBytes(path, bytes) {
    if (isDiskFull)
      throw new CodedError(ErrorCode.STORAGE_WRITE_FAILED, `cannot write path ${path}`);
    const storedBytes = new Uint8Array(bytes);
    await onWrite?.(path, storedBytes);
    files.set(path, storedBytes);
    uris.set(path, createUri(path, storedBytes));
  }

  return {
    readBytes,
    writeBytes,
    getUri: (path) => uris.get(path) ?? `${documentUri}/${path}`,
    hasFile: async (path) => files.has(path),
    getByteCount: async (uri) => (await readBytes(uri)).length,
    copyFile: async (sourceUri, path) => writeBytes(path, await readBytes(sourceUri)),

    async remove(path) {
      const removedPaths = [...files.keys()].filter((filePath) =>
        `${filePath}/`.startsWith(`${path}/`),
      );
      for (const removedPath of removedPaths) {
        files.delete(removedPath);
        uris.delete(removedPath);
        await onRemove?.(removedPath);
      }
    },

    // Test controls
    files,
    setDiskFull(nextIsDiskFull) {
      isDiskFull = nextIsDiskFull;
    },
  };
}
