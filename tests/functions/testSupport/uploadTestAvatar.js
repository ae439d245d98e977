import { randomUUID } from 'node:crypto';
import { createJpeg } from '../../support/factories.js';

/** Uploads a non-square avatar without putting it on the profile, and returns its key. */
export async function uploadTestAvatar(owner) {
  const avatarKey = `avatars/${owner.id}/${randomUUID()}`;
  await owner.upload(avatarKey, await createJpeg({ width: 900, height: 600 }));
  return avatarKey;
}
