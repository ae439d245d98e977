import { getSearchWords } from '../../../functions/shared/text.js';
import { useAlbumMembers } from '../../hooks/useAlbumMembers.js';
import { useFriends } from '../../hooks/useFriends.js';

function matchesSearch({ displayName = '' }, searchWords) {
  return searchWords.every((searchWord) =>
    getSearchWords(displayName).some((word) => word.startsWith(searchWord)),
  );
}

/** `matchingIds` are the friends who are not members of `album` and match `searchText`. */
export function useInvitableFriends(album, searchText) {
  const { friends, ...friendsStatus } = useFriends();
  const { members, ...membersStatus } = useAlbumMembers(album);
  const memberIds = new Set(members.map(({ userId }) => userId));
  const invitableFriends = friends.filter(({ userId }) => !memberIds.has(userId));
  const searchWords = getSearchWords(searchText);
  const failedStatus = [friendsStatus, membersStatus].find(({ error }) => error);

  return {
    invitableCount: invitableFriends.length,
    matchingIds: invitableFriends
      .filter((friend) => matchesSearch(friend, searchWords))
      .map(({ userId }) => userId),
    hasFriends: friends.length > 0,
    isLoading: friendsStatus.isLoading || membersStatus.isLoading,
    error: failedStatus?.error,
    retry: failedStatus?.retry,
  };
}
