import { randomUUID } from 'node:crypto';
import { doc, updateDoc } from 'firebase/firestore';
import sharp from 'sharp';

const PASSWORD = 'correct horse battery';

export function createJpeg({ width = 96, height = 64, color = '#c83c32' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** Returns an ID token from the Auth emulator, or null if it refuses the credentials. */
export async function signInWithPassword({ email, password }) {
  const origin = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  const response = await fetch(
    `${origin}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Connection: 'close' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
    },
  );
  return (await response.json()).idToken ?? null;
}

/** Returns a signed-in client with a profile. `settings` are its privacy settings. */
export async function createTestUser(backend, options = {}) {
  const {
    displayName = 'Test User',
    email = `${randomUUID()}@example.com`,
    emailVerified = true,
    ...settings
  } = options;
  const credentials = { email, password: PASSWORD };
  const { uid } = await backend.auth.createUser({ ...credentials, emailVerified });
  const client = backend.createClient(await signInWithPassword(credentials));
  await client.call('accounts.createProfile', { displayName });
  if (Object.keys(settings).length > 0)
    await updateDoc(doc(client.firestore, 'users', uid), settings);
  return Object.assign(client, { id: uid, displayName, ...credentials });
}

export function createTestUsers(backend, count) {
  return Promise.all(Array.from({ length: count }, () => createTestUser(backend)));
}

export async function createFriendship(requester, addressee) {
  const { status } = await requester.call('friendships.sendRequest', { userId: addressee.id });
  if (status === 'pending')
    await addressee.call('friendships.acceptRequest', { userId: requester.id });
}

/** Returns two users who are friends. */
export async function createTestFriends(backend, displayName, otherDisplayName) {
  const friends = await Promise.all([
    createTestUser(backend, { displayName }),
    createTestUser(backend, { displayName: otherDisplayName }),
  ]);
  await createFriendship(...friends);
  return friends;
}

/** Uploads a photo without posting it, and returns its post id. */
export async function uploadTestPhoto(owner, { postId = randomUUID(), bytes } = {}) {
  const response = await owner.upload(`posts/${owner.id}/${postId}`, bytes ?? (await createJpeg()));
  const body = await response.text();
  if (!response.ok) throw new Error(`upload failed with status ${response.status}: ${body}`);
  return postId;
}

/** Returns the id of a new post. `bytes` is its JPEG; other options go to `posts.create`. */
export async function createTestPost(owner, { postId: requestedId, bytes, ...options } = {}) {
  const postId = await uploadTestPhoto(owner, { postId: requestedId, bytes });
  const visibility = options.albumId ? 'album' : 'friends';
  await owner.call('posts.create', { postId, visibility, ...options });
  return postId;
}

/** Uploads a non-square avatar without putting it on the profile, and returns its key. */
export async function uploadTestAvatar(owner) {
  const avatarKey = `avatars/${owner.id}/${randomUUID()}`;
  await owner.upload(avatarKey, await createJpeg({ width: 900, height: 600 }));
  return avatarKey;
}

/** Returns the key of the user's new avatar. */
export async function setTestAvatar(user) {
  const avatarKey = await uploadTestAvatar(user);
  await user.call('accounts.updateProfile', { avatarKey });
  return avatarKey;
}

export async function createTestComment(author, postId, body = 'Lovely light') {
  const commentId = randomUUID();
  await author.call('comments.create', { commentId, postId, body });
  return commentId;
}

export async function createTestAlbum(owner, { albumId = randomUUID(), ...fields } = {}) {
  await owner.call('albums.create', { albumId, title: 'Test album', ...fields });
  return albumId;
}

/** Also makes the two users friends, which an invitation requires. */
export async function addAlbumMember(owner, albumId, user, role = 'contributor') {
  await createFriendship(owner, user);
  await owner.call('albums.invite', { albumId, userIds: [user.id], role });
}
