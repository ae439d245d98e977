import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';
import { expect } from 'expect';
import { before, describe, it } from 'mocha';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import {
  createFriendship,
  createJpeg,
  createTestPost,
  createTestUser,
  createTestUsers,
  uploadTestAvatar,
  uploadTestPhoto,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';
import { downloadImage, findStoredReferences, getImageStatus } from '../support/observations.js';

const RENDITIONS = ['original', 'feed', 'thumbnail'];

const backend = setUpBackend();

describe('media', () => {
  let owner, friend, otherUser;
  before(async () => {
    [owner, friend, otherUser] = await createTestUsers(backend, 3);
    await createFriendship(owner, friend);
  });

  const getKey = (postId = randomUUID()) => `posts/${owner.id}/${postId}`;
  const deleteFile = (client, key) => client.sendRequest(`/media/${key}`, { method: 'DELETE' });

  async function getUploadResult(client, key, bytes) {
    const response = await client.upload(key, bytes ?? (await createJpeg()));
    return [response.status, (await response.json()).errorCode];
  }

  async function readMetadata(key, rendition) {
    return sharp((await downloadImage(owner, key, { rendition })).bytes).metadata();
  }

  describe('upload', () => {
    it('stores the original, a feed image and a square thumbnail', async () => {
      const postId = await createTestPost(owner, {
        bytes: await createJpeg({ width: 2448, height: 1632 }),
      });
      const results = await Promise.all(
        RENDITIONS.map((rendition) => readMetadata(getKey(postId), rendition)),
      );
      expect(results).toMatchObject([
        { format: 'jpeg', width: 2448, height: 1632 },
        { format: 'webp', width: 1224, height: 816 },
        { format: 'webp', width: 520, height: 520 },
      ]);
    });

    it('gives the post a ThumbHash with the color of the photo', async () => {
      const postId = await createTestPost(owner, { bytes: await createJpeg({ color: '#ff8000' }) });
      const { thumbhash } = await backend.readDocument(`posts/${postId}`);
      expect(thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'))).toMatchObject({
        r: expect.closeTo(1, 1),
        g: expect.closeTo(0.5, 1),
        b: expect.closeTo(0, 1),
      });
    });

    it('strips GPS tags from every rendition', async () => {
      const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '37/1 46/1 0/1' };
      const bytes = await sharp(await createJpeg())
        .withExif({ IFD3: gpsTags })
        .toBuffer();
      const postId = await createTestPost(owner, { bytes });
      expect((await sharp(bytes).metadata()).exif).toBeDefined();
      for (const rendition of RENDITIONS) {
        expect((await readMetadata(getKey(postId), rendition)).exif).toBeUndefined();
      }
    });

    it('applies the EXIF orientation before stripping it', async () => {
      const bytes = await sharp(await createJpeg({ width: 96, height: 64 }))
        .withMetadata({ orientation: 6 })
        .toBuffer();
      const postId = await createTestPost(owner, { bytes });
      expect(await backend.readDocument(`posts/${postId}`)).toMatchObject({
        width: 64,
        height: 96,
      });
      expect(await readMetadata(getKey(postId))).toMatchObject({ width: 64, height: 96 });
    });

    it('returns 200 and writes nothing when a post already uses the key', async () => {
      const key = getKey(await createTestPost(owner));
      const { bytes } = await downloadImage(owner, key);
      expect((await owner.upload(key, await createJpeg({ color: '#0000ff' }))).status).toBe(200);
      expect((await downloadImage(owner, key)).bytes).toEqual(bytes);
    });

    const INVALID_FILES = {
      'an empty body': async () => Buffer.alloc(0),
      'a PNG': async () =>
        sharp(await createJpeg())
          .png()
          .toBuffer(),
      'a JPEG signature with no image': async () => Buffer.from([0xff, 0xd8, 0xff, 0, 0, 0]),
      'a truncated JPEG': async () =>
        (await createJpeg({ width: 640, height: 480 })).subarray(0, 900),
    };
    for (const [description, createBytes] of Object.entries(INVALID_FILES)) {
      it(`refuses ${description} with status 415`, async () => {
        expect(await getUploadResult(owner, getKey(), await createBytes())).toEqual([
          415,
          'uploadNotJpeg',
        ]);
      });
    }

    for (const [height, status, errorCode] of [
      [4096, 200],
      [4097, 413, 'uploadEdgeTooLong'],
    ]) {
      it(`responds with status ${status} to a long edge of ${height} px`, async () => {
        const bytes = await createJpeg({ width: 64, height });
        expect(await getUploadResult(owner, getKey(), bytes)).toEqual([status, errorCode]);
      });
    }

    for (const [byteCount, status, errorCode] of [
      [25_000_000, 200],
      [25_000_001, 413, 'uploadTooLarge'],
    ]) {
      it(`responds with status ${status} to ${byteCount} bytes`, async () => {
        const bytes = Buffer.concat([await createJpeg()], byteCount);
        expect(await getUploadResult(owner, getKey(), bytes)).toEqual([status, errorCode]);
      });
    }

    it('refuses a signed-out caller', async () => {
      expect(await getUploadResult(backend.signedOutUser, getKey())).toEqual([
        401,
        'unauthenticated',
      ]);
    });

    it("refuses a key under another user's id", async () => {
      expect(await getUploadResult(otherUser, getKey())).toEqual([403, 'notOwner']);
    });

    it("refuses the id of another user's post", async () => {
      const key = `posts/${otherUser.id}/${await createTestPost(owner)}`;
      expect(await getUploadResult(otherUser, key)).toEqual([403, 'notOwner']);
    });

    it('refuses a key with an encoded path separator', async () => {
      expect(await getUploadResult(owner, getKey('..%2Fphoto'))).toEqual([404, 'notFound']);
    });

    it('refuses a disabled account', async () => {
      const user = await createTestUser(backend);
      await backend.auth.updateUser(user.id, { disabled: true });
      expect((await user.upload(`posts/${user.id}/photo`, await createJpeg())).status).toBe(401);
    });

    it('responds with status 500 and no details when the blob store fails', async () => {
      mock.method(backend.blobStore, 'put', () => Promise.reject(new Error('disk full')));
      const response = await owner.upload(getKey(), await createJpeg());
      expect([response.status, await response.json()]).toEqual([
        500,
        { errorCode: 'internal', message: 'internal error' },
      ]);
    });
  });

  describe('download', () => {
    it('denies every rendition of a non-public image to a signed-out request', async () => {
      const key = getKey(await createTestPost(owner));
      for (const rendition of RENDITIONS) {
        expect((await downloadImage(backend.signedOutUser, key, { rendition })).status).toBe(404);
      }
    });

    it('gives a forbidden image and a missing image the same response', async () => {
      const forbidden = await downloadImage(otherUser, getKey(await createTestPost(owner)));
      const missing = await downloadImage(otherUser, getKey());
      expect([forbidden.status, forbidden.bytes]).toEqual([missing.status, missing.bytes]);
    });

    it('does not serve an upload that is not a post yet', async () => {
      expect(await getImageStatus(friend, owner, await uploadTestPhoto(owner))).toBe(404);
    });

    it('serves a public image despite an invalid token', async () => {
      const postId = await createTestPost(owner, { visibility: 'public' });
      expect(await getImageStatus(backend.createClient('invalid'), owner, postId)).toBe(200);
    });

    it('responds with status 401 to an invalid token on a non-public image', async () => {
      expect(
        await getImageStatus(backend.createClient('invalid'), owner, await createTestPost(owner)),
      ).toBe(401);
    });

    it('checks access again when a cache revalidates', async () => {
      const postId = await createTestPost(owner);
      const response = await downloadImage(friend, getKey(postId));
      const headers = {
        'If-None-Match': response.headers.get('ETag'),
        'Cache-Control': 'max-age=0',
      };
      expect(response.headers.get('Cache-Control')).toBe('private, no-cache');
      expect((await downloadImage(friend, getKey(postId), { headers })).status).toBe(304);

      await owner.call('posts.updateSharing', { postId, visibility: 'private' });
      expect((await downloadImage(friend, getKey(postId), { headers })).status).toBe(404);
    });

    it('refuses an unknown rendition', async () => {
      expect((await downloadImage(owner, getKey(), { rendition: 'constructor' })).status).toBe(400);
    });

    it('serves a square avatar to anyone who has its key', async () => {
      const { bytes } = await downloadImage(backend.signedOutUser, await uploadTestAvatar(owner));
      expect(await sharp(bytes).metadata()).toMatchObject({ width: 384, height: 384 });
    });
  });

  describe('delete', () => {
    it('removes an upload that is not a post', async () => {
      const postId = await uploadTestPhoto(owner);
      await deleteFile(owner, getKey(postId));
      expect(await findStoredReferences(backend, postId)).toEqual([]);
    });

    it('refuses a key that a post uses', async () => {
      const postId = await createTestPost(owner);
      expect((await deleteFile(owner, getKey(postId))).status).toBe(400);
      expect(await getImageStatus(owner, owner, postId)).toBe(200);
    });

    it("refuses another user's key", async () => {
      expect((await deleteFile(otherUser, await uploadTestAvatar(owner))).status).toBe(403);
    });
  });
});
