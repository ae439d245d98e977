import { getPhotoPath, getWebLink } from '../../shared/links.js';
import { readPostImage } from '../media/postImages.js';

export const PREVIEW_IMAGE_NAME = 'preview.jpg';

export function getPreviewImageUrl(context, postId) {
  return getWebLink(context.config.webUrl, `${getPhotoPath(postId)}/${PREVIEW_IMAGE_NAME}`);
}

/** Returns the feed rendition as a JPEG, because some mail clients and link crawlers lack WebP. */
export async function renderPreviewImage(context, post) {
  const { default: sharp } = await import('sharp');
  return sharp(await readPostImage(context, post, 'feed'))
    .jpeg()
    .toBuffer();
}
