import { notifyPhotoAdded } from '../activity/notifications.js';
import { refreshAlbumSummary } from '../albums/albumSummary.js';
import { requestCrossPosts } from '../crossPosts/crossPosts.js';
import { syncPostFeeds } from '../feed/syncPostFeeds.js';
import { getDocument } from '../framework/documents.js';
import { getAlbumReference, getPostReference } from '../framework/references.js';
import { requestPostMail } from '../mail/postMail.js';
import { purgePost } from './deletePost.js';

async function addPostToAlbum(context, post) {
  await refreshAlbumSummary(context, post.albumId);
  const album = await getDocument(getAlbumReference(context, post.albumId));
  if (album) await notifyPhotoAdded(context, { album, post });
}

/** Updates albums, feeds, outside networks and e-mail for a new or changed post. */
export async function distributePost(
  context,
  { postId, previousAlbumId, networks, emailRecipients },
) {
  if (previousAlbumId) await refreshAlbumSummary(context, previousAlbumId);
  const post = await getDocument(getPostReference(context, postId));
  if (post) {
    await syncPostFeeds(context, post);
    if (post.albumId && post.albumId !== previousAlbumId) await addPostToAlbum(context, post);
    if (networks.length > 0) await requestCrossPosts(context, post, networks);
    if (emailRecipients.length > 0) await requestPostMail(context, post, emailRecipients);
  }
  // Does nothing unless the post was deleted meanwhile, when it removes what was just written.
  await purgePost(context, { postId });
}
