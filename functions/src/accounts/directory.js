import { FieldPath } from 'firebase-admin/firestore';
import { MAX_SEARCH_RESULT_COUNT } from '../../shared/accounts.js';
import {
  getFriendIds,
  getFriendsKey,
  getUserKey,
  PUBLIC_KEY,
  canRead,
} from '../../shared/audience.js';
import { getAccessGrants } from '../access/accessGrants.js';
import { createNotFoundError } from '../access/readAccess.js';
import { getDocument, getDocuments, getExistingDocuments } from '../framework/documents.js';
import { getUserReference, getUserSummaryReference } from '../framework/references.js';
import { getQueryTerms } from './searchTerms.js';

// Most friends-only profiles that match a search belong to other people's friends.
const FRIENDS_ONLY_SCAN_LIMIT = 200;
const MAX_QUERY_TERM_COUNT = 8;

/** `settingName` is 'profileVisibility' or 'friendListVisibility'. */
function isVisibleToViewer(user, settingName, viewerGrants) {
  const keysBySetting = { everyone: [PUBLIC_KEY], friends: [getFriendsKey(user.id)], me: [] };
  const audience = [getUserKey(user.id), ...keysBySetting[user[settingName]]];
  return (
    canRead({ audience }, viewerGrants.audienceKeys) &&
    !viewerGrants.hiddenUserIds.includes(user.id)
  );
}

async function getVisibleUser(context, viewerGrants, userId) {
  const user = await getDocument(getUserReference(context, userId));
  if (!user || !isVisibleToViewer(user, 'profileVisibility', viewerGrants)) {
    throw createNotFoundError(`users/${userId}`);
  }
  return user;
}

async function getVisibleFriendIds(context, viewerGrants, user) {
  if (!isVisibleToViewer(user, 'friendListVisibility', viewerGrants)) return null;
  const { audienceKeys } = await getAccessGrants(context, user.id);
  const hiddenUserIds = new Set(viewerGrants.hiddenUserIds);
  return getFriendIds(audienceKeys).filter((friendId) => !hiddenUserIds.has(friendId));
}

async function countPublicAlbums({ firestore }, ownerId) {
  const snapshot = await firestore
    .collection('albums')
    .where('ownerId', '==', ownerId)
    .where('visibility', '==', 'public')
    .count()
    .get();
  return snapshot.data().count;
}

/** `friendCount` is null when the friend list is hidden from the viewer. */
export async function getProfile(context, viewerId, { userId }) {
  const viewerGrants = await getAccessGrants(context, viewerId);
  const user = await getVisibleUser(context, viewerGrants, userId);
  const [friendIds, publicAlbumCount] = await Promise.all([
    getVisibleFriendIds(context, viewerGrants, user),
    countPublicAlbums(context, userId),
  ]);
  return { ...toSummary(user), friendCount: friendIds?.length ?? null, publicAlbumCount };
}

function toSummary({ id, displayName, avatarUrl }) {
  return { id, displayName, avatarUrl };
}

const { compare: compareText } = new Intl.Collator('en');
const compareNames = (first, second) => compareText(first.displayName, second.displayName);

/** Returns the summaries of a user's friends, sorted by name. */
export async function listFriends(context, viewerId, { userId }) {
  const viewerGrants = await getAccessGrants(context, viewerId);
  const user = await getVisibleUser(context, viewerGrants, userId);
  const friendIds = await getVisibleFriendIds(context, viewerGrants, user);
  if (!friendIds) throw createNotFoundError(`friend list of ${userId}`);
  const references = friendIds.map((friendId) => getUserSummaryReference(context, friendId));
  return (await getExistingDocuments(context.firestore, references)).sort(compareNames);
}

/** Finds the profiles in which each word of `text` starts a word of the name. Friends come first. */
export async function searchProfiles(context, viewerId, { text }) {
  const terms = getQueryTerms(text).slice(0, MAX_QUERY_TERM_COUNT);
  if (terms.length === 0) return [];

  const nameQuery = terms.reduce(
    (query, term) => query.where(new FieldPath('searchTerms', term), '==', true),
    context.firestore.collection('users').select('displayName', 'avatarUrl', 'profileVisibility'),
  );
  const findUsers = (visibility, maxCount) =>
    getDocuments(nameQuery.where('profileVisibility', '==', visibility).limit(maxCount));
  const [viewerGrants, friendsOnlyUsers, publicUsers] = await Promise.all([
    getAccessGrants(context, viewerId),
    findUsers('friends', FRIENDS_ONLY_SCAN_LIMIT),
    findUsers('everyone', MAX_SEARCH_RESULT_COUNT * 2),
  ]);

  const friendIds = new Set(getFriendIds(viewerGrants.audienceKeys));
  const compareUsers = (first, second) =>
    friendIds.has(second.id) - friendIds.has(first.id) || compareNames(first, second);
  return [...friendsOnlyUsers, ...publicUsers]
    .filter(
      (user) => user.id !== viewerId && isVisibleToViewer(user, 'profileVisibility', viewerGrants),
    )
    .sort(compareUsers)
    .slice(0, MAX_SEARCH_RESULT_COUNT)
    .map(toSummary);
}
