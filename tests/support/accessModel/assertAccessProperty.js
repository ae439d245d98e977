import { expect } from 'expect';
import fc from 'fast-check';
import { expectConsistentData } from '../consistency.js';
import { createTestAlbum, createTestPost, createTestUsers } from '../factories.js';
import { canReadDocument, getImageStatus, readFeedPostIds } from '../observations.js';
import { CHANGES } from './changes.js';
import { canViewAlbum, canViewPost, createModel, isInFeed } from './model.js';

const USER_COUNT = 4;
const ALBUM_OWNERS = [0, 1];
const POST_OWNERS = [0, 1, 2];

const pickIndex = (count) => fc.nat({ max: count - 1 });

// Repeated values weight the choice toward posts that take their audience from an album.
const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(CHANGES),
    ...['befriend', 'invite', 'updateAlbum', 'shareToAlbum'].flatMap((name) => [name, name]),
  ),
  user: pickIndex(USER_COUNT),
  userOffset: fc.integer({ min: 1, max: USER_COUNT - 1 }),
  albumIndex: pickIndex(ALBUM_OWNERS.length),
  postIndex: pickIndex(POST_OWNERS.length),
  rule: fc.constantFrom('both', 'receiveOnly', 'sendOnly'),
  role: fc.constantFrom('contributor', 'viewer'),
  visibility: fc.constantFrom('album', 'album', 'album', 'public', 'friends', 'private'),
  albumSettings: fc.record({
    visibility: fc.constantFrom('public', 'friends', 'members', 'private'),
    contributorMode: fc.constantFrom('anyone', 'anyone', 'members', 'owner'),
  }),
});

// Every sequence starts with a shared album that has a contribution.
const INITIAL_STEPS = [
  { name: 'befriend', user: 0, userOffset: 1 },
  { name: 'befriend', user: 0, userOffset: 2 },
  { name: 'befriend', user: 1, userOffset: 1 },
  { name: 'befriend', user: 1, userOffset: 2 },
  { name: 'invite', userOffset: 2, role: 'contributor' },
  { name: 'shareToAlbum', postIndex: 0, visibility: 'album' },
  { name: 'shareToAlbum', postIndex: 2, visibility: 'album' },
];

async function createScenario(backend) {
  const clients = await createTestUsers(backend, USER_COUNT);
  const model = createModel();
  const settings = { visibility: 'friends', contributorMode: 'members' };
  for (const owner of ALBUM_OWNERS) {
    model.albums.push({
      id: await createTestAlbum(clients[owner], settings),
      owner,
      ...settings,
      roles: new Map(),
    });
  }
  for (const owner of POST_OWNERS) {
    model.posts.push({
      id: await createTestPost(clients[owner]),
      owner,
      visibility: 'friends',
      album: null,
    });
  }
  return { backend, clients, model };
}

/** Returns whether the change was accepted, which must be what the model predicts. */
async function runStep(
  { clients, model },
  { name, userOffset, albumIndex = 0, postIndex, ...rest },
) {
  const album = model.albums[albumIndex];
  const values = {
    ...rest,
    album,
    post: model.posts[postIndex],
    otherUser: (rest.user + userOffset) % USER_COUNT,
    member: (album.owner + userOffset) % USER_COUNT,
  };
  const { isAllowed = () => true, sendRequest, applyToModel } = CHANGES[name];
  if (!isAllowed(model, values)) {
    await expect(sendRequest(clients, values)).rejects.not.toMatchObject({ errorCode: 'internal' });
    return false;
  }
  await sendRequest(clients, values);
  applyToModel(model, values);
  return true;
}

async function hasLinkPreview({ signedOutUser }, path) {
  const response = await signedOutUser.sendRequest(`/web/${path}`);
  return (await response.text()).includes('Test User');
}

/** Returns `[description, expectedResult, actualResultPromise]` for every way to read an item. */
function sendReadRequests({ backend, clients, model }) {
  const viewers = [...clients.entries(), [null, backend.signedOutUser]];
  const albumReads = model.albums.flatMap((album, index) => [
    [
      `page of album ${index}`,
      canViewAlbum(model, null, album),
      hasLinkPreview(backend, `albums/${album.id}`),
    ],
    ...viewers.map(([viewer, client]) => [
      `album ${index} as ${viewer}`,
      canViewAlbum(model, viewer, album),
      canReadDocument(backend, client, `albums/${album.id}`),
    ]),
  ]);
  const postReads = model.posts.flatMap((post, index) => [
    [
      `page of post ${index}`,
      canViewPost(model, null, post),
      hasLinkPreview(backend, `photos/${post.id}`),
    ],
    ...viewers.flatMap(([viewer, client]) => {
      const isReadable = canViewPost(model, viewer, post);
      const imageStatus = getImageStatus(client, clients[post.owner], post.id);
      return [
        [
          `post ${index} as ${viewer}`,
          isReadable,
          canReadDocument(backend, client, `posts/${post.id}`),
        ],
        [`image ${index} as ${viewer}`, isReadable, imageStatus.then((status) => status === 200)],
      ];
    }),
  ]);
  return [...albumReads, ...postReads];
}

async function expectModelAccess(scenario) {
  const reads = await Promise.all(sendReadRequests(scenario).map((read) => Promise.all(read)));
  expect(
    reads.filter(([, expectedResult, actualResult]) => actualResult !== expectedResult),
  ).toEqual([]);
}

async function expectModelFeeds({ backend, clients, model }) {
  const feeds = await Promise.all(clients.map((client) => readFeedPostIds(backend, client)));
  const expectedFeeds = clients.map((client, user) =>
    model.posts
      .filter((post) => isInFeed(model, user, post))
      .map((post) => post.id)
      .reverse(),
  );
  expect(feeds).toEqual(expectedFeeds);
}

async function expectReadableCovers({ backend, clients, model }) {
  for (const album of model.albums) {
    const readers = [...clients.keys(), null].filter((viewer) =>
      canViewAlbum(model, viewer, album),
    );
    const commonPostIds = model.posts
      .filter(
        (post) =>
          post.album === album && readers.every((reader) => canViewPost(model, reader, post)),
      )
      .map((post) => post.id);
    const { cover, photoCount } = await backend.readDocument(`albums/${album.id}`);
    expect(photoCount).toBeLessThanOrEqual(commonPostIds.length);
    if (cover) expect(commonPostIds).toContain(cover.postId);
  }
}

/** Applies random changes to the server and to the model, and compares them after each one. */
export function assertAccessProperty(backend, { seed, runCount, stepCount }) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: stepCount, maxLength: stepCount });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario = await createScenario(backend);
    for (const step of INITIAL_STEPS) await runStep(scenario, step);
    for (const step of steps) {
      if (!(await runStep(scenario, step))) continue;
      // Checked before any task runs, because access must change before the call returns.
      await expectModelAccess(scenario);
      await expectReadableCovers(scenario);
      await backend.runTasks();
      await expectModelFeeds(scenario);
    }
    await expectConsistentData(backend);
  });
  return fc.assert(property, { seed, numRuns: runCount, unbiased: true, endOnFailure: true });
}
