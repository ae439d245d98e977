import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const TEMPORARY_FILE_PREFIX = '#';

/** Returns a blob store with one file per blob in `directory`, named by its URL-encoded key. */
export function createDirectoryBlobStore(directory) {
  mkdirSync(directory, { recursive: true });
  const getFilePath = (key) => path.join(directory, encodeURIComponent(key));

  return {
    async put(key, bytes) {
      // Renaming is atomic, so a concurrent `get` never reads a partial file.
      const temporaryPath = path.join(directory, TEMPORARY_FILE_PREFIX + randomUUID());
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, getFilePath(key));
    },

    async get(key) {
      try {
        return await readFile(getFilePath(key));
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },

    async remove(key) {
      await rm(getFilePath(key), { force: true });
    },

    async list(prefix) {
      return (await readdir(directory))
        .filter((fileName) => !fileName.startsWith(TEMPORARY_FILE_PREFIX))
        .map(decodeURIComponent)
        .filter((key) => key.startsWith(prefix));
    },
  };
}
