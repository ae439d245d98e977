import { z } from 'zod';
import { FEED_RULES } from '../../shared/enums.js';
import { createNotFoundError } from '../access/readAccess.js';
import { idSchema } from '../framework/schemas.js';
import { blockUser, hasBlocked, unblockUser } from './blocks.js';
import { acceptRequest, cancelRequest, declineRequest, sendRequest } from './friendRequests.js';
import { setFeedRule, unfriendUser } from './friendships.js';

/** Returns an action that calls `run(context, callerId, userId)`. */
function createUserAction(run) {
  return {
    schema: z.object({ userId: idSchema }),
    run: (context, callerId, { userId }) => run(context, callerId, userId),
  };
}

export const actions = {
  'friendships.sendRequest': createUserAction(sendRequest),
  'friendships.cancelRequest': createUserAction(cancelRequest),
  'friendships.acceptRequest': createUserAction(acceptRequest),
  'friendships.declineRequest': createUserAction(declineRequest),
  'friendships.unfriend': createUserAction(unfriendUser),
  'friendships.block': createUserAction(blockUser),

  'friendships.unblock': createUserAction(async (context, callerId, userId) => {
    if (!(await hasBlocked(context, callerId, userId))) {
      throw createNotFoundError(`users/${callerId}/blocks/${userId}`);
    }
    await unblockUser(context, callerId, userId);
  }),

  'friendships.setFeedRule': {
    schema: z.object({ userId: idSchema, rule: z.enum(FEED_RULES) }),
    run: setFeedRule,
  },
};
