import { Query } from 'firebase-admin/firestore';
import { mock } from 'node:test';

/** Resolves to the number of documents that the server's queries return while `action` runs. */
export async function countQueryReads(action) {
  const queryGet = mock.method(Query.prototype, 'get');
  try {
    await action();
    const snapshots = await Promise.all(queryGet.mock.calls.map((call) => call.result));
    return snapshots.reduce((readCount, snapshot) => readCount + snapshot.size, 0);
  } finally {
    queryGet.mock.restore();
  }
}
