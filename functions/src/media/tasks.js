import { discardUpload } from './postUploads.js';

export const tasks = {
  'media.discardUpload': discardUpload,
};
