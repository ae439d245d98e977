import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getSearchWords } from '../../../functions/shared/text.js';
import { useAlbumMembers } from '../../hooks/useAlbumMembers.js';
import { useFriends } from '../../hooks/useFriends.js';
import { loadUserSummary, selectUserSummaries } from '../../store/userSummariesSlice.js';

function matchesSearch(displayName, searchWords) {
  const nameWords = getSearchWords(displayName);
  return searchWords.every((searchWord) => nameWords.some((word) => word.startsWith(searchWord)));
}

/** Returns the `friendIds` who are not members of `album`, and the `matchingIds` among them. */
export function useInvitableFriends(album, searchText) {
  const dispatch = useDispatch();
  const summaries = useSelector(selectUserSummaries);
  const { friends, ...friendsStatus } = useFriends();
  const { members, ...membersStatus } = useAlbumMembers(album);
  const friendIds = useMemo(() => {
    const memberIds = new Set(members.map(({ userId }) => userId));
    return friends.map(({ userId }) => userId).filter((userId) => !memberIds.has(userId));
  }, [friends, members]);

  // A row loads its own name when it scrolls into view; a search needs all of them.
  const searchWords = getSearchWords(searchText);
  const isSearching = searchWords.length > 0;
  useEffect(() => {
    if (isSearching) friendIds.forEach((userId) => dispatch(loadUserSummary(userId)));
  }, [dispatch, friendIds, isSearching]);

  const failedStatus = [friendsStatus, membersStatus].find(({ error }) => error);
  return {
    friendIds,
    matchingIds: friendIds.filter((userId) =>
      matchesSearch(summaries[userId]?.displayName ?? '', searchWords),
    ),
    hasFriends: friends.length > 0,
    isLoading: friendsStatus.isLoading || membersStatus.isLoading,
    error: failedStatus?.error,
    retry: failedStatus?.retry,
  };
}
