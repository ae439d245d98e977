import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from 'expect';
import { after, before, describe, it } from 'mocha';
import { createS3BlobStore } from '../../functions/src/media/s3BlobStore.js';
import { defineBlobStoreTests } from '../support/blobStoreContract.js';

const SETTINGS = {
  region: 'us-east-1',
  bucket: 'media',
  accessKeyId: 'test-key',
  secretAccessKey: 'test-secret',
};

/** Starts rclone, which must be on PATH, as an S3 server on a free loopback port. */
function startS3Server(directory) {
  const authKey = `${SETTINGS.accessKeyId},${SETTINGS.secretAccessKey}`;
  const options = ['--addr', '127.0.0.1:0', '--auth-key', authKey, '--config', ''];
  const child = spawn('rclone', ['serve', 's3', ...options, directory]);
  return new Promise((resolve, reject) => {
    let log = '';
    child.stderr.on('data', (text) => {
      log += text;
      const endpoint = log.match(/(http:\/\/127\.0\.0\.1:\d+)\//)?.[1];
      if (endpoint) resolve({ child, endpoint });
    });
    child.on('error', reject);
    child.on('exit', () => reject(new Error(`rclone exited: ${log}`)));
  });
}

describe('S3 blob store', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'dapple-s3-'));
  let server, blobStore;

  before(async () => {
    mkdirSync(path.join(directory, SETTINGS.bucket));
    server = await startS3Server(directory);
    blobStore = createS3BlobStore({ ...SETTINGS, endpoint: server.endpoint });
  });

  after(async () => {
    server.child.kill();
    await once(server.child, 'exit');
    rmSync(directory, { recursive: true });
  });

  defineBlobStoreTests(() => blobStore);

  for (const setting of ['secretAccessKey', 'bucket']) {
    it(`rejects, instead of reporting an absent key, when ${setting} is wrong`, async () => {
      const misconfiguredStore = createS3BlobStore({
        ...SETTINGS,
        endpoint: server.endpoint,
        [setting]: 'wrong',
      });
      await expect(misconfiguredStore.get('posts/photo')).rejects.toThrow();
    });
  }
});
