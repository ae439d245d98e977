const LINK_AUDIENCES = {
  public: 'Anyone with the link can open it.',
  album: 'The link opens only for people who can see its album.',
  members: 'The link opens only for the album’s members.',
  private: 'The link opens only for you.',
};

/** Describes who can open a link to `item`, a post or an album, because a link grants no access. */
export function describeLinkAudience(item, userId) {
  if (item.visibility !== 'friends') return LINK_AUDIENCES[item.visibility];
  const friends = item.ownerId === userId ? 'your friends' : 'the owner’s friends';
  const members = item.memberCount > 1 ? ' and the album’s members' : '';
  return `The link opens only for ${friends}${members}.`;
}
