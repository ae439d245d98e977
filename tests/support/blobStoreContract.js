import { randomBytes, randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { it } from 'mocha';
import { forEachConcurrently } from '../../functions/src/framework/chunks.js';

/** Defines the tests that every blob store must pass. */
export function defineBlobStoreTests(getBlobStore) {
  const createKey = () => `posts/${randomUUID()}/original.jpg`;

  it('returns the bytes that were stored', async () => {
    const [key, bytes] = [createKey(), randomBytes(3_000_000)];
    await getBlobStore().put(key, bytes);
    expect((await getBlobStore().get(key)).equals(bytes)).toBe(true);
  });

  it('returns null for an absent key', async () => {
    expect(await getBlobStore().get(createKey())).toBeNull();
  });

  it('replaces the bytes of an existing key', async () => {
    const key = createKey();
    await getBlobStore().put(key, Buffer.from('first version'));
    await getBlobStore().put(key, Buffer.from('second'));
    expect(String(await getBlobStore().get(key))).toBe('second');
  });

  it('removes a key', async () => {
    const key = createKey();
    await getBlobStore().put(key, Buffer.from('photo'));
    await getBlobStore().remove(key);
    expect(await getBlobStore().get(key)).toBeNull();
  });

  it('ignores the removal of an absent key', async () => {
    await expect(getBlobStore().remove(createKey())).resolves.toBeUndefined();
  });

  it('lists only the keys under a prefix', async () => {
    const keys = ['avatars/ken/1', 'avatars/ken/nested/2', 'avatars/kenji/3'];
    await forEachConcurrently(keys, (key) => getBlobStore().put(key, Buffer.from('photo')));
    expect((await getBlobStore().list('avatars/ken/')).sort()).toEqual(keys.slice(0, 2));
  });

  it('lists nothing under an unused prefix', async () => {
    expect(await getBlobStore().list('unused/')).toEqual([]);
  });

  it('lists more keys than the 1,000 of one S3 page', async () => {
    const keys = Array.from({ length: 1001 }, (_, index) => `tiles/${index}`);
    await forEachConcurrently(keys, (key) => getBlobStore().put(key, Buffer.from('tile')));
    expect((await getBlobStore().list('tiles/')).sort()).toEqual(keys.sort());
  });
}
