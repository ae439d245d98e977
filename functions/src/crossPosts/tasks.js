import { revokeCredentials } from './revocation.js';
import { sendCrossPost } from './sendCrossPost.js';

export const tasks = {
  'crossPosts.send': sendCrossPost,
  'networks.revoke': revokeCredentials,
};
