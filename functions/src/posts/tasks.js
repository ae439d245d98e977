import { purgePost } from './deletePost.js';
import { distributePost } from './distributePost.js';

export const tasks = {
  'posts.distribute': distributePost,
  'posts.purge': purgePost,
};
