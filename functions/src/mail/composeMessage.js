import { getAlbumPath, getPhotoPath, getWebLink } from '../../shared/links.js';
import { getOwnedItem, getReadableAlbum, getReadablePost } from '../access/readAccess.js';
import { getPostReference } from '../framework/references.js';
import { PREVIEW_IMAGE_NAME, renderPreviewImage } from '../links/previewImage.js';
import { findAlbumPreview, findPhotoPreview, getDisplayName } from '../links/publicPreviews.js';
import { readPostImage } from '../media/postImages.js';
import { renderMail } from './renderMail.js';

const PREVIEW_CONTENT_ID = 'preview@dapple';
// Base64 adds a third, and common mail servers refuse a message over 20 MB.
const ATTACHMENT_LIMITS = { maxByteCount: 14_000_000, maxPixelCount: Infinity };

async function readAttachment(context, post) {
  const { fitImage } = await import('../crossPosts/fitImage.js');
  return (await fitImage(await readPostImage(context, post), ATTACHMENT_LIMITS)).bytes;
}

async function getPhotoContent(context, post) {
  const [preview, attachment] = await Promise.all([
    renderPreviewImage(context, post),
    readAttachment(context, post),
  ]);
  const url = getWebLink(context.config.webUrl, getPhotoPath(post.id));
  return {
    predicate: 'sent you a photo',
    imageUrl: `cid:${PREVIEW_CONTENT_ID}`,
    paragraphs: [post.caption, 'The full-size photo is attached.'],
    action: post.visibility === 'private' ? null : { label: 'Open in Dapple', url },
    attachments: [
      { filename: 'dapple-photo.jpg', content: attachment },
      { filename: PREVIEW_IMAGE_NAME, content: preview, cid: PREVIEW_CONTENT_ID },
    ],
  };
}

function getLinkContent(context, { itemName, path, preview }) {
  return {
    imageUrl: preview?.imageUrls[0],
    title: preview?.title,
    paragraphs: preview
      ? [preview.message]
      : [
          `Only the people this ${itemName} was shared with can see it. Sign in to Dapple to open it.`,
        ],
    action: { label: `View ${itemName}`, url: getWebLink(context.config.webUrl, path) },
  };
}

async function getPhotoLinkContent(context, post) {
  const preview = await findPhotoPreview(context, post.id);
  return {
    predicate: 'shared a photo with you',
    ...getLinkContent(context, { itemName: 'photo', path: getPhotoPath(post.id), preview }),
  };
}

async function getAlbumLinkContent(context, album) {
  const preview = await findAlbumPreview(context, album.id);
  return {
    predicate: 'shared an album with you',
    ...getLinkContent(context, { itemName: 'album', path: getAlbumPath(album.id), preview }),
  };
}

const CONTENT_GETTERS = {
  photo: getPhotoContent,
  photoLink: getPhotoLinkContent,
  albumLink: getAlbumLinkContent,
};

/** Returns the post or album of a mail. Any reader can send a link; only an owner can attach. */
export async function getSendableItem(context, { ownerId, kind, itemId }) {
  if (kind === 'albumLink') return getReadableAlbum(context, ownerId, itemId);
  if (kind === 'photoLink') return getReadablePost(context, ownerId, itemId);
  return getOwnedItem(context, ownerId, getPostReference(context, itemId));
}

/** Returns the message of `mail` without a recipient. Throws unless its owner may send the item. */
export async function composeMessage(context, mail) {
  const item = await getSendableItem(context, mail);
  const getContent = CONTENT_GETTERS[mail.kind];
  const { predicate, paragraphs, attachments, ...content } = await getContent(context, item);
  const senderName = await getDisplayName(context, mail.ownerId);
  const heading = `${senderName} ${predicate}`;
  const parts = renderMail({
    ...content,
    subject: heading,
    heading,
    note: mail.note,
    paragraphs: paragraphs.filter(Boolean),
    footer: `${senderName} entered your address in Dapple to send this. You have not been added to a mailing list.`,
  });
  return { ...parts, attachments };
}
