import { limit, orderBy, query, where } from 'firebase/firestore';

/** Queries the newest documents of `collectionReference` that belong to the post `postId`. */
export function queryByPhoto(collectionReference, { postId, maxCount }) {
  const filter = where('photoId', '==', postId);
  return query(collectionReference, filter, orderBy('createdAt', 'desc'), limit(maxCount));
}
