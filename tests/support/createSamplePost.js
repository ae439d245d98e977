import { readFile } from 'node:fs/promises';
import { createTestPost } from './factories.js';

/** Like createTestPost, with a photo of dev/sample-photos, by name without extension. */
export async function createSamplePost(owner, photoName, options) {
  const bytes = await readFile(`dev/sample-photos/${photoName}.jpg`);
  return createTestPost(owner, { bytes, ...options });
}
