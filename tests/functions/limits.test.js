import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';
import { expect } from 'expect';
import { describe, it } from 'mocha';
import { setUpBackend } from '../support/functionsHarness.js';
import { COMMENT_RATE_LIMIT } from '../../functions/src/comments/comments.js';
import { consumeRateLimit } from '../../functions/src/framework/rateLimiter.js';
import { FRIEND_REQUEST_RATE_LIMIT } from '../../functions/src/friendships/friendRequests.js';
import { UPLOAD_RATE_LIMIT } from '../../functions/src/media/uploadLimits.js';
import {
  createJpeg,
  createTestComment,
  createTestPost,
  createTestUser,
  createTestUsers,
  uploadTestPhoto,
} from '../support/factories.js';
import { expectErrorCode, getErrorCodes } from '../support/observations.js';

const backend = setUpBackend();

describe('consumeRateLimit', () => {
  const LIMIT = { name: 'test', maxCount: 5, windowMs: 60_000, errorCode: 'limitReached' };
  const consumeLimit = (subjectId, count) =>
    consumeRateLimit(backend.context, LIMIT, subjectId, count);

  it('admits exactly maxCount of 20 concurrent uses', async () => {
    const subjectId = randomUUID();
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => consumeLimit(subjectId)),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  });

  it('does not count a refused use', async () => {
    const subjectId = randomUUID();
    await expectErrorCode(consumeLimit(subjectId, 6), 'limitReached');
    await expect(consumeLimit(subjectId, 5)).resolves.toBeUndefined();
  });

  it('frees each use one window after it was made', async () => {
    const subjectId = randomUUID();
    const startMs = Date.now();
    let elapsedMs = 0;
    mock.method(Date, 'now', () => startMs + elapsedMs);
    await consumeLimit(subjectId, 2);
    elapsedMs = 59_000;
    await consumeLimit(subjectId, 3);
    elapsedMs = 60_000;
    await consumeLimit(subjectId, 2);
    await expectErrorCode(consumeLimit(subjectId), 'limitReached');
  });
});

describe('limits', () => {
  it('limits uploads to exactly 1,000 a day', async () => {
    const user = await createTestUser(backend);
    await consumeRateLimit(backend.context, UPLOAD_RATE_LIMIT, user.id, 999);
    await uploadTestPhoto(user);
    const response = await user.upload(`posts/${user.id}/${randomUUID()}`, await createJpeg());
    expect([response.status, (await response.json()).errorCode]).toEqual([429, 'uploadRateLimit']);
  });

  it('limits comments to exactly 300 an hour', async () => {
    const user = await createTestUser(backend);
    const postId = await createTestPost(user);
    await consumeRateLimit(backend.context, COMMENT_RATE_LIMIT, user.id, 299);
    await createTestComment(user, postId);
    await expectErrorCode(createTestComment(user, postId), 'commentRateLimit');
  });

  it('limits friend requests to exactly 100 an hour', async () => {
    const [user, ...addressees] = await createTestUsers(backend, 3);
    await consumeRateLimit(backend.context, FRIEND_REQUEST_RATE_LIMIT, user.id, 99);
    await user.call('friendships.sendRequest', { userId: addressees[0].id });
    await expectErrorCode(
      user.call('friendships.sendRequest', { userId: addressees[1].id }),
      'friendRequestRateLimit',
    );
  });

  it('accepts only one of two concurrent requests as friend 5,000', async () => {
    const [user, ...requesters] = await createTestUsers(backend, 3);
    const keys = Array.from({ length: 4999 }, (_, index) => `friends:user${index}`);
    await backend.firestore
      .doc(`accessGrants/${user.id}`)
      .update({ audienceKeys: ['public', `user:${user.id}`, ...keys] });
    for (const requester of requesters) {
      await requester.call('friendships.sendRequest', { userId: user.id });
    }
    const requests = requesters.map(({ id }) =>
      user.call('friendships.acceptRequest', { userId: id }),
    );
    expect(await getErrorCodes(requests)).toEqual(['friendLimit']);
  });
});
