import { FieldValue } from 'firebase-admin/firestore';
import { getFriendsKey } from '../../shared/audience.js';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { MAX_ALBUM_MEMBER_COUNT } from '../../shared/limits.js';
import { getAccessGrants } from '../access/accessGrants.js';
import { createNotFoundError } from '../access/readAccess.js';
import { deleteInvitationNotification, notifyAlbumInvitation } from '../activity/notifications.js';
import { forEachConcurrently } from '../framework/chunks.js';
import { getDocument, getExistingDocuments } from '../framework/documents.js';
import { commitWithFollowUp } from '../framework/followUps.js';
import { getAlbumReference } from '../framework/references.js';
import { createNotFriendsError } from '../friendships/friendships.js';
import {
  getEditableAlbum,
  getMemberReference,
  writeMembership,
  writeMembershipDeletion,
} from './albumDocuments.js';

function assertCanInvite(album, ownerAudienceKeys, inviteeIds) {
  if (album.visibility === 'private') {
    throw new CodedError(ErrorCode.ALBUM_IS_PRIVATE, `album ${album.id} has visibility private`);
  }
  const memberCount = album.memberCount + inviteeIds.length;
  if (memberCount > MAX_ALBUM_MEMBER_COUNT) {
    throw new CodedError(
      ErrorCode.ALBUM_MEMBER_LIMIT,
      `album would have ${memberCount} members; the maximum is ${MAX_ALBUM_MEMBER_COUNT}`,
    );
  }
  const nonFriendId = inviteeIds.find(
    (userId) => !ownerAudienceKeys.includes(getFriendsKey(userId)),
  );
  if (nonFriendId) throw createNotFriendsError(album.ownerId, nonFriendId);
}

/** Users who are already members keep their role. */
export async function inviteMembers(context, callerId, { albumId, userIds, role }) {
  await getEditableAlbum(context, callerId, albumId);
  const payload = { albumId, userIds: [...new Set(userIds)] };
  await commitWithFollowUp(context, 'albums.completeInvitation', payload, async (transaction) => {
    const album = await getEditableAlbum(context, callerId, albumId, transaction);
    const { audienceKeys } = await getAccessGrants(context, callerId, transaction);
    const references = userIds.map((userId) => getMemberReference(context, albumId, userId));
    const memberIds = (await getExistingDocuments(transaction, references)).map(({ id }) => id);
    const inviteeIds = payload.userIds.filter((userId) => !memberIds.includes(userId));
    assertCanInvite(album, audienceKeys, inviteeIds);

    inviteeIds.forEach((userId) =>
      writeMembership(context, transaction, { albumId, userId, role }),
    );
    transaction.update(getAlbumReference(context, albumId), {
      memberCount: FieldValue.increment(inviteeIds.length),
    });
  });
}

/** Notifies those of `userIds` who are still members, and updates their feeds. */
export async function completeInvitation(context, { albumId, userIds }) {
  const album = await getDocument(getAlbumReference(context, albumId));
  if (!album) return;
  const references = userIds.map((userId) => getMemberReference(context, albumId, userId));
  const members = await getExistingDocuments(context.firestore, references);
  await forEachConcurrently(members, ({ userId }) =>
    notifyAlbumInvitation(context, { album, actorId: album.ownerId, userId }),
  );
  await context.runTask('feed.syncMemberships', { albumId, userIds: members.map(({ id }) => id) });
}

/** Throws unless `userId` is a member other than the owner. `transaction` is optional. */
async function assertInvitedMember(context, { albumId, userId }, transaction) {
  const reference = getMemberReference(context, albumId, userId);
  const member = await getDocument(reference, transaction);
  if (!member) throw createNotFoundError(reference.path);
  if (member.role === 'owner') {
    throw new CodedError(ErrorCode.INVALID_ARGUMENT, `user ${userId} owns album ${albumId}`);
  }
}

export async function setMemberRole(context, callerId, { albumId, userId, role }) {
  await getEditableAlbum(context, callerId, albumId);
  await context.firestore.runTransaction(async (transaction) => {
    await assertInvitedMember(context, { albumId, userId }, transaction);
    transaction.update(getMemberReference(context, albumId, userId), { role });
  });
}

/** The member's photos stay in the album. */
export async function deleteMembership(context, { albumId, userId }) {
  await deleteInvitationNotification(context, { albumId, userId });
  const payload = { albumId, userIds: [userId] };
  await commitWithFollowUp(context, 'feed.syncMemberships', payload, async (transaction) => {
    const member = await getDocument(getMemberReference(context, albumId, userId), transaction);
    if (!member) return;
    writeMembershipDeletion(context, transaction, member);
    transaction.update(getAlbumReference(context, albumId), {
      memberCount: FieldValue.increment(-1),
    });
  });
}

export async function removeMember(context, callerId, { albumId, userId }) {
  await getEditableAlbum(context, callerId, albumId);
  await assertInvitedMember(context, { albumId, userId });
  await deleteMembership(context, { albumId, userId });
}

export async function leaveAlbum(context, userId, { albumId }) {
  await assertInvitedMember(context, { albumId, userId });
  await deleteMembership(context, { albumId, userId });
}
