const LINK_AUDIENCES = {
  public: 'Anyone with the link can open it.',
  friends: 'The link opens only for the owner’s friends.',
  album: 'The link opens only for people who can see its album.',
  members: 'The link opens only for the album’s members.',
  private: 'The link opens only for you.',
};

/** Says who can open a link to `item`, a post or an album, because a link grants no access. */
export function describeLinkAudience(item, userId) {
  if (item.visibility === 'friends' && item.ownerId === userId) {
    return 'The link opens only for your friends.';
  }
  return LINK_AUDIENCES[item.visibility];
}
