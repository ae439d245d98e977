// The app uploads to these keys, and the media function stores and serves them.

export const getStorageKey = (ownerId, postId) => `posts/${ownerId}/${postId}`;

export const getAvatarKey = (ownerId, avatarId) => `avatars/${ownerId}/${avatarId}`;
