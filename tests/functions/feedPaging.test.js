import { expect } from 'expect';
import { Timestamp } from 'firebase-admin/firestore';
import { it } from 'mocha';
import { createFeedApi } from '../../src/api/feed.js';
import { createTestUser } from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';

const backend = setUpBackend();

it('pages once through entries whose times are equal or 1 µs apart', async () => {
  const user = await createTestUser(backend);
  const ids = Array.from({ length: 30 }, (_, index) => `post${100 + index}`);
  const batch = backend.firestore.batch();
  ids.forEach((id, index) => {
    const createdAt = new Timestamp(1_700_000_000, Math.floor(index / 3) * 1000);
    batch.set(backend.firestore.doc(`users/${user.id}/feed/${id}`), {
      ownerId: user.id,
      createdAt,
    });
  });
  await batch.commit();

  const feedApi = createFeedApi({ firestore: user.firestore });
  const entries = [];
  for (let pageIndex = 0; pageIndex < 8; pageIndex += 1) {
    entries.push(
      ...(await feedApi.getEntries({ userId: user.id, maxCount: 4, afterEntry: entries.at(-1) })),
    );
  }

  expect(entries.map(({ id }) => id)).toEqual(ids.toReversed());
});
