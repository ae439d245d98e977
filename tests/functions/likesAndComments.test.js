import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { before, describe, it } from 'mocha';
import { createTestComment, createTestFriends, createTestPost } from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';
import { expectErrorCode, findStoredReferences } from '../support/observations.js';

const backend = setUpBackend();
const readPost = (postId) => backend.readDocument(`posts/${postId}`);

describe('likes and comments', () => {
  let owner, friend;
  before(async () => {
    [owner, friend] = await createTestFriends(backend);
  });

  describe('posts.setLike', () => {
    it('counts a repeated like once', async () => {
      const postId = await createTestPost(owner);
      await Promise.all(
        [1, 2, 3].map(() => friend.call('posts.setLike', { postId, isLiked: true })),
      );
      expect(await readPost(postId)).toMatchObject({ likeCount: 1 });
    });

    it('subtracts a repeated unlike once', async () => {
      const postId = await createTestPost(owner);
      await Promise.all(
        [owner, friend].map((user) => user.call('posts.setLike', { postId, isLiked: true })),
      );
      await Promise.all(
        [1, 2, 3].map(() => friend.call('posts.setLike', { postId, isLiked: false })),
      );
      expect(await readPost(postId)).toMatchObject({ likeCount: 1 });
    });
  });

  describe('comments', () => {
    it('stores a repeated comment once', async () => {
      const input = { commentId: randomUUID(), postId: await createTestPost(owner), body: 'Nice' };
      await Promise.all([1, 2, 3].map(() => friend.call('comments.create', input)));
      expect(await readPost(input.postId)).toMatchObject({ commentCount: 1 });
    });

    it('masks offensive words', async () => {
      const commentId = await createTestComment(friend, await createTestPost(owner), 'Holy shit!');
      expect(await backend.readDocument(`comments/${commentId}`)).toMatchObject({
        body: 'Holy ****!',
      });
    });

    it('accepts 1000 characters and refuses 1001', async () => {
      const postId = await createTestPost(owner);
      await createTestComment(friend, postId, '👍🏽'.repeat(1000));
      await expectErrorCode(createTestComment(friend, postId, 'a'.repeat(1001)), 'invalidArgument');
    });

    it('refuses a body of only white space', async () => {
      await expectErrorCode(
        createTestComment(friend, await createTestPost(owner), ' \n '),
        'invalidArgument',
      );
    });

    const DELETERS = { 'its author': () => friend, "the post's owner": () => owner };
    for (const [description, getDeleter] of Object.entries(DELETERS)) {
      it(`can be deleted by ${description}`, async () => {
        const postId = await createTestPost(owner);
        const commentId = await createTestComment(friend, postId);
        await getDeleter().call('comments.delete', { commentId });
        expect(await findStoredReferences(backend, commentId)).toEqual([]);
        expect(await readPost(postId)).toMatchObject({ commentCount: 0 });
      });
    }
  });
});
