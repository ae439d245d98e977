import { z } from 'zod';
import { MAX_COMMENT_LENGTH } from '../../shared/limits.js';
import { createTextSchema, idSchema } from '../framework/schemas.js';
import { createComment, deleteCommentAsUser } from './comments.js';

export const actions = {
  'comments.create': {
    schema: z.object({
      commentId: idSchema,
      postId: idSchema,
      body: createTextSchema(MAX_COMMENT_LENGTH, { isRequired: true }),
    }),
    run: createComment,
  },

  'comments.delete': { schema: z.object({ commentId: idSchema }), run: deleteCommentAsUser },
};
