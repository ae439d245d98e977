import { filterVisibleActivity, getActivityRows } from './activityItems.js';

const SEND_ONLY_FRIENDSHIP = {
  status: 'accepted',
  requesterId: 'ken',
  addresseeId: 'maya',
  requesterSends: true,
  addresseeReceives: false,
};

function createItem(id, fields) {
  return {
    id,
    type: 'like',
    actorId: 'ken',
    postId: 'post-1',
    previewPosts: [],
    isAvailable: true,
    ...fields,
  };
}

describe('filterVisibleActivity', () => {
  it.each([
    ['an item that the user cannot open', { isAvailable: false }],
    ['an item by a blocked user', { actorId: 'blocked-user' }],
    ['an item in the album of a blocked user', { album: { ownerId: 'blocked-user' } }],
    ['a reported comment', { type: 'comment', commentId: 'reported-item' }],
    ['an item by a friend whom the user set to send only', { friendship: SEND_ONLY_FRIENDSHIP }],
    ['an item of an unknown type', { type: 'addedInALaterRelease' }],
  ])('drops %s', (description, fields) => {
    const items = [createItem('hidden', fields), createItem('visible')];
    const hiddenIds = { hiddenUserIds: ['blocked-user'], hiddenItemIds: ['reported-item'] };

    expect(filterVisibleActivity(items, hiddenIds)).toMatchObject([{ id: 'visible' }]);
  });
});

describe('getActivityRows', () => {
  it('merges the likes of one photo into the newest', () => {
    const items = [createItem('a'), createItem('b', { postId: 'post-2' }), createItem('c')];

    expect(getActivityRows(items, new Set())).toMatchObject([
      { heading: 'Earlier' },
      { id: 'a', otherActorCount: 1 },
      { id: 'b', otherActorCount: 0 },
    ]);
  });

  it('lists new items under their own heading', () => {
    const rows = getActivityRows([createItem('a'), createItem('b')], new Set(['a']));

    expect(rows.map((row) => row.id)).toEqual(['New', 'a', 'Earlier', 'b']);
  });
});
