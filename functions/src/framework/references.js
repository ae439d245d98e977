// The documents that more than one domain reads.

export function getUserReference({ firestore }, userId) {
  return firestore.doc(`users/${userId}`);
}

export function getUserSummaryReference({ firestore }, userId) {
  return firestore.doc(`userSummaries/${userId}`);
}

export function getAlbumReference({ firestore }, albumId) {
  return firestore.doc(`albums/${albumId}`);
}

export function getPostReference({ firestore }, postId) {
  return firestore.doc(`posts/${postId}`);
}

export function getCommentReference({ firestore }, commentId) {
  return firestore.doc(`comments/${commentId}`);
}
