import { z } from 'zod';
import { INVITED_ROLES } from '../../shared/enums.js';
import { MAX_FRIEND_COUNT } from '../../shared/limits.js';
import { getOwnedItem } from '../access/readAccess.js';
import { getAlbumReference } from '../framework/references.js';
import { idSchema } from '../framework/schemas.js';
import { inviteMembers, leaveAlbum, removeMember, setMemberRole } from './albumMembers.js';
import { removePostFromAlbum } from './albumPosts.js';
import { createAlbum, updateAlbum } from './albums.js';
import { albumChangesSchema, newAlbumSchema } from './albumSchemas.js';
import { deleteAlbum } from './deleteAlbum.js';

const roleSchema = z.enum(INVITED_ROLES);

export const actions = {
  'albums.create': {
    schema: newAlbumSchema.extend({ albumId: idSchema }),
    run: (context, callerId, input) => createAlbum(context, callerId, input),
  },

  'albums.update': { schema: albumChangesSchema.extend({ albumId: idSchema }), run: updateAlbum },

  'albums.delete': {
    schema: z.object({ albumId: idSchema }),
    async run(context, callerId, { albumId }) {
      await getOwnedItem(context, callerId, getAlbumReference(context, albumId));
      await deleteAlbum(context, albumId);
    },
  },

  'albums.leave': { schema: z.object({ albumId: idSchema }), run: leaveAlbum },

  'albums.invite': {
    schema: z.object({
      albumId: idSchema,
      userIds: z.array(idSchema).min(1).max(MAX_FRIEND_COUNT),
      role: roleSchema,
    }),
    run: inviteMembers,
  },

  'albums.setRole': {
    schema: z.object({ albumId: idSchema, userId: idSchema, role: roleSchema }),
    run: setMemberRole,
  },

  'albums.removeMember': {
    schema: z.object({ albumId: idSchema, userId: idSchema }),
    run: removeMember,
  },

  'albums.removePost': {
    schema: z.object({ albumId: idSchema, postId: idSchema }),
    run: removePostFromAlbum,
  },
};
