import { z } from 'zod';
import { ALBUM_VISIBILITIES, POST_VISIBILITIES } from '../../shared/enums.js';
import { MAX_CAPTION_LENGTH } from '../../shared/limits.js';
import { NETWORK_IDS } from '../../shared/networks.js';
import { newAlbumSchema } from '../albums/albumSchemas.js';
import { createTextSchema, idSchema, locationSchema } from '../framework/schemas.js';
import { recipientsSchema } from '../mail/recipientsSchema.js';
import { createPost } from './createPost.js';
import { cancelUpload, deleteOwnPost } from './deletePost.js';
import { setLike } from './likes.js';
import { updateCaption, updateLocation, updateSharing } from './updatePost.js';

const postSchema = z.object({ postId: idSchema });
const captionSchema = createTextSchema(MAX_CAPTION_LENGTH);

function createSharingSchema(fields) {
  return postSchema
    .extend({
      newAlbum: newAlbumSchema.nullable().default(null),
      maxAlbumVisibility: z.enum(ALBUM_VISIBILITIES).nullable().default(null),
      networks: z.array(z.enum(NETWORK_IDS)).max(NETWORK_IDS.length).default([]),
      ...fields,
    })
    .refine(({ albumId, newAlbum }) => !newAlbum || Boolean(albumId), {
      path: ['albumId'],
      error: 'is required with newAlbum',
    });
}

export const actions = {
  'posts.create': {
    schema: createSharingSchema({
      caption: captionSchema.default(''),
      visibility: z.enum(POST_VISIBILITIES).default('friends'),
      albumId: idSchema.nullable().default(null),
      location: locationSchema.nullable().default(null),
      hideLocation: z.boolean().default(true),
      emailRecipients: recipientsSchema.default([]),
      optionsRevision: z.int().nonnegative().default(0),
    }),
    run: createPost,
  },

  'posts.updateCaption': {
    schema: postSchema.extend({ caption: captionSchema }),
    run: updateCaption,
  },

  'posts.updateSharing': {
    schema: createSharingSchema({
      visibility: z.enum(POST_VISIBILITIES),
      albumId: idSchema.nullable().optional(),
      hideLocation: z.boolean().optional(),
    }),
    run: updateSharing,
  },

  'posts.updateLocation': {
    schema: postSchema.extend({
      location: locationSchema.nullable(),
      hideLocation: z.boolean().optional(),
    }),
    run: updateLocation,
  },

  'posts.delete': { schema: postSchema, run: deleteOwnPost },

  'posts.cancelUpload': {
    schema: postSchema.extend({ newAlbumId: idSchema.nullable().default(null) }),
    run: cancelUpload,
  },

  'posts.setLike': { schema: postSchema.extend({ isLiked: z.boolean() }), run: setLike },
};
