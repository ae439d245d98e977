import { Timestamp } from 'firebase-admin/firestore';
import { getNextRevision } from '../../shared/revisions.js';
import { getOwnedItem } from '../access/readAccess.js';
import { createAlbum } from '../albums/albums.js';
import { getDocument } from '../framework/documents.js';
import { scheduleRepair } from '../framework/followUps.js';
import { getPostReference } from '../framework/references.js';
import { getLocationFields, getLocationReference, writePostLocation } from './postLocations.js';
import { resolveSharingFields } from './postSharing.js';

/** Applies `getChanges(transaction, post)` to the caller's post, and returns the previous post. */
function updateOwnPost(context, callerId, postId, getChanges) {
  const reference = getPostReference(context, postId);
  return context.firestore.runTransaction(async (transaction) => {
    const post = await getOwnedItem(context, callerId, reference, transaction);
    const changes = await getChanges(transaction, post);
    transaction.update(reference, { ...changes, updatedAt: Timestamp.now() });
    return post;
  });
}

export async function updateCaption(context, callerId, { postId, caption }) {
  await updateOwnPost(context, callerId, postId, () => ({ caption }));
}

export async function updateLocation(context, callerId, { postId, location, hideLocation }) {
  await updateOwnPost(context, callerId, postId, (transaction, post) => {
    writePostLocation(context, transaction, post, location);
    return {
      ...getLocationFields(location, hideLocation ?? post.hideLocation),
      locationRevision: getNextRevision(post.locationRevision),
    };
  });
}

/** Like `updateOwnPost`, for changes that also affect albums, feeds and outside networks. */
async function updateAndDistribute(context, callerId, input, getChanges) {
  const { postId, newAlbum, networks } = input;
  const { albumId: currentAlbumId } = await getOwnedItem(
    context,
    callerId,
    getPostReference(context, postId),
  );
  if (newAlbum) await createAlbum(context, callerId, { albumId: input.albumId, ...newAlbum });
  // The repair also runs if the change is refused, so it names no outside network.
  const payload = { postId, previousAlbumId: currentAlbumId, networks: [], emailRecipients: [] };
  await scheduleRepair(context, 'posts.distribute', payload);
  const previousPost = await updateOwnPost(context, callerId, postId, getChanges);
  await context.runTask('posts.distribute', {
    ...payload,
    previousAlbumId: previousPost.albumId,
    networks,
  });
}

/** An absent `albumId` or `hideLocation` keeps its current value. */
export function updateSharing(context, callerId, input) {
  const { postId, visibility, maxAlbumVisibility } = input;
  return updateAndDistribute(context, callerId, input, async (transaction, post) => {
    const { albumId = post.albumId, hideLocation = post.hideLocation } = input;
    const sharing = { albumId, visibility, maxAlbumVisibility };
    const location = await getDocument(getLocationReference(context, postId), transaction);
    return {
      ...(await resolveSharingFields(context, transaction, post, sharing)),
      ...getLocationFields(location, hideLocation),
      optionsRevision: getNextRevision(post.optionsRevision),
    };
  });
}

export function getOptionsRevision(post) {
  return post.optionsRevision ?? 0;
}

/** Applies a `posts.create` input to a post that an attempt with earlier options has created. */
export function replaceOptions(context, callerId, input) {
  const { caption, location, hideLocation, optionsRevision } = input;
  return updateAndDistribute(context, callerId, input, async (transaction, post) => {
    // A concurrent attempt may have applied this revision or a later one.
    if (optionsRevision <= getOptionsRevision(post)) return {};
    const sharingFields = await resolveSharingFields(context, transaction, post, input);
    const changes = { caption, ...sharingFields, optionsRevision };
    const hasNewerLocation = post.locationRevision >= optionsRevision;
    if (hasNewerLocation) return changes;
    writePostLocation(context, transaction, post, location);
    return { ...changes, ...getLocationFields(location, hideLocation) };
  });
}
