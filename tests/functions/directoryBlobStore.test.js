import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe } from 'mocha';
import { createDirectoryBlobStore } from '../../dev/functions/directoryBlobStore.js';
import { defineBlobStoreTests } from '../support/blobStoreContract.js';

describe('directory blob store', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'dapple-blobs-'));
  const blobStore = createDirectoryBlobStore(directory);
  after(() => rmSync(directory, { recursive: true }));

  defineBlobStoreTests(() => blobStore);
});
