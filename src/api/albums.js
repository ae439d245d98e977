import { collection, collectionGroup, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { PUBLIC_KEY } from '../../functions/shared/audience.js';
import { INVITED_ROLES } from '../../functions/shared/enums.js';
import { findDocument } from './findDocument.js';
import { getDocuments, subscribeToDocument, subscribeToQuery } from './snapshots.js';

export function createAlbumsApi({ firestore, callAction }) {
  function queryNewestAlbums(...constraints) {
    return query(collection(firestore, 'albums'), ...constraints, orderBy('createdAt', 'desc'));
  }

  async function findSharedAlbum({ albumId, role }) {
    // A member cannot read the album while its owner keeps it private.
    const album = await findDocument(doc(firestore, 'albums', albumId));
    return album && { ...album, role };
  }

  return {
    subscribeToAlbum: (albumId, onChange, onError) =>
      subscribeToDocument(doc(firestore, 'albums', albumId), onChange, onError),

    subscribeToOwnAlbums: (userId, onChange, onError) =>
      subscribeToQuery(queryNewestAlbums(where('ownerId', '==', userId)), onChange, onError),

    /** Lists the public albums of `ownerId`, or of all users without it. */
    subscribeToPublicAlbums({ ownerId, maxCount }, onChange, onError) {
      const filters = [where('audience', 'array-contains', PUBLIC_KEY)];
      if (ownerId) filters.push(where('ownerId', '==', ownerId));
      return subscribeToQuery(queryNewestAlbums(...filters, limit(maxCount)), onChange, onError);
    },

    /** Resolves to other users' albums that `userId` is a member of, each with that `role`. */
    async getSharedAlbums(userId) {
      const memberships = await getDocuments(
        query(
          collectionGroup(firestore, 'members'),
          where('userId', '==', userId),
          where('role', 'in', INVITED_ROLES),
          orderBy('createdAt', 'desc'),
        ),
      );
      return (await Promise.all(memberships.map(findSharedAlbum))).filter(Boolean);
    },

    /** Lists members in the order they joined, which puts the owner first. */
    subscribeToMembers({ albumId, maxCount }, onChange, onError) {
      const members = collection(firestore, 'albums', albumId, 'members');
      return subscribeToQuery(
        query(members, orderBy('createdAt'), limit(maxCount)),
        onChange,
        onError,
      );
    },

    subscribeToMember: ({ albumId, userId }, onChange, onError) =>
      subscribeToDocument(doc(firestore, 'albums', albumId, 'members', userId), onChange, onError),

    createAlbum: (albumId, fields) => callAction('albums.create', { albumId, ...fields }),
    updateAlbum: (albumId, fields) => callAction('albums.update', { albumId, ...fields }),
    deleteAlbum: (albumId) => callAction('albums.delete', { albumId }),
    leaveAlbum: (albumId) => callAction('albums.leave', { albumId }),
    inviteMembers: (albumId, userIds, role) =>
      callAction('albums.invite', { albumId, userIds, role }),
    setMemberRole: (albumId, userId, role) =>
      callAction('albums.setRole', { albumId, userId, role }),
    removeMember: (albumId, userId) => callAction('albums.removeMember', { albumId, userId }),
    removePost: (albumId, postId) => callAction('albums.removePost', { albumId, postId }),
  };
}
