import { Directory, File, Paths } from 'expo-file-system';
import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';

function getFile(path) {
  return new File(Paths.document, path);
}

function getExistingFile(uri) {
  const file = new File(uri);
  if (!file.exists) throw new CodedError(ErrorCode.LOCAL_FILE_MISSING, `no file at uri ${uri}`);
  return file;
}

async function writeFile(path, writeContent) {
  const file = getFile(path);
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await writeContent(file);
  } catch (cause) {
    throw new CodedError(ErrorCode.STORAGE_WRITE_FAILED, `cannot write path ${path}`, { cause });
  }
}

/** A `path` is relative to the document directory, which moves between iOS installs. */
export const fileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: async (path) => getFile(path).exists,
  readBytes: async (uri) => getExistingFile(uri).bytes(),
  getByteCount: async (uri) => getExistingFile(uri).size,
  writeBytes: (path, bytes) => writeFile(path, (file) => file.write(bytes)),

  async copyFile(sourceUri, path) {
    const sourceFile = getExistingFile(sourceUri);
    await writeFile(path, (file) => sourceFile.copy(file, { overwrite: true }));
  },

  /** Removes a file or a directory, if it exists. */
  async remove(path) {
    const entries = [getFile(path), new Directory(Paths.document, path)];
    entries.find((entry) => entry.exists)?.delete();
  },
};
