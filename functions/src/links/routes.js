import { Router } from 'express';
import { isValidId } from '../../shared/ids.js';
import {
  ALBUM_PATH_PATTERN,
  getAlbumPath,
  getAppLink,
  getPhotoPath,
  getWebLink,
  PHOTO_PATH_PATTERN,
} from '../../shared/links.js';
import { findReadablePost } from '../access/readAccess.js';
import { getAndroidAssociation, getAppleAssociation } from './appAssociations.js';
import { PREVIEW_IMAGE_NAME, renderPreviewImage } from './previewImage.js';
import { findAlbumPreview, findPhotoPreview } from './publicPreviews.js';
import { sendPage } from './renderPage.js';
import { getStoreLinks } from './storeLinks.js';

function skipRouteWithInvalidId(request, response, next, id) {
  next(isValidId(id) ? undefined : 'route');
}

/** A missing item and a non-public item both have a null `preview`, and so the same page. */
function getItemPage(context, { itemName, path, preview }) {
  const action = { label: 'Open in Dapple', url: getAppLink(path) };
  const storeLinks = getStoreLinks(context.config.appLinks);
  if (!preview) {
    return {
      title: `Open this ${itemName} in Dapple`,
      message: 'Only the people it was shared with can see it.',
      action,
      storeLinks,
    };
  }
  return {
    ...preview,
    action,
    storeLinks,
    preview: {
      url: getWebLink(context.config.webUrl, path),
      description: preview.message || `See this ${itemName} on Dapple.`,
      imageUrl: preview.imageUrls[0],
    },
  };
}

export function createLinkRouter(context) {
  const router = Router();
  router.param('postId', skipRouteWithInvalidId);
  router.param('albumId', skipRouteWithInvalidId);

  router.get(`/${PHOTO_PATH_PATTERN}`, async ({ params: { postId } }, response) => {
    const preview = await findPhotoPreview(context, postId);
    sendPage(
      response,
      getItemPage(context, { itemName: 'photo', path: getPhotoPath(postId), preview }),
    );
  });

  router.get(`/${ALBUM_PATH_PATTERN}`, async ({ params: { albumId } }, response) => {
    const preview = await findAlbumPreview(context, albumId);
    sendPage(
      response,
      getItemPage(context, { itemName: 'album', path: getAlbumPath(albumId), preview }),
    );
  });

  router.get(`/${PHOTO_PATH_PATTERN}/${PREVIEW_IMAGE_NAME}`, async ({ params }, response) => {
    const post = await findReadablePost(context, null, params.postId);
    response.set('Cache-Control', 'no-store');
    if (post) response.type('jpeg').send(await renderPreviewImage(context, post));
    else response.sendStatus(404);
  });

  router.get('/.well-known/apple-app-site-association', (request, response) => {
    response.json(getAppleAssociation(context.config.appLinks));
  });

  router.get('/.well-known/assetlinks.json', (request, response) => {
    response.json(getAndroidAssociation(context.config.appLinks));
  });

  return router;
}
